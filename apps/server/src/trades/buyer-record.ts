import { MAX_UNPAID_TRADES, type Refusal, refuse, taxRoot } from '@horti/core';
import type { Db } from '../database/index.ts';
import type { LotRow } from '../lots/index.ts';
import type { Actor } from '../platform/index.ts';

/** What a buyer has left unpaid. */
export interface BuyerRecord {
  unpaidCount: number;
  defaultedLotIds: string[];
}

export async function findBuyerRecords(db: Db, buyerIds: readonly string[]): Promise<(buyerId: string) => BuyerRecord> {
  const trades = await db
    .selectFrom('trades')
    .select(['buyerId', 'lotId', 'defaultedAt'])
    .where('buyerId', 'in', buyerIds)
    .where((eb) => eb('status', '=', 'awaiting_payment').or('defaultedAt', 'is not', null))
    .execute();
  const byBuyer = Map.groupBy(trades, ({ buyerId }) => buyerId);

  return (buyerId) => {
    const own = byBuyer.get(buyerId) ?? [];
    const defaultedLotIds = own.filter(({ defaultedAt }) => defaultedAt !== null).map(({ lotId }) => lotId);
    return { unpaidCount: own.length - defaultedLotIds.length, defaultedLotIds };
  };
}

/** Why this buyer may not commit to this lot, whether by buying or by bidding. */
export function refuseBuyer(buyer: Actor, record: BuyerRecord, lot: LotRow, now: Date): Refusal | null {
  if (isSameParty(buyer, lot)) return refuse('own_lot');
  if (lot.sellerSuspendedUntil !== null && lot.sellerSuspendedUntil > now) return refuse('lot_not_open');
  if (lot.mode === 'auction' && record.defaultedLotIds.includes(lot.id)) return refuse('bidder_barred');
  return record.unpaidCount >= MAX_UNPAID_TRADES ? refuse('too_many_unpaid', { limit: MAX_UNPAID_TRADES }) : null;
}

/** The same account, the same tax id, or two branches of one company. */
export function isSameParty(buyer: Pick<Actor, 'id' | 'taxId'>, { sellerId, sellerTaxId }: LotRow): boolean {
  return (
    buyer.id === sellerId ||
    (buyer.taxId !== null && sellerTaxId !== null && taxRoot(buyer.taxId) === taxRoot(sellerTaxId))
  );
}
