import { after, DAY_MS, earlier } from '@horti/core';
import type { Db } from '../database/index.ts';
import { notify } from '../notifications/index.ts';
import type { Deadline, Reason, Tx } from '../platform/index.ts';
import { changeLot, moveLot } from './lot-changes.ts';
import { type LotRow, lockLot } from './lot-rows.ts';
import { aboutLot } from './lot-view.ts';
import { lastSellingTime } from './selling.ts';

const REOPENED_AUCTION_MS = DAY_MS;

/** Every sale draws on this one balance, under the lot's lock. */
export function takeStock(tx: Tx, lot: LotRow, thousandths: bigint, reason: Reason): Promise<LotRow> {
  const changes = { remainingThousandths: lot.remainingThousandths - thousandths };
  return changes.remainingThousandths === 0n ? moveLot(tx, lot, 'sold', reason, changes) : changeLot(tx, lot, changes);
}

/** Puts an unpaid quantity back. A sold lot reopens if there is still time; a withdrawn or expired one stays so. */
export async function returnStock(tx: Tx, lot: LotRow, thousandths: bigint): Promise<LotRow> {
  const changes = { remainingThousandths: lot.remainingThousandths + thousandths };
  const reason = { cause: 'unpaid' };
  if (lot.status !== 'sold') return changeLot(tx, lot, changes);
  const lastTime = lastSellingTime(lot);
  if (lastTime <= tx.now()) return moveLot(tx, lot, 'expired', reason, changes);
  if (lot.mode === 'spot') return moveLot(tx, lot, 'open', reason, changes);

  const bidders = await findBidders(tx.db, lot);
  const toTell = [lot.sellerId, ...bidders.filter((id) => id !== lot.leaderId)];
  await notify(
    tx,
    toTell.map((userId) => ({ userId, kind: 'auction_reopened', ...aboutLot(lot) })),
  );
  return moveLot(tx, lot, 'open', reason, {
    ...changes,
    round: lot.round + 1,
    endsAt: earlier(after(tx.now(), REOPENED_AUCTION_MS), lastTime),
    bidCount: 0,
    leaderId: null,
    topBidCents: null,
    leaderMaximumCents: null,
  });
}

export async function expireLot(tx: Tx, lot: LotRow): Promise<void> {
  await moveLot(tx, lot, 'expired', { cause: 'ended' });
  await notify(tx, [{ userId: lot.sellerId, kind: 'lot_expired', ...aboutLot(lot) }]);
}

/** This round's bidders, in order of their first bid. */
export async function findBidders(db: Db, lot: LotRow): Promise<string[]> {
  const bidders = await db
    .selectFrom('bidders')
    .select('buyerId')
    .where('lotId', '=', lot.id)
    .where('round', '=', lot.round)
    .orderBy('seq')
    .execute();
  return bidders.map(({ buyerId }) => buyerId);
}

/** A deadline that calls `end` once for each open lot of one mode whose time is up. */
export function whenLotsEnd(mode: LotRow['mode'], end: (tx: Tx, lot: LotRow) => Promise<void>): Deadline {
  return {
    name: `${mode}-end`,
    findDue: ({ db, clock }, limit) =>
      db
        .selectFrom('lots')
        .select('id')
        .where('status', '=', 'open')
        .where('mode', '=', mode)
        .where('endsAt', '<=', clock.now())
        .limit(limit)
        .execute(),
    fire: (exchange, id) =>
      exchange.transact(async (tx) => {
        const lot = await lockLot(tx, id);
        if (lot?.status === 'open' && lot.endsAt <= tx.now()) await end(tx, lot);
      }),
  };
}
