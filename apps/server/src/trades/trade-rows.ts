import {
  type Contract,
  invariant,
  type Notice,
  type Refusal,
  refuse,
  type TradeCause,
  type TradeStatus,
  tradeMayBecome,
} from '@horti/core';
import type { Updateable } from 'kysely';
import type { Row, Tables } from '../database/index.ts';
import { type Reason, recordStatus, type Tx } from '../platform/index.ts';

export type TradeRow = Row<'trades'>;

type TradeChanges = Pick<Updateable<Tables['trades']>, 'paymentRef' | 'releaseAt' | 'remindAt' | 'defaultedAt'>;

/** Paying, cancelling, releasing and disputing all take this lock, so exactly one of any two rivals wins. */
export function lockTrade(tx: Tx, id: string): Promise<TradeRow> {
  return tx.db.selectFrom('trades').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** To a stranger the trade does not exist. */
export async function lockTradeAs(
  tx: Tx,
  side: 'buyer' | 'seller',
  userId: string,
  id: string,
): Promise<TradeRow | Refusal> {
  const trade = await tx.db
    .selectFrom('trades')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb.or({ buyerId: userId, sellerId: userId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!trade) return refuse('not_found');
  return trade[`${side}Id`] === userId ? trade : refuse(`${side}_only`);
}

/** The one way in which a trade's status changes. The trade must be locked. A reminder ends with its status. */
export async function moveTrade(
  tx: Tx,
  trade: TradeRow,
  status: TradeStatus,
  reason: Reason<TradeCause>,
  changes: TradeChanges = {},
): Promise<TradeRow> {
  invariant(tradeMayBecome(trade.status, status), `a ${trade.status} trade may become ${status}`);
  await recordStatus(tx, trade.id, status, reason);
  announceTrade(tx, trade);
  return tx.db
    .updateTable('trades')
    .set({ remindAt: null, ...changes, status })
    .where('id', '=', trade.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function announceTrade(tx: Tx, { buyerId, sellerId }: TradeRow): void {
  for (const userId of [buyerId, sellerId]) tx.announce(`user:${userId}`, { type: 'Changed', subject: 'trades' });
}

export function termsOf(trade: TradeRow): Contract {
  return JSON.parse(trade.contract) as Contract;
}

/** The subject, goods and sum of any notice about this trade. */
export function aboutTrade(trade: TradeRow, amount?: string): Omit<Notice, 'kind'> {
  const { goods, total, currency } = termsOf(trade);
  return {
    subject: { type: 'trade', id: trade.id },
    goods: { commodityName: goods.commodityName, variety: goods.variety },
    money: { amount: amount ?? total, currency },
  };
}
