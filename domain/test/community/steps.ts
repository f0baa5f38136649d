// Builders and steps for the community, shared by the server, screen and journey suites.
import { blocksApi, commentsApi, postsApi } from '../../src/community/api';
import { moderationApi } from '../../src/moderation/api';

export const aPost = (fields = {}) => ({
  topic: 'apartment',
  kind: 'info',
  title: '전세 계약 전에 확인할 것',
  body: '등기부등본은 잔금 날 다시 떼어 보세요.',
  ...fields,
});

export const write = (author, fields) => author.call(postsApi.write, { body: aPost(fields) });

export const commentOn = (post, author, body = '좋은 정보 고마워요.') =>
  author.call(commentsApi.write, { id: post.id, body: { body } });

export const like = (post, reader, isLiked = true) =>
  reader.call(postsApi.like, { id: post.id, body: { isLiked } });

export const targetOf = (targetType, { id }) => ({ targetType, targetId: id });

export const block = (blocker, target) => blocker.call(blocksApi.block, { body: target });

export const report = (reporter, target, reason = 'Spam') =>
  reporter.call(moderationApi.report, { body: { ...target, reason } });

export const uphold = (moderator, target, reason = 'Advertising') =>
  moderator.call(moderationApi.uphold, { body: { ...target, reason } });

export const suspend = (moderator, target, reason = 'Fraud') =>
  moderator.call(moderationApi.suspend, { body: { ...target, reason } });

export const feedOf = async (reader, query) => (await reader.call(postsApi.feed, { query })).items;

export const commentsOn = async (post, reader) =>
  (await reader.call(commentsApi.list, { id: post.id })).items;

export const consumers = (market, count) =>
  Promise.all(Array.from({ length: count }, () => market.person('consumer')));

export async function reportByMany(market, target, count = 5, reason = undefined) {
  const reporters = await consumers(market, count);
  for (const reporter of reporters) await report(reporter, target, reason);
  return reporters;
}

/** A new consumer's post, with someone else to read it. */
export async function writtenPost(market, fields) {
  const [author, reader] = await consumers(market, 2);
  const post = await write(author, fields);
  return { author, reader, post, target: targetOf('post', post) };
}

/** The same, after five people have reported it. */
export async function hiddenPost(market, fields) {
  const scene = await writtenPost(market, fields);
  return { ...scene, reporters: await reportByMany(market, scene.target) };
}
