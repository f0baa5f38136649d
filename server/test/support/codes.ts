import { clientOf } from '@naranhi/dev/client';
import { authApi } from '@naranhi/domain/accounts/api';

import { market } from './market';

/** Asks for a code to `{phone}` or `{email}`, and reads it. */
export async function codeFor(contact) {
  await market.visitor.call(authApi.sendCode, { body: contact });
  return market.codes.lastTo(contact.phone ?? contact.email);
}

export async function signInWith(contact) {
  const body = { ...contact, code: await codeFor(contact) };
  const { accessToken } = await market.visitor.call(authApi.verify, { body });
  return clientOf(market.url, () => accessToken);
}
