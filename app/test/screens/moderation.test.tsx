import { moderationApi } from '@naranhi/domain/moderation/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import { report, targetOf, writtenPost } from '@naranhi/domain/test/community/steps';
import { noticesOf, requestWithOffers } from '@naranhi/domain/test/steps';
import { screen, within } from '@testing-library/react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

let moderator;

beforeEach(async () => {
  moderator = await market.person('moderator');
  const { items } = await moderator.call(moderationApi.reported);
  for (const item of items) {
    await moderator.call(moderationApi.dismiss, { body: targetOf(item.content.targetType, item) });
  }
});

async function reportedPost(fields) {
  const { author, reader, target } = await writtenPost(market, fields);
  await report(reader, target);
  return { author };
}

async function openReports() {
  await openApp(moderator);
  await tap('Reports', 'tab');
}

test('the console counts the reports before their queue is opened', async () => {
  await reportedPost();
  await reportedPost();

  await openApp(moderator);

  const reports = await screen.findByRole('tab', { name: 'Reports' });
  expect(await within(reports).findByText('2')).toBeVisible();
});

test('a post that a moderator hides moves to the hidden list', async () => {
  await reportedPost({ title: 'Double your deposit' });
  await openReports();

  await tap('Hide');
  await type('Reason', 'Advertising');
  await tap('Hide');
  await tap(/^Hidden \d/, 'radio');

  expect(await screen.findByText('Double your deposit')).toBeVisible();
});

test('a usual reason reaches the author without being typed', async () => {
  const { author } = await reportedPost();
  await openReports();

  await tap('Hide');
  await tap('False information', 'radio');
  await tap('Hide');

  await screen.findByText('No reports are waiting');
  expect(await noticesOf(author)).toMatchObject([{ values: { reason: 'False information' } }]);
});

test('a moderator who keeps a post is told what became of its reports', async () => {
  await reportedPost();
  await openReports();

  await tap('Keep');

  expect(await screen.findByText('It stays, and its reports are dismissed.')).toBeOnTheScreen();
});

test('a reported phone offer shows its total beside its price', async () => {
  const bait = phoneOffer({ priceKrw: 0, monthlyFeeKrw: 100_000, contractMonths: 24 });
  const { owner, offer } = await requestWithOffers(market, { offers: [bait] });
  await report(owner, targetOf('offer', offer));

  await openReports();

  expect(await screen.findByText('₩0 · ₩2,400,000 in total')).toBeVisible();
});
