import { type Refusal, refuse, refuseField } from '../api/refusal.ts';
import { checkTotal } from '../lots/input.ts';
import type { LotStatus } from '../lots/status.ts';
import { fromCents, fromThousandths } from '../money/decimal.ts';
import type { Currency } from '../money/money.ts';
import { splitsAPack } from '../money/units.ts';

export interface SpotOffer {
  status: LotStatus;
  endsAtMs: number;
  unit: string;
  currency: Currency;
  priceCents: bigint;
  remainingThousandths: bigint;
  /** Null when the lot sells only whole. */
  minPurchaseThousandths: bigint | null;
}

export interface Order {
  quantityThousandths: bigint;
  /** The price that the buyer saw. */
  priceCents: bigint;
}

export function refusePurchase(lot: SpotOffer, order: Order, nowMs: number): Refusal | null {
  const { unit, currency } = lot;
  if (lot.status === 'sold') return refuse('lot_sold');
  if (lot.status !== 'open' || nowMs >= lot.endsAtMs) return refuse('lot_not_open');
  if (order.priceCents !== lot.priceCents)
    return refuse('price_changed', { pricePerUnit: fromCents(lot.priceCents), currency });
  if (splitsAPack(order.quantityThousandths, unit)) return refuseField('quantity', 'whole_packs');
  if (order.quantityThousandths > lot.remainingThousandths) {
    return refuse('not_enough_left', { remaining: fromThousandths(lot.remainingThousandths), unit });
  }

  const minimum = smallestPurchase(lot);
  if (order.quantityThousandths < minimum)
    return refuse('below_minimum_purchase', { minimum: fromThousandths(minimum), unit });
  const totalError = checkTotal(order.quantityThousandths, order.priceCents);
  return totalError && refuseField('quantity', totalError);
}

/** A remainder below the seller's minimum can still be bought, whole. */
export function smallestPurchase({
  minPurchaseThousandths,
  remainingThousandths,
}: Pick<SpotOffer, 'minPurchaseThousandths' | 'remainingThousandths'>): bigint {
  return minPurchaseThousandths !== null && minPurchaseThousandths < remainingThousandths
    ? minPurchaseThousandths
    : remainingThousandths;
}
