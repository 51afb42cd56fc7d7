import { randomUUID } from 'node:crypto';
import {
  after,
  type Contract,
  feeCents,
  fromCents,
  fromThousandths,
  HOUR_MS,
  invariant,
  PAYMENT_WINDOW_HOURS,
  RELEASE_AFTER_HOURS,
  type Report,
  totalCents,
} from '@horti/core';
import { loadReport } from '../grading/index.ts';
import { type LotRow, takeStock, unitKgOf } from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import { canonicalJson, recordStatus, sha256, type Tx } from '../platform/index.ts';
import { aboutTrade, announceTrade, type TradeRow } from './trade-rows.ts';

const PAYMENT_REMINDER_BEFORE_MS = 4 * HOUR_MS;

export interface Deal {
  cause: 'purchase' | 'auction_won';
  buyerId: string;
  quantityThousandths: bigint;
  priceCents: bigint;
}

/** Makes the trade, fixes its contract and takes its stock, all under the lock that the caller holds on the lot. */
export async function strikeTrade(tx: Tx, lot: LotRow, deal: Deal): Promise<TradeRow> {
  const [photoKey] = lot.photoKeys;
  invariant(lot.reportId !== null && photoKey !== undefined, 'a lot on sale has photos and a report');
  const terms = writeContract(lot, await loadReport(tx.db, lot.reportId), deal, tx.now());
  const contract = canonicalJson(terms);
  const payBy = new Date(terms.payBy);
  const reason = { cause: deal.cause, actorId: deal.cause === 'purchase' ? deal.buyerId : undefined };

  await takeStock(tx, lot, deal.quantityThousandths, reason);
  const trade = await tx.db
    .insertInto('trades')
    .values({
      id: terms.tradeId,
      lotId: lot.id,
      lotRound: deal.cause === 'auction_won' ? lot.round : null,
      buyerId: deal.buyerId,
      sellerId: lot.sellerId,
      status: 'awaiting_payment',
      quantityThousandths: deal.quantityThousandths,
      totalCents: totalCents(deal.quantityThousandths, deal.priceCents),
      currency: lot.currency,
      contract,
      contractHash: sha256(contract),
      photoKey,
      payBy,
      remindAt: after(payBy, -PAYMENT_REMINDER_BEFORE_MS),
      createdAt: new Date(terms.struckAt),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordStatus(tx, trade.id, trade.status, reason);

  announceTrade(tx, trade);
  await notify(tx, [{ userId: lot.sellerId, kind: 'sold', ...aboutTrade(trade) }]);
  return trade;
}

function writeContract(lot: LotRow, report: Report, deal: Deal, now: Date): Contract {
  const total = totalCents(deal.quantityThousandths, deal.priceCents);
  const { grade, gridVersion, sizeSource } = report;
  return {
    format: 1,
    tradeId: randomUUID(),
    buyerId: deal.buyerId,
    sellerId: lot.sellerId,
    goods: {
      lotId: lot.id,
      commodityId: lot.commodityId,
      commodityName: lot.commodityName,
      variety: lot.variety,
      grade,
      gridVersion,
      sizeSource,
    },
    reportId: report.id,
    reportDigest: sha256(canonicalJson(report)),
    unit: lot.unit,
    unitKg: unitKgOf(lot),
    quantity: fromThousandths(deal.quantityThousandths),
    pricePerUnit: fromCents(deal.priceCents),
    total: fromCents(total),
    currency: lot.currency,
    fee: fromCents(feeCents(total, lot.feeBasisPoints)),
    feeBasisPoints: lot.feeBasisPoints,
    delivery: {
      kind: 'pickup',
      place: lot.placeLabel,
      from: lot.pickupFrom.toISOString(),
      to: lot.pickupTo.toISOString(),
      transitHours: 0,
    },
    release: { onBuyerConfirmation: true, hoursAfterTransit: RELEASE_AFTER_HOURS },
    payBy: after(now, PAYMENT_WINDOW_HOURS * HOUR_MS).toISOString(),
    struckAt: now.toISOString(),
  };
}
