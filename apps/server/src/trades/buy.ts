import { type Refusal, refuse, refusePurchase, toCents, toThousandths } from '@horti/core';
import { lockUser } from '../auth/index.ts';
import { lockLot } from '../lots/index.ts';
import type { Actor, Tx } from '../platform/index.ts';
import { findBuyerRecords, refuseBuyer } from './buyer-record.ts';
import { strikeTrade } from './strike.ts';
import type { TradeRow } from './trade-rows.ts';

export async function buyLot(
  tx: Tx,
  buyer: Actor,
  lotId: string,
  asked: { quantity: string; pricePerUnit: string },
): Promise<TradeRow | Refusal> {
  // The buyer's lock keeps parallel purchases from passing the limit of unpaid trades together.
  await lockUser(tx, buyer.id);
  const recordOf = await findBuyerRecords(tx.db, [buyer.id]);
  const lot = await lockLot(tx, lotId);
  if (!lot || lot.marketSeq === null) return refuse('not_found');
  if (lot.mode !== 'spot') return refuse('not_a_spot_lot');

  const order = { quantityThousandths: toThousandths(asked.quantity), priceCents: toCents(asked.pricePerUnit) };
  const refusal =
    refuseBuyer(buyer, recordOf(buyer.id), lot, tx.now()) ??
    refusePurchase({ ...lot, endsAtMs: lot.endsAt.getTime() }, order, tx.now().getTime());
  return refusal ?? strikeTrade(tx, lot, { cause: 'purchase', buyerId: buyer.id, ...order });
}
