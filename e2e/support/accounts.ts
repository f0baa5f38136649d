import { authApi } from '@naranhi/domain/accounts/api';

/** Someone who has proved an e-mail address, and has yet to sign up. */
export async function newcomer({ visitor, codes }, email) {
  await visitor.call(authApi.sendCode, { body: { email } });
  const tokens = await visitor.call(authApi.verify, { body: { email, code: codes.lastTo(email) } });
  return { tokens: () => tokens };
}
