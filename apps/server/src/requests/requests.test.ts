import { DAY_MS, HOUR_MS } from '@horti/core';
import { expect, test } from 'vitest';
import {
  approvedTrader,
  buy,
  byCard,
  gradedLot,
  newOffer,
  openAuction,
  openLot,
  postRequest,
} from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange();

async function newRequest(changes) {
  const buyer = await approvedTrader(market);
  const request = await postRequest(market, buyer, changes);
  return { buyer, request, now: () => buyer.get(`/api/requests/${request.id}`) };
}
const offering = (request, lot, quantity, pricePerUnit) => [
  'POST',
  `/api/requests/${request.id}/offers`,
  { lotId: lot.id, quantity, pricePerUnit, transitHours: 24 },
];
const awarding = ({ offer }) => ['POST', `/api/offers/${offer.id}/award`];

test('sellers are told of a request that they could fill, and see which of their lots qualify', async () => {
  const [seller, unable] = [await approvedTrader(market), await approvedTrader(market)];
  const good = await openLot(market, seller, { quantity: '100' });
  const unfit = {
    too_small: await openLot(market, seller),
    at_auction: await openAuction(market, seller),
    not_published: await gradedLot(market, seller, { quantity: '100' }),
  };
  market.engine.next(() => ({ colourScore: 45 }));
  unfit.grade_too_low = await openLot(market, seller, { quantity: '100' });
  await openLot(market, unable);
  const { request } = await newRequest({ allowsSeveralAwards: false });
  await market.pass();

  expect([await seller.notices(request.id), await unable.notices(request.id)]).toEqual([['request_posted'], []]);
  const { myLots } = await seller.get(`/api/requests/${request.id}`);
  const shortfallOf = ({ id }) => myLots.find(({ lot }) => lot.id === id).shortfall;
  expect(shortfallOf(good)).toBeNull();
  for (const [shortfall, lot] of Object.entries(unfit)) {
    expect(shortfallOf(lot)).toBe(shortfall);
    expect((await seller.refused(...offering(request, lot, '100', '50'))).code).toBe(`lot_${shortfall}`);
  }
  expect(await seller.refused(...offering(request, good, '100', '50.01'))).toMatchObject({
    code: 'above_ceiling',
    ceilingPrice: '50.00',
  });
  expect((await seller.refused(...offering(request, good, '99', '50'))).code).toBe('whole_request_only');
  expect((await unable.refused(...offering(request, good, '100', '50'))).errors[0].field).toBe('lotId');
  await seller.ok(...offering(request, good, '100', '50'));
});

test('the lowest leads and the earliest on a tie, live, and sellers never see each other', async () => {
  const { buyer, request, now } = await newRequest();
  const socket = await buyer.connect();
  socket.send({ type: 'Watch', requestIds: [request.id] });
  const [first, second] = [await newOffer(market, request, '50', '48'), await newOffer(market, request, '50', '48')];
  expect([first.offer.leads, second.offer.leads]).toEqual([true, false]);

  expect((await second.seller.refused(...offering(request, second.lot, '50', '49'))).code).toBe('offer_not_better');
  const improved = await second.seller.ok(...offering(request, second.lot, '50', '47'));
  expect(improved).toMatchObject({ lowestOffer: '47.00', offerCount: 2, offers: [{ leads: true }] });
  expect(JSON.stringify(improved)).not.toMatch(new RegExp(`${first.seller.id}|Sample Avenue`));
  await expect.poll(() => socket.of('RequestChanged').at(-1)?.version).toBe(improved.version);
  expect(await first.seller.notices(request.id)).toEqual(['undercut']);
  expect((await buyer.refused(...awarding(second))).code).toBe('offer_not_active');

  expect((await first.seller.refused('POST', `/api/offers/${improved.offers[0].id}/withdraw`)).code).toBe('not_found');
  await second.seller.ok('POST', `/api/offers/${improved.offers[0].id}/withdraw`);
  expect(await now()).toMatchObject({ lowestOffer: '48.00', offers: [{ id: first.offer.id, leads: true }] });
});

test('a request in tonnes is filled from lots in boxes and kg, one delivered trade each', async () => {
  const { buyer, request, now } = await newRequest({ quantity: '3', unit: 't', ceilingPrice: '3000' });
  const boxes = await newOffer(market, request, '1.8', '2500', { quantity: '150' });
  expect((await boxes.seller.refused(...offering(request, boxes.lot, '1', '2500'))).code).toBe('splits_lot_unit');
  const kilos = { unit: 'kg', quantity: '5000' };
  const [rest, tooBig, dearer] = [
    await newOffer(market, request, '1.2', '2600', kilos),
    await newOffer(market, request, '2', '2700', kilos),
    await newOffer(market, request, '1', '2900', kilos),
  ];
  expect((await rest.seller.refused(...awarding(rest))).code).toBe('not_found');

  const trade = await buyer.ok(...awarding(boxes));
  expect(trade).toMatchObject({
    requestId: request.id,
    total: '4500.00',
    address: null,
    terms: { unit: 't', delivery: { kind: 'delivered', place: 'São Paulo, SP' } },
  });
  expect((await buyer.get(`/api/lots/${boxes.lot.id}`)).quantity).toBe('50');
  expect(await now()).toMatchObject({ status: 'open', quantity: '1.2' });
  await buyer.ok(...awarding(rest));
  expect(await now()).toMatchObject({ status: 'awarded', quantity: '0', awardedOfferId: rest.offer.id });
  expect([
    await boxes.seller.notices(trade.id),
    await tooBig.seller.notices(request.id),
    await dearer.seller.notices(request.id),
  ]).toEqual([['offer_awarded'], ['offer_lapsed'], ['offer_lost']]);

  await buyer.ok('POST', `/api/trades/${trade.id}/payments`, byCard());
  const dispatched = await boxes.seller.ok('POST', `/api/trades/${trade.id}/dispatch`);
  expect(dispatched).toMatchObject({ address: 'Sample Avenue, dock 2', releaseAt: market.in((24 + 72) * HOUR_MS) });
});

test('an offer reserves nothing, and lapses when its lot is sold to someone else', async () => {
  const { buyer, request, now } = await newRequest();
  const story = await newOffer(market, request, '50', '48', { minPurchase: '1' });
  await buy(await approvedTrader(market), story.lot, '31');
  await market.pass();
  expect(await now()).toMatchObject({ lowestOffer: null, offers: [{ status: 'lapsed' }] });
  expect(await story.seller.notices(request.id)).toEqual(['offer_lapsed']);
  expect((await buyer.refused(...awarding(story))).code).toBe('offer_not_active');
});

test('an unpaid award restores both the lot and the request', async () => {
  const { buyer, request, now } = await newRequest({ quantity: '80' });
  const story = await newOffer(market, request, '80', '48');
  await buyer.ok(...awarding(story));
  await market.pass(DAY_MS);
  expect(await now()).toMatchObject({
    status: 'open',
    quantity: '80',
    awardedOfferId: null,
    offers: [{ status: 'unpaid' }],
  });
  expect(await buyer.get(`/api/lots/${story.lot.id}`)).toMatchObject({ status: 'open', quantity: '80' });
});

test('offers stop at the end, awards 24 hours later, and a request with no award then closes', async () => {
  const [awarded, left] = [await newRequest(), await newRequest()];
  const [won, lost] = [
    await newOffer(market, awarded.request, '50', '48'),
    await newOffer(market, left.request, '50', '48'),
  ];
  await market.pass(2 * DAY_MS);
  expect((await won.seller.refused(...offering(awarded.request, won.lot, '50', '40'))).code).toBe('request_closed');
  expect((await won.seller.get('/api/requests')).items).toEqual([]);
  expect((await won.seller.get('/api/requests?show=offered')).items).toMatchObject([{ id: awarded.request.id }]);

  await market.pass(DAY_MS - 1);
  await awarded.buyer.ok(...awarding(won));
  await market.pass(1);
  expect([(await awarded.now()).status, (await left.now()).status]).toEqual(['awarded', 'closed']);
  expect(await left.buyer.notices(left.request.id)).toEqual(['offer_received', 'award_due', 'request_closed']);
  expect((await left.buyer.refused(...awarding(lost))).code).toBe('request_closed');
});

test('only its buyer cancels a request, nobody offers on their own, and posting needs KYC', async () => {
  const { buyer, request } = await newRequest();
  const { seller } = await newOffer(market, request, '50', '48');
  expect((await buyer.refused(...offering(request, await openLot(market, buyer), '50', '48'))).code).toBe('own_lot');
  expect((await seller.refused('POST', `/api/requests/${request.id}/cancel`)).code).toBe('buyer_only');
  expect(await buyer.ok('POST', `/api/requests/${request.id}/cancel`)).toMatchObject({
    status: 'cancelled',
    offers: [{ status: 'lost' }],
  });
  expect((await (await market.signIn()).refused('POST', '/api/requests', {})).code).toBe('kyc_required');
});
