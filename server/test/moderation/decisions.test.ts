import { moderationApi } from '@naranhi/domain/moderation/api';
import { offersApi } from '@naranhi/domain/offers/api';
import {
  feedOf,
  hiddenPost,
  report,
  targetOf,
  uphold,
  writtenPost,
} from '@naranhi/domain/test/community/steps';
import { activeDeal, noticesOf, requestWithOffers } from '@naranhi/domain/test/steps';
import { beforeEach, expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

let moderator;

beforeEach(async () => {
  moderator = await market.person('moderator');
});

const dismiss = (target) => moderator.call(moderationApi.dismiss, { body: target });

test('the author is told once why a moderator hid their post', async () => {
  const { author, target } = await writtenPost(market);

  await Promise.all([uphold(moderator, target, 'Abuse'), uphold(moderator, target, 'Abuse')]);

  expect(await noticesOf(author)).toMatchObject([
    { kind: 'post_hidden', values: { reason: 'Abuse' } },
  ]);
});

test('a restored post is back in the feed', async () => {
  const { reader, target } = await writtenPost(market);
  await uphold(moderator, target);

  await moderator.call(moderationApi.restore, { body: target });

  expect(await feedOf(reader)).toMatchObject([{ hidden: false, hiddenReason: null }]);
});

test('dismissing the reports that hid a post restores it', async () => {
  const { reader, target } = await hiddenPost(market);

  await dismiss(target);

  expect(await feedOf(reader)).toHaveLength(1);
});

test('dismissed reports do not help to hide a restored post', async () => {
  const { reader, target } = await hiddenPost(market);
  await dismiss(target);

  await report(reader, target);

  expect(await feedOf(reader)).toHaveLength(1);
});

test('someone whose report was dismissed cannot make it again', async () => {
  const { reporters, target } = await hiddenPost(market);
  await dismiss(target);

  expect(await refusalOf(report(reporters[0], target))).toMatchObject({ code: 'already_reported' });
});

test("a late dismissal cannot undo another moderator's hiding", async () => {
  const { target } = await hiddenPost(market);
  await uphold(await market.person('moderator'), target);

  expect(await refusalOf(dismiss(target))).toMatchObject({ code: 'reports_already_resolved' });
});

test.each([
  ['offer', { status: 'withdrawn', request: { status: 'open' } }],
  ['request', { status: 'declined', request: { status: 'closed' } }],
])('upholding a report takes the %s off the market', async (type, outcome) => {
  const scene = await requestWithOffers(market);

  await uphold(moderator, targetOf(type, scene[type]));

  expect(await scene.sender.call(offersApi.read, { id: scene.offer.id })).toMatchObject(outcome);
});

test.each([
  ['sender', 'offer'],
  ['owner', 'request'],
])('the %s is told why their %s was taken down', async (author, type) => {
  const scene = await requestWithOffers(market);

  await uphold(moderator, targetOf(type, scene[type]), 'Bait');

  expect(await noticesOf(scene[author])).toContainEqual(
    expect.objectContaining({ kind: `${type}_taken_down`, values: { reason: 'Bait' } }),
  );
});

test('upholding a report leaves a selected offer selected', async () => {
  const { owner, offer } = await activeDeal(market);

  await uphold(moderator, targetOf('offer', offer));

  expect(await owner.call(offersApi.read, { id: offer.id })).toMatchObject({ status: 'selected' });
});
