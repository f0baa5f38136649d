import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';

export const read = (viewer, { id }) => viewer.call(requestsApi.read, { id });
export const edit = (owner, { id }, body) => owner.call(requestsApi.edit, { id, body });

export const repost = (owner, original, terms = phoneRequest()) =>
  post(owner, { ...terms, repostOf: original.id });

export async function requestsOf(owner, state) {
  return (await owner.call(requestsApi.mine, { query: { state } })).items;
}
