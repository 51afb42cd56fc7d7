import { HOUR_MS } from '@horti/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  approvedTrader,
  byCard,
  newOffer,
  newTrade,
  openAuction,
  openLot,
  paidTrade,
  postRequest,
} from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
let otherNode;
let seller;
const buyers = [];

beforeAll(async () => {
  otherNode = await market.startNode();
  seller = await approvedTrader(market);
  // Half of them use a second server on the same database.
  for (let index = 0; index < 50; index++)
    buyers.push((await approvedTrader(market)).at(index % 2 ? otherNode : market.server));
});
afterAll(() => otherNode.stop());

/** Holds a row's lock until the rivals are all waiting for it, so that the race is certain. */
async function race(table, id, waiters, start) {
  const { rivals } = await market.db.transaction().execute(async (barrier) => {
    await barrier.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
    const started = await start();
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const countWaiting = async () => {
      await sql`select pg_stat_clear_snapshot()`.execute(barrier);
      return (await waiting.execute(barrier)).rows.length;
    };
    await expect.poll(countWaiting).toBeGreaterThanOrEqual(waiters);
    return { rivals: started };
  });
  return Promise.all(rivals);
}

const codesOf = (answers) => answers.map(({ body }) => body.code ?? 'ok').sort();
const tradesOn = (lot) => market.db.selectFrom('trades').selectAll().where('lotId', '=', lot.id).execute();
const bothSweeps = () => [market.server.sweep.fireDue(), otherNode.sweep.fireDue()];
const moveClocks = async (ms) => {
  await market.server.standIns.clock.advance(ms);
  await otherNode.standIns.clock.advance(0);
};
const purchase = (buyer, lot, quantity) =>
  buyer.call('POST', `/api/lots/${lot.id}/buy`, { quantity, pricePerUnit: '45.50' });

test('case 5: fifty buyers racing for one lot make one trade, and no payment exists for the rest', async () => {
  const lot = await openLot(market, seller);
  const answers = await race('lots', lot.id, 25, () => buyers.map((buyer) => purchase(buyer, lot, '80')));

  expect(codesOf(answers)).toEqual([...Array(49).fill('lot_sold'), 'ok']);
  expect(await tradesOn(lot)).toHaveLength(1);
  expect(await market.db.selectFrom('payments').select('id').execute()).toEqual([]);
});

test('fifty part purchases at once never oversell', async () => {
  const lot = await openLot(market, seller, { minPurchase: '1' });
  const answers = await Promise.all(buyers.map((buyer) => purchase(buyer, lot, '7')));
  expect(codesOf(answers)).toEqual([...Array(39).fill('not_enough_left'), ...Array(11).fill('ok')]);
  expect((await seller.get(`/api/lots/${lot.id}`)).quantity).toBe('3');
});

test('two equal bids on two nodes have one winner, and a watcher on either node sees it', async () => {
  const lot = await openAuction(market, seller);
  const sockets = await Promise.all([buyers[2].connect(), buyers[3].connect()]);
  for (const socket of sockets) socket.send({ type: 'Watch', lotIds: [lot.id] });
  const answers = await race('lots', lot.id, 2, () =>
    buyers.slice(0, 2).map((buyer) => buyer.call('POST', `/api/lots/${lot.id}/bids`, { amountPerUnit: '10.00' })),
  );

  expect(codesOf(answers)).toEqual(['bid_too_low', 'ok']);
  for (const socket of sockets) await expect.poll(() => socket.of('LotChanged').at(-1)?.lot.topBid).toBe('10.00');
});

test('case 10: a bid that waited past the end loses to the close, and two closes make one trade', async () => {
  const lot = await openAuction(market, seller, { endsAt: market.in(HOUR_MS / 2) });
  const winner = await approvedTrader(market);
  await winner.ok('POST', `/api/lots/${lot.id}/bids`, { amountPerUnit: '10.00' });
  const [late] = await race('lots', lot.id, 3, async () => {
    const bid = buyers[4].call('POST', `/api/lots/${lot.id}/bids`, { amountPerUnit: '11.00' });
    await moveClocks(HOUR_MS / 2);
    return [bid, ...bothSweeps()];
  });

  expect(late.body.code).toBe('auction_closed');
  expect(await tradesOn(lot)).toMatchObject([{ buyerId: winner.id }]);
  expect(await winner.notices()).toEqual(['kyc_approved', 'auction_won']);
});

test('an award against a purchase of the same lot has one winner', async () => {
  const requester = await approvedTrader(market);
  const { lot, offer } = await newOffer(market, await postRequest(market, requester), '80', '45');
  const answers = await race('lots', lot.id, 2, () => [
    requester.call('POST', `/api/offers/${offer.id}/award`),
    purchase(buyers[5], lot, '80'),
  ]);
  expect([
    ['lot_sold', 'ok'],
    ['offer_not_active', 'ok'],
  ]).toContainEqual(codesOf(answers));
  expect(await tradesOn(lot)).toHaveLength(1);
});

test('two awards at once never overfill a request', async () => {
  const requester = await approvedTrader(market);
  const request = await postRequest(market, requester);
  const offers = [await newOffer(market, request, '60', '45'), await newOffer(market, request, '60', '46')];
  const answers = await race('requests', request.id, 2, () =>
    offers.map(({ offer }) => requester.call('POST', `/api/offers/${offer.id}/award`)),
  );
  expect(codesOf(answers)).toEqual(['offer_not_active', 'ok']);
});

test('two card payments at once make one charge', async () => {
  const { buyer, trade, path, now } = await newTrade(market);
  await race('trades', trade.id, 2, () =>
    [buyer, buyer.at(otherNode)].map((device) => device.call('POST', `${path}/payments`, byCard())),
  );
  expect(await now()).toMatchObject({
    status: 'escrowed',
    payments: [{ status: 'paid' }],
    escrow: { paidIn: '3640.00' },
  });
});

test('a payment against the cancellation ends paid or refunded, never both or neither', async () => {
  const { buyer, lot, trade, path, now } = await newTrade(market);
  const { id } = await buyer.ok('POST', `${path}/payments`, { method: 'pix' });
  await race('trades', trade.id, 2, async () => {
    await moveClocks(24 * HOUR_MS);
    await market.provider.receivePix(id);
    return [market.provider.sendNews(id), ...bothSweeps()];
  });
  await market.pass();

  const { status, escrow } = await now();
  const outcome = [status, escrow.held, escrow.refunded, (await buyer.get(`/api/lots/${lot.id}`)).status];
  expect([
    ['escrowed', '3640.00', '0.00', 'sold'],
    ['cancelled', '0.00', '3640.00', 'open'],
  ]).toContainEqual(outcome);
});

test("the buyer's confirmation against two automatic releases pays the seller once", async () => {
  const { seller, buyer, trade, path, now } = await paidTrade(market);
  await seller.ok('POST', `${path}/dispatch`);
  await moveClocks(71 * HOUR_MS);
  await Promise.all(bothSweeps());
  await race('trades', trade.id, 3, async () => {
    await moveClocks(HOUR_MS);
    return [buyer.call('POST', `${path}/delivery`), ...bothSweeps()];
  });
  await market.pass();

  expect(await now()).toMatchObject({ status: 'settled', escrow: { paidIn: '3640.00', paidOut: '3640.00' } });
  expect(await seller.notices(trade.id)).toEqual(['sold', 'payment_received', 'paid_out']);
});
