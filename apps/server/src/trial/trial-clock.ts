import type { Db } from '../database/index.ts';
import type { Clock } from '../platform/index.ts';

/** Real time plus an offset that only grows, and that outlives a restart. */
export class TrialClock implements Clock {
  readonly #db: Db;
  readonly #realNowMs: () => number;
  #offsetMs: number;
  #rewoundMs = 0;

  static async load(db: Db, realNowMs: () => number): Promise<TrialClock> {
    const { clockOffsetMs } = await db.selectFrom('exchangeState').select('clockOffsetMs').executeTakeFirstOrThrow();
    return new TrialClock(db, realNowMs, Number(clockOffsetMs));
  }

  private constructor(db: Db, realNowMs: () => number, offsetMs: number) {
    this.#db = db;
    this.#realNowMs = realNowMs;
    this.#offsetMs = offsetMs;
  }

  now(): Date {
    return new Date(this.#realNowMs() + this.#offsetMs - this.#rewoundMs);
  }

  async advance(ms: number): Promise<void> {
    const { clockOffsetMs } = await this.#db
      .updateTable('exchangeState')
      .set((eb) => ({ clockOffsetMs: eb('clockOffsetMs', '+', BigInt(ms)) }))
      .returning('clockOffsetMs')
      .executeTakeFirstOrThrow();
    this.#offsetMs = Math.max(this.#offsetMs, Number(clockOffsetMs));
  }

  /** Does the work as if some time ago. Only for making the demo's history, before anyone is let in. */
  async inThePast<T>(agoMs: number, work: () => Promise<T>): Promise<T> {
    this.#rewoundMs = agoMs;
    try {
      return await work();
    } finally {
      this.#rewoundMs = 0;
    }
  }
}
