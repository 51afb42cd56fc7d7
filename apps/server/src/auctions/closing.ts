import { after, LATE_BID_WINDOW_MS, MINUTE_MS, SECOND_MS } from '@horti/core';
import { sql } from 'kysely';
import {
  aboutLot,
  changeLot,
  expireLot,
  findBidders,
  type LotRow,
  lastSellingTime,
  lockLots,
  whenLotsEnd,
} from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import type { Deadline, Exchange, Tx } from '../platform/index.ts';
import { aboutTrade, strikeTrade } from '../trades/index.ts';

const EXTENSION_AFTER_OUTAGE_MS = 10 * MINUTE_MS;
const PULSE_EVERY_MS = SECOND_MS;

/** A silence longer than this was an outage. A node that is starting can be surer than one that may just be busy. */
export const OUTAGE_AT_START_MS = 2 * SECOND_MS;
const OUTAGE_WHILE_RUNNING_MS = 15 * SECOND_MS;

const ending = whenLotsEnd('auction', closeAuction);

export const auctionClose: Deadline = {
  ...ending,
  async findDue(exchange, limit) {
    await recoverFromOutage(exchange, OUTAGE_WHILE_RUNNING_MS);
    return ending.findDue(exchange, limit);
  },
};

/** The reserve is checked again here, whatever the bidding let through. */
async function closeAuction(tx: Tx, lot: LotRow): Promise<void> {
  const { leaderId, topBidCents } = lot;
  const isSold = leaderId !== null && topBidCents !== null && topBidCents >= lot.priceCents;
  if (!isSold) return expireAuction(tx, lot);

  await tellLosers(tx, lot, leaderId);
  const deal = { buyerId: leaderId, quantityThousandths: lot.remainingThousandths, priceCents: topBidCents };
  const trade = await strikeTrade(tx, lot, { cause: 'auction_won', ...deal });
  await notify(tx, [{ userId: leaderId, kind: 'auction_won', ...aboutTrade(trade) }]);
}

async function expireAuction(tx: Tx, lot: LotRow): Promise<void> {
  await tellLosers(tx, lot, null);
  await expireLot(tx, lot);
}

async function tellLosers(tx: Tx, lot: LotRow, winnerId: string | null): Promise<void> {
  const losers = (await findBidders(tx.db, lot)).filter((id) => id !== winnerId);
  await notify(
    tx,
    losers.map((userId) => ({ userId, kind: 'auction_lost', ...aboutLot(lot) })),
  );
}

/**
 * Every node leaves a pulse. Auctions whose last two minutes fell in a silence run on from now. The pulse is in the
 * database's own time, so a jump of a trial's clock is no outage.
 */
export async function recoverFromOutage(exchange: Exchange, outageMs: number): Promise<void> {
  const silence = sql<number>`(extract(epoch from clock_timestamp() - alive_at) * 1000)::float8`.as('silenceMs');
  if (
    (await exchange.db.selectFrom('exchangeState').select(silence).executeTakeFirstOrThrow()).silenceMs < PULSE_EVERY_MS
  )
    return;

  await exchange.transact(async (tx) => {
    const { silenceMs } = await tx.db.selectFrom('exchangeState').select(silence).forUpdate().executeTakeFirstOrThrow();
    await tx.db.updateTable('exchangeState').set({ aliveAt: sql`clock_timestamp()` }).execute();
    if (silenceMs > outageMs) await extendAuctions(tx, after(tx.now(), -silenceMs));
  });
}

async function extendAuctions(tx: Tx, downSince: Date): Promise<void> {
  const affected = await tx.db
    .selectFrom('lots')
    .select('id')
    .where('status', '=', 'open')
    .where('mode', '=', 'auction')
    .where('endsAt', '>', downSince)
    .where('endsAt', '<', after(tx.now(), LATE_BID_WINDOW_MS))
    .execute();
  if (affected.length === 0) return;
  for (const lot of await lockLots(
    tx,
    affected.map(({ id }) => id),
  )) {
    if (lot.status !== 'open') continue;
    // Nobody is bound to goods whose pickup window or report ran out while we were down.
    if (lastSellingTime(lot) <= tx.now()) await expireAuction(tx, lot);
    else await changeLot(tx, lot, { endsAt: after(tx.now(), EXTENSION_AFTER_OUTAGE_MS) });
  }
}
