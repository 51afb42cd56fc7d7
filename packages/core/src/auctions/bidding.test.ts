import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decideBid } from './bidding.ts';

const END_MS = 1_000_000;
const FRESH = {
  endsAtMs: END_MS,
  quantityThousandths: 80_000n,
  reserveCents: 1000n,
  incrementCents: 50n,
  leader: null,
};
const bid = (buyerId, cents, maximumCents = null) => ({ buyerId, cents, maximumCents });
const afterBids = (...bids) => bids.reduce((auction, each) => decideBid(auction, each, 0).auction, FRESH);

test.each([
  [120_001, 0],
  [120_000, 120_000],
  [1, 120_000],
])('a bid with %i ms left adds %i ms', (leftMs, addedMs) => {
  expect(decideBid(FRESH, bid('a', 1000n), END_MS - leftMs).auction.endsAtMs).toBe(END_MS + addedMs);
});

test('the earlier of two equal maximums wins', () => {
  expect(afterBids(bid('a', null, 1500n), bid('b', null, 1500n)).leader).toMatchObject({ buyerId: 'a', cents: 1500n });
});

test('a higher maximum leads by one increment over the lower', () => {
  expect(afterBids(bid('a', null, 1500n), bid('b', null, 3000n)).leader).toMatchObject({ buyerId: 'b', cents: 1550n });
});

test("a leader's new maximum neither raises the price nor extends the auction, but their own bid does", () => {
  const led = afterBids(bid('a', 1000n));
  expect(decideBid(led, bid('a', null, 2000n), END_MS - 1)).toMatchObject({
    placed: [],
    auction: { endsAtMs: END_MS, leader: { cents: 1000n } },
  });
  expect(afterBids(bid('a', null, 2000n), bid('a', 1200n)).leader).toEqual({
    buyerId: 'a',
    cents: 1200n,
    maximumCents: 2000n,
  });
});

test('in any run of bids the price never falls, and nobody is bid past what they allowed', () => {
  const cents = fc.bigInt({ min: 900n, max: 2500n });
  const anyBid = fc
    .tuple(
      fc.constantFrom('a', 'b', 'c'),
      cents,
      fc.bigInt({ min: 0n, max: 600n }),
      fc.constantFrom('bid', 'maximum', 'both'),
    )
    .map(([buyerId, low, more, kind]) =>
      bid(buyerId, kind === 'maximum' ? null : low, kind === 'bid' ? null : low + more),
    );

  fc.assert(
    fc.property(fc.array(anyBid, { maxLength: 20 }), (bids) => {
      let auction = FRESH;
      let priceCents = FRESH.reserveCents;
      const allowed = new Map();
      for (const each of bids) {
        const decision = decideBid(auction, each, 0);
        if (!decision.ok) continue;
        allowed.set(each.buyerId, Math.max(allowed.get(each.buyerId) ?? 0, Number(each.maximumCents ?? each.cents)));
        for (const placed of decision.placed) {
          expect(placed.cents >= priceCents && placed.cents <= allowed.get(placed.buyerId)).toBe(true);
          priceCents = placed.cents;
        }
        auction = decision.auction;
        expect(auction.leader.cents).toBe(priceCents);
      }
    }),
    { seed: 2027, numRuns: 500 },
  );
});
