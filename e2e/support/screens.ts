import { expect, type Locator, type Page } from '@playwright/test';
import type { Market } from './market.ts';
import { type PhotoFile, sampleIdPhoto } from './samples.ts';

// What a user does on the screens, in English.

type Scope = Page | Locator;

export function button(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function input(scope: Scope, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** The message under one field. */
export function errorAt(scope: Scope, label: string): Locator {
  return scope.getByRole('alert', { name: label, exact: true });
}

export function section(scope: Scope, title: string): Locator {
  return scope.getByRole('group', { name: title, exact: true });
}

/** Words that are on screen. The screens behind the current one keep theirs, hidden. */
export function shown(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pick(page: Page, field: string, option: string | RegExp, search?: string): Promise<void> {
  await button(page, new RegExp(`^${field}(:|$)`)).click();
  const sheet = page.getByRole('dialog');
  if (search) await sheet.getByRole('searchbox').fill(search);
  await sheet.getByRole('radio', { name: option, exact: true }).click();
}

export async function chooseFiles(page: Page, files: PhotoFile[], scope: Scope = page): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(scope, /^(Choose files|Galeria)$/).click();
  await (await chooser).setFiles(files);
}

export async function expectPhotos(page: Page, count: number): Promise<void> {
  await expect(button(page, /^(Remove photo|Remover a foto) \d+$/)).toHaveCount(count);
}

export async function signIn(page: Page, market: Market, contact: string): Promise<void> {
  await input(page, 'E-mail or mobile number').fill(contact);
  const code = await market.server.codeFor(contact, () => button(page, 'Send code').click());
  await input(page, '6-digit code').fill(code);
  await button(page, 'Sign in').click();
}

export async function fillKyc(
  page: Page,
  identity: ReturnType<Market['newIdentity']>,
  aim: 'Buy' | 'Sell',
): Promise<void> {
  await input(page, 'Legal name').fill(identity.name);
  await input(page, 'Trading name').fill(identity.tradingName);
  await input(page, 'CPF or CNPJ').fill(identity.taxId);
  await page.getByRole('radio', { name: aim, exact: true }).click();
  await pick(page, 'Bank', /\(001\)$/, '001');
  await input(page, 'Branch').fill('1234');
  await input(page, 'Account').fill('12345-6');
  await chooseFiles(page, await sampleIdPhoto());
  await expectPhotos(page, 1);
}

export async function approveKyc(console: Page, name: string): Promise<void> {
  await button(console, `Review ${name}`).click();
  await expect(console.getByRole('img', { name: `ID photo of ${name}` })).toBeVisible();
  await button(console, 'Approve').click();
  await expect(console.getByRole('dialog')).toBeHidden();
}

/** 80 boxes of lemons at R$ 45.50, with everything but the photos. */
export async function fillListing(page: Page, variety: string): Promise<void> {
  await pick(page, 'Product', 'Lemon');
  await input(page, 'Variety').fill(variety);
  await input(page, 'Quantity').fill('80');
  await input(page, 'Price per box').fill('45.50');
  await pick(page, 'Town', /^Itápolis/, 'itapolis');
}

export async function publish(page: Page): Promise<void> {
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();
  await expect(button(page, 'Change price')).toBeVisible();
}

export async function payByTestCard(page: Page, outcome: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Card', exact: true }).click();
  await sheet.getByRole('radio', { name: outcome }).click();
  await button(sheet, /by card$/).click();
}

export async function payByPix(page: Page): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Pix' }).click();
  await button(sheet, 'Get a Pix code').click();
  await expect(sheet.getByRole('img', { name: 'Pix QR code' })).toBeVisible();
  await expect(shown(sheet, /^000201/)).toBeVisible();
  await button(sheet, /^Simulate the bank/).click();
  await expect(shown(sheet, 'Paid into escrow')).toBeVisible();
  await button(sheet, 'Done').click();
}

export async function placeBid(page: Page, amount: string): Promise<void> {
  await button(page, 'Place bid').click();
  await input(page, 'Your bid per box').fill(amount);
  await button(page, 'Review bid').click();
  await button(page, 'Confirm bid').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The panel at the top of a trade, which names its status. */
export function expectTradeStatus(page: Page, status: string): Promise<void> {
  return expect(page.getByRole('status').filter({ hasText: new RegExp(`^${status}R\\$`) })).toBeVisible();
}

/** A countdown in its last hour. */
export async function secondsLeft(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByRole('timer').first().innerText()).split(':').map(Number);
  return (minutes ?? Number.NaN) * 60 + (seconds ?? Number.NaN);
}
