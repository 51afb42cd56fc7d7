import { after, isRefusal, type Payment, type PaymentInput, type Refusal, refuse } from '@horti/core';
import { type Exchange, type Intent, once, type Tx } from '../platform/index.ts';
import { lockTradeAs, toPayment } from '../trades/index.ts';
import { applyCharge, type PaymentRow } from './charges.ts';
import { FIRST_POLL_MS } from './polling.ts';

/** Enough for a buyer with several cards, and too few to test stolen ones. */
const MAX_CARD_ATTEMPTS = 10;

/** The attempt is committed before the provider hears of it, so a lost reply leaves a payment that can be asked about. */
export async function payTrade(
  exchange: Exchange,
  intent: Intent,
  tradeId: string,
  input: PaymentInput,
): Promise<Payment | Refusal> {
  let created: PaymentRow | undefined;
  const attempt = await exchange.transact((tx) =>
    once(tx, intent, async () => {
      const opened = await openAttempt(tx, intent.userId, tradeId, input.method);
      if (isRefusal(opened)) return opened;
      if (opened.isNew) created = opened.payment;
      return { paymentId: opened.payment.id };
    }),
  );
  if (isRefusal(attempt)) return attempt;

  if (created) await charge(exchange, created, input);
  return toPayment(
    await exchange.db.selectFrom('payments').selectAll().where('id', '=', attempt.paymentId).executeTakeFirstOrThrow(),
  );
}

async function openAttempt(
  tx: Tx,
  buyerId: string,
  tradeId: string,
  method: Payment['method'],
): Promise<{ payment: PaymentRow; isNew: boolean } | Refusal> {
  const trade = await lockTradeAs(tx, 'buyer', buyerId, tradeId);
  if (isRefusal(trade)) return trade;
  if (trade.paymentRef !== null) return refuse('already_paid');
  if (trade.status !== 'awaiting_payment' || trade.payBy <= tx.now()) return refuse('trade_moved_on');

  const earlier = await tx.db.selectFrom('payments').selectAll().where('tradeId', '=', tradeId).execute();
  const cards = earlier.filter((payment) => payment.method === 'card');
  if (cards.some(({ status }) => status === 'pending')) return refuse('payment_in_progress');
  if (method === 'card' && cards.length >= MAX_CARD_ATTEMPTS) return refuse('too_many_payment_attempts');
  const openPix = method === 'pix' ? earlier.find(({ status }) => status === 'pending') : undefined;
  if (openPix) return { payment: openPix, isNew: false };

  const payment = await tx.db
    .insertInto('payments')
    .values({
      tradeId,
      method,
      status: 'pending',
      amountCents: trade.totalCents,
      currency: trade.currency,
      pollAt: after(tx.now(), FIRST_POLL_MS),
      createdAt: tx.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { payment, isNew: true };
}

async function charge(
  exchange: Exchange,
  { id: paymentId, amountCents, currency }: PaymentRow,
  input: PaymentInput,
): Promise<void> {
  const card = input.method === 'card' ? input.card : null;
  const answer = await exchange.paymentProvider
    .charge({ paymentId, amountCents, currency, card })
    .catch((error: Error) => {
      // Only the message: a provider's error may quote the request, card included.
      exchange.log.warn(
        { paymentId, reason: error.message },
        'the provider did not answer, so the payment will be polled',
      );
      return null;
    });
  if (answer) await exchange.transact((tx) => applyCharge(tx, paymentId, answer));
}
