import { expect, test } from 'vitest';
import { approvedTrader, gradedLot, openAuction, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();

test('a socket needs a valid token, and known commands', async () => {
  const user = await market.signIn();
  expect(await (await user.connect('nonsense')).closed).toBe(4401);
  const socket = await user.connect();
  expect(socket.events).toEqual([{ type: 'Connected', now: market.in(0) }]);
  socket.send({ type: 'Watch', lotIds: ['everything'] });
  expect(await socket.closed).toBe(1008);
  expect(market.logLines.join()).not.toContain(user.token);
});

test("watching shows a published lot's state at once, and nothing of a draft or of anyone's notices", async () => {
  const seller = await approvedTrader(market);
  const [draft, open] = [await gradedLot(market, seller), await openLot(market, seller)];
  const socket = await (await market.signIn()).connect();
  socket.send({ type: 'Watch', lotIds: [draft.id, open.id] });
  await expect.poll(() => socket.of('LotChanged')).toMatchObject([{ lot: { id: open.id, version: open.version } }]);

  await seller.ok('POST', `/api/lots/${draft.id}/withdraw`);
  await gradedLot(market, seller);
  await seller.ok('POST', `/api/lots/${open.id}/price`, { pricePerUnit: '50' });
  await expect.poll(() => socket.events.slice(2)).toMatchObject([{ lot: { id: open.id, pricePerUnit: '50.00' } }]);
});

test('after a burst of bids a watcher has the last price, and versions only rise', async () => {
  const [seller, buyer] = [await approvedTrader(market), await approvedTrader(market)];
  const lot = await openAuction(market, seller);
  const socket = await seller.connect();
  socket.send({ type: 'Watch', lotIds: [lot.id] });
  await expect.poll(() => socket.of('LotChanged')).toHaveLength(1);
  for (let price = 10; price <= 30; price++)
    await buyer.ok('POST', `/api/lots/${lot.id}/bids`, { amountPerUnit: String(price) });

  await expect.poll(() => socket.of('LotChanged').at(-1).lot.topBid).toBe('30.00');
  const versions = socket.of('LotChanged').map(({ lot }) => lot.version);
  expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
});

test('the inbox keeps what was missed, and counts what is unread', async () => {
  const seller = await approvedTrader(market);
  await gradedLot(market, seller);
  const { items } = await seller.get('/api/notifications');
  const unread = async () => (await seller.get('/api/notifications/unread')).count;
  await market.operator.ok('POST', '/api/notifications/read', { id: items[0].id });
  expect(await unread()).toBe(2);
  await seller.ok('POST', '/api/notifications/read', { id: items[0].id });
  expect(await unread()).toBe(1);
  await seller.ok('POST', '/api/notifications/read', {});
  expect(await unread()).toBe(0);
});
