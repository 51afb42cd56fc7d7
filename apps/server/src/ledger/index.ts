import { type Currency, invariant } from '@horti/core';
import type { Db, LedgerAccount } from '../database/index.ts';
import type { Tx } from '../platform/index.ts';

export interface Movement {
  from: LedgerAccount;
  to: LedgerAccount;
  cents: bigint;
}

/** `paidIn` is what has come in, and always equals the sum of the others. */
export type Balances = Record<LedgerAccount, bigint>;

/**
 * The one way in which money moves. The trade must be locked. `causeId` is the payment, transfer or trade behind the
 * movements: the database refuses the same movement for the same cause twice.
 */
export async function post(
  tx: Tx,
  trade: { id: string; currency: Currency },
  causeId: string,
  movements: readonly Movement[],
): Promise<void> {
  const entries = movements
    .filter(({ cents }) => cents !== 0n)
    .map(({ from, to, cents }) => ({
      tradeId: trade.id,
      causeId,
      fromAccount: from,
      toAccount: to,
      amountCents: cents,
      currency: trade.currency,
      at: tx.now(),
    }));
  await tx.db.insertInto('ledgerEntries').values(entries).execute();

  const balances = await balancesOf(tx.db, trade.id);
  invariant(
    Object.values(balances).every((cents) => cents >= 0n),
    'no account gives more than it holds',
  );
}

export async function balancesOf(db: Db, tradeId: string): Promise<Balances> {
  const entries = await db
    .selectFrom('ledgerEntries')
    .select(['fromAccount', 'toAccount', 'amountCents'])
    .where('tradeId', '=', tradeId)
    .execute();
  const balances: Balances = {
    paidIn: 0n,
    held: 0n,
    payoutPending: 0n,
    paidOut: 0n,
    refundPending: 0n,
    refunded: 0n,
    fees: 0n,
  };
  for (const { fromAccount, toAccount, amountCents } of entries) {
    balances[fromAccount] -= amountCents;
    balances[toAccount] += amountCents;
  }
  // Money enters by leaving `paidIn`.
  return { ...balances, paidIn: -balances.paidIn };
}
