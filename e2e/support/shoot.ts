import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';
import i18next from 'i18next';

import { flawsOn } from './flaws';
import { test } from './journey';

// The app is a CommonJS package, as React Native's tools expect.
const { textsIn } = createRequire(import.meta.url)('../../app/src/i18n/texts.ts');

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));

const SETUPS = [
  { language: 'en', width: 390 },
  { language: 'ko', width: 360 },
  { language: 'en', width: 360 },
  { language: 'ko', width: 390 },
];

/**
 * Walks one tour in each language and width. The tour gets the `market`, `open(person)`, `t` for the
 * app's own texts, and `shoot(phone, name)`, which saves `screenshots/<name>.<language>-<width>.png`
 * and fails the tour if that screen has a flaw.
 */
export function tour(title, walk) {
  for (const setup of SETUPS) {
    const suffix = `${setup.language}-${setup.width}`;
    test(`${title} ${suffix}`, async ({ market, openPhone }) => {
      const texts = textsIn(setup.language);
      const t = await i18next.createInstance().init({
        lng: setup.language,
        resources: { [setup.language]: { translation: texts } },
        interpolation: { escapeValue: false },
      });
      const open = (person, options) => openPhone(person, { ...setup, ...options });
      async function shoot({ page }, name) {
        // Sheets and toasts slide in for about this long.
        await page.waitForTimeout(400);
        await page.screenshot({ path: `${FOLDER}/${name}.${suffix}.png` });
        expect.soft(await flawsOn(page, Object.keys(texts)), name).toEqual([]);
      }
      await walk({ market, open, t, shoot });
    });
  }
}
