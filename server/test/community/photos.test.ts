import { uploadImage } from '@naranhi/dev/uploading';
import { postsApi } from '@naranhi/domain/community/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import {
  aPost,
  consumers,
  reportByMany,
  targetOf,
  write,
} from '@naranhi/domain/test/community/steps';
import { UNUSED_UPLOAD_LIFETIME } from '@naranhi/domain/uploads/upload';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

async function postWithPhoto() {
  const [author, reader] = await consumers(market, 2);
  const moderator = await market.person('moderator');
  const { url } = await uploadImage(author, 'post');
  const post = await write(author, { photoUrls: [url] });
  return { author, reader, moderator, post, url, target: targetOf('post', post) };
}

const statusOf = async (url, viewer) => (await viewer.http.get(url)).status;

test("a post's photo outlasts the clean-up of unused uploads", async () => {
  const { reader, url } = await postWithPhoto();

  market.clock.advance(UNUSED_UPLOAD_LIFETIME);
  await market.runJobs();

  expect(await statusOf(url, reader)).toBe(200);
});

test.each([
  ['an address that is no upload', () => ['photo.jpg'], 'upload_unusable'],
  ['one photo twice', (url) => [url, url], 'invalid_value'],
  ['six photos', (url) => [...'123456'].map((digit) => url + digit), 'too_many'],
])('a post cannot hold %s', async (_, urlsFrom, code) => {
  const author = await market.person('consumer');
  const { url } = await uploadImage(author, 'post');

  const { fields } = await refusalOf(write(author, { photoUrls: urlsFrom(url) }));

  expect(fields.photoUrls.code).toBe(code);
});

test("a post cannot hold someone else's photo", async () => {
  const { reader, url } = await postWithPhoto();

  const { fields } = await refusalOf(write(reader, { photoUrls: [url] }));

  expect(fields.photoUrls.code).toBe('upload_unusable');
});

test.each([
  ['reader', 404],
  ['author', 200],
  ['moderator', 200],
])("a hidden post's photo answers the %s with %i", async (viewer, status) => {
  const scene = await postWithPhoto();

  await reportByMany(market, scene.target);

  expect(await statusOf(scene.url, scene[viewer])).toBe(status);
});

test('a photo added to a hidden post is hidden too', async () => {
  const { author, reader, post, url, target } = await postWithPhoto();
  await reportByMany(market, target);
  const added = await uploadImage(author, 'post');

  await author.call(postsApi.edit, { id: post.id, body: aPost({ photoUrls: [url, added.url] }) });

  expect(await statusOf(added.url, reader)).toBe(404);
});

test("a restored post's photo can be read again", async () => {
  const { reader, moderator, url, target } = await postWithPhoto();
  await reportByMany(market, target);

  await moderator.call(moderationApi.restore, { body: target });

  expect(await statusOf(url, reader)).toBe(200);
});

test('a photo edited out of its post is removed', async () => {
  const { author, post } = await postWithPhoto();

  await author.call(postsApi.edit, { id: post.id, body: aPost({ photoUrls: [] }) });
  await market.runJobs();

  expect(market.files.size).toBe(0);
});

test("a deleted post's photos are removed", async () => {
  const { author, post } = await postWithPhoto();

  await author.call(postsApi.delete, { id: post.id });
  await market.runJobs();

  expect(market.files.size).toBe(0);
});
