import { after, describeNotice, type Locale, MINUTE_MS } from '@horti/core';
import type { Db } from '../database/index.ts';
import type { Deadline, Exchange, Job, PushSender, SignedInActor, Tx } from '../platform/index.ts';

/** Expo has a push's receipt about this long after sending it. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** A device follows its latest sign-in, so a phone that changes hands never gets its last user's news. */
export async function registerDevice(
  tx: Tx,
  { sessionId }: SignedInActor,
  device: { token: string; locale: Locale },
): Promise<{ isPushOn: boolean }> {
  if (tx.settings.push === null) return { isPushOn: false };
  await tx.db
    .deleteFrom('pushDevices')
    .where((eb) => eb.or({ sessionId, token: device.token }))
    .execute();
  await tx.db
    .insertInto('pushDevices')
    .values({ ...device, sessionId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { isPushOn: true };
}

export const pushJob: Job<{ notificationIds: string[] }> = { name: 'push', concurrency: 2, run: pushNotifications };

export const receiptChecks: Deadline = {
  name: 'push-receipts',
  findDue: async ({ db, clock, pushSender }, limit) =>
    pushSender
      ? db.selectFrom('pushTickets').select('id').where('checkAt', '<=', clock.now()).limit(limit).execute()
      : [],
  async fire({ db, pushSender }, id) {
    const sent = await db.selectFrom('pushTickets').select('tokens').where('id', '=', id).executeTakeFirst();
    if (!sent || !pushSender) return;
    const gone = await pushSender.findGoneDevices(Object.keys(sent.tokens));
    await forgetDevices(
      db,
      gone.flatMap((ticketId) => sent.tokens[ticketId] ?? []),
    );
    await db.deleteFrom('pushTickets').where('id', '=', id).execute();
  },
};

/** What was sent is marked batch by batch, so a retry after a failure sends only the rest. */
async function pushNotifications(
  exchange: Exchange,
  { notificationIds }: { notificationIds: string[] },
): Promise<void> {
  const { db, pushSender } = exchange;
  if (!pushSender) return;
  const due = await db
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .innerJoin('pushDevices', 'pushDevices.sessionId', 'sessions.id')
    .select(['notifications.id', 'notice', 'token', 'locale'])
    .where((eb) => eb('notifications.id', '=', eb.fn.any(eb.val(notificationIds))))
    .where('isPushed', '=', false)
    .orderBy('notifications.seq')
    .execute();

  for (let start = 0; start < due.length; start += pushSender.batchSize) {
    const batch = due.slice(start, start + pushSender.batchSize);
    const pushes = batch.map(({ id, notice, token, locale }) => {
      const [title, body] = describeNotice(notice, locale);
      return { token, title, body, data: { id, subject: notice.subject } };
    });
    await sendBatch(exchange, pushSender, pushes);
    await db
      .updateTable('notifications')
      .set({ isPushed: true })
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute();
  }
}

async function sendBatch(
  { db, clock }: Exchange,
  sender: PushSender,
  pushes: Parameters<PushSender['send']>[0],
): Promise<void> {
  const results = await sender.send(pushes);
  const tokens: Record<string, string> = {};
  const gone: string[] = [];
  for (const [index, { token }] of pushes.entries()) {
    const result = results[index];
    if (result && 'ticketId' in result) tokens[result.ticketId] = token;
    else if (result?.isDeviceGone) gone.push(token);
  }
  await forgetDevices(db, gone);
  if (Object.keys(tokens).length === 0) return;
  await db
    .insertInto('pushTickets')
    .values({ tokens: JSON.stringify(tokens), checkAt: after(clock.now(), RECEIPT_DELAY_MS) })
    .execute();
}

async function forgetDevices(db: Db, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db.deleteFrom('pushDevices').where('token', 'in', tokens).execute();
}
