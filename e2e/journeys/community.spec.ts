import { feedOf, reportByMany, writtenPost } from '@naranhi/domain/test/community/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';
import { pickPhotos } from '../support/photos';

async function openFeed(openPhone, person) {
  const phone = await openPhone(person);
  await phone.tap('Community', 'tab');
  return phone;
}

async function startPost(phone) {
  await phone.tap('Write a post');
  await phone.tap('Apartment', 'radio');
  await phone.tap('Information', 'radio');
  await phone.type('Title', '확정일자 받는 법');
  await phone.type('Body', '전입신고와 같은 날 받으세요.');
}

test('five reports take a post out of the feed, and its author sees it labelled hidden', async ({
  market,
  openPhone,
}) => {
  const { author, reader, post, target } = await writtenPost(market);
  await reportByMany(market, target, 4);
  const authorsPhone = await openFeed(openPhone, author);
  await authorsPhone.sees(post.title);
  const phone = await openFeed(openPhone, reader);

  await phone.text(post.title).click();
  await phone.tap('Report');
  await phone.tap('Spam or advertising', 'radio');
  await phone.tap('Send report');
  await phone.sees('This is no longer available.');
  await phone.tap('Back');

  await phone.sees('No posts yet');
  await authorsPhone.sees('Hidden');
});

test('a post is written with a photo, and someone else likes it and comments', async ({
  market,
  openPhone,
}) => {
  const author = await openFeed(openPhone, await market.person('consumer'));
  await startPost(author);
  await pickPhotos(author, 'Add photos');
  await author.sees('Photos 1 / 5');
  await author.tap('Publish');
  await author.sees('No comments yet');

  const reader = await openFeed(openPhone, await market.person('agent'));
  await reader.text('확정일자 받는 법').click();
  await reader.tap('Like (0)');
  await reader.type('Write a comment', '덕분에 잘 받았어요');
  await reader.tap('Send');

  const photo = reader.control('button', 'Photo 1 of 1').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 900);
  await author.sees('덕분에 잘 받았어요');
  await expect(author.control('button', 'Like (1)')).toBeVisible();
});

test('a photo that failed to upload is retried, and stays with the draft', async ({
  market,
  openPhone,
}) => {
  const author = await market.person('consumer');
  const phone = await openFeed(openPhone, author);
  await startPost(phone);
  phone.network.cut();
  await pickPhotos(phone, 'Add photos');
  await phone.sees('Naranhi could not be reached');
  phone.network.restore();

  await phone.tap('Retry photo 1');
  await expect(phone.control('button', 'Publish')).toBeEnabled();
  await phone.restart();
  await phone.tap('Community', 'tab');
  await phone.tap('Write a post');
  await phone.tap('Publish');

  await phone.sees('No comments yet');
  expect(await feedOf(author)).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test('a photo still uploading when the composer closes joins the draft', async ({
  market,
  openPhone,
}) => {
  const author = await market.person('consumer');
  const phone = await openFeed(openPhone, author);
  await startPost(phone);
  const upload = new Promise((hold) => phone.page.route('**/uploads', hold));
  await pickPhotos(phone, 'Add photos');

  await phone.tap('Back');
  await phone.doesNotSee('New post');
  await (await upload).continue();

  await phone.tap('Write a post');
  await phone.tap('Publish');
  await phone.sees('No comments yet');
  expect(await feedOf(author)).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test('a like shows before the server has answered', async ({ market, openPhone }) => {
  const { reader } = await writtenPost(market);
  const phone = await openFeed(openPhone, reader);
  const neverAnswer = () => {};
  await phone.page.route('**/like', neverAnswer);

  await phone.tap('Like (0)');

  await expect(phone.control('button', 'Unlike (1)')).toBeVisible();
});
