import type { User } from '@horti/core';
import type { Row } from '../database/index.ts';
import type { Actor, Tx } from '../platform/index.ts';

export type UserRow = Row<'users'>;

/** The user comes back locked, whether new or not. */
export function findOrCreateUser(tx: Tx, authId: string): Promise<UserRow> {
  return tx.db
    .insertInto('users')
    .values({ authId, createdAt: tx.now() })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet((eb) => ({ createdAt: eb.ref('users.createdAt') })))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockUser(tx: Tx, id: string): Promise<UserRow> {
  return tx.db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export function toActor(
  user: Pick<UserRow, 'id' | 'taxId' | 'roles' | 'kycStatus' | 'suspendedUntil'>,
  now: Date,
): Actor {
  const { id, taxId, roles, kycStatus, suspendedUntil } = user;
  return { id, taxId, roles, kycStatus, isSuspended: suspendedUntil !== null && suspendedUntil > now };
}

export function toUser(user: UserRow, now: Date): User {
  const { authId, name, tradingName, kycNote, bankAccount, country } = user;
  return {
    ...toActor(user, now),
    authId,
    name,
    tradingName,
    kycNote,
    bankAccount,
    country,
    createdAt: user.createdAt.toISOString(),
  };
}
