import { after, DAY_MS, DEFAULT_MEMORY_MS, DEFAULTS_BEFORE_SUSPENSION, invariant } from '@horti/core';
import type { SelectQueryBuilder } from 'kysely';
import { lockUser } from '../auth/index.ts';
import type { Db, Tables } from '../database/index.ts';
import { lockLot, returnStock } from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import type { Tx } from '../platform/index.ts';
import { aboutTrade, lockTrade, moveTrade, type TradeRow } from './trade-rows.ts';

const LONGEST_WAIT_FOR_PROVIDER_MS = DAY_MS;

/** Trades past their time to pay. One with a pending payment waits for the provider's word, since it may well be paid. */
export function selectUnpaid(db: Db, now: Date): SelectQueryBuilder<Tables, 'trades', { id: string }> {
  return db
    .selectFrom('trades')
    .select('id')
    .where('status', '=', 'awaiting_payment')
    .where('payBy', '<=', now)
    .where((eb) => {
      const pending = eb
        .selectFrom('payments')
        .select('id')
        .whereRef('tradeId', '=', 'trades.id')
        .where('status', '=', 'pending');
      return eb.or([eb.not(eb.exists(pending)), eb('payBy', '<=', after(now, -LONGEST_WAIT_FOR_PROVIDER_MS))]);
    });
}

export async function cancelIfUnpaid(tx: Tx, tradeId: string): Promise<TradeRow | null> {
  const { buyerId, lotId } = await tx.db
    .selectFrom('trades')
    .select(['buyerId', 'lotId'])
    .where('id', '=', tradeId)
    .executeTakeFirstOrThrow();
  await lockUser(tx, buyerId);
  const lot = await lockLot(tx, lotId);
  const trade = await lockTrade(tx, tradeId);
  invariant(lot, 'a trade has a lot');
  if (!(await selectUnpaid(tx.db, tx.now()).where('id', '=', tradeId).executeTakeFirst())) return null;

  const cancelled = await moveTrade(tx, trade, 'cancelled', { cause: 'unpaid' }, { defaultedAt: tx.now() });
  await returnStock(tx, lot, trade.stockThousandths);
  await suspendRepeatDefaulter(tx, buyerId);
  await notify(
    tx,
    [buyerId, trade.sellerId].map((userId) => ({ userId, kind: 'trade_cancelled', ...aboutTrade(trade) })),
  );
  return cancelled;
}

/** The suspension lasts until the earlier of the defaults is forgotten. */
async function suspendRepeatDefaulter(tx: Tx, buyerId: string): Promise<void> {
  const earlier = await tx.db
    .selectFrom('trades')
    .select('defaultedAt')
    .where('buyerId', '=', buyerId)
    .where('defaultedAt', '>', after(tx.now(), -DEFAULT_MEMORY_MS))
    .orderBy('defaultedAt', 'desc')
    .offset(DEFAULTS_BEFORE_SUSPENSION - 1)
    .executeTakeFirst();
  if (!earlier?.defaultedAt) return;

  await tx.db
    .updateTable('users')
    .set({ suspendedUntil: after(earlier.defaultedAt, DEFAULT_MEMORY_MS) })
    .where('id', '=', buyerId)
    .execute();
  tx.announce(`user:${buyerId}`, { type: 'Changed', subject: 'profile' });
}
