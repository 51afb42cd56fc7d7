import { MINUTE_MS } from '@horti/core';
import { beforeAll, expect, test } from 'vitest';
import { approvedTrader, gradedLot, openAuction, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';
import { searchMatchJob } from './searches.ts';

const market = useExchange();
let seller;
beforeAll(async () => {
  seller = await approvedTrader(market);
});

const watching = (lot, isWatched = true) => ['PUT', `/api/lots/${lot.id}/watch`, { isWatched }];

test('a watcher hears of a lower price, not of a higher one, and not after unwatching', async () => {
  const [user, lot] = [await market.signIn(), await openLot(market, seller)];
  const reprice = (pricePerUnit) =>
    seller.ok('POST', `/api/lots/${lot.id}/price`, { pricePerUnit }).then(() => market.pass());
  expect((await user.refused(...watching(await gradedLot(market, seller)))).code).toBe('not_found');
  await user.ok(...watching(lot));
  await reprice('50');
  await reprice('40');
  expect((await user.get('/api/me/watched')).items).toMatchObject([{ id: lot.id, pricePerUnit: '40.00' }]);

  await user.ok(...watching(lot, false));
  await reprice('30');
  expect(await user.notices()).toEqual(['price_dropped']);
  expect(await user.get(`/api/lots/${lot.id}/watch`)).toEqual({ isWatched: false });
});

test("a watcher is reminded once, 15 minutes before an auction's end", async () => {
  const [user, lot] = [await market.signIn(), await openAuction(market, seller)];
  await user.ok(...watching(lot));
  await market.pass(45 * MINUTE_MS - 1);
  expect(await user.notices()).toEqual([]);
  await market.pass(1);
  await market.pass(MINUTE_MS);
  expect(await user.notices()).toEqual(['auction_ending']);
});

test('a lot that opens notifies each user whose searches match, once, even if the job runs twice', async () => {
  const [keen, other] = [await market.signIn(), await market.signIn()];
  const saved = await keen.ok('POST', '/api/searches', { commodityId: 'apple', grade: 'A,B' });
  expect(await keen.ok('POST', '/api/searches', { grade: 'A,B', commodityId: 'apple' })).toEqual(saved);
  await keen.ok('POST', '/api/searches', { q: 'maçãs' });
  await other.ok('POST', '/api/searches', { commodityId: 'apple', region: 'PE' });
  await other.ok('DELETE', `/api/searches/${saved.id}`);

  const lot = await openLot(market, seller);
  await market.pass();
  await searchMatchJob.run(market.exchange, { lotId: lot.id });
  expect([await keen.notices(), await other.notices()]).toEqual([['search_matched'], []]);

  await keen.ok('DELETE', `/api/searches/${saved.id}`);
  expect((await keen.get('/api/searches')).items).toMatchObject([{ filter: { q: 'maçãs' } }]);
});

test('with push off, no device is kept', async () => {
  expect(await seller.ok('PUT', '/api/push/device', { token: 'ExponentPushToken[a]', locale: 'pt' })).toEqual({
    isPushOn: false,
  });
  expect(await market.db.selectFrom('pushDevices').selectAll().execute()).toEqual([]);
});
