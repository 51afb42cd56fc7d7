import { randomUUID } from 'node:crypto';
import type { Notice, Notification, Page, PageQuery } from '@horti/core';
import { sql } from 'kysely';
import type { Db } from '../database/index.ts';
import { fetchPage, type Tx } from '../platform/index.ts';
import { pushJob } from './push.ts';

/** Past this the badge reads "99+", so counting further is waste. */
const MAX_UNREAD_COUNT = 100;

export interface Delivery extends Notice {
  userId: string;
  /** For a job that may run twice: a user gets one notice under any one key. */
  onceKey?: string;
}

/** Stores each notice in its reader's inbox and announces it, as part of the change that it tells of. */
export async function notify(tx: Tx, deliveries: readonly Delivery[]): Promise<void> {
  if (deliveries.length === 0) return;
  const createdAt = tx.now();
  const entries = deliveries.map(({ userId, onceKey, ...notice }) => ({ id: randomUUID(), userId, onceKey, notice }));
  const { rows } = await sql<{ id: string }>`
    insert into notifications (id, user_id, once_key, notice, created_at)
    select *, ${createdAt}::timestamptz from jsonb_to_recordset(${JSON.stringify(entries)}::jsonb)
      as entry (id uuid, "userId" uuid, "onceKey" text, notice jsonb)
    on conflict do nothing returning id`.execute(tx.db);
  const stored = new Set(rows.map(({ id }) => id));

  for (const { id, userId, notice } of entries.filter((entry) => stored.has(entry.id))) {
    tx.announce(`user:${userId}`, {
      type: 'Notified',
      notification: { ...notice, id, isRead: false, createdAt: createdAt.toISOString() },
    });
  }
  if (tx.settings.push) await tx.enqueue(pushJob, { notificationIds: [...stored] });
}

export function listNotifications(db: Db, userId: string, page: PageQuery): Promise<Page<Notification>> {
  const inbox = db.selectFrom('notifications').selectAll().where('userId', '=', userId);
  return fetchPage(inbox, { by: 'seq', direction: 'desc' }, page, ({ id, notice, isRead, createdAt }) => ({
    ...notice,
    id,
    isRead,
    createdAt: createdAt.toISOString(),
  }));
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const unread = db.selectFrom('notifications').select('id').where('userId', '=', userId).where('isRead', '=', false);
  return (await unread.limit(MAX_UNREAD_COUNT).execute()).length;
}

export async function markRead(db: Db, userId: string, id: string | undefined): Promise<void> {
  const unread = db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false);
  await (id === undefined ? unread : unread.where('id', '=', id)).execute();
}
