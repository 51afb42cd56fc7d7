import type { Updateable } from 'kysely';
import type { Row, Tables } from '../database/index.ts';
import { oweTransfer } from '../escrow/index.ts';
import { post } from '../ledger/index.ts';
import { notify } from '../notifications/index.ts';
import type { Charge, Tx } from '../platform/index.ts';
import { aboutTrade, announceTrade, lockTrade, moveTrade, type TradeRow } from '../trades/index.ts';

export type PaymentRow = Row<'payments'>;

/**
 * Takes in what the provider says of one payment. Its answer, its news and our poll all come here, in any order and
 * any number of times. Money counts once and is never overruled, though it may still follow a failure.
 */
export async function applyCharge(tx: Tx, paymentId: string, charge: Charge): Promise<void> {
  const thePayment = tx.db.selectFrom('payments').selectAll().where('id', '=', paymentId);
  const trade = await lockTrade(tx, (await thePayment.executeTakeFirstOrThrow()).tradeId);
  const payment = await thePayment.executeTakeFirstOrThrow();
  if (payment.status === 'paid' || payment.status === 'returned') return;

  if (charge.status === 'paid') {
    const isAwaited = trade.status === 'awaiting_payment' && charge.paidCents === trade.totalCents;
    await (isAwaited
      ? fillEscrow(tx, trade, payment, charge.reference)
      : sendBack(tx, trade, payment, charge.paidCents));
  } else if (payment.status === 'pending' && charge.status === 'failed') {
    await save(tx, trade, payment, { status: 'failed', failure: charge.failure, pollAt: null });
  } else if (charge.status === 'pending' && charge.pixCode !== payment.pixCode) {
    await save(tx, trade, payment, { pixCode: charge.pixCode });
  }
}

async function fillEscrow(tx: Tx, trade: TradeRow, payment: PaymentRow, paymentRef: string): Promise<void> {
  await save(tx, trade, payment, { status: 'paid', failure: null, pollAt: null });
  await post(tx, trade, payment.id, [{ from: 'paidIn', to: 'held', cents: trade.totalCents }]);
  await moveTrade(tx, trade, 'escrowed', { cause: 'payment', actorId: trade.buyerId }, { paymentRef });
  // The next poll cancels any Pix code that is still open.
  await tx.db
    .updateTable('payments')
    .set({ pollAt: tx.now() })
    .where('tradeId', '=', trade.id)
    .where('status', '=', 'pending')
    .execute();
  await notify(tx, [
    { userId: trade.sellerId, kind: 'payment_received', ...aboutTrade(trade) },
    { userId: trade.buyerId, kind: 'payment_confirmed', ...aboutTrade(trade) },
  ]);
}

/** Late, double or wrong money is recorded and returned. It never touches the escrow or revives a trade. */
async function sendBack(tx: Tx, trade: TradeRow, payment: PaymentRow, cents: bigint): Promise<void> {
  await save(tx, trade, payment, { status: 'returned', amountCents: cents, failure: null, pollAt: null });
  await post(tx, trade, payment.id, [{ from: 'paidIn', to: 'refundPending', cents }]);
  await oweTransfer(tx, trade, { kind: 'refund', paymentId: payment.id, amountCents: cents });
}

async function save(
  tx: Tx,
  trade: TradeRow,
  payment: PaymentRow,
  changes: Updateable<Tables['payments']>,
): Promise<void> {
  await tx.db.updateTable('payments').set(changes).where('id', '=', payment.id).execute();
  announceTrade(tx, trade);
}
