import {
  type Escrow,
  fromCents,
  isRefusal,
  type Page,
  type PageQuery,
  type Payment,
  type Refusal,
  refuse,
  type Trade,
  type TradeCause,
  type TradeStatus,
  type TradeSummary,
} from '@horti/core';
import type { Db, Row } from '../database/index.ts';
import { balancesOf } from '../ledger/index.ts';
import { type Actor, fetchPage, isOperator } from '../platform/index.ts';
import { type TradeRow, termsOf } from './trade-rows.ts';

export function listTrades(
  db: Db,
  userId: string,
  query: PageQuery & { side?: 'buyer' | 'seller' },
): Promise<Page<TradeSummary>> {
  const sides = query.side ? { [`${query.side}Id`]: userId } : { buyerId: userId, sellerId: userId };
  return fetchPage(
    db
      .selectFrom('trades')
      .selectAll()
      .where((eb) => eb.or(sides)),
    { by: 'seq', direction: 'desc' },
    query,
    toSummary,
  );
}

export async function findVisibleTrade(db: Db, viewer: Actor, id: string): Promise<TradeRow | Refusal> {
  const trade = await db.selectFrom('trades').selectAll().where('id', '=', id).executeTakeFirst();
  return trade && ([trade.buyerId, trade.sellerId].includes(viewer.id) || isOperator(viewer))
    ? trade
    : refuse('not_found');
}

/** The whole trade as one viewer may see it. A refusal passes through. */
export async function showTrade(db: Db, viewer: Actor, trade: TradeRow | Refusal): Promise<Trade | Refusal> {
  if (isRefusal(trade)) return trade;
  const isPaid = trade.paymentRef !== null;
  const payments = db.selectFrom('payments').selectAll().where('tradeId', '=', trade.id).orderBy('seq', 'desc');

  return {
    ...toSummary(trade),
    buyer: await findParty(db, trade.buyerId, isPaid),
    seller: await findParty(db, trade.sellerId, isPaid),
    address: isPaid ? await findAddress(db, trade) : null,
    timeline: await findTimeline(db, trade.id),
    escrow: await findEscrow(db, trade.id),
    payments: viewer.id === trade.buyerId ? (await payments.execute()).map(toPayment) : [],
  };
}

export function toPayment({
  id,
  tradeId,
  method,
  status,
  amountCents,
  currency,
  pixCode,
  failure,
  createdAt,
}: Row<'payments'>): Payment {
  const amount = fromCents(amountCents);
  return {
    id,
    tradeId,
    method,
    status,
    amount,
    currency,
    pixCode: status === 'pending' ? pixCode : null,
    failure,
    createdAt: createdAt.toISOString(),
  };
}

function toSummary(trade: TradeRow): TradeSummary {
  const { id, lotId, requestId, buyerId, sellerId, currency, contractHash, status, paymentRef, photoKey } = trade;
  const terms = termsOf(trade);
  return {
    ...{ id, lotId, requestId, buyerId, sellerId, currency, contractHash, status, paymentRef, photoKey, terms },
    number: Number(trade.seq),
    quantity: terms.quantity,
    pricePerUnit: terms.pricePerUnit,
    total: terms.total,
    releaseAt: trade.releaseAt?.toISOString() ?? null,
    createdAt: trade.createdAt.toISOString(),
  };
}

async function findParty(db: Db, userId: string, showsContact: boolean): Promise<Trade['buyer']> {
  const { authId, ...names } = await db
    .selectFrom('users')
    .select(['tradingName', 'name', 'authId'])
    .where('id', '=', userId)
    .$narrowType<{ tradingName: string; name: string }>()
    .executeTakeFirstOrThrow();
  return { ...names, contact: showsContact ? authId : null };
}

async function findAddress(db: Db, { lotId, requestId }: TradeRow): Promise<string> {
  const found =
    requestId === null
      ? db.selectFrom('lots').select('pickupAddress as address').where('id', '=', lotId).executeTakeFirstOrThrow()
      : db
          .selectFrom('requests')
          .select('deliveryAddress as address')
          .where('id', '=', requestId)
          .executeTakeFirstOrThrow();
  return (await found).address;
}

async function findTimeline(db: Db, tradeId: string): Promise<Trade['timeline']> {
  const changes = await db
    .selectFrom('statusChanges')
    .select(['status', 'cause', 'at'])
    .where('subjectId', '=', tradeId)
    .orderBy('seq')
    .$narrowType<{ status: TradeStatus; cause: TradeCause }>()
    .execute();
  return changes.map((change) => ({ ...change, at: change.at.toISOString() }));
}

async function findEscrow(db: Db, tradeId: string): Promise<Escrow> {
  const balances = Object.entries(await balancesOf(db, tradeId));
  return Object.fromEntries(balances.map(([account, cents]) => [account, fromCents(cents)])) as Escrow;
}
