import type { Locale, Lot, LotStatus } from '@horti/core';
import type { IconName, Tone } from '../kit/index.ts';

export const STATUS_LOOKS: Record<LotStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit' },
  assaying: { tone: 'warn', icon: 'waiting' },
  ready: { tone: 'brand', icon: 'report' },
  open: { tone: 'good', icon: 'market' },
  sold: { tone: 'good', icon: 'done' },
  expired: { tone: 'neutral', icon: 'clock' },
  withdrawn: { tone: 'neutral', icon: 'close' },
};

export function lotTitle({ commodityName, variety }: Lot, locale: Locale): string {
  return `${commodityName[locale]} ${variety}`;
}

/** The fixed price, the top bid, or the reserve while nobody has bid. */
export function shownPrice(lot: Lot): string {
  return (lot.mode === 'spot' ? lot.pricePerUnit : (lot.topBid ?? lot.reservePrice)) ?? '0.00';
}

/** What is left while the lot is on sale, and otherwise what was listed. */
export function shownQuantity(lot: Lot): string {
  return lot.status === 'open' ? lot.quantity : lot.listedQuantity;
}
