import { startSandbox } from '@naranhi/dev/sandbox';
import { openThrowawayPostgres } from '@naranhi/dev/throwawayStore';
import { test as base, expect } from '@playwright/test';

import { networkTo } from './network';
import { phoneOf } from './phone';

/** Gives each journey an empty `market` on real PostgreSQL, and `openPhone` to open the app on it. */
export const test = base.extend({
  store: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const store = await openThrowawayPostgres();
      await use(store);
      await store.close();
    },
    { scope: 'worker' },
  ],

  market: async ({ store }, use) => {
    await store.empty();
    const market = await startSandbox({ database: store.database });
    await use(market);
    await market.stop();
  },

  openPhone: async ({ browser, market }, use) => {
    const opened = [];
    const crashes = [];

    await use(async (person, { language = 'en', width = 390, beforeStart } = {}) => {
      const origin = process.env.PREVIEW_URL;
      const keychain = { name: 'preview.keychain', value: JSON.stringify(await person?.tokens()) };
      const context = await browser.newContext({
        viewport: { width, height: width < 390 ? 780 : 844 },
        locale: language,
        reducedMotion: 'reduce',
        storageState: {
          cookies: [],
          origins: person ? [{ origin, localStorage: [keychain] }] : [],
        },
      });
      const network = await networkTo(market.url);
      opened.push({ context, network });

      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await beforeStart?.(page);
      await page.goto(`${origin}/phone.html?api=${network.url}`);
      return { ...phoneOf(page), network };
    });

    for (const { context, network } of opened) {
      await context.close();
      network.close();
    }
    expect(crashes).toEqual([]);
  },
});
