import { after, type BankAccount, fromCents, HOUR_MS, MINUTE_MS } from '@horti/core';
import type { Row } from '../database/index.ts';
import { post } from '../ledger/index.ts';
import { notify } from '../notifications/index.ts';
import type { Deadline, Exchange, Job, TransferRequest, Tx } from '../platform/index.ts';
import { aboutTrade, announceTrade, lockTrade, moveTrade, type TradeRow } from '../trades/index.ts';

const FIRST_RETRY_MS = MINUTE_MS;
const LONGEST_RETRY_MS = 6 * HOUR_MS;

type Transfer = Row<'transfers'>;

export const transferJob: Job<{ transferId: string }> = { name: 'transfer', concurrency: 2, run: sendTransfer };

/** Records a payout or refund that the ledger already shows as pending. The provider is called after the commit. */
export async function oweTransfer(
  tx: Tx,
  trade: TradeRow,
  owed: Pick<Transfer, 'kind' | 'paymentId' | 'amountCents'>,
): Promise<void> {
  const { id } = await tx.db
    .insertInto('transfers')
    .values({ ...owed, tradeId: trade.id, currency: trade.currency, retryAt: retryTime(tx, 0), createdAt: tx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.enqueue(transferJob, { transferId: id });
}

/** Whatever became of the last try, a transfer stays owed, and is tried again, until the provider confirms it. */
export const transferRetries: Deadline = {
  name: 'transfer-retry',
  findDue: ({ db, clock }, limit) =>
    db.selectFrom('transfers').select('id').where('retryAt', '<=', clock.now()).limit(limit).execute(),
  fire: (exchange, id) =>
    exchange.transact(async (tx) => {
      const { attempts, retryAt } = await tx.db
        .selectFrom('transfers')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      if (retryAt === null || retryAt > tx.now()) return;
      await tx.db
        .updateTable('transfers')
        .set({ attempts: attempts + 1, retryAt: retryTime(tx, attempts + 1) })
        .where('id', '=', id)
        .execute();
      await tx.enqueue(transferJob, { transferId: id });
    }),
};

async function sendTransfer(exchange: Exchange, { transferId }: { transferId: string }): Promise<void> {
  const transfer = await exchange.db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', transferId)
    .executeTakeFirstOrThrow();
  if (transfer.confirmedAt !== null) return;

  const { paymentId, amountCents, currency } = transfer;
  const payee = transfer.kind === 'refund' ? 'payer' : await findSeller(exchange, transfer.tradeId);
  const result = await exchange.paymentProvider.transfer({ transferId, paymentId, amountCents, currency, payee });
  if (result === 'confirmed') await exchange.transact((tx) => confirmTransfer(tx, transfer));
  if (result === 'failed') exchange.log.warn({ transferId }, 'a transfer failed, and stays owed');
}

async function confirmTransfer(tx: Tx, transfer: Transfer): Promise<void> {
  const trade = await lockTrade(tx, transfer.tradeId);
  const isFirstNews = await tx.db
    .updateTable('transfers')
    .set({ confirmedAt: tx.now(), retryAt: null })
    .where('id', '=', transfer.id)
    .where('confirmedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!isFirstNews) return;

  const cents = transfer.amountCents;
  const about = aboutTrade(trade, fromCents(cents));
  if (transfer.kind === 'payout') {
    await post(tx, trade, transfer.id, [{ from: 'payoutPending', to: 'paidOut', cents }]);
    await moveTrade(tx, trade, 'settled', { cause: 'payout' });
    await notify(tx, [{ userId: trade.sellerId, kind: 'paid_out', ...about }]);
  } else {
    await post(tx, trade, transfer.id, [{ from: 'refundPending', to: 'refunded', cents }]);
    announceTrade(tx, trade);
    await notify(tx, [{ userId: trade.buyerId, kind: 'payment_returned', ...about }]);
  }
}

function findSeller({ db }: Exchange, tradeId: string): Promise<TransferRequest['payee']> {
  return db
    .selectFrom('trades')
    .innerJoin('users', 'users.id', 'trades.sellerId')
    .select(['name', 'taxId', 'bankAccount'])
    .where('trades.id', '=', tradeId)
    .$narrowType<{ name: string; taxId: string; bankAccount: BankAccount }>()
    .executeTakeFirstOrThrow();
}

function retryTime(tx: Tx, attempts: number): Date {
  return after(tx.now(), Math.min(FIRST_RETRY_MS * 2 ** attempts, LONGEST_RETRY_MS));
}
