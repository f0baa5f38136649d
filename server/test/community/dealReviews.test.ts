import { postsApi } from '@naranhi/domain/community/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import { aPost, feedOf, write } from '@naranhi/domain/test/community/steps';
import { activeDeal } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';

const reviewOf = (deal, fields) =>
  aPost({ topic: 'phone', kind: 'review', dealId: deal.id, ...fields });

async function completedDeal() {
  const scene = await activeDeal(market);
  await scene.owner.call(dealsApi.complete, { id: scene.deal.id });
  return scene;
}

test('a review of a completed deal has a badge, which does not say which deal', async () => {
  const { owner, sender, deal } = await completedDeal();

  await write(owner, reviewOf(deal));

  expect(await feedOf(sender)).toMatchObject([{ isDealReview: true, dealId: null }]);
});

test('a review keeps its badge through an edit', async () => {
  const { owner, deal } = await completedDeal();
  const { id } = await write(owner, reviewOf(deal));

  const edited = await owner.call(postsApi.edit, {
    id,
    body: reviewOf(deal, { title: '한 달 뒤' }),
  });

  expect(edited).toMatchObject({ isDealReview: true, dealId: deal.id });
});

test('a deal in progress cannot be reviewed', async () => {
  const { owner, deal } = await activeDeal(market);

  const refusal = await refusalOf(write(owner, reviewOf(deal)));

  expect(refusal.code).toBe('deal_not_reviewable');
});

test("other people's deal cannot be reviewed", async () => {
  const { deal } = await completedDeal();

  const refusal = await refusalOf(write(await market.person('consumer'), reviewOf(deal)));

  expect(refusal.code).toBe('deal_not_reviewable');
});

test.each([
  [{ topic: 'apartment' }, 'deal_not_reviewable'],
  [{ kind: 'info' }, 'not_applicable'],
])('a phone deal cannot back a post that is %o', async (post, code) => {
  const { owner, deal } = await completedDeal();

  const { fields } = await refusalOf(write(owner, reviewOf(deal, post)));

  expect(fields.dealId.code).toBe(code);
});

test('of two simultaneous reviews of one deal, one is refused', async () => {
  const { owner, deal } = await completedDeal();

  const outcomes = await outcomesOf([write(owner, reviewOf(deal)), write(owner, reviewOf(deal))]);

  expect(outcomes.sort()).toEqual(['deal_already_reviewed', 'ok']);
});
