import { after, fromCents, isRefusal, type Lot, MINUTE_MS, type Page, type PageQuery, type Refusal } from '@horti/core';
import type { Db } from '../database/index.ts';
import { aboutLot, findLot, findVisibleLot, priceDropped, selectLots, toLot } from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import { type Actor, type Deadline, fetchPage, type Job } from '../platform/index.ts';

const REMIND_BEFORE_END_MS = 15 * MINUTE_MS;

export async function setWatch(
  db: Db,
  user: Actor,
  lotId: string,
  isWatched: boolean,
): Promise<{ isWatched: boolean } | Refusal> {
  const lot = await findVisibleLot(db, user, lotId);
  if (isRefusal(lot)) return lot;
  const watch = { lotId, userId: user.id };
  if (isWatched)
    await db
      .insertInto('watches')
      .values(watch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  else
    await db
      .deleteFrom('watches')
      .where((eb) => eb.and(watch))
      .execute();
  return { isWatched };
}

export async function isWatching(db: Db, userId: string, lotId: string): Promise<boolean> {
  return (
    (await db
      .selectFrom('watches')
      .select('seq')
      .where((eb) => eb.and({ lotId, userId }))
      .executeTakeFirst()) !== undefined
  );
}

export function listWatched(db: Db, userId: string, page: PageQuery): Promise<Page<Lot>> {
  const lots = selectLots(db)
    .innerJoin('watches', 'watches.lotId', 'lots.id')
    .where('userId', '=', userId)
    .where('status', '=', 'open');
  return fetchPage(lots, { by: 'watches.seq', direction: 'desc' }, page, (lot) => toLot(lot, userId));
}

export const priceDropJob: Job<{ lotId: string }> = {
  ...priceDropped,
  concurrency: 1,
  run: (exchange, { lotId }) =>
    exchange.transact(async (tx) => {
      const lot = await findLot(tx.db, lotId);
      if (lot?.status !== 'open') return;
      const money = { amount: fromCents(lot.priceCents), currency: lot.currency };
      const watchers = await tx.db.selectFrom('watches').select('userId').where('lotId', '=', lotId).execute();
      await notify(
        tx,
        watchers.map(({ userId }) => ({
          userId,
          kind: 'price_dropped',
          onceKey: `${lotId}:${money.amount}`,
          ...aboutLot(lot),
          money,
        })),
      );
    }),
};

/** Once for each watcher in each round of an auction, however often late bids extend it. */
export const endingReminders: Deadline = {
  name: 'auction-ending',
  findDue: ({ db, clock }, limit) =>
    db
      .selectFrom('lots')
      .innerJoin('watches', 'watches.lotId', 'lots.id')
      .select('lots.id')
      .distinct()
      .where((eb) => eb.and({ status: 'open', mode: 'auction' }))
      .where('endsAt', '>', clock.now())
      .where('endsAt', '<=', after(clock.now(), REMIND_BEFORE_END_MS))
      .whereRef('remindedRound', '<', 'round')
      .limit(limit)
      .execute(),
  fire: (exchange, lotId) =>
    exchange.transact(async (tx) => {
      const lot = await findLot(tx.db, lotId);
      if (!lot) return;
      const watchers = await tx.db
        .updateTable('watches')
        .set({ remindedRound: lot.round })
        .where('lotId', '=', lotId)
        .where('remindedRound', '<', lot.round)
        .returning('userId')
        .execute();
      await notify(
        tx,
        watchers.map(({ userId }) => ({ userId, kind: 'auction_ending', ...aboutLot(lot) })),
      );
    }),
};
