import { getPixPayloadInfo, isValidPixPayload } from '@brazilian-utils/brazilian-utils';
import { HOUR_MS, MINUTE_MS, SECOND_MS, TEST_CARDS } from '@horti/core';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { byCard, newTrade } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange({ expectsFaults: true });
afterEach(() => vi.restoreAllMocks());

const PIX = { method: 'pix' };
const NOTHING = {
  paidIn: '0.00',
  held: '0.00',
  payoutPending: '0.00',
  paidOut: '0.00',
  refundPending: '0.00',
  refunded: '0.00',
  fees: '0.00',
};
const HELD = { ...NOTHING, paidIn: '3640.00', held: '3640.00' };

async function toPay() {
  const story = await newTrade(market);
  return {
    ...story,
    pay: (input, headers) =>
      story.buyer.call('POST', `${story.path}/payments`, input, headers).then(({ body }) => body),
  };
}

test('a paid Pix fills the escrow, and the seller hears at once', async () => {
  const { seller, buyer, pay, now } = await toPay();
  const socket = await seller.connect();
  const payment = await pay(PIX);
  expect(await pay(PIX)).toEqual(payment);
  expect((await seller.refused('POST', `/api/trial/payments/${payment.id}/pay`)).code).toBe('not_found');
  await buyer.ok('POST', `/api/trial/payments/${payment.id}/pay`);

  expect(await now()).toMatchObject({ status: 'escrowed', escrow: HELD, paymentRef: expect.any(String) });
  await expect
    .poll(() => socket.of('Notified'))
    .toMatchObject([{ notification: { kind: 'payment_received', money: { amount: '3640.00' } } }]);
});

test('case 17: Pix codes keep four checksum characters, lose accents, and cannot be paid for real', async () => {
  const codes = [];
  for (let index = 0; index < 64; index++) {
    const paymentId = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    codes.push((await market.provider.charge({ paymentId, amountCents: 1n, currency: 'BRL', card: null })).pixCode);
  }
  expect(codes.some((code) => /63040[0-9A-F]{3}$/.test(code))).toBe(true);
  for (const code of codes) {
    expect([isValidPixPayload(code), /6304[0-9A-F]{4}$/.test(code)]).toEqual([true, true]);
    expect(getPixPayloadInfo(code)).toMatchObject({
      url: expect.stringMatching(/^pix\.example\.com\//),
      merchantCity: 'Sao Paulo',
    });
  }
});

test.each([
  ['declined', byCard(TEST_CARDS.declined)],
  ['insufficient_funds', byCard(TEST_CARDS.insufficient_funds)],
  ['card_expired', byCard(TEST_CARDS.approved, { expiry: '2/2027' })],
  ['not_a_test_card', byCard('5555 5555 5555 4444')],
])('a card that fails as %s leaves the trade payable', async (failure, card) => {
  const { pay, now } = await toPay();
  expect(await pay(card)).toMatchObject({ status: 'failed', failure });
  expect(await now()).toMatchObject({ status: 'awaiting_payment', escrow: NOTHING });
  expect((await pay(byCard())).status).toBe('paid');
});

test('no card number is stored or logged', async () => {
  const { rows } =
    await sql`select tablename as name, schemaname as schema from pg_tables where schemaname in ('public', 'pgboss')`.execute(
      market.db,
    );
  const tables = await Promise.all(
    rows.map(({ schema, name }) => sql`select t::text as row from ${sql.id(schema, name)} t`.execute(market.db)),
  );
  const everything = JSON.stringify([tables.map(({ rows }) => rows), market.logLines]);
  expect(everything).toContain('insufficient_funds');
  for (const number of [...Object.values(TEST_CARDS), '5555555555554444']) expect(everything).not.toContain(number);
});

test('a time-out leaves the trade waiting, blocks a second payment, and is polled to its result', async () => {
  const { pay, now } = await toPay();
  expect((await pay(byCard(TEST_CARDS.slow))).status).toBe('pending');
  await market.pass(3 * SECOND_MS);
  expect((await now()).status).toBe('awaiting_payment');
  for (const again of [byCard(), PIX]) expect((await pay(again)).code).toBe('payment_in_progress');
  await market.pass(3 * SECOND_MS);
  expect(await now()).toMatchObject({ status: 'escrowed', escrow: HELD });
});

test('a charge that never reached the provider fails after two minutes, and frees the trade', async () => {
  const { pay, now } = await toPay();
  vi.spyOn(market.provider, 'charge').mockRejectedValueOnce(new Error('unreachable'));
  await pay(byCard());
  await market.pass(2 * MINUTE_MS + 1);
  expect((await now()).payments).toMatchObject([{ status: 'failed', failure: 'not_received' }]);
  expect((await pay(byCard())).status).toBe('paid');
});

test('case 6: a lost reply makes one charge, and an earlier Pix that is paid too is returned', async () => {
  const { buyer, trade, pay, now } = await toPay();
  const pix = await pay(PIX);
  const charge = vi.spyOn(market.provider, 'charge');
  const first = await pay(byCard(), { 'idempotency-key': 'lost' });
  expect(await pay(byCard(), { 'idempotency-key': 'lost' })).toEqual(first);
  expect((await pay(byCard())).code).toBe('already_paid');
  expect(charge).toHaveBeenCalledOnce();

  await market.pass();
  expect((await now()).payments[1]).toMatchObject({ status: 'failed', failure: 'cancelled', pixCode: null });
  await buyer.ok('POST', `/api/trial/payments/${pix.id}/pay`);
  await market.pass();
  expect(await now()).toMatchObject({
    status: 'escrowed',
    escrow: { ...HELD, paidIn: '7280.00', refunded: '3640.00' },
  });
  expect(await buyer.notices(trade.id)).toEqual(['payment_confirmed', 'payment_returned']);
});

test("case 7: the provider's news and our poll, together and repeated, count once", async () => {
  const { seller, trade, pay, now } = await toPay();
  const { id } = await pay(PIX);
  await market.provider.receivePix(id);
  await Promise.all([market.pass(MINUTE_MS), ...Array.from({ length: 6 }, () => market.provider.sendNews(id))]);

  expect(await now()).toMatchObject({ status: 'escrowed', escrow: HELD });
  expect(
    await market.db.selectFrom('ledgerEntries').select('seq').where('tradeId', '=', trade.id).execute(),
  ).toHaveLength(1);
  expect(await seller.notices(trade.id)).toEqual(['sold', 'payment_received']);
});

test("case 8: a card's late failure belongs to that attempt alone", async () => {
  const { buyer, pay, now } = await toPay();
  const card = await pay(byCard(TEST_CARDS.declined));
  await buyer.ok('POST', `/api/trial/payments/${(await pay(PIX)).id}/pay`);
  await market.provider.sendNews(card.id);
  expect(await now()).toMatchObject({
    status: 'escrowed',
    escrow: HELD,
    payments: [{ status: 'paid' }, { status: 'failed' }],
  });
});

test('case 9: the provider is asked before cancelling, and a trade waits while it cannot be', async () => {
  const { pay, now } = await toPay();
  const { id } = await pay(PIX);
  await market.pass(24 * HOUR_MS - MINUTE_MS);
  await market.provider.receivePix(id);
  for (const call of ['findCharge', 'cancelCharge'])
    vi.spyOn(market.provider, call).mockRejectedValue(new Error('unreachable'));
  await market.pass(2 * MINUTE_MS);
  expect((await now()).status).toBe('awaiting_payment');

  vi.restoreAllMocks();
  await market.pass(2 * MINUTE_MS);
  expect(await now()).toMatchObject({ status: 'escrowed', escrow: HELD });
});

test('case 9: money that comes after a cancellation is refunded, and does not take the lot back', async () => {
  const { buyer, lot, pay, now } = await toPay();
  const { id } = await pay(PIX);
  await market.pass(24 * HOUR_MS);
  await buyer.ok('POST', `/api/trial/payments/${id}/pay`);
  await market.pass();

  expect(await now()).toMatchObject({
    status: 'cancelled',
    address: null,
    escrow: { ...NOTHING, paidIn: '3640.00', refunded: '3640.00' },
  });
  expect(await buyer.get(`/api/lots/${lot.id}`)).toMatchObject({ status: 'open', quantity: '80' });
});

test('the wrong amount is returned, and the trade still waits for the right one', async () => {
  const { pay, now } = await toPay();
  await market.provider.receivePix((await pay(PIX)).id, 363_999n);
  await market.pass(MINUTE_MS);
  expect(await now()).toMatchObject({
    status: 'awaiting_payment',
    escrow: { ...NOTHING, paidIn: '3639.99', refunded: '3639.99' },
  });
  expect((await pay(byCard())).status).toBe('paid');
});

test('only the buyer pays', async () => {
  const { seller, path } = await toPay();
  expect((await seller.refused('POST', `${path}/payments`, PIX)).code).toBe('buyer_only');
  expect((await (await market.signIn()).refused('POST', `${path}/payments`, PIX)).code).toBe('not_found');
});

test('a card that is still on its way when a Pix is paid is followed to its end, and returned', async () => {
  const { buyer, pay, now } = await toPay();
  const pix = await pay(PIX);
  const charge = market.provider.charge.bind(market.provider);
  vi.spyOn(market.provider, 'charge').mockImplementationOnce(async (request) => {
    await buyer.ok('POST', `/api/trial/payments/${pix.id}/pay`);
    await market.pass();
    return charge(request);
  });
  await pay(byCard(TEST_CARDS.slow));
  await market.pass(MINUTE_MS);
  expect(await now()).toMatchObject({
    status: 'escrowed',
    escrow: { ...HELD, paidIn: '7280.00', refunded: '3640.00' },
  });
});

test('a card sent in time holds off the cancellation until its result is known', async () => {
  const { pay, now } = await toPay();
  await market.pass(24 * HOUR_MS - 2 * SECOND_MS);
  await pay(byCard(TEST_CARDS.slow));
  await market.pass(2 * SECOND_MS);
  expect((await now()).status).toBe('awaiting_payment');
  await market.pass(5 * SECOND_MS);
  expect(await now()).toMatchObject({ status: 'escrowed', escrow: HELD });
});
