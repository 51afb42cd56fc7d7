import { useEffect, useReducer } from 'react';
import { proxy, useSnapshot } from 'valtio';

const clock = proxy({ offsetMs: 0 });

/** Smaller differences are the network's delay, and following them would make countdowns stutter. */
const TOLERANCE_MS = 300;

export function serverNowMs(): number {
  return Date.now() + clock.offsetMs;
}

export function setServerTime(now: string): void {
  const offsetMs = Date.parse(now) - Date.now();
  if (Math.abs(offsetMs - clock.offsetMs) > TOLERANCE_MS) clock.offsetMs = offsetMs;
}

/** The server's time. The caller is drawn again at each tick, so call it in the smallest component. */
export function useServerNow(tickMs: number): number {
  const { offsetMs } = useSnapshot(clock);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return Date.now() + offsetMs;
}
