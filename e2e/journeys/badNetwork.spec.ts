import { chatApi } from '@naranhi/domain/chat/api';
import { DAY, MINUTE } from '@naranhi/domain/common/time';
import { requestsApi } from '@naranhi/domain/requests/api';
import { inDays } from '@naranhi/domain/test/builders';
import { activeDeal, offerOn, requestWithOffers } from '@naranhi/domain/test/steps';
import { sendMessage } from '@naranhi/server/chat/chat.actions';
import { expect } from '@playwright/test';

import { test } from '../support/journey';
import { say, signIn } from '../support/moves';

const CONDITIONS = '500 Mbps, no TV';

async function fillInternetForm(phone) {
  await phone.tap('Internet');
  await phone.type('Conditions', CONDITIONS);
  await phone.pickDate('Start date', inDays(20));
}

async function askToDelete(phone) {
  await phone.tap('Profile', 'tab');
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
}

async function bodiesIn(deal, party) {
  const { items } = await party.call(chatApi.messages, { id: deal.chatId });
  return items.map(({ body }) => body);
}

test('a form cut off half way is still there after a restart', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.person('consumer'));
  await fillInternetForm(phone);

  phone.network.cut();
  await phone.sees('You are offline. Your draft is kept on this phone.');
  await expect(phone.control('button', 'Post request')).toBeDisabled();
  await phone.restart();
  await phone.tap('Internet');
  await expect(phone.control('textbox', 'Conditions')).toHaveValue(CONDITIONS);

  phone.network.restore();
  await phone.tap('Post request');
  await phone.sees('Waiting for offers');
});

test('a post whose reply is lost is made once, restart and all', async ({ market, openPhone }) => {
  const owner = await market.person('consumer');
  const posted = async () => (await owner.call(requestsApi.mine)).items;
  const phone = await openPhone(owner);
  await fillInternetForm(phone);

  await phone.page.route('**/requests', (call) => call.fetch().then(() => call.abort()), {
    times: 1,
  });
  await phone.tap('Post request');
  await expect(phone.control('button', 'Retry')).toBeVisible();
  expect(await posted()).toHaveLength(1);

  await phone.restart();
  await phone.tap('Internet');
  await phone.tap('Post request');
  await phone.sees('Waiting for offers');
  expect(await posted()).toHaveLength(1);
});

test('a cold start offline shows the cache, then catches up', async ({ market, openPhone }) => {
  const { owner, request } = await requestWithOffers(market);
  const phone = await openPhone(owner);
  await phone.hasCached('Galaxy S26');

  phone.network.cut();
  await phone.restart();
  await phone.sees('Offline');
  await phone.sees('1 offer');

  await offerOn(request, await market.person('phone_seller'));
  phone.network.restore();
  await phone.sees('2 offers');
  await phone.doesNotSee('Offline');
});

test('a chat cut off and restarted loses and doubles nothing', async ({ market, openPhone }) => {
  const { owner, sender, deal } = await activeDeal(market);
  const phone = await openPhone(owner);
  await phone.tap(new RegExp(sender.displayName));
  await say(phone, 'Hello');
  await phone.hasCached('Hello');

  phone.network.cut();
  await say(phone, 'Are you open on Saturday?');
  await sendMessage(market.deps, sender, { chatId: deal.chatId, body: 'Welcome' });
  await phone.restart();
  await phone.tap(new RegExp(sender.displayName));
  await phone.sees('not sent');

  phone.network.restore();
  await phone.sees('Welcome');
  await phone.doesNotSee(/not sent|Sending/);
  await expect(phone.text('Are you open on Saturday?')).toHaveCount(1);
  expect(await bodiesIn(deal, sender)).toEqual(['Hello', 'Welcome', 'Are you open on Saturday?']);
});

test('an access token that ends during a chat goes unnoticed', async ({ market, openPhone }) => {
  const { owner, sender, deal } = await activeDeal(market);
  const phone = await openPhone(owner);
  await phone.tap(new RegExp(sender.displayName));
  await say(phone, 'Hello');
  await phone.hasCached('Hello');

  market.clock.advance(16 * MINUTE);
  await say(phone, 'Still there?');

  await expect.poll(() => bodiesIn(deal, sender)).toEqual(['Hello', 'Still there?']);
  await sendMessage(market.deps, sender, { chatId: deal.chatId, body: 'Yes, go on' });
  await phone.sees('Yes, go on');
  await phone.doesNotSee(/not sent|Offline/);
});

test('a long thread pages upwards to its first message', async ({ market, openPhone }) => {
  const { owner, sender, deal } = await activeDeal(market);
  for (let number = 1; number <= 70; number++) {
    await sendMessage(market.deps, sender, { chatId: deal.chatId, body: `Message ${number}.` });
  }
  const phone = await openPhone(owner);
  await phone.tap(/70 unread/);
  await phone.text('Message 70.').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -1000);
    await expect(phone.text('Message 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('a draft outlives an expired session', async ({ market, openPhone }) => {
  const owner = await market.person('consumer');
  const phone = await openPhone(owner);
  await fillInternetForm(phone);

  market.clock.advance(31 * DAY);
  await phone.restart();
  await signIn(phone, market, owner.phone);
  await phone.tap('Internet');

  await expect(phone.control('textbox', 'Conditions')).toHaveValue(CONDITIONS);
});

test('a second account on the phone finds nothing of the first', async ({ market, openPhone }) => {
  const { owner } = await activeDeal(market);
  const second = await market.person('consumer');
  const phone = await openPhone(owner);
  await phone.hasCached('Galaxy S26');
  await fillInternetForm(phone);

  market.clock.advance(31 * DAY);
  await phone.restart();
  await signIn(phone, market, second.phone);
  await phone.sees('No requests yet — post your first one.');

  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toMatch(new RegExp(`Galaxy S26|${CONDITIONS}|${owner.displayName}`));
});

test('a deletion whose reply is lost still clears the phone', async ({ market, openPhone }) => {
  const phone = await openPhone((await requestWithOffers(market)).owner);
  await phone.hasCached('Galaxy S26');
  await askToDelete(phone);
  await phone.page.route('**/me', (call) => call.fetch().then(() => call.abort()));

  await phone.tap('Delete for good');

  await phone.sees('Sign in or sign up with a one-time code.');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Galaxy S26');
});

test('a deletion that never arrived leaves the drafts in place', async ({ market, openPhone }) => {
  const phone = await openPhone(await market.person('consumer'));
  await fillInternetForm(phone);
  await phone.tap('Back');
  await askToDelete(phone);
  await phone.page.route('**/me', (call) => call.abort());

  await phone.tap('Delete for good');
  await phone.sees('Naranhi could not be reached');

  await phone.page.unroute('**/me');
  await phone.restart();
  await phone.tap('Internet');
  await expect(phone.control('textbox', 'Conditions')).toHaveValue(CONDITIONS);
});
