import { DAY_MS, MINUTE_MS } from '@horti/core';
import { beforeAll, expect, test } from 'vitest';
import { anyPhoto, approvedTrader, buy, gradedLot, listing, openLot } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();
let seller;
let buyer;
beforeAll(async () => {
  [seller, buyer] = [await approvedTrader(market), await approvedTrader(market)];
});

const reload = (lot) => seller.get(`/api/lots/${lot.id}`);

/** Starts an assay that waits until the test lets it end. */
async function heldAssay(result) {
  const [started, gate] = [Promise.withResolvers(), Promise.withResolvers()];
  market.engine.next(async () => {
    started.resolve();
    await gate.promise;
    return result;
  });
  const lot = await seller.ok('POST', '/api/lots', await listing(market, seller));
  await started.promise;
  return { lot, finish: gate.resolve };
}

test('a lot goes draft, assaying, ready, open, and its seller hears of the report live', async () => {
  const socket = await seller.connect();
  const lot = await gradedLot(market, seller);
  expect(lot).toMatchObject({ status: 'ready', grade: 'A', sizeSource: 'measured', unitKg: '18', pricePerKg: '2.53' });
  await expect.poll(() => socket.of('Notified')).toMatchObject([{ notification: { kind: 'report_ready' } }]);
  await expect
    .poll(() => socket.of('AssayProgressed'))
    .toEqual([{ type: 'AssayProgressed', lotId: lot.id, photosDone: 4 }]);
  for (const path of [`/api/lots/${lot.id}`, `/api/reports/${lot.reportId}`])
    expect((await buyer.call('GET', path)).status).toBe(404);

  await seller.ok('POST', `/api/lots/${lot.id}/publish`);
  expect(await buyer.get(`/api/reports/${lot.reportId}`)).toMatchObject({
    grade: 'A',
    gridVersion: 1,
    itemCount: 40,
    nextGrade: null,
  });
  const history = await market.db
    .selectFrom('statusChanges')
    .select('status')
    .where('subjectId', '=', lot.id)
    .orderBy('seq')
    .execute();
  expect(history.map(({ status }) => status)).toEqual(['draft', 'assaying', 'ready', 'open']);
});

test('others see a trading name and an approximate place, and cannot change the lot', async () => {
  const lot = await openLot(market, seller);
  const { body, bytes } = await buyer.call('GET', `/api/lots/${lot.id}`);
  expect(body).toMatchObject({ sellerName: 'Sample Farm', location: { lat: -28.5, lng: -50.9 }, own: null });
  expect(bytes.toString()).not.toMatch(/Sample Road|Sample Trader/);
  expect((await buyer.refused('POST', `/api/lots/${lot.id}/withdraw`)).code).toBe('seller_only');
});

test.each([
  ['photoKeys', 'too_few_photos', (input) => ({ photoKeys: input.photoKeys.slice(1) })],
  [
    'photoKeys',
    'repeated_photo',
    (input) => ({ photoKeys: [...input.photoKeys.slice(1), input.photoKeys[1].toUpperCase()] }),
  ],
  ['photoKeys', 'too_many_photos', () => ({ photoKeys: Array.from({ length: 13 }, () => crypto.randomUUID()) })],
  ['photoKeys', 'unknown_photo', (input) => ({ photoKeys: [...input.photoKeys, crypto.randomUUID()] })],
  ['quantity', 'whole_packs', () => ({ quantity: '80.5' })],
  ['quantity', 'not_positive', () => ({ quantity: '0.000' })],
  ['pricePerUnit', 'too_many_decimals', () => ({ pricePerUnit: '6.805' })],
  ['pricePerUnit', 'not_a_decimal_string', () => ({ pricePerUnit: 45.5 })],
  ['pricePerUnit', 'total_too_large', () => ({ pricePerUnit: '9999999' })],
  ['minPurchase', 'above_quantity', () => ({ minPurchase: '81' })],
  ['unit', 'unknown_choice', () => ({ unit: 'sack_25kg' })],
  ['commodityId', 'unknown_choice', () => ({ commodityId: 'durian' })],
  ['variety', 'bad_characters', () => ({ variety: 'Ga\u0000la' })],
  ['pickupTo', 'in_the_past', () => ({ pickupFrom: market.in(-DAY_MS), pickupTo: market.in(0) })],
])('%s is refused as %s', async (field, code, change) => {
  const input = await listing(market, seller);
  expect((await seller.refused('POST', '/api/lots', { ...input, ...change(input) })).errors).toMatchObject([
    { field, code },
  ]);
});

test('unusable photos send the lot back with the reason, and new ones are graded', async () => {
  market.engine.next(() => ({ problems: [{ photoIndex: 2, reason: 'no_produce' }] }));
  const lot = await gradedLot(market, seller);
  expect(lot).toMatchObject({
    status: 'draft',
    reportId: null,
    own: { photoProblems: [{ photoIndex: 2, reason: 'no_produce' }] },
  });
  expect((await seller.refused('POST', `/api/lots/${lot.id}/publish`)).code).toBe('lot_not_ready');

  const photoKeys = lot.photoKeys.with(2, await seller.upload(await anyPhoto()));
  await seller.ok('PUT', `/api/lots/${lot.id}`, await listing(market, seller, { photoKeys }));
  await market.pass();
  expect(await reload(lot)).toMatchObject({ status: 'ready', own: { photoProblems: [] } });
  expect(await seller.notices(lot.id)).toEqual(['photos_unusable', 'report_ready']);
});

test('a delayed assay can be retried after 30 minutes, and the superseded result is dropped', async () => {
  const { lot, finish } = await heldAssay({ colourScore: 10 });
  await market.server.standIns.clock.advance(30 * MINUTE_MS - 1);
  expect((await seller.refused('POST', `/api/lots/${lot.id}/assay`)).code).toBe('assay_in_progress');
  await market.server.standIns.clock.advance(1);
  await seller.ok('POST', `/api/lots/${lot.id}/assay`);
  finish();
  await market.pass();

  expect((await reload(lot)).grade).toBe('A');
  expect(await seller.notices(lot.id)).toEqual(['report_ready']);
});

test('a lot withdrawn during its assay stays withdrawn', async () => {
  const { lot, finish } = await heldAssay();
  await seller.ok('POST', `/api/lots/${lot.id}/withdraw`);
  finish();
  await market.pass();
  expect(await reload(lot)).toMatchObject({ status: 'withdrawn', reportId: null });
});

test('with no scale, size thresholds are unmet until the seller declares a size', async () => {
  market.engine.next(() => ({ sizeP10Mm: null, sizeHistogram: [], sizedCount: 0 }));
  const lot = await gradedLot(market, seller);
  const first = await seller.get(`/api/reports/${lot.reportId}`);
  expect(first).toMatchObject({
    grade: 'C',
    sizeSource: 'none',
    nextGrade: { code: 'B', missed: [{ threshold: 'size', actual: null }] },
  });

  await market.pass(DAY_MS);
  const declared = await seller.ok('POST', `/api/lots/${lot.id}/size`, { declaredSizeMm: 65 });
  expect(await seller.get(`/api/reports/${declared.reportId}`)).toMatchObject({
    grade: 'A',
    sizeSource: 'declared',
    expiresAt: first.expiresAt,
  });
  const open = await seller.ok('POST', `/api/lots/${lot.id}/publish`);
  expect((await buy(buyer, open)).terms.goods.sizeSource).toBe('declared');
});

test('a declared size never overrides a measured one', async () => {
  market.engine.next(() => ({ sizeP10Mm: 61 }));
  expect(await gradedLot(market, seller, { declaredSizeMm: 80 })).toMatchObject({ grade: 'B', sizeSource: 'measured' });
});

test('case 1: saving a lot again keeps its figures and its report, but a change of commodity needs a new one', async () => {
  const input = await listing(market, seller, { unit: 'kg', quantity: '1250.500', pricePerUnit: '3.7' });
  const lot = await gradedLot(market, seller, input);
  expect(await seller.ok('PUT', `/api/lots/${lot.id}`, input)).toMatchObject({
    quantity: '1250.5',
    pricePerUnit: '3.70',
    reportId: lot.reportId,
  });
  expect(await seller.ok('PUT', `/api/lots/${lot.id}`, { ...input, commodityId: 'tomato' })).toMatchObject({
    status: 'assaying',
    grade: null,
  });

  await market.pass();
  await seller.ok('POST', `/api/lots/${lot.id}/publish`);
  expect((await seller.refused('PUT', `/api/lots/${lot.id}`, input)).code).toBe('lot_not_editable');
});

test('a spot lot expires with its pickup window, or with its report if that is sooner', async () => {
  const short = await openLot(market, seller, { pickupTo: market.in(DAY_MS) });
  const tomatoes = await openLot(market, seller, { commodityId: 'tomato', unit: 'kg' });
  const unpublished = await gradedLot(market, seller, { commodityId: 'tomato', unit: 'kg' });
  await market.pass(DAY_MS - 1);
  expect((await reload(short)).status).toBe('open');
  await market.pass(1);
  expect([(await reload(short)).status, (await reload(tomatoes)).status]).toEqual(['expired', 'open']);

  await market.pass(6 * DAY_MS);
  expect((await reload(tomatoes)).status).toBe('expired');
  expect((await seller.refused('POST', `/api/lots/${unpublished.id}/publish`)).code).toBe('report_expired');
});
