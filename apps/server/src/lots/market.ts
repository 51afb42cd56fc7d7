import {
  foldForSearch,
  type Lot,
  type LotState,
  type MarketFilter,
  type Page,
  type PageQuery,
  type Refusal,
  refuse,
} from '@horti/core';
import type { Db } from '../database/index.ts';
import { type Actor, type Exchange, fetchPage, isOperator } from '../platform/index.ts';
import { findLot, type LotRow, selectLots } from './lot-rows.ts';
import { toLot, toLotState } from './lot-view.ts';

export function browseMarket(
  { db, clock }: Exchange,
  viewer: Actor,
  query: MarketFilter & PageQuery,
): Promise<Page<Lot>> {
  return fetchPage(selectMarket(db, query, clock.now()), { by: 'marketSeq', direction: 'desc' }, query, (lot) =>
    toLot(lot, viewer.id),
  );
}

/** The lots on sale that match a filter. */
export function selectMarket(db: Db, filter: MarketFilter, now: Date): ReturnType<typeof selectLots> {
  const { commodityId, region, mode, sizeSource } = filter;
  let lots = selectLots(db)
    .where('status', '=', 'open')
    .where('endsAt', '>', now)
    .where((eb) => eb('suspendedUntil', 'is', null).or('suspendedUntil', '<=', now))
    .where((eb) => eb.and({ commodityId, region, mode, sizeSource }));
  if (filter.grade !== undefined) lots = lots.where('grade', 'in', filter.grade.split(','));
  for (const stem of searchStems(filter.q ?? '')) lots = lots.where('searchText', 'like', `% ${stem}%`);
  return lots;
}

export function listOwnLots(db: Db, sellerId: string, page: PageQuery): Promise<Page<Lot>> {
  return fetchPage(
    selectLots(db).where('sellerId', '=', sellerId),
    { by: 'lots.seq', direction: 'desc' },
    page,
    (lot) => toLot(lot, sellerId),
  );
}

/** A lot that was never published exists only for its seller and the operators. */
export async function findVisibleLot(db: Db, viewer: Actor, id: string): Promise<LotRow | Refusal> {
  const lot = await findLot(db, id);
  return lot && (lot.marketSeq !== null || lot.sellerId === viewer.id || isOperator(viewer))
    ? lot
    : refuse('not_found');
}

export async function findPublishedStates(db: Db, ids: readonly string[]): Promise<LotState[]> {
  if (ids.length === 0) return [];
  return (
    await db.selectFrom('lots').selectAll().where('id', 'in', ids).where('marketSeq', 'is not', null).execute()
  ).map(toLotState);
}

/** Plural endings go, so that "tomatoes", "limões" and "chillies" find their singulars. Folding leaves no wildcards. */
function searchStems(text: string): string[] {
  return foldForSearch(text)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => word.replace(/(?<=.{3})(oes|es|s)$/, ''));
}
