import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';
import { DESK, test } from './support/fixtures.ts';
import { ASSAY_TIMEOUT_MS } from './support/market.ts';
import { lemonPhotos } from './support/samples.ts';
import {
  approveKyc,
  button,
  chooseFiles,
  expectPhotos,
  expectTradeStatus,
  fillKyc,
  fillListing,
  openTab,
  payByPix,
  payByTestCard,
  publish,
  section,
  shown,
  signIn,
} from './support/screens.ts';
import { OPERATOR } from './support/server.ts';

test('a lot goes from photos to settled money on an empty exchange', async ({ emptyMarket: market, visit }) => {
  const seller = await visit('/', { on: market });
  const buyer = await visit('/', { on: market });
  const operator = await visit('/', { on: market, viewport: DESK });

  await test.step('two people sign up, and an operator approves them', async () => {
    await signIn(operator, market, OPERATOR);
    await expect(operator).toHaveURL('/console/kyc');
    for (const [page, aim] of [
      [seller, 'Sell'],
      [buyer, 'Buy'],
    ] as const) {
      const identity = market.newIdentity();
      await signIn(page, market, identity.contact);
      await expect(page).toHaveURL('/profile');
      await fillKyc(page, identity, aim);
      await button(page, 'Send for verification').click();
      await approveKyc(operator, identity.name);
      await expect(shown(page, 'Identity verified')).toBeVisible();
    }
  });

  await test.step('the seller lists four photos, reads the report and publishes', async () => {
    await openTab(seller, 'My lots');
    await button(seller, 'New listing').click();
    await fillListing(seller, 'Eureka');
    await chooseFiles(seller, await lemonPhotos(4));
    await expectPhotos(seller, 4);
    await expect(shown(seller, '80 boxes of 20 kg × R$45.50 =')).toBeVisible();
    await button(seller, 'Save and grade').click();

    await seller.getByRole('link', { name: 'See the full report' }).click({ timeout: ASSAY_TIMEOUT_MS });
    await expect(seller.getByRole('img', { name: /^Share of pieces by size/ })).toBeVisible();
    await expect(section(seller, 'Grid used')).toContainText('Version 1.');
    await button(seller, 'Back').click();
    await publish(seller);
  });

  await test.step('the buyer finds it and buys it', async () => {
    await openTab(buyer, 'Market');
    await buyer.getByRole('searchbox').fill('limão');
    await buyer.getByRole('link', { name: /Lemon Eureka/ }).click();
    await expect(shown(buyer, 'New seller')).toBeVisible();
    await button(buyer, 'Buy now').click();
    await expect(buyer.getByRole('dialog')).toContainText('80 boxes of 20 kg × R$45.50 = R$3,640.00');
    await button(buyer, 'Confirm purchase').click();
    await expectTradeStatus(buyer, 'Awaiting payment');
  });

  await test.step('a card is declined, and Pix pays', async () => {
    await button(buyer, 'Pay R$3,640.00').click();
    await payByTestCard(buyer, 'Declined');
    await expect(buyer.getByRole('dialog').getByRole('alert')).toContainText('The bank declined the card.');
    await expect(buyer.getByRole('dialog').getByRole('alert')).toBeInViewport({ ratio: 1 });
    await payByPix(buyer);
    await expectTradeStatus(buyer, 'In escrow');
  });

  await test.step('the seller hands over, the buyer confirms, and the seller is paid', async () => {
    await seller
      .getByRole('alert')
      .getByRole('link', { name: /3,640\.00/ })
      .click();
    await button(seller, 'Hand over the goods').click();
    await button(seller, 'Yes, they have left').click();
    await expectTradeStatus(buyer, 'In transit');

    await button(buyer, 'Confirm delivery').click();
    await expect(buyer.getByRole('dialog')).toContainText('Confirming releases R$3,640.00 to the seller.');
    await button(buyer, 'Confirm and release the money').click();
    await expectTradeStatus(seller, 'Seller paid');
    await expect(section(seller, 'Escrow')).toContainText('Paid outR$3,640.00');
  });

  await test.step('the hash on screen is that of the contract', async () => {
    const contract = await buyer.evaluate(async () => {
      const { token } = JSON.parse(localStorage.getItem('session') ?? '');
      return (
        await fetch(`/api${location.pathname}/contract`, { headers: { Authorization: `Bearer ${token}` } })
      ).text();
    });
    await expect(section(buyer, 'Contract')).toContainText(createHash('sha256').update(contract).digest('hex'));
  });
});
