import { after, MINUTE_MS, SECOND_MS } from '@horti/core';
import type { Charge, Deadline, Exchange } from '../platform/index.ts';
import { restoreRequest } from '../requests/index.ts';
import { cancelIfUnpaid } from '../trades/index.ts';
import { applyCharge } from './charges.ts';

export const FIRST_POLL_MS = 2 * SECOND_MS;
const LONGEST_POLL_MS = 15 * MINUTE_MS;

/** A card call may take a minute. After twice that, a charge that the provider does not know was never made. */
const UNKNOWN_CHARGE_GRACE_MS = 2 * MINUTE_MS;

const CANCELLED: Charge = { status: 'failed', failure: 'cancelled' };

/** Asks after each pending payment, less often as it ages, and cancels those that their trade no longer needs. */
export const paymentPolls: Deadline = {
  name: 'payment-poll',
  findDue: ({ db, clock }, limit) =>
    db.selectFrom('payments').select('id').where('pollAt', '<=', clock.now()).limit(limit).execute(),
  async fire(exchange, id) {
    const { db, clock } = exchange;
    const payment = await db
      .selectFrom('payments')
      .innerJoin('trades', 'trades.id', 'payments.tradeId')
      .select(['payments.createdAt', 'trades.status as tradeStatus'])
      .where('payments.id', '=', id)
      .executeTakeFirstOrThrow();
    const ageMs = clock.now().getTime() - payment.createdAt.getTime();

    // Rescheduled first, so that a provider that is down is not asked any faster than one that is up.
    const pollAt = after(clock.now(), Math.min(Math.max(ageMs / 2, FIRST_POLL_MS), LONGEST_POLL_MS));
    await db.updateTable('payments').set({ pollAt }).where('id', '=', id).where('status', '=', 'pending').execute();
    if (payment.tradeStatus !== 'awaiting_payment') return cancelPayment(exchange, id);
    await refreshPayment(
      exchange,
      id,
      ageMs > UNKNOWN_CHARGE_GRACE_MS ? { status: 'failed', failure: 'not_received' } : null,
    );
  },
};

/** The provider is asked first. If it cannot be reached, the trade waits: it may well be paid. */
export const unpaidCancellation: Deadline = {
  name: 'unpaid-trade',
  findDue: ({ db, clock }, limit) =>
    db
      .selectFrom('trades')
      .select('id')
      .where('status', '=', 'awaiting_payment')
      .where('payBy', '<=', clock.now())
      .limit(limit)
      .execute(),
  async fire(exchange, tradeId) {
    const pending = await exchange.db
      .selectFrom('payments')
      .select('id')
      .where('tradeId', '=', tradeId)
      .where('status', '=', 'pending')
      .execute();
    for (const { id } of pending) await cancelPayment(exchange, id);
    await exchange.transact(async (tx) => {
      const cancelled = await cancelIfUnpaid(tx, tradeId);
      if (cancelled) await restoreRequest(tx, cancelled);
    });
  },
};

export async function refreshPayment(
  exchange: Exchange,
  paymentId: string,
  ifUnknown: Charge | null = null,
): Promise<void> {
  const charge = (await exchange.paymentProvider.findCharge(paymentId)) ?? ifUnknown;
  if (charge) await exchange.transact((tx) => applyCharge(tx, paymentId, charge));
}

async function cancelPayment(exchange: Exchange, paymentId: string): Promise<void> {
  const charge = (await exchange.paymentProvider.cancelCharge(paymentId)) ?? CANCELLED;
  await exchange.transact((tx) => applyCharge(tx, paymentId, charge));
}
