import { requestsApi } from '@naranhi/domain/requests/api';
import {
  agentOffer,
  directOffer,
  findRequest,
  internetOffer,
  internetRequest,
  movingOffer,
  movingRequest,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { offerOn, post } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';

const NO = 'category_not_yours';
const NEVER = 'wrong_role';

function postOneOfEach() {
  const kinds = [sellRequest, findRequest, phoneRequest, internetRequest, movingRequest];
  return Promise.all(kinds.map(async (terms) => post(await market.person('consumer'), terms())));
}

describe.each`
  role              | trade         | terms            | sell     | find     | phone    | internet | moving
  ${'consumer'}     | ${null}       | ${directOffer}   | ${'ok'}  | ${'ok'}  | ${NO}    | ${NO}    | ${NO}
  ${'agent'}        | ${null}       | ${agentOffer}    | ${'ok'}  | ${'ok'}  | ${NO}    | ${NO}    | ${NO}
  ${'phone_seller'} | ${null}       | ${phoneOffer}    | ${NO}    | ${NO}    | ${'ok'}  | ${NO}    | ${NO}
  ${'provider'}     | ${'internet'} | ${internetOffer} | ${NO}    | ${NO}    | ${NO}    | ${'ok'}  | ${NO}
  ${'provider'}     | ${'moving'}   | ${movingOffer}   | ${NO}    | ${NO}    | ${NO}    | ${NO}    | ${'ok'}
  ${'staff'}        | ${null}       | ${directOffer}   | ${NEVER} | ${NEVER} | ${NEVER} | ${NEVER} | ${NEVER}
  ${'moderator'}    | ${null}       | ${directOffer}   | ${NEVER} | ${NEVER} | ${NEVER} | ${NEVER} | ${NEVER}
`('$role, trade $trade', ({ role, trade, terms, sell, find, phone, internet, moving }) => {
  const expected = [sell, find, phone, internet, moving];

  test('answers only the categories of that role', async () => {
    const sender = await market.person(role, { providerCategory: trade });
    const requests = await postOneOfEach();

    const calls = requests.map((request) => offerOn(request, sender, terms()));

    expect(await outcomesOf(calls)).toEqual(expected);
  });

  test('reads only the requests that the role answers', async () => {
    const viewer = await market.person(role, { providerCategory: trade });
    const requests = await postOneOfEach();

    const calls = requests.map(({ id }) => viewer.call(requestsApi.read, { id }));

    expect(await outcomesOf(calls)).toEqual(expected);
  });
});

test.each([
  ['consumer', ['apt_find', 'apt_sell'], null],
  ['agent', ['apt_find', 'apt_sell'], null],
  ['phone_seller', ['phone'], null],
  ['provider', ['internet'], 'internet'],
  ['provider', ['moving'], 'moving'],
])('a %s browses only %j', async (role, categories, providerCategory) => {
  const viewer = await market.person(role, { providerCategory });
  await postOneOfEach();

  const { items } = await viewer.call(requestsApi.browse);

  expect(items.map(({ category }) => category).sort()).toEqual(categories);
});

test.each(['staff', 'moderator'])('%s cannot browse', async (role) => {
  const viewer = await market.person(role);

  const refusal = await refusalOf(viewer.call(requestsApi.browse));

  expect(refusal).toMatchObject({ status: 403, code: 'wrong_role' });
});
