import { sql } from 'kysely';
import type { Db } from '../database/index.ts';
import type { Announcement, Exchange, Tx } from './exchange.ts';
import type { JobQueue } from './job-queue.ts';
import type { Clock } from './outside.ts';
import type { Settings } from './settings.ts';

const CHANNEL = 'horti_live';

/** Transactions and their outbox. PostgreSQL delivers a NOTIFY, and shows a job, only once its transaction commits. */
export function createTransactions(
  db: Db,
  jobs: JobQueue,
  clock: Clock,
  settings: Settings,
): Pick<Exchange, 'transact' | 'listen'> {
  return {
    async transact(work) {
      const announcements: string[] = [];
      const enqueued = new Set<string>();

      const result = await db.transaction().execute(async (transaction) => {
        const tx: Tx = {
          db: transaction,
          settings,
          now: () => clock.now(),
          announce: (topic, event) => announcements.push(JSON.stringify({ topic, event } satisfies Announcement)),
          async enqueue(queue, data) {
            await jobs.add(transaction, queue.name, data);
            enqueued.add(queue.name);
          },
        };
        const answer = await work(tx);
        if (announcements.length > 0) {
          await sql`select count(pg_notify(${CHANNEL}, payload)) from unnest(${announcements}::text[]) payload`.execute(
            transaction,
          );
        }
        return answer;
      });

      for (const name of enqueued) jobs.wake(name);
      return result;
    },

    listen: (onAnnouncement, onGap) =>
      jobs.listen(CHANNEL, (payload) => onAnnouncement(JSON.parse(payload) as Announcement), onGap),
  };
}
