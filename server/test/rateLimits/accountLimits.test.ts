import { samplePhoto, uploadForm } from '@naranhi/dev/uploading';
import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { HOUR } from '@naranhi/domain/common/time';
import { requestsApi } from '@naranhi/domain/requests/api';
import { waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { phoneRequest } from '@naranhi/domain/test/builders';
import { commentOn, report, write, writtenPost } from '@naranhi/domain/test/community/steps';
import { post, requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { ACCOUNT_LIMITS } from '../../src/rateLimits/accountLimits';
import { countCall } from '../../src/rateLimits/rateLimits.actions';
import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const TOO_MANY = { status: 429, code: 'too_many_calls' };

async function useUp(limit, person, { alreadyMade = 0 } = {}) {
  await market.deps.database.transaction(async (database) => {
    for (let call = alreadyMade; call < limit.calls; call++) {
      await countCall({ ...market.deps, database }, limit, person.id);
    }
  });
  return person;
}

const consumerWhoUsedUp = async (limit) => useUp(limit, await market.person('consumer'));

test('an account can post only so many requests in an hour', async () => {
  const owner = await consumerWhoUsedUp(ACCOUNT_LIMITS.requests);

  expect(await refusalOf(post(owner))).toMatchObject(TOO_MANY);
});

test('editing a request counts as posting one', async () => {
  const { owner, request } = await requestWithOffers(market);
  await useUp(ACCOUNT_LIMITS.requests, owner, { alreadyMade: 1 });

  const edit = owner.call(requestsApi.edit, { id: request.id, body: phoneRequest() });

  expect(await refusalOf(edit)).toMatchObject(TOO_MANY);
});

test('an account can write only so many posts in an hour', async () => {
  const author = await consumerWhoUsedUp(ACCOUNT_LIMITS.posts);

  expect(await refusalOf(write(author))).toMatchObject(TOO_MANY);
});

test('an account can write only so many comments in an hour', async () => {
  const reader = await consumerWhoUsedUp(ACCOUNT_LIMITS.comments);
  const scene = await writtenPost(market);

  expect(await refusalOf(commentOn(scene.post, reader))).toMatchObject(TOO_MANY);
});

test('an account can file only so many reports in an hour', async () => {
  const reader = await consumerWhoUsedUp(ACCOUNT_LIMITS.reports);
  const { target } = await writtenPost(market);

  expect(await refusalOf(report(reader, target))).toMatchObject(TOO_MANY);
});

test('an account can write to staff only so often in an hour', async () => {
  const { id, client } = await waitingCase(market);
  await useUp(ACCOUNT_LIMITS.caseMessages, client);

  const writing = client.call(brokerageApi.write, { id, body: { side: 'owner', body: 'Hello?' } });

  expect(await refusalOf(writing)).toMatchObject(TOO_MANY);
});

test('an account can upload only so many images in an hour', async () => {
  const author = await consumerWhoUsedUp(ACCOUNT_LIMITS.uploads);

  const reply = await author.http.post('/uploads', uploadForm('post', await samplePhoto()));

  expect(reply.status).toBe(429);
});

test('a limit lifts after its hour', async () => {
  const author = await consumerWhoUsedUp(ACCOUNT_LIMITS.posts);

  market.clock.advance(HOUR);

  expect(await write(author)).toHaveProperty('id');
});

test("one account's limit leaves the others alone", async () => {
  await consumerWhoUsedUp(ACCOUNT_LIMITS.posts);

  expect(await write(await market.person('consumer'))).toHaveProperty('id');
});
