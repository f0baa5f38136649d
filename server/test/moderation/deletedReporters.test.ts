import { moderationApi } from '@naranhi/domain/moderation/api';
import { feedOf, report, reportByMany, writtenPost } from '@naranhi/domain/test/community/steps';
import { deleteAccount } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';

async function postReportedByFourWhoLeft() {
  const scene = await writtenPost(market);
  for (const reporter of await reportByMany(market, scene.target, 4)) {
    await deleteAccount(reporter);
  }
  return scene;
}

test('reports by deleted accounts do not count towards hiding a post', async () => {
  const { reader, target } = await postReportedByFourWhoLeft();

  await report(reader, target);

  expect(await feedOf(reader)).toHaveLength(1);
});

test('reports by deleted accounts still reach moderators', async () => {
  await postReportedByFourWhoLeft();
  const moderator = await market.person('moderator');

  expect((await moderator.call(moderationApi.reported)).items).toMatchObject([{ reportCount: 4 }]);
});
