import { SECOND_MS } from '@horti/core';
import { Mutex } from 'async-mutex';
import type { Deadline, Exchange } from './exchange.ts';

const SWEEP_EVERY_MS = 400;
const BATCH_SIZE = 8;
const RETRY_AFTER_MS = 10 * SECOND_MS;

export interface Sweep {
  /** Fires everything that is due by the exchange's clock, and resolves when that is done. */
  fireDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Each kind of deadline runs apart, so that a slow payment provider cannot hold up an auction's close. */
export function startSweep(exchange: Exchange, deadlines: readonly Deadline[]): Sweep {
  const lanes = deadlines.map((deadline) => ({ deadline, turn: new Mutex(), retryAtMs: new Map<string, number>() }));
  const run = ({ deadline, turn, retryAtMs }: (typeof lanes)[number]): Promise<void> =>
    turn
      .runExclusive(() => fireAll(exchange, deadline, retryAtMs))
      .catch((error: unknown) => exchange.log.error({ err: error, deadline: deadline.name }, 'a sweep failed'));

  const timer = setInterval(() => {
    for (const lane of lanes) if (!lane.turn.isLocked()) void run(lane);
  }, SWEEP_EVERY_MS);

  return {
    async fireDue() {
      for (const lane of lanes) await run(lane);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(lanes.map(({ turn }) => turn.waitForUnlock()));
    },
  };
}

async function fireAll(exchange: Exchange, deadline: Deadline, retryAtMs: Map<string, number>): Promise<void> {
  const nowMs = (): number => exchange.clock.now().getTime();
  for (const [id, atMs] of retryAtMs) if (atMs <= nowMs()) retryAtMs.delete(id);

  // A row that failed stays due. It is stepped over for a while, so that it never starves those behind it.
  for (;;) {
    const found = await deadline.findDue(exchange, BATCH_SIZE + retryAtMs.size);
    const due = found.filter(({ id }) => !retryAtMs.has(id)).slice(0, BATCH_SIZE);
    await Promise.all(
      due.map(({ id }) =>
        deadline.fire(exchange, id).catch((error: unknown) => {
          retryAtMs.set(id, nowMs() + RETRY_AFTER_MS);
          exchange.log.error({ err: error, deadline: deadline.name, id }, 'a deadline failed, and will be retried');
        }),
      ),
    );
    if (due.length < BATCH_SIZE) return;
  }
}
