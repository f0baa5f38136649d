import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneRequest } from '@naranhi/domain/test/builders';
import { noticesOf, post } from '@naranhi/domain/test/steps';

import { market } from '../support/market';

export const read = (viewer, { id }) => viewer.call(requestsApi.read, { id });
export const edit = (owner, { id }, body) => owner.call(requestsApi.edit, { id, body });
export const close = (owner, { id }) => owner.call(requestsApi.close, { id });

export const repost = (owner, original, terms = phoneRequest()) =>
  post(owner, { ...terms, repostOf: original.id });

export async function requestsOf(owner, state) {
  return (await owner.call(requestsApi.mine, { query: { state } })).items;
}

export async function kindsToldTo(person) {
  return (await noticesOf(person)).map(({ kind }) => kind);
}

/** A new consumer's request, with no offers. */
export async function openRequest(terms) {
  const owner = await market.person('consumer');
  return { owner, request: await post(owner, terms) };
}
