import { type Bidding, fromCents, isRefusal, type Refusal } from '@horti/core';
import type { Db } from '../database/index.ts';
import { findBidders, findVisibleLot } from '../lots/index.ts';
import type { Actor } from '../platform/index.ts';

const SHOWN_BIDS = 30;

export async function viewBidding(db: Db, viewer: Actor, lotId: string): Promise<Bidding | Refusal> {
  const lot = await findVisibleLot(db, viewer, lotId);
  if (isRefusal(lot)) return lot;
  const bids = await db
    .selectFrom('bids')
    .selectAll()
    .where('lotId', '=', lot.id)
    .where('round', '=', lot.round)
    .where('number', '<=', lot.bidCount)
    .orderBy('number', 'desc')
    .limit(SHOWN_BIDS)
    .execute();
  const bidders = await findBidders(db, lot);
  const won = await db
    .selectFrom('trades')
    .select('id')
    .where((eb) => eb.and({ lotId: lot.id, lotRound: lot.round, buyerId: viewer.id }))
    .executeTakeFirst();

  const leads = lot.leaderId === viewer.id;
  const maximumCents = leads && lot.leaderMaximumCents !== lot.topBidCents ? lot.leaderMaximumCents : null;
  return {
    items: bids.map(({ id, buyerId, isAutomatic, cents, placedAt }) => ({
      id,
      bidder: bidders.indexOf(buyerId) + 1,
      isMine: buyerId === viewer.id,
      isAutomatic,
      amountPerUnit: fromCents(cents),
      placedAt: placedAt.toISOString(),
    })),
    standing: standingOf(leads, bidders.includes(viewer.id)),
    myMaximum: maximumCents === null ? null : fromCents(maximumCents),
    wonTradeId: won?.id ?? null,
  };
}

function standingOf(leads: boolean, hasBid: boolean): Bidding['standing'] {
  if (leads) return 'leading';
  return hasBid ? 'outbid' : 'none';
}
