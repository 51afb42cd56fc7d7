import { hash } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@horti/core';
import canonicalize from 'canonicalize';
import { beforeAll, expect, test } from 'vitest';
import { approvedTrader, buy, byCard, newTrade, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
let seller;
beforeAll(async () => {
  seller = await approvedTrader(market, { taxId: '11.222.333/0001-81' });
});

const order = (lot, quantity, pricePerUnit = lot.pricePerUnit) => [
  'POST',
  `/api/lots/${lot.id}/buy`,
  { quantity, pricePerUnit },
];

test.each([
  [{ quantity: '300', pricePerUnit: '47.00' }, '14100.00'],
  [{ unit: 'kg', quantity: '100.5', pricePerUnit: '2.01' }, '202.01'],
])('case 3: %j comes to %s', async (terms, total) => {
  expect((await newTrade(market, terms)).trade).toMatchObject({ total, status: 'awaiting_payment' });
});

test('part purchases keep to the minimum, except for the last of the lot', async () => {
  const buyer = await approvedTrader(market);
  const lot = await openLot(market, seller, { minPurchase: '30' });
  expect(await buyer.refused(...order(lot, '29'))).toMatchObject({
    code: 'below_minimum_purchase',
    detail: 'The minimum purchase is 30 boxes of 18\u00a0kg.',
  });
  expect((await buyer.refused(...order(lot, '30.5'))).errors[0].code).toBe('whole_packs');
  await buy(buyer, lot, '60');
  expect(await buyer.refused(...order(lot, '21'))).toMatchObject({ code: 'not_enough_left', remaining: '20' });
  expect((await buyer.refused(...order(lot, '19'))).minimum).toBe('20');
  await buy(buyer, lot, '20');
  expect(await buyer.get(`/api/lots/${lot.id}`)).toMatchObject({ status: 'sold', quantity: '0' });
  expect((await buyer.refused(...order(lot, '20'))).code).toBe('lot_sold');
});

test('a lot with no minimum sells only whole, and a changed price asks again', async () => {
  const buyer = await approvedTrader(market);
  const lot = await openLot(market, seller);
  expect((await buyer.refused(...order(lot, '79'))).minimum).toBe('80');
  await seller.ok('POST', `/api/lots/${lot.id}/price`, { pricePerUnit: '1250' });
  const refusal = await buyer.refused(...order(lot, '80'), { 'accept-language': 'pt-BR' });
  expect(refusal).toMatchObject({
    code: 'price_changed',
    pricePerUnit: '1250.00',
    detail: expect.stringContaining('R$\u00a01.250,00'),
  });
});

test('nobody buys from their own account or another branch of their company', async () => {
  const lot = await openLot(market, seller);
  const branch = await approvedTrader(market, { taxId: '11.222.333/0002-62' });
  for (const buyer of [seller, branch]) expect((await buyer.refused(...order(lot, '80'))).code).toBe('own_lot');
});

test('a repeated key gets the first answer, and a different purchase under it is refused', async () => {
  const [buyer, other] = [await approvedTrader(market), await approvedTrader(market)];
  const lot = await openLot(market, seller, { minPurchase: '1' });
  const key = { 'idempotency-key': 'one-purchase' };
  const [first, repeat] = await Promise.all([buyer.ok(...order(lot, '10'), key), buyer.ok(...order(lot, '10'), key)]);
  expect(repeat).toEqual(first);
  expect((await buyer.refused(...order(lot, '11'), key)).code).toBe('idempotency_key_reused');
  expect((await buyer.refused(...order(lot, '11'), { 'idempotency-key': '' })).code).toBe('idempotency_key_required');
  expect((await other.ok(...order(lot, '10'), key)).id).not.toBe(first.id);
  expect((await buyer.get(`/api/lots/${lot.id}`)).quantity).toBe('60');
});

test('case 12: the contract verifies, and outlives a renamed commodity and a stricter grid', async () => {
  const { buyer, trade, path, now } = await newTrade(market, {
    commodityId: 'orange',
    unit: 'box_23kg',
    variety: 'Valência',
  });
  await market.db
    .updateTable('commodities')
    .set({ name: '{"en":"Citrus","pt":"Citros"}' })
    .where('id', '=', 'orange')
    .execute();
  const stricter = [{ code: 'A', minSizeMm: 90, maxDefectPct: 0, maxRotPct: 0, minColourScore: 99 }];
  await market.db
    .insertInto('grids')
    .values({ commodityId: 'orange', version: 2, grades: JSON.stringify(stricter) })
    .execute();

  const { bytes, body: contract } = await buyer.call('GET', `${path}/contract`);
  expect(hash('sha256', bytes)).toBe(trade.contractHash);
  expect(bytes.toString()).toBe(canonicalize(contract));
  expect(contract.reportDigest).toBe(
    hash('sha256', canonicalize(await buyer.get(`/api/reports/${contract.reportId}`))),
  );
  expect((await now()).terms).toEqual(trade.terms);
  expect(contract.goods).toMatchObject({ grade: 'A', gridVersion: 1, commodityName: { en: 'Orange' } });
  expect((await openLot(market, seller, { commodityId: 'orange', unit: 'kg' })).grade).toBe('UNCLASSIFIED');
  await expect(market.db.updateTable('trades').set({ contract: '{}' }).execute()).rejects.toThrow('append-only');
});

test('a trade is private, and contact and address come only with payment', async () => {
  const { seller, buyer, path, now } = await newTrade(market);
  for (const suffix of ['', '/contract'])
    expect((await (await market.signIn()).call('GET', path + suffix)).status).toBe(404);
  expect(await now()).toMatchObject({ seller: { name: 'Sample Trader Ltda', contact: null }, address: null });

  await buyer.ok('POST', `${path}/payments`, byCard());
  expect(await now()).toMatchObject({ seller: { contact: seller.user.authId }, address: 'Sample Road, km 4' });
  expect((await seller.get(path)).payments).toEqual([]);
  expect(JSON.stringify(await now())).not.toContain('98765-4');
  expect((await seller.get('/api/trades?side=buyer')).items).toEqual([]);
  expect((await seller.get('/api/trades')).items).toHaveLength(1);
});

test('an unpaid trade is cancelled at 24 hours, after a reminder, and the lot reopens', async () => {
  const { buyer, seller, lot, trade, path, now } = await newTrade(market);
  await market.pass(24 * HOUR_MS - 1);
  expect((await now()).status).toBe('awaiting_payment');
  await market.pass(1);

  expect((await now()).timeline.map(({ status }) => status)).toEqual(['awaiting_payment', 'cancelled']);
  expect(await buyer.get(`/api/lots/${lot.id}`)).toMatchObject({ status: 'open', quantity: '80' });
  expect(await buyer.notices(trade.id)).toEqual(['payment_due', 'trade_cancelled']);
  expect(await seller.notices(trade.id)).toEqual(['sold', 'trade_cancelled']);
  expect((await buyer.refused('POST', `${path}/payments`, byCard())).code).toBe('trade_moved_on');
});

test('unpaid stock does not reopen a lot that was withdrawn, or whose pickup window has passed', async () => {
  const late = await newTrade(market, { pickupTo: market.in(HOUR_MS) });
  const withdrawn = await openLot(market, seller, { minPurchase: '1' });
  await buy(await approvedTrader(market), withdrawn, '5');
  await seller.ok('POST', `/api/lots/${withdrawn.id}/withdraw`);
  await market.pass(DAY_MS);

  expect((await seller.get(`/api/lots/${late.lot.id}`)).status).toBe('expired');
  expect((await seller.get(`/api/lots/${withdrawn.id}`)).status).toBe('withdrawn');
});

test('five unpaid trades stop a sixth, and two defaults suspend trading for 90 days', async () => {
  const buyer = await approvedTrader(market);
  const lot = await openLot(market, seller, { minPurchase: '1' });
  const answers = await Promise.all(Array.from({ length: 7 }, () => buyer.call(...order(lot, '1'))));
  expect(answers.map(({ body }) => body.code).filter(Boolean)).toEqual(['too_many_unpaid', 'too_many_unpaid']);

  await market.pass(DAY_MS);
  expect((await buyer.refused(...order(lot, '1'))).code).toBe('trading_suspended');
  await market.pass(90 * DAY_MS);
  await buy(buyer, await openLot(market, seller));
});

test("a suspended user's lots leave the market, but a repeat of their earlier purchase still gets its answer", async () => {
  const [user, other] = [await approvedTrader(market), await approvedTrader(market)];
  const [own, lot] = [await openLot(market, user), await openLot(market, seller, { minPurchase: '1' })];
  const key = { 'idempotency-key': 'before-suspension' };
  const first = await user.ok(...order(lot, '1'), key);
  await buy(user, lot, '1');
  await market.pass(DAY_MS);

  expect((await other.refused(...order(own, '80'))).code).toBe('lot_not_open');
  expect((await other.get('/api/lots')).items.map(({ id }) => id)).not.toContain(own.id);
  expect(await user.ok(...order(lot, '1'), key)).toEqual(first);
  expect((await user.refused(...order(lot, '2'), key)).code).toBe('idempotency_key_reused');
});
