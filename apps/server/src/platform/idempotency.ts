import { type Refusal, refuse } from '@horti/core';
import { sql } from 'kysely';
import type { Db } from '../database/index.ts';
import type { Tx } from './exchange.ts';

/** One user's key, and a digest of the request that it came with. */
export interface Intent {
  userId: string;
  key: string;
  fingerprint: string;
}

/** Does the work once per key: a repeat gets the first answer, and a different request under that key is refused. */
export async function once<Answer>(tx: Tx, intent: Intent, work: () => Promise<Answer>): Promise<Answer | Refusal> {
  const [answer] = await onceEach(tx, [{ intent }], async () => [await work()]);
  return answer as Answer | Refusal;
}

/** `once` for many requests in one transaction. `work` gets the new ones, and answers them in order. */
export async function onceEach<Request extends { intent: Intent }, Answer>(
  tx: Tx,
  requests: readonly Request[],
  work: (fresh: Request[]) => Promise<Answer[]>,
): Promise<(Answer | Refusal)[]> {
  const unclaimed = await claim(tx, requests);
  // Deleting as we go leaves a repeat inside this batch with the repeats from earlier ones.
  const fresh = requests.filter(({ intent }) => unclaimed.delete(nameOf(intent)));
  const answers = new Map<Request, Answer>();
  if (fresh.length > 0) {
    const worked = await work(fresh);
    for (const [index, request] of fresh.entries()) answers.set(request, worked[index] as Answer);
    await record(tx, fresh, worked);
  }

  const results: (Answer | Refusal)[] = [];
  for (const request of requests) results.push(answers.get(request) ?? (await firstAnswer<Answer>(tx, request.intent)));
  return results;
}

export async function wasUsed(db: Db, userId: string, key: string): Promise<boolean> {
  return (
    (await db
      .selectFrom('idempotencyKeys')
      .select('key')
      .where((eb) => eb.and({ userId, key }))
      .executeTakeFirst()) !== undefined
  );
}

/** A key that another open transaction has claimed makes this wait for that one's answer. */
async function claim(tx: Tx, requests: readonly { intent: Intent }[]): Promise<Set<string>> {
  const intents = requests.map(({ intent }) => intent);
  const { rows } = await sql<Intent>`
    insert into idempotency_keys (user_id, key, fingerprint, created_at)
    select *, ${tx.now()}::timestamptz from unnest(
      ${intents.map(({ userId }) => userId)}::uuid[],
      ${intents.map(({ key }) => key)}::text[],
      ${intents.map(({ fingerprint }) => fingerprint)}::text[])
    on conflict do nothing returning user_id, key`.execute(tx.db);
  return new Set(rows.map(nameOf));
}

async function record(tx: Tx, requests: readonly { intent: Intent }[], answers: readonly unknown[]): Promise<void> {
  await sql`
    update idempotency_keys set answer = given.answer
    from unnest(
      ${requests.map(({ intent }) => intent.userId)}::uuid[],
      ${requests.map(({ intent }) => intent.key)}::text[],
      ${answers.map((answer) => JSON.stringify(answer))}::text[]) given (user_id, key, answer)
    where idempotency_keys.user_id = given.user_id and idempotency_keys.key = given.key`.execute(tx.db);
}

async function firstAnswer<Answer>(tx: Tx, { userId, key, fingerprint }: Intent): Promise<Answer | Refusal> {
  const first = await tx.db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'answer'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .$narrowType<{ answer: string }>()
    .executeTakeFirstOrThrow();
  return first.fingerprint === fingerprint ? (JSON.parse(first.answer) as Answer) : refuse('idempotency_key_reused');
}

function nameOf({ userId, key }: Intent): string {
  return `${userId}:${key}`;
}
