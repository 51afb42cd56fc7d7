import {
  CLOSE_SIGNED_OUT,
  HEARTBEAT_MS,
  LIVE_PATH,
  type LiveCommand,
  type LiveEvent,
  liveEventSchema,
  MAX_WATCHED,
  SECOND_MS,
} from '@horti/core';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';
import { setServerTime } from './clock.ts';
import { connection } from './connection.ts';
import { SERVER_URL } from './server-url';
import { endSession } from './session.ts';

const SILENCE_LIMIT_MS = HEARTBEAT_MS + 5 * SECOND_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15 * SECOND_MS;
const WATCH_BATCH_MS = 50;

type Timer = ReturnType<typeof setTimeout> | undefined;
type EventOf<Type> = Extract<LiveEvent, { type: Type }>;

const listeners = new Set<(event: LiveEvent) => void>();
const watchCounts = { lotIds: new Map<string, number>(), requestIds: new Map<string, number>() };
let socket: WebSocket | null = null;
let watchTimer: Timer;

/** Keeps one authenticated socket open until the returned function is called. */
export function connectLive(token: string): () => void {
  let failures = 0;
  let timer: Timer;

  function open(): void {
    close();
    socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}${LIVE_PATH}`);
    socket.onopen = () => send({ type: 'Authenticate', token });
    socket.onclose = ({ code }) => (code === CLOSE_SIGNED_OUT ? endSession() : retry());
    socket.onmessage = ({ data }) => {
      failures = 0;
      expectHeartbeat();
      // A newer server may send events that this version does not know.
      const event = liveEventSchema.safeParse(JSON.parse(String(data))).data;
      if (event) receive(event);
    };
    expectHeartbeat();
  }

  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(retry, SILENCE_LIMIT_MS);
  }

  function retry(): void {
    close();
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // The jitter spreads out the phones that one restart dropped together.
    timer = setTimeout(open, waitMs * (0.5 + Math.random() / 2));
  }

  function close(): void {
    clearTimeout(timer);
    connection.isLive = false;
    if (!socket) return;
    socket.onopen = socket.onclose = socket.onmessage = null;
    socket.close();
    socket = null;
  }

  // After a suspension a socket can look open and be dead, so it is replaced.
  const foreground = AppState.addEventListener('change', (status) => status === 'active' && open());
  const stopFollowingNetwork = subscribeKey(connection, 'isOnline', (isOnline) => (isOnline ? open() : retry()));
  open();
  return () => {
    foreground.remove();
    stopFollowingNetwork();
    close();
  };
}

export function useLiveEvent<Type extends LiveEvent['type']>(type: Type, handle: (event: EventOf<Type>) => void): void {
  const listener = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) handle(event as EventOf<Type>);
  });
  useEffect(() => {
    const listen = (event: LiveEvent): void => listener(event);
    listeners.add(listen);
    return () => void listeners.delete(listen);
  }, []);
}

/** Asks for the changes of a lot or a request until the returned function is called. */
export function watch(list: keyof typeof watchCounts, id: string): () => void {
  countWatcher(watchCounts[list], id, 1);
  return () => countWatcher(watchCounts[list], id, -1);
}

function countWatcher(counts: Map<string, number>, id: string, change: number): void {
  const count = (counts.get(id) ?? 0) + change;
  if (count > 0) counts.set(id, count);
  else counts.delete(id);
  clearTimeout(watchTimer);
  watchTimer = setTimeout(sendWatchList, WATCH_BATCH_MS);
}

function sendWatchList(): void {
  const latest = (counts: Map<string, number>): string[] => [...counts.keys()].slice(-MAX_WATCHED);
  if (connection.isLive)
    send({ type: 'Watch', lotIds: latest(watchCounts.lotIds), requestIds: latest(watchCounts.requestIds) });
}

function send(command: LiveCommand): void {
  socket?.send(JSON.stringify(command));
}

function receive(event: LiveEvent): void {
  if ('now' in event) setServerTime(event.now);
  if (event.type === 'Connected') {
    connection.isLive = true;
    sendWatchList();
  }
  for (const listener of listeners) listener(event);
}
