import {
  checkTotal,
  earlier,
  foldForSearch,
  lotMayBecome,
  type Refusal,
  refuse,
  refuseField,
  toCents,
} from '@horti/core';
import { sql } from 'kysely';
import { loadReport } from '../grading/index.ts';
import { publishPhotos } from '../media/index.ts';
import type { Queue, Tx } from '../platform/index.ts';
import { changeLot, moveLot } from './lot-changes.ts';
import type { LotRow } from './lot-rows.ts';

export const lotPublished: Queue<{ lotId: string }> = { name: 'lot-published' };
export const priceDropped: Queue<{ lotId: string }> = { name: 'price-dropped' };

export async function publishLot(tx: Tx, lot: LotRow): Promise<LotRow | Refusal> {
  const now = tx.now();
  if (lot.status !== 'ready' || lot.reportId === null || lot.reportExpiresAt === null) return refuse('lot_not_ready');
  if (lot.reportExpiresAt <= now) return refuse('report_expired');
  if (lot.pickupTo <= now) return refuse('pickup_window_passed');
  if (lot.mode === 'auction' && lot.endsAt <= now) return refuse('auction_end_passed');
  if (lot.mode === 'auction' && lot.endsAt > lot.reportExpiresAt) return refuse('auction_outlasts_report');

  const { annotatedKeys } = await loadReport(tx.db, lot.reportId);
  await publishPhotos(tx.db, [...lot.photoKeys, ...annotatedKeys]);
  await tx.enqueue(lotPublished, { lotId: lot.id });
  const searchable = [...Object.values(lot.commodityName), lot.variety, lot.placeLabel, lot.sellerName];
  return moveLot(
    tx,
    lot,
    'open',
    { cause: 'published', actorId: lot.sellerId },
    {
      marketSeq: sql`nextval('market_order')`,
      endsAt: lot.mode === 'spot' ? lastSellingTime(lot) : lot.endsAt,
      feeBasisPoints: tx.settings.feeBasisPoints,
      // The leading space lets a search match the starts of words alone.
      searchText: ` ${foldForSearch(searchable.join(' '))}`,
    },
  );
}

export async function repriceLot(tx: Tx, lot: LotRow, pricePerUnit: string): Promise<LotRow | Refusal> {
  if (lot.status !== 'open') return refuse('lot_not_open');
  if (lot.bidCount > 0) return refuse('auction_has_bids');
  const priceCents = toCents(pricePerUnit);
  const totalError = checkTotal(lot.remainingThousandths, priceCents);
  if (totalError) return refuseField('pricePerUnit', totalError);
  if (priceCents < lot.priceCents) await tx.enqueue(priceDropped, { lotId: lot.id });
  return changeLot(tx, lot, { priceCents });
}

export async function withdrawLot(tx: Tx, lot: LotRow): Promise<LotRow | Refusal> {
  if (!lotMayBecome(lot.status, 'withdrawn')) return refuse('lot_not_editable');
  if (lot.bidCount > 0) return refuse('auction_has_bids');
  return moveLot(tx, lot, 'withdrawn', { cause: 'withdrawn', actorId: lot.sellerId });
}

/** Nothing is sold after its pickup window, or on a report that has expired. */
export function lastSellingTime({ pickupTo, reportExpiresAt }: LotRow): Date {
  return earlier(pickupTo, reportExpiresAt ?? pickupTo);
}
