import { uploadImage } from '@naranhi/dev/uploading';
import { DAY } from '@naranhi/domain/common/time';
import { expect, test } from 'vitest';

import { market } from '../support/market';

async function draftPhotoAfter(days) {
  const author = await market.person('consumer');
  const { url } = await uploadImage(author, 'post');
  market.clock.advance(days * DAY);
  await market.runJobs();
  return author.http.get(url);
}

test("a draft's photo is still there after six days", async () => {
  expect((await draftPhotoAfter(6)).status).toBe(200);
});

test('an upload that is never used is gone after seven days', async () => {
  expect((await draftPhotoAfter(7)).status).toBe(404);
});

test('an upload that is gone leaves no file behind', async () => {
  await draftPhotoAfter(7);

  expect(market.files.size).toBe(0);
});
