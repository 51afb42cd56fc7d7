import { after, earlier, MINUTE_MS, SECOND_MS } from '@horti/core';
import type { Charge, Deadline, Exchange } from '../platform/index.ts';
import { restoreRequest } from '../requests/index.ts';
import { cancelIfUnpaid, selectUnpaid } from '../trades/index.ts';
import { applyCharge } from './charges.ts';

export const FIRST_POLL_MS = 2 * SECOND_MS;
const LONGEST_POLL_MS = 15 * MINUTE_MS;

/** A card call may take a minute. After twice that, a charge that the provider does not know was never made. */
const UNKNOWN_CHARGE_GRACE_MS = 2 * MINUTE_MS;

const NOT_RECEIVED: Charge = { status: 'failed', failure: 'not_received' };

/** Asks after each pending payment, less often as it ages, and cancels those that their trade no longer waits for. */
export const paymentPolls: Deadline = {
  name: 'payment-poll',
  findDue: ({ db, clock }, limit) =>
    db.selectFrom('payments').select('id').where('pollAt', '<=', clock.now()).limit(limit).execute(),
  fire: pollPayment,
};

export const unpaidCancellation: Deadline = {
  name: 'unpaid-trade',
  findDue: ({ db, clock }, limit) => selectUnpaid(db, clock.now()).limit(limit).execute(),
  fire: (exchange, tradeId) =>
    exchange.transact(async (tx) => {
      const cancelled = await cancelIfUnpaid(tx, tradeId);
      if (cancelled) await restoreRequest(tx, cancelled);
    }),
};

export async function refreshPayment(exchange: Exchange, paymentId: string): Promise<void> {
  const charge = await exchange.paymentProvider.findCharge(paymentId);
  if (charge) await exchange.transact((tx) => applyCharge(tx, paymentId, charge));
}

async function pollPayment(exchange: Exchange, id: string): Promise<void> {
  const { db, clock, paymentProvider } = exchange;
  const { createdAt, payBy, status } = await db
    .selectFrom('payments')
    .innerJoin('trades', 'trades.id', 'payments.tradeId')
    .select(['payments.createdAt', 'payBy', 'trades.status'])
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow();
  const now = clock.now();

  // Rescheduled first, so that a provider that is down is not asked any faster than one that is up.
  const pollAt = now < payBy ? earlier(nextPoll(createdAt, now), payBy) : nextPoll(payBy, now);
  await db.updateTable('payments').set({ pollAt }).where('id', '=', id).where('status', '=', 'pending').execute();

  const isAwaited = status === 'awaiting_payment' && now < payBy;
  const known = await (isAwaited ? paymentProvider.findCharge(id) : paymentProvider.cancelCharge(id));
  const charge = known ?? (now > after(createdAt, UNKNOWN_CHARGE_GRACE_MS) ? NOT_RECEIVED : null);
  if (charge) await exchange.transact((tx) => applyCharge(tx, id, charge));
}

function nextPoll(since: Date, now: Date): Date {
  return after(now, Math.min(Math.max((now.getTime() - since.getTime()) / 2, FIRST_POLL_MS), LONGEST_POLL_MS));
}
