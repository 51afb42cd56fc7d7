import { HOUR_MS, lotsApi, paymentsApi, TEST_CARDS, tradesApi } from '@horti/core';
import { expect } from '@playwright/test';
import { DESK, test } from './support/fixtures.ts';
import {
  button,
  errorAt,
  expectTradeStatus,
  input,
  openTab,
  payByPix,
  payByTestCard,
  pick,
  section,
  shown,
} from './support/screens.ts';

test('acceptance 8: paying puts the trade in escrow, and the seller is notified', async ({ market, visit }) => {
  const buyer = await market.trader('buyer');
  const trade = await market.unpaidTrade(buyer);
  const seller = await visit(`/trades/${trade.id}`, { as: await market.seller(), viewport: DESK });
  await expectTradeStatus(seller, 'Awaiting payment');

  const page = await visit(`/trades/${trade.id}`, { as: buyer });
  await button(page, 'Pay R$3,640.00').click();
  await payByPix(page);

  await expectTradeStatus(page, 'In escrow');
  await expect(section(page, 'Escrow')).toContainText('HeldR$3,640.00');
  await expectTradeStatus(seller, 'In escrow');
  await openTab(seller, 'Inbox');
  await expect(seller.getByRole('link', { name: /^Payment received.*Unread$/ }).first()).toContainText('R$3,640.00');
});

test('a card that times out is polled until the trade is in escrow', async ({ market, visit }) => {
  const buyer = await market.trader('buyer');
  const trade = await market.unpaidTrade(buyer);
  const page = await visit('/market', { as: buyer });
  // With no socket, only polling can bring the answer.
  await page.routeWebSocket('**/api/live', () => {});
  await page.goto(`/trades/${trade.id}`);
  await button(page, 'Pay R$3,640.00').click();
  await payByTestCard(page, 'Times out');

  const sheet = page.getByRole('dialog');
  await expect(shown(sheet, 'Waiting for the bank')).toBeVisible();
  await expect(button(sheet, /by card$/)).toBeHidden();
  await expect(shown(sheet, 'Paid into escrow')).toBeVisible({ timeout: 60_000 });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(TEST_CARDS.slow);
});

test('a part purchase respects the minimum, asks again after a price change, and survives a lost reply', async ({
  market,
  visit,
}) => {
  const buyer = await market.trader('buyer');
  const { id } = await market.openLot({ mode: 'spot', minPurchase: '10' });
  const page = await visit(`/lots/${id}`, { as: buyer });
  const sheet = page.getByRole('dialog');
  await button(page, 'Buy now').click();
  await input(sheet, 'Quantity').fill('5');
  await button(sheet, 'Confirm purchase').click();
  await expect(errorAt(sheet, 'Quantity')).toHaveText('The minimum purchase is 10 boxes of 20 kg.');

  await input(sheet, 'Quantity').fill('10');
  await market.call(await market.seller(), lotsApi.reprice, { params: { id }, body: { pricePerUnit: '50.00' } });
  await button(sheet, 'Confirm purchase').click();
  await expect(sheet.getByRole('alert')).toHaveText('The price is now R$50.00. Check it and confirm again.');
  await expect(sheet).toContainText('10 boxes of 20 kg × R$50.00 = R$500.00');

  await page.route('**/buy', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(sheet, 'Confirm purchase').click();
  await expect(sheet.getByRole('alert')).toContainText('We could not reach the exchange.');
  await page.reload();
  await button(page, 'Buy now').click();
  await input(sheet, 'Quantity').fill('10');
  await button(sheet, 'Confirm purchase').click();

  await expectTradeStatus(page, 'Awaiting payment');
  expect((await market.call(buyer, tradesApi.listMine, { query: {} })).items).toHaveLength(1);
  expect((await market.lot(id)).quantity).toBe('70');
});

test("moving a trial's clock past the release time pays the seller", async ({ market, visit }) => {
  const [buyer, seller] = [await market.trader('buyer'), await market.seller()];
  const params = { id: (await market.unpaidTrade(buyer)).id };
  const card = { number: TEST_CARDS.approved, holder: 'Sample Buyer', expiry: '12/39', securityCode: '123' };
  await market.call(buyer, paymentsApi.pay, { params, body: { method: 'card', card } });
  await market.call(seller, tradesApi.dispatch, { params });
  await market.moveClock(HOUR_MS);
  const page = await visit(`/trades/${params.id}`, { as: seller });
  await expectTradeStatus(page, 'In transit');

  await button(page, 'Move the clock').click();
  await button(page, '+72 hours').click();
  await button(page, 'Close').click();

  await expectTradeStatus(page, 'Seller paid');
  await expect(section(page, 'Timeline')).toContainText('Released at the deadline');
});

test('filters narrow the market, and going offline blocks buying with a reason', async ({ market, visit }) => {
  await market.stockLot();
  const page = await visit('/market', { as: await market.trader('buyer') });
  const card = page.getByRole('link', { name: /Lemon In stock/ });
  await pick(page, 'State', 'São Paulo', 'sao');
  await expect(card).toBeVisible();
  await pick(page, 'Product', 'Mango');
  await expect(shown(page, 'No open lots for this filter.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await card.click();
  await expect(button(page, 'Buy now')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(button(page, 'Buy now')).toBeDisabled();
  await expect(shown(page, 'You are offline. Reconnect to do this.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Buy now')).toBeEnabled();
});

test("a seller's new price and withdrawal reach a buyer who is looking at the lot", async ({ market, visit }) => {
  const { id } = await market.openLot({ mode: 'spot' });
  const seller = await visit(`/lots/${id}`, { as: await market.seller() });
  const buyer = await visit(`/lots/${id}`, { as: await market.trader('buyer') });
  await expect(shown(buyer, 'R$45.50')).toBeVisible();

  await button(seller, 'Change price').click();
  await input(seller, 'Price per box').fill('42');
  await button(seller, 'Save the price').click();
  await expect(shown(buyer, 'R$42.00')).toBeVisible();

  await button(seller, 'Withdraw').click();
  await button(seller, 'Withdraw the lot').click();
  await expect(shown(buyer, 'This lot is no longer on sale.')).toBeVisible();
  await expect(button(buyer, 'Buy now')).toBeDisabled();
});
