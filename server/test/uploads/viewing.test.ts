import { uploadImage } from '@naranhi/dev/uploading';
import { expect, test } from 'vitest';

import { market } from '../support/market';

const statusOf = async (viewer, url) => (await viewer.http.get(url)).status;

test('a visitor cannot read an image', async () => {
  const { url } = await uploadImage(await market.person('consumer'), 'post');

  expect(await statusOf(market.visitor, url)).toBe(401);
});

test.each([
  ['consumer', 404],
  ['staff', 404],
  ['moderator', 200],
])("someone else's unpublished photo answers a %s with %i", async (role, status) => {
  const { url } = await uploadImage(await market.person('consumer'), 'post');

  expect(await statusOf(await market.person(role), url)).toBe(status);
});

test.each([
  ['consumer', 403],
  ['phone_seller', 403],
  ['staff', 200],
  ['moderator', 200],
])('a licence answers a %s with %i', async (role, status) => {
  const { url } = await uploadImage(await market.person('agent'), 'licence');

  expect(await statusOf(await market.person(role), url)).toBe(status);
});

test('a licence is closed even to its uploader', async () => {
  const agent = await market.person('agent');
  const { url } = await uploadImage(agent, 'licence');

  expect(await statusOf(agent, `${url}?size=thumbnail`)).toBe(403);
});
