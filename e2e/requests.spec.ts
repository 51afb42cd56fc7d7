import { alertsApi, lotsApi } from '@horti/core';
import { expect } from '@playwright/test';
import { DESK, test } from './support/fixtures.ts';
import { button, errorAt, expectTradeStatus, input, pick, section, shown } from './support/screens.ts';

test('a buyer posts a request, a seller offers and improves, and the award makes a delivered trade', async ({
  market,
  visit,
}) => {
  await market.stockLot();
  const seller = await visit('/market', { as: await market.seller() });
  const buyer = await visit('/requests', { as: await market.trader('buyer'), viewport: DESK });
  await button(buyer, 'New request').click();
  await pick(buyer, 'Commodity', 'Lemon');
  await input(buyer, 'Quantity').fill('100');
  await input(buyer, 'Most you will pay per box, delivered').fill('50,00');
  await pick(buyer, 'Deliver to', 'Campinas, SP', 'campinas');
  await expect(shown(buyer, /R\$5,000\.00/)).toBeVisible();
  await button(buyer, 'Post request').click();
  await expect(shown(buyer, /No offers yet/)).toBeVisible();

  await seller
    .getByRole('alert')
    .getByRole('link', { name: /A buyer wants what you have/ })
    .click();
  await expect(section(seller, 'Your lots')).toContainText('Qualifies');
  await button(seller, 'Make an offer').click();
  await seller.getByRole('radio', { name: /In stock/ }).click();
  await expect(input(seller, 'Quantity')).toHaveValue('100');
  await input(seller, 'Price per box, delivered').fill('50.01');
  await button(seller, 'Send offer').click();
  await expect(errorAt(seller, 'Price per box, delivered')).toHaveText('The buyer pays at most R$50.00.');
  await input(seller, 'Price per box, delivered').fill('49');
  await button(seller, 'Send offer').click();
  await expect(section(buyer, 'Offers')).toContainText('R$49.00 / box');

  await button(seller, 'Improve').click();
  await input(seller, 'Price per box, delivered').fill('47.50');
  await button(seller, 'Send offer').click();
  await expect(section(buyer, 'Offers')).toContainText('R$47.50 / box');

  await button(buyer, 'Accept').click();
  await expect(shown(buyer, /R\$4,750\.00/)).toBeVisible();
  await button(buyer, 'Accept and buy').click();
  await expectTradeStatus(buyer, 'Awaiting payment');
  await expect(shown(buyer, /^Delivery to$/)).toBeVisible();
  await expect(section(seller, 'Your offers')).toContainText('Accepted');
});

test('a saved search tells of a new lot, and watching it tells of a lower price', async ({ market, visit }) => {
  const buyer = await market.newcomer();
  const page = await visit('/market', { as: buyer });
  await page.getByRole('searchbox').fill('femminello');
  await page.getByRole('checkbox', { name: 'Tell me of new lots' }).click();
  await expect(page.getByRole('checkbox', { name: 'Search saved' })).toBeChecked();

  const { id } = await market.openLot({ mode: 'spot', variety: 'Femminello' });
  await page
    .getByRole('alert')
    .getByRole('link', { name: /New lot for your search/ })
    .click();
  await page.getByRole('switch', { name: /Watch this lot/ }).click();
  await expect.poll(() => market.call(buyer, alertsApi.getWatch, { params: { id } })).toEqual({ isWatched: true });
  await market.call(await market.seller(), lotsApi.reprice, { params: { id }, body: { pricePerUnit: '40' } });
  await expect(page.getByRole('alert').filter({ hasText: 'Price dropped' })).toContainText('R$40.00');

  await page.goBack();
  await button(page, 'Watching').click();
  await expect(section(page, 'Saved searches')).toContainText('femminello');
  await expect(shown(page, /R\$40\.00/).first()).toBeVisible();
});
