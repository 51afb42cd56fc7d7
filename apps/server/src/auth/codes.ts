import { randomInt } from 'node:crypto';
import {
  after,
  DAY_MS,
  HOUR_MS,
  isRefusal,
  type Locale,
  MINUTE_MS,
  type Refusal,
  refuse,
  SECOND_MS,
  type Session,
} from '@horti/core';
import { type Exchange, lockName, type Settings, type Tx } from '../platform/index.ts';
import { normaliseContact } from './contact.ts';
import { openSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_TRIES = 5;

interface CodeLimit {
  by: 'contact' | 'address';
  codes: number;
  perMs: number;
}

/** Many growers share one address behind a mobile carrier, so its limit is the looser one. */
const CODE_LIMITS: Record<Settings['mode'], CodeLimit[]> = {
  production: [
    { by: 'contact', codes: 1, perMs: 30 * SECOND_MS },
    { by: 'contact', codes: 5, perMs: HOUR_MS },
    { by: 'contact', codes: 15, perMs: DAY_MS },
    { by: 'address', codes: 60, perMs: HOUR_MS },
  ],
  trial: [
    { by: 'contact', codes: 30, perMs: CODE_LIFETIME_MS },
    { by: 'address', codes: 1000, perMs: CODE_LIFETIME_MS },
  ],
};

export async function requestCode(
  exchange: Exchange,
  asker: { contact: string; address: string; locale: Locale },
): Promise<{ contact: string } | Refusal> {
  const contact = normaliseContact(asker.contact);
  if (isRefusal(contact)) return contact;
  const { address } = asker;
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  const refusal = await exchange.transact(async (tx) => {
    // Parallel requests must not slip under a limit together.
    await lockName(tx, `contact:${contact}`);
    await lockName(tx, `address:${address}`);
    for (const limit of CODE_LIMITS[tx.settings.mode]) {
      const waitMs = await waitUnder(tx, limit, { contact, address }[limit.by]);
      if (waitMs > 0) return refuse('too_many_codes', { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) });
    }
    await tx.db
      .deleteFrom('signInCodes')
      .where('address', '=', address)
      .where('createdAt', '<', after(tx.now(), -DAY_MS))
      .execute();
    const codeDigest = exchange.secrets.digest(`${contact}:${code}`);
    await tx.db
      .insertInto('signInCodes')
      .values({ contact, address, codeDigest, triesLeft: CODE_TRIES, createdAt: tx.now() })
      .execute();
    return null;
  });
  if (refusal) return refusal;

  await exchange.codeSender.send(contact, code, asker.locale);
  return { contact };
}

/** Any live code of the contact works, since a slow SMS may arrive after its successor. A try counts against all. */
export async function signIn(exchange: Exchange, typed: { contact: string; code: string }): Promise<Session | Refusal> {
  const contact = normaliseContact(typed.contact);
  if (isRefusal(contact)) return contact;
  const digest = exchange.secrets.digest(`${contact}:${typed.code}`);

  return exchange.transact(async (tx) => {
    await lockName(tx, `contact:${contact}`);
    const live = await tx.db
      .selectFrom('signInCodes')
      .select(['seq', 'codeDigest'])
      .where('contact', '=', contact)
      .where('triesLeft', '>', 0)
      .where('createdAt', '>', after(tx.now(), -CODE_LIFETIME_MS))
      .execute();
    if (live.length === 0) return refuse('code_expired');

    const match = live.find(({ codeDigest }) => codeDigest === digest);
    await tx.db
      .updateTable('signInCodes')
      .set((eb) => ({ triesLeft: match ? 0 : eb('triesLeft', '-', 1) }))
      .where('seq', 'in', match ? [match.seq] : live.map(({ seq }) => seq))
      .execute();
    return match ? openSession(tx, exchange.secrets, await findOrCreateUser(tx, contact)) : refuse('wrong_code');
  });
}

/** How long until the oldest code that fills the limit stops counting. */
async function waitUnder(tx: Tx, limit: CodeLimit, value: string): Promise<number> {
  const oldest = await tx.db
    .selectFrom('signInCodes')
    .select('createdAt')
    .where(limit.by, '=', value)
    .orderBy('createdAt', 'desc')
    .offset(limit.codes - 1)
    .limit(1)
    .executeTakeFirst();
  return oldest ? oldest.createdAt.getTime() + limit.perMs - tx.now().getTime() : 0;
}
