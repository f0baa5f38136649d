import { randomInt } from 'node:crypto';

import { commentOn, writtenPost } from '@naranhi/domain/test/community/steps';
import { fireEvent, screen } from '@testing-library/react-native';
import { nanoid } from 'nanoid/non-secure';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

/** The feed is shared with other tests, so each post gets a title of its own. */
const aWrittenPost = () => writtenPost(market, { title: nanoid() });

async function searchFor(post, person) {
  const device = await openApp(person);
  await tap('Community', 'tab');
  await tap('Search posts');
  fireEvent(screen.getByPlaceholderText('Search posts'), 'submitEditing', {
    nativeEvent: { text: post.title },
  });
  await screen.findByText(post.title);
  return device;
}

async function openPost(post, person) {
  const device = await searchFor(post, person);
  await tap(new RegExp(post.title));
  return device;
}

test('a like shows in the feed', async () => {
  const { reader, post } = await aWrittenPost();
  await searchFor(post, reader);

  await tap('Like (0)');

  expect(await screen.findByRole('button', { name: 'Unlike (1)' })).toBeVisible();
});

test("sharing hands the post's words to the share sheet", async () => {
  const { reader, post } = await aWrittenPost();
  const { sharing } = await openPost(post, reader);

  await tap('Share');

  expect(sharing.share).toHaveBeenCalledWith({
    title: post.title,
    message: expect.stringContaining(post.body),
  });
});

test('an edited post shows its new body', async () => {
  const { author, post } = await aWrittenPost();
  await openPost(post, author);

  await tap('Options for this post');
  await tap('Edit post');
  await type('Body', '고친 내용');
  await tap('Save changes');

  expect(await screen.findByText('고친 내용')).toBeVisible();
});

test('a new nickname shows in the feed', async () => {
  const { author, post } = await aWrittenPost();
  const nickname = `이웃${randomInt(1_000_000)}`;
  await searchFor(post, author);
  await tap('Profile', 'tab');
  await tap(/^Name and nickname/);

  await type('Nickname', nickname);
  await tap('Save');
  await tap('Community', 'tab');

  expect(await screen.findByText(nickname)).toBeVisible();
});

test('an edited comment shows its new words', async () => {
  const { reader, post } = await aWrittenPost();
  await commentOn(post, reader);
  await openPost(post, reader);

  await tap(`Options for the comment by ${reader.nickname}`);
  await tap('Edit comment');
  await type('Your comment', '고친 댓글');
  await tap('Save changes');

  expect(await screen.findByText('고친 댓글')).toBeVisible();
});

test.each([
  ['author', 'Delete post', 'Delete'],
  ['reader', 'Block author', 'Block'],
])('the %s who chooses "%s" is back in a feed without the post', async (who, choice, confirm) => {
  const scene = await aWrittenPost();
  await openPost(scene.post, scene[who]);

  await tap('Options for this post');
  await tap(choice);
  await tap(confirm);

  expect(await screen.findByText('No posts match')).toBeVisible();
});

test('a photo can be removed from the composer', async () => {
  await openApp(await market.person('consumer'));
  await tap('Community', 'tab');
  await tap('Write a post');
  await tap('Add photos');
  await screen.findByText('Photos 1 / 5');
  await screen.findByRole('button', { name: 'Publish', disabled: false });

  await tap('Remove photo 1');

  expect(await screen.findByText('Photos 0 / 5')).toBeVisible();
});

test('a new post starts with the topic and type that the feed is showing', async () => {
  await openApp(await market.person('consumer'));
  await tap('Community', 'tab');
  await tap('Phone', 'radio');
  await tap('Review', 'radio');

  await tap('Write a post');

  await screen.findByText('What will you share?');
  expect(screen.getByRole('radio', { name: 'Phone' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Review' })).toBeChecked();
});
