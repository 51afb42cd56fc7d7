import { expect } from '@playwright/test';
import { DESK, test } from './support/fixtures.ts';
import {
  approveKyc,
  button,
  errorAt,
  expectPhotos,
  fillKyc,
  input,
  openTab,
  section,
  shown,
  signIn,
} from './support/screens.ts';
import { OPERATOR } from './support/server.ts';

test('acceptance 1: a new account sees an empty market, and cannot buy or bid', async ({
  emptyMarket: market,
  visit,
}) => {
  const page = await visit('/market', { on: market, as: await market.newcomer() });
  await expect(shown(page, 'No open lots for this filter.')).toBeVisible();
  await expect(shown(page, 'Identity not verified')).toBeVisible();

  for (const [mode, action] of [
    ['spot', 'Buy now'],
    ['auction', 'Place bid'],
  ] as const) {
    await page.goto(`/lots/${(await market.openLot({ mode })).id}`);
    await expect(button(page, action)).toBeDisabled();
    await expect(shown(page, 'Trading opens once your identity is approved.')).toBeVisible();
  }
});

test('acceptance 2: KYC is pending until approved, then a notification arrives and trading opens', async ({
  market,
  visit,
}) => {
  const lot = await market.stockLot();
  const identity = market.newIdentity();
  const page = await visit('/profile', { as: await market.newcomer() });
  await fillKyc(page, identity, 'Buy');
  await button(page, 'Send for verification').click();
  await expect(shown(page, 'Verification pending')).toBeVisible();
  await page.goto(`/lots/${lot.id}`);
  await expect(button(page, 'Buy now')).toBeDisabled();

  await approveKyc(await visit('/console/kyc', { as: await market.operator(), viewport: DESK }), identity.name);

  await expect(page.getByRole('alert').filter({ hasText: 'Identity approved' })).toBeVisible();
  await expect(button(page, 'Buy now')).toBeEnabled();
});

test('a wrong CPF is explained at its field, and a rejection shows its note and allows a new try', async ({
  market,
  visit,
}) => {
  const identity = market.newIdentity();
  const page = await visit('/profile', { as: await market.newcomer() });
  await fillKyc(page, { ...identity, taxId: '777.777.777-77' }, 'Sell');
  await button(page, 'Send for verification').click();

  await expect(errorAt(page, 'CPF or CNPJ')).toHaveText('This CPF or CNPJ is not valid. Check its digits.');
  await expect(errorAt(page, 'CPF or CNPJ')).toBeInViewport();
  await expect(input(page, 'Legal name')).toHaveValue(identity.name);
  await expectPhotos(page, 1);

  await input(page, 'CPF or CNPJ').fill(identity.taxId);
  await button(page, 'Send for verification').click();
  const operator = await visit('/console/kyc', { as: await market.operator(), viewport: DESK });
  await button(operator, `Review ${identity.name}`).click();
  await button(operator, 'Reject').click();
  await input(operator, 'Reason for rejecting').fill('The photo is not of a document.');
  await button(operator, 'Reject with this reason').click();

  await expect(shown(page, "The operator's note: The photo is not of a document.")).toBeVisible();
  await expect(input(page, 'Legal name')).toHaveValue(identity.name);
});

test('sign-in explains a bad contact, a wrong code and an unreachable exchange', async ({ market, visit }) => {
  const page = await visit('/');
  await expect(page).toHaveURL('/sign-in');
  await expect(shown(page, 'Trial: no real money')).toBeVisible();
  const contact = input(page, 'E-mail or mobile number');
  await contact.fill('not a contact');
  await button(page, 'Send code').click();
  await expect(errorAt(page, 'E-mail or mobile number')).toContainText('Type an e-mail address');
  await expect(contact).toHaveValue('not a contact');

  await contact.fill('(11) 98765-4321');
  await page.route('**/api/auth/code', (route) => route.abort(), { times: 1 });
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, retry');

  const code = await market.server.codeFor('+5511987654321', () => button(page, 'Send code').click());
  await input(page, '6-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(errorAt(page, '6-digit code')).toContainText('That code is not right.');
});

test('a link survives signing in, Back works from it, and signing out clears the device', async ({ market, visit }) => {
  const lot = await market.stockLot();
  const page = await visit(`/lots/${lot.id}`);
  await signIn(page, market, (await market.trader('buyer')).user.authId);
  await expect(page.getByRole('heading', { name: 'Lemon In stock' })).toBeVisible();

  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/market');
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Português' }).click();
  await button(page, 'Sair').click();

  await expect(page).toHaveURL('/sign-in');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('people take turns on one device, and each lands on their own screen', async ({ market, visit }) => {
  const { contact: colleague } = market.newIdentity();
  const trader = await market.trader('buyer');
  const page = await visit('/profile', { viewport: DESK });
  const switchTo = async (contact: string): Promise<void> => {
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
    await signIn(page, market, contact);
  };

  await signIn(page, market, OPERATOR);
  await openTab(page, 'Operators');
  await input(page, 'E-mail or mobile number').fill(colleague);
  await button(page, 'Add operator').click();
  await expect(section(page, 'The team')).toContainText(colleague);

  await switchTo(trader.user.authId);
  await expect(page).toHaveURL('/market');
  await expect(page.getByRole('tab', { name: 'Operators' })).toBeHidden();
  await openTab(page, 'Trades');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Market' })).toBeVisible();

  await switchTo(colleague);
  await expect(page).toHaveURL('/console/kyc');
});
