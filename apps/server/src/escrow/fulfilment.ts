import {
  after,
  HOUR_MS,
  isRefusal,
  RELEASE_REMINDER_BEFORE_MS,
  type Refusal,
  refuse,
  type TradeCause,
  toCents,
} from '@horti/core';
import { post } from '../ledger/index.ts';
import { notify } from '../notifications/index.ts';
import type { Deadline, Reason, Tx } from '../platform/index.ts';
import { aboutTrade, lockTrade, lockTradeAs, moveTrade, type TradeRow, termsOf } from '../trades/index.ts';
import { oweTransfer } from './transfers.ts';

export async function dispatch(tx: Tx, sellerId: string, tradeId: string): Promise<TradeRow | Refusal> {
  const trade = await lockTradeAs(tx, 'seller', sellerId, tradeId);
  if (isRefusal(trade)) return trade;
  if (trade.status !== 'escrowed') return refuse('trade_moved_on');

  const { delivery, release } = termsOf(trade);
  const releaseAt = after(tx.now(), (delivery.transitHours + release.hoursAfterTransit) * HOUR_MS);
  await notify(tx, [{ userId: trade.buyerId, kind: 'dispatched', ...aboutTrade(trade) }]);
  return moveTrade(
    tx,
    trade,
    'in_transit',
    { cause: 'dispatch', actorId: sellerId },
    { releaseAt, remindAt: after(releaseAt, -RELEASE_REMINDER_BEFORE_MS) },
  );
}

export async function confirmDelivery(tx: Tx, buyerId: string, tradeId: string): Promise<TradeRow | Refusal> {
  const trade = await lockTradeAs(tx, 'buyer', buyerId, tradeId);
  if (isRefusal(trade)) return trade;
  if (trade.status !== 'escrowed' && trade.status !== 'in_transit') return refuse('trade_moved_on');
  return releaseEscrow(tx, trade, { cause: 'buyer_confirmed', actorId: buyerId });
}

/** Only dispatch sets a release time, so goods that never left never release money by themselves. */
export const automaticRelease: Deadline = {
  name: 'release',
  findDue: ({ db, clock }, limit) =>
    db
      .selectFrom('trades')
      .select('id')
      .where('status', '=', 'in_transit')
      .where('releaseAt', '<=', clock.now())
      .limit(limit)
      .execute(),
  fire: (exchange, id) =>
    exchange.transact(async (tx) => {
      const trade = await lockTrade(tx, id);
      const isDue = trade.status === 'in_transit' && trade.releaseAt !== null && trade.releaseAt <= tx.now();
      if (isDue) await releaseEscrow(tx, trade, { cause: 'release_time' });
    }),
};

/** Fixes who is owed what, once. */
async function releaseEscrow(tx: Tx, trade: TradeRow, reason: Reason<TradeCause>): Promise<TradeRow> {
  const fee = toCents(termsOf(trade).fee);
  const proceeds = trade.totalCents - fee;
  const payment = await tx.db
    .selectFrom('payments')
    .select('id')
    .where('tradeId', '=', trade.id)
    .where('status', '=', 'paid')
    .executeTakeFirstOrThrow();

  await post(tx, trade, trade.id, [
    { from: 'held', to: 'payoutPending', cents: proceeds },
    { from: 'held', to: 'fees', cents: fee },
  ]);
  await oweTransfer(tx, trade, { kind: 'payout', paymentId: payment.id, amountCents: proceeds });
  return moveTrade(tx, trade, 'delivered', reason);
}
