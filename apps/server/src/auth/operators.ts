import { isRefusal, type Operator, type Refusal, refuse } from '@horti/core';
import { sql } from 'kysely';
import type { Db } from '../database/index.ts';
import { audit, type Tx } from '../platform/index.ts';
import { normaliseContact } from './contact.ts';
import { findOrCreateUser, type UserRow } from './users.ts';

/** `byId` is null when the `horti` command does it. */
export async function addOperator(tx: Tx, byId: string | null, typedContact: string): Promise<Operator | Refusal> {
  const contact = normaliseContact(typedContact);
  if (isRefusal(contact)) return contact;
  const user = await findOrCreateUser(tx, contact);
  if (user.kycStatus === 'approved' || user.kycStatus === 'pending') return refuse('trader_cannot_operate');

  await tx.db
    .updateTable('users')
    .set({ roles: ['operator'] })
    .where('id', '=', user.id)
    .execute();
  await audit(tx, byId, 'operator_added', user.id);
  tx.announce(`user:${user.id}`, { type: 'Changed', subject: 'profile' });
  return toOperator(user);
}

export async function listOperators(db: Db): Promise<Operator[]> {
  const users = await db
    .selectFrom('users')
    .selectAll()
    .where(sql<boolean>`'operator' = any(roles)`)
    .orderBy('authId')
    .execute();
  return users.map(toOperator);
}

function toOperator({ id, authId, createdAt }: UserRow): Operator {
  return { id, authId, createdAt: createdAt.toISOString() };
}
