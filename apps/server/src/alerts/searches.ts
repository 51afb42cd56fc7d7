import { type MarketFilter, type Refusal, refuse, type SavedSearch } from '@horti/core';
import { sql } from 'kysely';
import type { Db } from '../database/index.ts';
import { aboutLot, findLot, lotPublished, selectMarket } from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import type { Exchange, Job } from '../platform/index.ts';

const MAX_SAVED_SEARCHES = 20;

export function listSearches(db: Db, userId: string): Promise<SavedSearch[]> {
  return db
    .selectFrom('savedSearches')
    .select(['id', 'filter'])
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .execute();
}

/** Saving the same search again answers with the one that is there. */
export async function saveSearch(db: Db, userId: string, filter: MarketFilter): Promise<SavedSearch | Refusal> {
  if ((await listSearches(db, userId)).length >= MAX_SAVED_SEARCHES)
    return refuse('too_many_searches', { limit: MAX_SAVED_SEARCHES });
  return db
    .insertInto('savedSearches')
    .values({ userId, filter: JSON.stringify(filter) })
    .onConflict((conflict) => conflict.columns(['userId', 'filter']).doUpdateSet({ userId }))
    .returning(['id', 'filter'])
    .executeTakeFirstOrThrow();
}

export async function deleteSearch(db: Db, userId: string, id: string): Promise<Record<string, never>> {
  await db
    .deleteFrom('savedSearches')
    .where((eb) => eb.and({ id, userId }))
    .execute();
  return {};
}

export const searchMatchJob: Job<{ lotId: string }> = { ...lotPublished, concurrency: 1, run: tellSearchers };

/** Each distinct filter is put to the market's own query, so a saved search matches just what the market would show. */
async function tellSearchers(exchange: Exchange, { lotId }: { lotId: string }): Promise<void> {
  const { db, clock } = exchange;
  const lot = await findLot(db, lotId);
  if (!lot) return;
  const commodityId = sql<string | null>`filter ->> 'commodityId'`;
  const searches = await db
    .selectFrom('savedSearches')
    .select(['filter', sql<string[]>`array_agg(user_id)`.as('userIds')])
    .where((eb) => eb(commodityId, '=', lot.commodityId).or(commodityId, 'is', null))
    .where('userId', '!=', lot.sellerId)
    .groupBy('filter')
    .execute();

  const interested = new Set<string>();
  for (const { filter, userIds } of searches) {
    const match = await selectMarket(db, filter, clock.now()).where('lots.id', '=', lotId).executeTakeFirst();
    if (match) for (const userId of userIds) interested.add(userId);
  }
  await exchange.transact((tx) =>
    notify(
      tx,
      [...interested].map((userId) => ({ userId, kind: 'search_matched', onceKey: lotId, ...aboutLot(lot) })),
    ),
  );
}
