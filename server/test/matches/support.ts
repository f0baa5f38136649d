import { post } from '@naranhi/domain/test/steps';

import { market } from '../support/market';

/** A new consumer's request, with its `owner`. */
export async function posted(terms) {
  const owner = await market.person('consumer');
  return { ...(await post(owner, terms)), owner };
}
