import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@horti/core';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { toActor } from '../auth/index.ts';
import { approvedTrader, byCard, openAuction, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';
import { OUTAGE_AT_START_MS } from './closing.ts';
import { placeBids } from './place-bids.ts';

const market = useExchange();
let seller;
beforeAll(async () => {
  seller = await approvedTrader(market);
});

const bid = (lot, amountPerUnit, maximumPerUnit) => [
  'POST',
  `/api/lots/${lot.id}/bids`,
  { amountPerUnit, maximumPerUnit },
];
const reload = (lot) => seller.get(`/api/lots/${lot.id}`);
const twoBuyers = async () => [await approvedTrader(market), await approvedTrader(market)];

test('each bad bid has its own code, and the figure that it needed', async () => {
  const [first, second] = await twoBuyers();
  const lot = await openAuction(market, seller);
  expect((await first.refused(...bid(lot, '9.99'))).detail).toBe('Minimum bid 10.00.');
  await first.ok(...bid(lot, '10.00'));
  expect(await second.refused(...bid(lot, '10.20'))).toMatchObject({
    code: 'bid_too_low',
    minimumBid: '10.50',
    detail: 'Minimum bid 10.50.',
  });
  expect((await second.refused(...bid(lot, '10.20'), { 'accept-language': 'pt' })).detail).toBe('Lance mínimo 10,50.');
  expect(await second.refused(...bid(lot, '1050'))).toMatchObject({ code: 'bid_too_large', maximumBid: '105.00' });
  expect((await second.refused(...bid(lot, '9'.repeat(30)))).maximumBid).toBe('105.00');
  expect((await second.refused(...bid(lot, '10,50'))).errors[0].code).toBe('not_a_decimal_string');
  expect((await second.refused(...bid(lot, '11', '10.90'))).errors[0].code).toBe('below_bid');
  expect((await seller.refused(...bid(lot, '11.00'))).code).toBe('own_lot');
  expect((await second.refused(...bid(await openLot(market, seller), '50.00'))).code).toBe('not_an_auction');
  expect((await seller.refused('POST', `/api/lots/${lot.id}/withdraw`)).code).toBe('auction_has_bids');
});

test('case 14: a refused late bid adds nothing, and an accepted one adds two minutes for every watcher', async () => {
  const [first, second] = await twoBuyers();
  const lot = await openAuction(market, seller, { reservePrice: '6.40', minIncrement: '0.20' });
  await first.ok(...bid(lot, '6.40'));
  const socket = await first.connect();
  socket.send({ type: 'Watch', lotIds: [lot.id] });
  await market.pass(HOUR_MS - 50 * SECOND_MS);

  expect((await second.refused(...bid(lot, '6.50'))).minimumBid).toBe('6.60');
  expect((await reload(lot)).endsAt).toBe(market.in(50 * SECOND_MS));
  expect((await second.ok(...bid(lot, '6.60'))).lot.endsAt).toBe(market.in(170 * SECOND_MS));
  await expect
    .poll(() => socket.of('LotChanged').at(-1)?.lot)
    .toMatchObject({ topBid: '6.60', endsAt: market.in(170 * SECOND_MS) });
  expect(await first.notices(lot.id)).toEqual(['outbid']);
});

test('case 13: a bid counts one millisecond before the end, and not at the end', async () => {
  const [buyer] = await twoBuyers();
  const [early, late] = [await openAuction(market, seller), await openAuction(market, seller)];
  await market.pass(HOUR_MS - 1);
  expect((await buyer.ok(...bid(early, '10.00'))).lot.endsAt).toBe(market.in(2 * MINUTE_MS + 1));
  await market.server.standIns.clock.advance(1);
  expect((await buyer.refused(...bid(late, '10.00'))).code).toBe('auction_closed');
});

test("case 15: an end time keeps its instant, whatever the seller's zone", async () => {
  expect((await openAuction(market, seller, { endsAt: '2027-03-10T17:00:00-04:00' })).endsAt).toBe(
    '2027-03-10T21:00:00.000Z',
  );
});

test('a maximum bids for its owner, stays secret, and wins at the price needed', async () => {
  const [sleeper, rival] = await twoBuyers();
  const lot = await openAuction(market, seller);
  await sleeper.ok(...bid(lot, undefined, '17.77'));
  expect(await rival.ok(...bid(lot, '12.00'))).toMatchObject({ leads: false, lot: { topBid: '12.50' } });

  const seen = await rival.get(`/api/lots/${lot.id}/bids`);
  expect(seen.items.map(({ bidder, amountPerUnit, isMine }) => [bidder, amountPerUnit, isMine])).toEqual([
    [1, '12.50', false],
    [2, '12.00', true],
    [1, '10.00', false],
  ]);
  expect(JSON.stringify([seen, await reload(lot), await seller.get(`/api/lots/${lot.id}/bids`)])).not.toMatch(
    new RegExp(`17\\.77|${sleeper.id}`),
  );
  expect(await sleeper.get(`/api/lots/${lot.id}/bids`)).toMatchObject({ standing: 'leading', myMaximum: '17.77' });

  await market.pass(HOUR_MS);
  const { wonTradeId } = await sleeper.get(`/api/lots/${lot.id}/bids`);
  expect(await sleeper.get(`/api/trades/${wonTradeId}`)).toMatchObject({
    pricePerUnit: '12.50',
    total: '1000.00',
    status: 'awaiting_payment',
  });
  expect([await sleeper.notices(wonTradeId), await rival.notices(lot.id)]).toEqual([['auction_won'], ['auction_lost']]);
  await sleeper.ok('POST', `/api/trades/${wonTradeId}/payments`, byCard());
});

test('an auction with no bid, or with a top bid below its reserve, expires with no trade', async () => {
  const [buyer] = await twoBuyers();
  const [unbid, under] = [await openAuction(market, seller), await openAuction(market, seller)];
  await buyer.ok(...bid(under, '10.00'));
  await market.db.updateTable('lots').set({ priceCents: 1001n }).where('id', '=', under.id).execute();
  await market.pass(HOUR_MS);

  expect([(await reload(unbid)).status, (await reload(under)).status]).toEqual(['expired', 'expired']);
  expect((await buyer.get('/api/trades')).items).toEqual([]);
});

test('a repeated bid gets its first answer, also after the close', async () => {
  const [buyer] = await twoBuyers();
  const lot = await openAuction(market, seller);
  const repeat = () => buyer.ok(...bid(lot, '10.00'), { 'idempotency-key': 'lost-reply' });
  const [first, ...others] = await Promise.all([repeat(), repeat(), repeat()]);
  await market.pass(HOUR_MS);
  expect([...others, await repeat()]).toEqual([first, first, first]);
  expect((await reload(lot)).bidCount).toBe(1);
});

test('an unpaid auction reopens as a new round, with its bids void and the defaulter barred', async () => {
  const [defaulter, other] = await twoBuyers();
  const lot = await openAuction(market, seller);
  await other.ok(...bid(lot, '10.00'));
  await defaulter.ok(...bid(lot, '20.00'));
  await market.pass(HOUR_MS);
  await market.pass(DAY_MS);

  expect(await reload(lot)).toMatchObject({
    status: 'open',
    quantity: '80',
    topBid: null,
    minimumBid: '10.00',
    endsAt: market.in(DAY_MS),
  });
  expect((await defaulter.refused(...bid(lot, '10.00'))).code).toBe('bidder_barred');
  expect(await other.notices(lot.id)).toEqual(['outbid', 'auction_lost', 'auction_reopened']);
  await other.ok(...bid(lot, '10.00'));
  await market.pass(DAY_MS);
  expect((await other.get('/api/trades')).items).toMatchObject([{ total: '800.00' }]);
});

test('an auction whose last two minutes fell in an outage runs ten more, and a later one is untouched', async () => {
  const [hit, spared] = [
    await openAuction(market, seller, { endsAt: market.in(MINUTE_MS) }),
    await openAuction(market, seller),
  ];
  await market.restart(() => sleep(OUTAGE_AT_START_MS));
  expect([(await reload(hit)).endsAt, (await reload(spared)).endsAt]).toEqual([
    market.in(10 * MINUTE_MS),
    spared.endsAt,
  ]);
});

test('an auction whose pickup window passed during an outage expires, and binds nobody', async () => {
  const [buyer] = await twoBuyers();
  const lot = await openAuction(market, seller, { pickupTo: market.in(5 * HOUR_MS) });
  await buyer.ok(...bid(lot, '10.00'));
  await market.server.sweep.stop();
  await market.server.standIns.clock.advance(DAY_MS);
  await market.db
    .updateTable('exchangeState')
    .set({ aliveAt: new Date(Date.now() - DAY_MS) })
    .execute();
  await market.restart();

  expect((await reload(lot)).status).toBe('expired');
  expect(await buyer.notices(lot.id)).toEqual(['auction_lost']);
});

test('bids decided together end exactly as the same bids one at a time', async () => {
  const rows = [];
  for (let count = 0; count < 3; count++) {
    const { id } = await approvedTrader(market);
    rows.push(await market.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
  }
  const buyers = rows.map((row) => toActor(row, new Date()));
  const lots = [await openAuction(market, seller), await openAuction(market, seller, { endsAt: market.in(MINUTE_MS) })];
  const amount = fc.integer({ min: 19, max: 40 }).map((halves) => (halves / 2).toFixed(2));
  const amounts = fc.oneof(
    fc.record({ amountPerUnit: amount }),
    fc.record({ maximumPerUnit: amount }),
    amount.map((amountPerUnit) => ({ amountPerUnit, maximumPerUnit: '20.00' })),
  );
  const order = fc
    .tuple(fc.constantFrom(...buyers), fc.constantFrom(...lots), amounts)
    .map(([buyer, lot, sums]) => ({ buyer, lotId: lot.id, ...sums }));

  /** Runs the batches, reads all that they stored, and rolls back. */
  const outcomeOf = (batches) =>
    market.exchange
      .transact(async (tx) => {
        const answers = [];
        for (const batch of batches) answers.push(...(await placeBids(tx, batch)));
        const ids = lots.map(({ id }) => id);
        const stored = [
          await tx.db.selectFrom('lots').selectAll().where('id', 'in', ids).orderBy('id').execute(),
          await tx.db
            .selectFrom('bids')
            .select(['lotId', 'number', 'buyerId', 'cents', 'isAutomatic'])
            .where('lotId', 'in', ids)
            .orderBy('lotId')
            .orderBy('number')
            .execute(),
          await tx.db
            .selectFrom('bidders')
            .select(['lotId', 'buyerId'])
            .where('lotId', 'in', ids)
            .orderBy('lotId')
            .orderBy('seq')
            .execute(),
          await tx.db
            .selectFrom('notifications')
            .select(['userId', 'notice'])
            .where(
              'userId',
              'in',
              rows.map(({ id }) => id),
            )
            .orderBy('seq')
            .execute(),
        ];
        throw Object.assign(new Error('rolled back on purpose'), { outcome: { answers, stored } });
      })
      .catch((error) => error.outcome ?? Promise.reject(error));

  await fc.assert(
    fc.asyncProperty(fc.array(order, { minLength: 4, maxLength: 14 }), async (orders) => {
      expect(await outcomeOf([orders])).toEqual(await outcomeOf(orders.map((each) => [each])));
    }),
    { seed: 2027, numRuns: 25 },
  );
});
