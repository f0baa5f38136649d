import { DAY } from '@naranhi/domain/common/time';
import { openRequest } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';

const PAST_EXPIRY = 15 * DAY;

/** Starts the app again on a clock that the journey can move. */
async function movableClockOf(phone) {
  await phone.page.clock.install();
  await phone.restart();
  return phone.page.clock;
}

async function homeWithNewRequest(market, openPhone) {
  const { owner } = await openRequest(market);
  const phone = await openPhone(owner);
  const phoneClock = await movableClockOf(phone);
  await phone.sees('14 days left');
  return { phone, phoneClock };
}

test('a request past its time shows as expired on reopening, and can be reposted', async ({
  market,
  openPhone,
}) => {
  const { phone, phoneClock } = await homeWithNewRequest(market, openPhone);

  market.clock.advance(PAST_EXPIRY);
  await phoneClock.fastForward(PAST_EXPIRY);
  await phone.restart();
  await phone.sees('Expired');

  await phone.text('Galaxy S26').click();
  await phone.tap('Repost');
  await phone.tap('Post request');
  await phone.sees('Waiting for offers');
});

test('a request expires on Home by the clock of a phone that is offline', async ({
  market,
  openPhone,
}) => {
  const { phone, phoneClock } = await homeWithNewRequest(market, openPhone);

  phone.network.cut();
  await phoneClock.fastForward(PAST_EXPIRY);

  await phone.sees('Past requests');
  await phone.sees('Expired');
});

test('a seller cannot send an offer on a request past its time', async ({ market, openPhone }) => {
  await openRequest(market);
  const phone = await openPhone(await market.person('phone_seller'));
  const phoneClock = await movableClockOf(phone);
  await phone.tap('Browse', 'tab');
  await phone.text('Galaxy S26').last().click();
  await expect(phone.control('button', 'Send offer')).toBeEnabled();

  market.clock.advance(PAST_EXPIRY);
  await phoneClock.fastForward(PAST_EXPIRY);
  await phone.sees('This request has expired.');
  await expect(phone.control('button', 'Send offer')).toBeDisabled();

  await phone.restart();
  await phone.tap('Browse', 'tab');
  await phone.sees('No open requests right now');
});
