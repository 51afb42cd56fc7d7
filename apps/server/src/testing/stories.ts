import { randomBytes } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils';
import { DAY_MS, HOUR_MS, TEST_CARDS } from '@horti/core';
import sharp from 'sharp';

// The steps that many tests share, each through the routes that the app calls.

/** A JPEG unlike any other. */
export function anyPhoto() {
  return sharp(randomBytes(12 * 9 * 3), { raw: { width: 12, height: 9, channels: 3 } })
    .resize(160, 120)
    .jpeg()
    .toBuffer();
}

export async function kycDetails(user, changes = {}) {
  return {
    name: 'Sample Trader Ltda',
    tradingName: 'Sample Farm',
    taxId: generateCpf(),
    roles: ['buyer', 'seller'],
    bankAccount: { bank: '001', branch: '1234', account: '98765-4' },
    idPhotoKey: await user.upload(await anyPhoto(), { purpose: 'kyc' }),
    ...changes,
  };
}

export async function submissionOf(market, user) {
  const { items } = await market.operator.get('/api/console/kyc?limit=50');
  return items.find(({ contact }) => contact === user.user.authId);
}

export async function approvedTrader(market, changes) {
  const user = await market.signIn();
  await user.ok('POST', '/api/kyc', await kycDetails(user, changes));
  await market.operator.ok('POST', `/api/console/kyc/${(await submissionOf(market, user)).id}/approve`);
  return user;
}

export async function listing(market, seller, changes = {}) {
  return {
    commodityId: 'apple',
    variety: 'Gala',
    quantity: '80',
    unit: 'box_18kg',
    location: { lat: -28.51222, lng: -50.93389, label: 'Vacaria, RS' },
    pickupAddress: 'Sample Road, km 4',
    pickupFrom: market.in(0),
    pickupTo: market.in(10 * DAY_MS),
    photoKeys: changes.photoKeys ?? (await Promise.all([1, 2, 3, 4].map(async () => seller.upload(await anyPhoto())))),
    mode: 'spot',
    pricePerUnit: '45.50',
    ...changes,
  };
}

export async function gradedLot(market, seller, changes) {
  const { id } = await seller.ok('POST', '/api/lots', await listing(market, seller, changes));
  await market.pass();
  return seller.get(`/api/lots/${id}`);
}

export async function openLot(market, seller, changes) {
  const { id } = await gradedLot(market, seller, changes);
  return seller.ok('POST', `/api/lots/${id}/publish`);
}

export function openAuction(market, seller, changes) {
  return openLot(market, seller, {
    mode: 'auction',
    reservePrice: '10.00',
    minIncrement: '0.50',
    endsAt: market.in(HOUR_MS),
    ...changes,
  });
}

export function buy(buyer, lot, quantity = lot.quantity) {
  return buyer.ok('POST', `/api/lots/${lot.id}/buy`, { quantity, pricePerUnit: lot.pricePerUnit });
}

/** A new seller, a new buyer, and an unpaid trade between them for R$ 3,640.00. */
export async function newTrade(market, lotChanges) {
  const seller = await approvedTrader(market);
  const buyer = await approvedTrader(market);
  const lot = await openLot(market, seller, lotChanges);
  const trade = await buy(buyer, lot);
  const path = `/api/trades/${trade.id}`;
  return { seller, buyer, lot, trade, path, now: () => buyer.get(path) };
}

export function byCard(number = TEST_CARDS.approved, changes = {}) {
  return { method: 'card', card: { number, holder: 'SAMPLE BUYER', expiry: '12/49', securityCode: '123', ...changes } };
}

export async function paidTrade(market, lotChanges) {
  const story = await newTrade(market, lotChanges);
  await story.buyer.ok('POST', `${story.path}/payments`, byCard());
  return story;
}

/** A request for 100 boxes of grade B apples at up to R$ 50.00, open for two days. */
export function postRequest(market, buyer, changes) {
  return buyer.ok('POST', '/api/requests', {
    commodityId: 'apple',
    minGrade: 'B',
    quantity: '100',
    unit: 'box_18kg',
    ceilingPrice: '50.00',
    deliveryLocation: { lat: -23.5475, lng: -46.63611, label: 'São Paulo, SP' },
    deliveryAddress: 'Sample Avenue, dock 2',
    endsAt: market.in(2 * DAY_MS),
    allowsSeveralAwards: true,
    ...changes,
  });
}

/** A new seller with a lot on sale, and that seller's offer of it. */
export async function newOffer(market, request, quantity, pricePerUnit, lotChanges) {
  const seller = await approvedTrader(market);
  const lot = await openLot(market, seller, lotChanges);
  const { offers } = await seller.ok('POST', `/api/requests/${request.id}/offers`, {
    lotId: lot.id,
    quantity,
    pricePerUnit,
    transitHours: 24,
  });
  return { seller, lot, offer: offers[0] };
}
