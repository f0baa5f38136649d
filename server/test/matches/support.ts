import { openRequest } from '@naranhi/domain/test/steps';

import { market } from '../support/market';

/** A new consumer's request, with its `owner`. */
export async function posted(terms) {
  const { owner, request } = await openRequest(market, terms);
  return { ...request, owner };
}
