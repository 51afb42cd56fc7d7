import { setTimeout as sleep } from 'node:timers/promises';
import { invariant } from '@horti/core';
import { sql } from 'kysely';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Db } from '../database/index.ts';
import type { Exchange, Job } from './exchange.ts';

/** A job whose worker stops answering is taken over after the heartbeat. */
const QUEUE_OPTIONS = { retryLimit: 3, retryDelay: 1, retryBackoff: true, expireInSeconds: 600, heartbeatSeconds: 10 };
const SUPERVISE_SECONDS = 10;
const POLL_SECONDS = 1;
const IDLE_CHECK_MS = 25;
const STOP_TIMEOUT_MS = 5000;

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #db: Db;
  readonly #workerIds = new Map<string, string[]>();
  readonly #listeners: { close(): Promise<void> }[] = [];

  constructor({ db, bossOptions }: Database, log: Logger) {
    this.#db = db;
    this.#boss = new PgBoss({
      ...bossOptions,
      schedule: false,
      superviseIntervalSeconds: SUPERVISE_SECONDS,
      monitorIntervalSeconds: SUPERVISE_SECONDS,
      openTelemetry: { enabled: false },
    });
    this.#boss.on('error', (error) => log.error({ err: error }, 'the job queue failed'));
  }

  async open(jobs: readonly Job<never>[]): Promise<void> {
    await this.#boss.start();
    for (const job of jobs) await this.#boss.createQueue(job.name, QUEUE_OPTIONS);
  }

  async work(exchange: Exchange, job: Job<never>): Promise<void> {
    const handle = async (batch: { data: never }[]): Promise<void> => {
      try {
        for (const { data } of batch) await job.run(exchange, data);
      } catch (error) {
        exchange.log.error({ err: error, job: job.name }, 'a job failed');
        throw error;
      } finally {
        // More may be waiting, and the workers would otherwise sleep until their next poll.
        this.wake(job.name);
      }
    };
    // One call for each worker, since pg-boss can wake only the first of those that `localConcurrency` starts.
    const workers = Array.from({ length: job.concurrency }, () =>
      this.#boss.work(job.name, { pollingIntervalSeconds: POLL_SECONDS }, handle),
    );
    this.#workerIds.set(job.name, await Promise.all(workers));
  }

  async add(transaction: Db, name: string, data: object): Promise<void> {
    await this.#boss.send(name, data, { db: fromKysely(transaction.withoutPlugins()) });
  }

  /** Spares this node's workers the wait for their next poll. */
  wake(name: string): void {
    for (const workerId of this.#workerIds.get(name) ?? []) this.#boss.notifyWorker(workerId);
  }

  /** Resolves when no job is waiting, running or due for a retry. */
  async idle(): Promise<void> {
    const unfinished = sql`select from pgboss.job where state < 'completed' limit 1`;
    while ((await unfinished.execute(this.#db)).rows.length > 0) await sleep(IDLE_CHECK_MS);
  }

  /** pg-boss keeps a LISTEN connection alive and reconnects it, so announcements borrow that. */
  async listen(channel: string, onPayload: (payload: string) => void, onReconnect: () => void): Promise<void> {
    const connection = this.#boss.getDb();
    invariant(connection.listen, 'both databases can listen');
    const listener = await connection.listen(channel, onPayload, onReconnect);
    this.#listeners.push(listener);
  }

  async close(): Promise<void> {
    for (const listener of this.#listeners) await listener.close();
    await this.#boss.stop({ timeout: STOP_TIMEOUT_MS });
  }
}
