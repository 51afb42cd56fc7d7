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
  unitKgOf,
} from '@horti/core';
import { loadReport } from '../grading/index.ts';
import { type LotRow, takeStock } from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import { canonicalJson, recordStatus, sha256, type Tx } from '../platform/index.ts';
import { aboutTrade, announceTrade, type TradeRow } from './trade-rows.ts';

const PAYMENT_REMINDER_BEFORE_MS = 4 * HOUR_MS;

export interface Deal {
  cause: 'purchase' | 'auction_won' | 'award';
  buyerId: string;
  quantityThousandths: bigint;
  priceCents: bigint;
  /** An award is delivered, and its quantity and price are in the request's unit. Other deals take the lot's terms. */
  award?: {
    requestId: string;
    unit: string;
    stockThousandths: bigint;
    feeBasisPoints: number;
    place: string;
    transitHours: number;
  };
}

/** Makes the trade, fixes its contract and takes its stock, all under the lock that the caller holds on the lot. */
export async function strikeTrade(tx: Tx, lot: LotRow, deal: Deal): Promise<TradeRow> {
  const [photoKey] = lot.photoKeys;
  invariant(lot.reportId !== null && photoKey !== undefined, 'a lot on sale has photos and a report');
  const terms = writeContract(lot, await loadReport(tx.db, lot.reportId), deal, tx.now());
  const contract = canonicalJson(terms);
  const payBy = new Date(terms.payBy);
  const reason = { cause: deal.cause, actorId: deal.cause === 'auction_won' ? undefined : deal.buyerId };
  const stockThousandths = deal.award?.stockThousandths ?? deal.quantityThousandths;

  await takeStock(tx, lot, stockThousandths, reason);
  const trade = await tx.db
    .insertInto('trades')
    .values({
      id: terms.tradeId,
      lotId: lot.id,
      lotRound: deal.cause === 'auction_won' ? lot.round : null,
      buyerId: deal.buyerId,
      sellerId: lot.sellerId,
      status: 'awaiting_payment',
      requestId: deal.award?.requestId,
      stockThousandths,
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
  await notify(tx, [{ userId: lot.sellerId, kind: deal.award ? 'offer_awarded' : 'sold', ...aboutTrade(trade) }]);
  return trade;
}

function writeContract(lot: LotRow, report: Report, deal: Deal, now: Date): Contract {
  const total = totalCents(deal.quantityThousandths, deal.priceCents);
  const { grade, gridVersion, sizeSource } = report;
  const { unit, feeBasisPoints } = deal.award ?? lot;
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
    unit,
    unitKg: unitKgOf(unit),
    quantity: fromThousandths(deal.quantityThousandths),
    pricePerUnit: fromCents(deal.priceCents),
    total: fromCents(total),
    currency: lot.currency,
    fee: fromCents(feeCents(total, feeBasisPoints)),
    feeBasisPoints,
    delivery: {
      kind: deal.award ? 'delivered' : 'pickup',
      place: deal.award?.place ?? lot.placeLabel,
      from: lot.pickupFrom.toISOString(),
      to: lot.pickupTo.toISOString(),
      transitHours: deal.award?.transitHours ?? 0,
    },
    release: { onBuyerConfirmation: true, hoursAfterTransit: RELEASE_AFTER_HOURS },
    payBy: after(now, PAYMENT_WINDOW_HOURS * HOUR_MS).toISOString(),
    struckAt: now.toISOString(),
  };
}
