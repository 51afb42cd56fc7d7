import type { Localized } from '@horti/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../database/index.ts';
import type { Tx } from '../platform/index.ts';

/** A lot, with the few things about its seller and commodity that nearly every use needs. */
export interface LotRow extends Row<'lots'> {
  sellerName: string | null;
  sellerTaxId: string | null;
  sellerSuspendedUntil: Date | null;
  commodityName: Localized;
}

export function selectLots(db: Db): SelectQueryBuilder<Tables, 'lots' | 'users' | 'commodities', LotRow> {
  return db
    .selectFrom('lots')
    .innerJoin('users', 'users.id', 'lots.sellerId')
    .innerJoin('commodities', 'commodities.id', 'lots.commodityId')
    .selectAll('lots')
    .select([
      'users.tradingName as sellerName',
      'users.taxId as sellerTaxId',
      'users.suspendedUntil as sellerSuspendedUntil',
      'commodities.name as commodityName',
    ]);
}

export function findLot(db: Db, id: string): Promise<LotRow | undefined> {
  return selectLots(db).where('lots.id', '=', id).executeTakeFirst();
}

/** In id order, so that two transactions over the same lots cannot deadlock. */
export function lockLots(tx: Tx, ids: readonly string[]): Promise<LotRow[]> {
  return selectLots(tx.db).where('lots.id', 'in', ids).orderBy('lots.id').forNoKeyUpdate('lots').execute();
}

export async function lockLot(tx: Tx, id: string): Promise<LotRow | undefined> {
  return (await lockLots(tx, [id]))[0];
}
