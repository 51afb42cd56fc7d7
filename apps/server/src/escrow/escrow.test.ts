import { DAY_MS, HOUR_MS, MINUTE_MS, TEST_CARDS, toCents } from '@horti/core';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { byCard, newTrade, paidTrade } from '../testing/stories.ts';
import { useExchange } from '../testing/test-exchange.ts';

const market = useExchange({ environment: { HORTI_FEE_BASIS_POINTS: '125' }, expectsFaults: true });
afterEach(() => vi.restoreAllMocks());

const SETTLED = {
  status: 'settled',
  escrow: { paidIn: '3640.00', held: '0.00', payoutPending: '0.00', paidOut: '3594.50', fees: '45.50' },
};

test("confirming delivery pays the seller's own account, less the fee in the contract", async () => {
  const { seller, buyer, trade, path, now } = await paidTrade(market);
  const transfer = vi.spyOn(market.provider, 'transfer');
  expect(trade.terms.fee).toBe('45.50');
  expect((await seller.ok('POST', `${path}/dispatch`)).releaseAt).toBe(market.in(72 * HOUR_MS));
  expect(await buyer.ok('POST', `${path}/delivery`)).toMatchObject({
    status: 'delivered',
    escrow: { payoutPending: '3594.50' },
  });
  await market.pass();

  expect(await now()).toMatchObject(SETTLED);
  expect((await now()).timeline.map(({ status }) => status)).toEqual([
    'awaiting_payment',
    'escrowed',
    'in_transit',
    'delivered',
    'settled',
  ]);
  expect(transfer.mock.calls).toMatchObject([
    [{ amountCents: 359_450n, payee: { taxId: (await seller.get('/api/me')).taxId } }],
  ]);
  expect(await seller.notices(trade.id)).toEqual(['sold', 'payment_received', 'paid_out']);
});

test('each step is for one side, at one stage', async () => {
  const { seller, buyer, path } = await newTrade(market);
  expect((await seller.refused('POST', `${path}/dispatch`)).code).toBe('trade_moved_on');
  expect((await buyer.refused('POST', `${path}/delivery`)).code).toBe('trade_moved_on');
  await buyer.ok('POST', `${path}/payments`, byCard());
  expect((await buyer.refused('POST', `${path}/dispatch`)).code).toBe('seller_only');
  expect((await seller.refused('POST', `${path}/delivery`)).code).toBe('buyer_only');
  expect((await market.operator.refused('POST', `${path}/delivery`)).code).toBe('not_found');
  await buyer.ok('POST', `${path}/delivery`);
  expect((await buyer.refused('POST', `${path}/delivery`)).code).toBe('trade_moved_on');
});

test('dispatched goods release the money at 72 hours, after a reminder; undispatched ones never do', async () => {
  const [sent, unsent] = [await paidTrade(market), await paidTrade(market)];
  await market.pass(HOUR_MS);
  await sent.seller.ok('POST', `${sent.path}/dispatch`);
  await market.pass(72 * HOUR_MS - 1);
  expect((await sent.now()).status).toBe('in_transit');
  expect(await sent.buyer.notices(sent.trade.id)).toEqual(['payment_confirmed', 'dispatched', 'release_due']);
  await market.pass(1);
  expect(await sent.now()).toMatchObject(SETTLED);

  await market.pass(30 * DAY_MS);
  expect(await unsent.now()).toMatchObject({ status: 'escrowed', escrow: { held: '3640.00' } });
});

test('a failed payout stays owed, across a restart, until it goes through once', async () => {
  const { buyer, path, now } = await paidTrade(market);
  vi.spyOn(market.provider, 'transfer').mockResolvedValue('failed');
  await buyer.ok('POST', `${path}/delivery`);
  await market.pass();
  await market.pass(MINUTE_MS);
  expect(await now()).toMatchObject({ status: 'delivered', escrow: { payoutPending: '3594.50', paidOut: '0.00' } });

  await market.restart();
  await market.pass(2 * MINUTE_MS);
  expect(await now()).toMatchObject(SETTLED);
});

test('a payout whose reply was lost is asked for again under the same id', async () => {
  const { buyer, path, now } = await paidTrade(market);
  const send = market.provider.transfer.bind(market.provider);
  const transfer = vi.spyOn(market.provider, 'transfer').mockImplementationOnce(async (request) => {
    await send(request);
    throw new Error('timed out');
  });
  await buyer.ok('POST', `${path}/delivery`);
  await market.pass();

  expect(await now()).toMatchObject(SETTLED);
  expect(transfer).toHaveBeenCalledTimes(2);
  expect(transfer.mock.calls[1]).toEqual(transfer.mock.calls[0]);
});

test('the ledger cannot be edited', async () => {
  await expect(market.db.updateTable('ledgerEntries').set({ amountCents: 1n }).execute()).rejects.toThrow(
    'append-only',
  );
  await expect(market.db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});

test("in any order of events, our books agree with the provider's, and the seller is paid at most once", async () => {
  const pay =
    (input) =>
    ({ buyer, path }) =>
      buyer.call('POST', `${path}/payments`, input);
  const payPix =
    (cents) =>
    async ({ now }) => {
      for (const { id } of (await now()).payments) {
        await market.provider.receivePix(id, cents);
        await market.provider.sendNews(id);
      }
    };
  const STEPS = {
    askForPix: pay({ method: 'pix' }),
    payByCard: pay(byCard()),
    payBySlowCard: pay(byCard(TEST_CARDS.slow)),
    payPix: payPix(),
    payPixShort: payPix(1n),
    dispatch: ({ seller, path }) => seller.call('POST', `${path}/dispatch`),
    confirm: ({ buyer, path }) => buyer.call('POST', `${path}/delivery`),
    waitADay: () => market.pass(DAY_MS),
    waitThreeDays: () => market.pass(3 * DAY_MS),
  };
  const providerBooks = async () => {
    const charges = await market.db.selectFrom('localCharges').select('paidCents').execute();
    const transfers = await market.db.selectFrom('localTransfers').select('amountCents').execute();
    return {
      received: charges.reduce((sum, { paidCents }) => sum + (paidCents ?? 0n), 0n),
      sent: transfers.reduce((sum, { amountCents }) => sum + amountCents, 0n),
    };
  };
  const steps = fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 6, maxLength: 10 });

  await fc.assert(
    fc.asyncProperty(steps, fc.integer({ min: 1, max: 99_999 }), async (names, cents) => {
      const story = await newTrade(market, { unit: 'kg', quantity: '100.5', pricePerUnit: (cents / 100).toFixed(2) });
      const before = await providerBooks();
      for (const name of ['askForPix', ...names]) expect((await STEPS[name](story))?.status ?? 200).toBeLessThan(500);
      await market.pass(HOUR_MS);

      const [trade, books] = [await story.now(), await providerBooks()];
      const { paidIn, held, paidOut, refunded, fees } = Object.fromEntries(
        Object.entries(trade.escrow).map(([name, amount]) => [name, toCents(amount)]),
      );
      expect(paidIn).toBe(books.received - before.received);
      expect(paidOut + refunded).toBe(books.sent - before.sent);
      expect(paidIn).toBe(held + paidOut + refunded + fees);
      expect(paidOut + fees).toBe(trade.status === 'settled' ? toCents(trade.total) : 0n);
      // Leaves nothing that could move during the next run.
      await market.pass(4 * DAY_MS);
    }),
    { seed: 2027, numRuns: 15 },
  );
});
