import type { Session } from '@horti/core';
import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { Market } from './market.ts';

const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

interface Visit extends BrowserContextOptions {
  /** Signed out without it. */
  as?: Session;
  on?: Market;
  /** How far the device's clock is behind. */
  slowByMs?: number;
}

interface TestFixtures {
  /** An exchange that no other test has touched. */
  emptyMarket: Market;
  /** Opens the app on a device of its own: a phone in English, unless told otherwise. */
  visit(path: string, options?: Visit): Promise<Page>;
}

export const test = base.extend<TestFixtures, { market: Market }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  market: [({}, use) => withMarket(use), { scope: 'worker', timeout: 120_000 }],
  // biome-ignore lint/correctness/noEmptyPattern: as above.
  emptyMarket: [({}, use) => withMarket(use), { timeout: 120_000 }],

  visit: async ({ browser, market }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (path, { as, on = market, slowByMs, ...options } = {}) => {
      const origin = on.server.url;
      const localStorage = as ? [{ name: 'session', value: JSON.stringify(as) }] : [];
      const context = await browser.newContext({
        baseURL: origin,
        viewport: PHONE,
        locale: 'en-GB',
        timezoneId: 'America/Sao_Paulo',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('response', (response) => response.status() === 500 && faults.push(`500 from ${response.url()}`));
      await context.route(
        (url) => url.protocol.startsWith('http') && url.origin !== origin,
        (route) => {
          faults.push(`The app asked for ${route.request().url()}`);
          return route.abort();
        },
      );
      if (slowByMs) await context.clock.setSystemTime(Date.now() - slowByMs);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

async function withMarket(use: (market: Market) => Promise<void>): Promise<void> {
  const market = await Market.open();
  await use(market);
  await market.server.stop();
}
