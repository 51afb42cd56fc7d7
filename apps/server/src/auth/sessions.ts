import { DAY_MS, type Session } from '@horti/core';
import DataLoader from 'dataloader';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Exchange, Secrets, SignedInActor, Tx } from '../platform/index.ts';
import { toActor, toUser, type UserRow } from './users.ts';

/** By the wall clock, so that moving a trial's clock signs nobody out. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

const MAX_SESSIONS_PER_QUERY = 500;

interface Claims {
  uid: string;
  sid: string;
}

export async function openSession(tx: Tx, secrets: Secrets, user: UserRow): Promise<Session> {
  const session = await tx.db
    .insertInto('sessions')
    .values({ userId: user.id, createdAt: tx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const sign = createSigner({ key: secrets.sessionKey, algorithm: 'HS256', expiresIn: SESSION_LIFETIME_MS });
  return { token: sign({ uid: user.id, sid: session.id } satisfies Claims), user: toUser(user, tx.now()) };
}

/** The token only names a session. Whether it still stands, and what its user may do, is read from the database. */
export function createAuthenticator({
  db,
  clock,
  secrets,
}: Exchange): (token: string) => Promise<SignedInActor | null> {
  const verify = createVerifier({ key: secrets.sessionKey, algorithms: ['HS256'], cache: true });
  // Requests that arrive together share one query. Nothing is remembered between them.
  const users = new DataLoader(
    async (sessionIds: readonly string[]) => {
      const found = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['sessions.id as sessionId', 'users.id', 'taxId', 'roles', 'kycStatus', 'suspendedUntil'])
        .where('sessions.id', 'in', sessionIds)
        .execute();
      const bySession = new Map(found.map((user) => [user.sessionId, user]));
      return sessionIds.map((sessionId) => bySession.get(sessionId));
    },
    { cache: false, maxBatchSize: MAX_SESSIONS_PER_QUERY, batchScheduleFn: setImmediate },
  );

  return async (token) => {
    let sessionId: string;
    try {
      sessionId = (verify(token) as Claims).sid;
    } catch (error) {
      if (error instanceof TokenError) return null;
      throw error;
    }
    const user = await users.load(sessionId);
    return user ? { ...toActor(user, clock.now()), sessionId } : null;
  };
}

export async function revokeSessions(
  tx: Tx,
  actor: SignedInActor,
  which: 'this' | 'all',
): Promise<Record<string, never>> {
  const sessions = tx.db.deleteFrom('sessions').where('userId', '=', actor.id);
  await (which === 'all' ? sessions : sessions.where('id', '=', actor.sessionId)).execute();
  tx.announce(which === 'all' ? `user:${actor.id}` : `session:${actor.sessionId}`, { type: 'SignedOut' });
  return {};
}
