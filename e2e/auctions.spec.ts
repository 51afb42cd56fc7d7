import { auctionsApi, DAY_MS, EXTENSION_MS, HEARTBEAT_MS, type Lot, lotsApi, SECOND_MS, tradesApi } from '@horti/core';
import { expect } from '@playwright/test';
import { DESK, test } from './support/fixtures.ts';
import { ASSAY_TIMEOUT_MS, type Market } from './support/market.ts';
import {
  button,
  errorAt,
  expectTradeStatus,
  input,
  openTab,
  placeBid,
  publish,
  secondsLeft,
  section,
  shown,
} from './support/screens.ts';

test('acceptance 5: a bid below the minimum is refused with the figure', async ({ market, visit }) => {
  const { id } = await market.openLot({ mode: 'auction' });
  await market.call(await market.trader('buyer'), auctionsApi.bid, {
    params: { id },
    body: { amountPerUnit: '10.00' },
  });
  const page = await visit(`/lots/${id}`, { as: await market.trader('buyer') });
  await button(page, 'Place bid').click();
  await expect(input(page, 'Your bid per box')).toHaveValue('10.50');

  await input(page, 'Your bid per box').fill('10.20');
  await button(page, 'Review bid').click();

  await expect(errorAt(page, 'Your bid per box')).toHaveText('Minimum bid 10.50.');
  expect(await market.lot(id)).toMatchObject({ topBid: '10.00', bidCount: 1 });
});

test('acceptance 6: a late bid adds two minutes on every device', async ({ market, visit }) => {
  const lot = await market.openLot({ mode: 'auction' });
  const bidder = await visit(`/lots/${lot.id}`, { as: await market.trader('buyer') });
  const watcher = await visit(`/lots/${lot.id}`, { as: await market.trader('buyer'), viewport: DESK });
  for (const page of [bidder, watcher]) await expect(shown(page, /^Live$/)).toBeVisible();
  await leave(market, lot, 90);
  await expect.poll(() => secondsLeft(watcher)).toBeLessThanOrEqual(90);

  await placeBid(bidder, '10.00');

  expect(endOf(await market.lot(lot.id)) - endOf(lot)).toBe(EXTENSION_MS);
  for (const page of [bidder, watcher]) {
    await expect(shown(page, /^Extended:/)).toBeVisible();
    expect(await secondsLeft(page)).toBeGreaterThan(120);
  }
  await expect(section(watcher, 'Bids')).toContainText('Bidder 1');
});

test('acceptance 7: an auction that closes short of its reserve expires, with no trade', async ({ market, visit }) => {
  const seller = await market.seller();
  const lot = await market.openLot({ mode: 'auction' });
  const page = await visit(`/lots/${lot.id}`, { as: await market.trader('buyer') });
  await button(page, 'Place bid').click();
  await input(page, 'Your bid per box').fill('9.50');
  await button(page, 'Review bid').click();
  await expect(errorAt(page, 'Your bid per box')).toHaveText('Minimum bid 10.00.');
  await button(page, 'Close').click();

  await leave(market, lot, 0);

  await expect(shown(page, 'The auction ended without a sale.')).toBeVisible();
  await expect(button(page, 'Place bid')).toBeDisabled();
  expect((await market.lot(lot.id)).status).toBe('expired');
  const { items: trades } = await market.call(seller, tradesApi.listMine, { query: {} });
  expect(trades.filter(({ lotId }) => lotId === lot.id)).toEqual([]);
});

test('a secret maximum answers a rival, and the winner is led to the trade', async ({ market, visit }) => {
  const lot = await market.openLot({ mode: 'auction' });
  const sleeper = await visit(`/lots/${lot.id}`, { as: await market.trader('buyer') });
  await button(sleeper, 'Place bid').click();
  await sleeper.getByRole('switch', { name: 'Bid for me automatically' }).click();
  await input(sleeper, 'Secret maximum').fill('20');
  await button(sleeper, 'Review bid').click();
  await button(sleeper, 'Confirm bid').click();
  await expect(shown(sleeper, 'We bid for you up to R$20.00.')).toBeVisible();

  const rival = await visit(`/lots/${lot.id}`, { as: await market.trader('buyer') });
  await placeBid(rival, '12');
  await expect(shown(rival, 'Bid R$13.00 or more to try again.')).toBeVisible();

  await leave(market, lot, 0);
  await expect(shown(rival, 'Another bid won')).toBeVisible();
  await button(sleeper, 'Go to the trade').click();
  await expectTradeStatus(sleeper, 'Awaiting payment');
  await expect(button(sleeper, 'Pay R$1,000.00')).toBeVisible();
});

test('case 2: a bid is read however it is typed, and the confirmation repeats it', async ({ market, visit }) => {
  const buyer = await market.trader('buyer');
  const { id } = await market.openLot({ mode: 'auction', reservePrice: '5.00' });

  const page = await visit(`/lots/${id}`, { as: buyer, locale: 'pt-BR' });
  const sheet = page.getByRole('dialog');
  const review = async (typed: string): Promise<void> => {
    await input(sheet, 'Seu lance por caixa').fill(typed);
    await button(sheet, 'Revisar lance').click();
  };
  await button(page, 'Dar lance').click();

  await review('6,805');
  await expect(errorAt(sheet, 'Seu lance por caixa')).toHaveText('Há casas decimais demais.');
  await review('6.80');
  await expect(sheet).toContainText('80 caixas de 20 kg × R$ 6,80 = R$ 544,00');
  await button(sheet, 'Alterar').click();
  await review('R$\u00a010,50');
  await expect(sheet).toContainText('× R$ 10,50 = R$ 840,00');

  // Against a reserve of R$ 5,00, a bid of R$ 1.250,00 would be refused as a slip.
  await market.call(await market.seller(), lotsApi.reprice, { params: { id }, body: { pricePerUnit: '1000.00' } });
  await page.reload();
  await button(page, 'Dar lance').click();
  await review('1.250');
  await expect(sheet).toContainText('× R$ 1.250,00 = R$ 100.000,00');
});

test("case 13: the countdown follows the server when the phone's clock is 40 seconds slow", async ({
  market,
  visit,
}) => {
  const lot = await market.openLot({ mode: 'auction' });
  const buyer = await market.trader('buyer');
  await leave(market, lot, 100);
  const page = await visit(`/lots/${lot.id}`, { as: buyer, slowByMs: 40 * SECOND_MS });
  await expect(shown(page, /^Live$/)).toBeVisible();

  const driftSeconds = async (): Promise<number> =>
    Math.abs((await secondsLeft(page)) - (endOf(lot) - (await market.nowMs())) / SECOND_MS);
  await expect.poll(driftSeconds).toBeLessThan(3);
});

test("case 15: an end picked in Manaus is one moment, shown in each viewer's zone", async ({ market, visit }) => {
  const { id } = await market.draftLot({ mode: 'auction' });
  const day = new Date((await market.nowMs()) + 3 * DAY_MS).toISOString().slice(0, 10);
  const seller = await visit(`/lots/${id}/edit`, { as: await market.seller(), timezoneId: 'America/Manaus' });
  await input(seller, 'Auction ends').fill(`${day}T17:00`);
  await button(seller, 'Save changes').click();
  await expect(button(seller, 'Publish')).toBeEnabled({ timeout: ASSAY_TIMEOUT_MS });
  await publish(seller);
  expect(endOf(await market.lot(id))).toBe(Date.parse(`${day}T21:00:00Z`));

  const as = await market.newcomer();
  const saoPaulo = await visit(`/lots/${id}`, { as, timezoneId: 'America/Sao_Paulo' });
  const rioBranco = await visit(`/lots/${id}`, { as, timezoneId: 'America/Rio_Branco' });
  await expect(shown(saoPaulo, /^Ends\d+ \w+.* 18:00$/)).toBeVisible();
  await expect(shown(rioBranco, /^Ends\d+ \w+.* 16:00$/)).toBeVisible();
  await expect(rioBranco.getByRole('timer')).toHaveText(await saoPaulo.getByRole('timer').innerText());
});

test('a bid whose reply was lost is sent again under the same key, and counts once', async ({ market, visit }) => {
  const { id } = await market.openLot({ mode: 'auction' });
  const page = await visit(`/lots/${id}`, { as: await market.trader('buyer') });
  const keys: (string | undefined)[] = [];
  await page.route('**/bids', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    keys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    return keys.length === 1 ? route.abort() : route.fulfill({ response });
  });
  await button(page, 'Place bid').click();
  await button(page, 'Review bid').click();
  await button(page, 'Confirm bid').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('We could not reach the exchange.');

  await button(page, 'Confirm bid').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'You lead')).toBeVisible();
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await market.lot(id)).toMatchObject({ topBid: '10.00', bidCount: 1 });
});

test('case 21: after a suspension with a dead socket, the app returns with the new bid, the new end and one notice', async ({
  market,
  visit,
}) => {
  const lot = await market.openLot({ mode: 'auction', reservePrice: '8.00' });
  const params = { id: lot.id };
  const [buyer, rival] = [await market.trader('buyer'), await market.trader('buyer')];
  await market.call(buyer, auctionsApi.bid, { params, body: { amountPerUnit: '8.00' } });
  const page = await visit('/inbox', { as: buyer });
  const sockets: { isDead: boolean }[] = [];
  await page.routeWebSocket('**/api/live', (socket) => {
    const state = { isDead: false };
    sockets.push(state);
    socket.connectToServer().onMessage((message) => state.isDead || socket.send(message));
  });
  await page.goto(`/lots/${lot.id}`);
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(shown(page, 'You lead')).toBeVisible();

  for (const socket of sockets) socket.isDead = true;
  await leave(market, lot, 100);
  await market.call(rival, auctionsApi.bid, { params, body: { amountPerUnit: '9.50' } });
  await expect(page.getByText('R$9.50')).toHaveCount(0);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  // Well before a missed heartbeat would have forced the reconnection.
  await expect(shown(page, 'R$9.50')).toBeVisible({ timeout: HEARTBEAT_MS / 2 });
  await expect(shown(page, /^Extended:/)).toBeVisible();
  expect(await secondsLeft(page)).toBeGreaterThan(120);
  await button(page, 'Back').click();
  await openTab(page, 'Inbox');
  await expect(page.getByRole('link', { name: /^You were outbid/ })).toHaveCount(1);
});

function endOf({ endsAt }: Lot): number {
  return Date.parse(endsAt ?? '');
}

/** Moves the exchange's clock until the auction has this long to run. */
async function leave(market: Market, lot: Lot, seconds: number): Promise<void> {
  await market.moveClock(endOf(lot) - (await market.nowMs()) - seconds * SECOND_MS);
}
