import { expect } from '@playwright/test';

import { fillWithExtremes } from '../support/extremes';
import { heldCall } from '../support/heldCall';
import { SCREENS } from '../support/screens';
import { tour } from '../support/shoot';

// Icons are texts too, but a phone's text size leaves them alone.
const LARGE_TEXT = ':is(div, h1, input, textarea)[dir]:not([style*=Icons]) { zoom: 1.4 }';

async function follow(way, phone, t) {
  await phone.page.getByRole('heading').first().waitFor();
  for (const step of way) await step(phone, t);
}

const untilLoaded = ({ page }) =>
  expect(page.locator(':is([role=progressbar], [aria-busy=true]):visible')).toHaveCount(0);

for (const [part, screens] of Object.entries(SCREENS)) {
  for (const { name, way, waitsFor, readsFontScale } of screens) {
    tour(`the states of ${name}`, async ({ market, open, t, shoot }) => {
      const people = await fillWithExtremes(market);
      const call = waitsFor && heldCall(waitsFor);
      const phone = await open(people[part], { beforeStart: call?.hold });
      await follow(way, phone, t);

      if (call) {
        await call.untilMade();
        await shoot(phone, `states/${name}-loading`);

        call.fail();
        const retry = phone.control('button', new RegExp(t('common.retry')));
        await expect(retry).toBeVisible();
        await shoot(phone, `states/${name}-failed`);

        await call.release(phone.page);
        await retry.click();
        await expect(retry).toBeHidden();
      }
      await untilLoaded(phone);
      await shoot(phone, `states/${name}-longest`);

      phone.network.cut();
      await phone.resume();
      await phone.sees(t('common.offline'));
      await shoot(phone, `states/${name}-offline`);

      // react-native-web always reports a scale of 1, so it cannot show what such a screen does.
      if (readsFontScale) return;
      await phone.page.addStyleTag({ content: LARGE_TEXT });
      await shoot(phone, `states/${name}-large-text`);
    });
  }

  for (const { name, way } of screens.filter(({ startsEmpty }) => startsEmpty)) {
    tour(`the empty state of ${name}`, async ({ market, open, t, shoot }) => {
      const phone = await open(await market.person(part));
      await follow(way, phone, t);
      await untilLoaded(phone);
      await shoot(phone, `states/${name}-empty`);
    });
  }
}
