import { clientOf } from '@naranhi/dev/client';
import { uploadImage } from '@naranhi/dev/uploading';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { bodyOf } from './support';

const phone = '+821012345678';

async function signIn() {
  await bodyOf(market.visitor.http.post('/auth/code', { phone }));
  const code = market.codes.lastTo(phone);
  return bodyOf(market.visitor.http.post('/auth/verify', { phone, code }));
}

test('an account is made from a code, a role, a name and consent', async () => {
  const { accessToken } = await signIn();
  const { http } = clientOf(market.url, () => accessToken);

  await http.post('/me/sign-up', { role: 'agent', displayName: '김서연', acceptedTerms: true });

  expect(await bodyOf(http.get('/me'))).toMatchObject({
    role: 'agent',
    displayName: '김서연',
    phone,
    membership: 'free',
    verification: 'pending',
  });
});

test('a refresh token gives both tokens anew', async () => {
  const { refreshToken } = await signIn();

  const tokens = await bodyOf(market.visitor.http.post('/auth/refresh', { refreshToken }));

  expect(tokens).toEqual({ accessToken: expect.any(String), refreshToken: expect.any(String) });
});

test('a session that has signed out gets 401, with a code and an English message', async () => {
  const { refreshToken } = await signIn();
  await market.visitor.http.post('/auth/sign-out', { refreshToken });

  const reply = await market.visitor.http.post('/auth/refresh', { refreshToken });

  expect(reply).toMatchObject({
    status: 401,
    data: { error: { code: 'signed_out', message: 'Sign in to continue.' } },
  });
});

test.each([
  ['approve', undefined, 'approved'],
  ['reject', { reason: 'Unreadable' }, 'rejected'],
])('a moderator can %s a verification', async (decision, body, verification) => {
  const agent = await market.person('agent', { verification: 'pending' });
  const moderator = await market.person('moderator');
  const { id: uploadId } = await uploadImage(agent, 'licence');
  const application = { uploadId, businessName: '한강공인', registrationNumber: '11710-2020-1' };
  const { id } = await bodyOf(agent.http.post('/verifications', application));

  await moderator.http.post(`/verifications/${id}/${decision}`, body);

  expect(await bodyOf(agent.http.get('/me'))).toMatchObject({ verification });
});
