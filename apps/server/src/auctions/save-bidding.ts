import { sql } from 'kysely';
import type { Row } from '../database/index.ts';
import type { LotRow } from '../lots/index.ts';
import type { Tx } from '../platform/index.ts';

export type BidRow = Omit<Row<'bids'>, 'id'>;

/** One statement however many lots and bids there are, since the lots stay locked until it is done. */
export async function saveBidding(tx: Tx, lots: readonly LotRow[], bids: readonly BidRow[]): Promise<void> {
  if (lots.length === 0) return;
  const states = lots.map(({ id, version, bidCount, endsAt, leaderId, topBidCents, leaderMaximumCents }) => ({
    ...{ id, version, bidCount, endsAt, leaderId, topBidCents, leaderMaximumCents },
  }));

  await sql`
    with placed as (
      select * from jsonb_to_recordset(${toJson(bids)}::jsonb) as bid (
        "lotId" uuid, round integer, number integer, "buyerId" uuid, cents bigint, "isAutomatic" boolean,
        "placedAt" timestamptz)
    ), new_bidders as (
      insert into bidders (lot_id, round, buyer_id)
      select "lotId", round, "buyerId" from placed group by 1, 2, 3 order by min(number)
      on conflict do nothing
    ), new_bids as (
      insert into bids (lot_id, round, number, buyer_id, cents, is_automatic, placed_at) select * from placed
    )
    update lots set
      version = state.version, bid_count = state."bidCount", ends_at = state."endsAt", leader_id = state."leaderId",
      top_bid_cents = state."topBidCents", leader_maximum_cents = state."leaderMaximumCents"
    from jsonb_to_recordset(${toJson(states)}::jsonb) as state (
      id uuid, version integer, "bidCount" integer, "endsAt" timestamptz, "leaderId" uuid, "topBidCents" bigint,
      "leaderMaximumCents" bigint)
    where lots.id = state.id and lots.id = any(${lots.map(({ id }) => id)}::uuid[])`.execute(tx.db);
}

function toJson(rows: readonly object[]): string {
  return JSON.stringify(rows, (_key, value: unknown) => (typeof value === 'bigint' ? String(value) : value));
}
