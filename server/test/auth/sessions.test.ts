import { clientOf } from '@naranhi/dev/client';
import { accountsApi, authApi } from '@naranhi/domain/accounts/api';
import { DAY, MINUTE, SECOND } from '@naranhi/domain/common/time';
import { expect, test } from 'vitest';

import { authenticate } from '../../src/auth/sessions.actions';
import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { connectWith } from '../support/sockets';

const signIn = async () => (await market.person('consumer')).tokens();
const refresh = ({ refreshToken }) =>
  market.visitor.call(authApi.refresh, { body: { refreshToken } });
const signOut = ({ refreshToken }) =>
  market.visitor.call(authApi.signOut, { body: { refreshToken } });
const readMe = ({ accessToken }) => clientOf(market.url, () => accessToken).call(accountsApi.me);

test('a call with no token is refused', async () => {
  expect(await refusalOf(market.visitor.call(accountsApi.me))).toMatchObject({ status: 401 });
});

test('a refresh token does not pass as an access token', async () => {
  const { refreshToken } = await signIn();

  expect(await refusalOf(readMe({ accessToken: refreshToken }))).toMatchObject({ status: 401 });
});

test('an access token ends after 15 minutes', async () => {
  const tokens = await signIn();
  market.clock.advance(15 * MINUTE);

  expect(await refusalOf(readMe(tokens))).toMatchObject({ status: 401 });
});

test('refreshing gives a working access token', async () => {
  const tokens = await signIn();
  market.clock.advance(DAY);

  expect(await readMe(await refresh(tokens))).toMatchObject({ role: 'consumer' });
});

test('a refresh whose reply was lost can be retried', async () => {
  const tokens = await signIn();
  await refresh(tokens);
  await refresh(tokens);

  expect(await readMe(await refresh(tokens))).toMatchObject({ role: 'consumer' });
});

test('using a refresh token after its successor ends the session', async () => {
  const first = await signIn();
  const third = await refresh(await refresh(first));

  await refusalOf(refresh(first));

  expect(await refusalOf(readMe(third))).toMatchObject({ status: 401 });
});

test('a session ends 30 days after signing in, however often it is refreshed', async () => {
  const tokens = await signIn();
  market.clock.advance(29 * DAY);
  const refreshed = await refresh(tokens);
  market.clock.advance(DAY);

  expect(await refusalOf(refresh(refreshed))).toMatchObject({ status: 401 });
});

test('signing out ends the access token at once', async () => {
  const tokens = await signIn();

  await signOut(tokens);

  expect(await refusalOf(readMe(tokens))).toMatchObject({ status: 401 });
});

test('signing out disconnects the socket', async () => {
  const tokens = await signIn();
  const socket = await connectWith(tokens.accessToken);

  await signOut(tokens);

  await expect.poll(() => socket.connected).toBe(false);
});

test('a socket with no valid token is turned away', async () => {
  await expect(connectWith('nonsense')).rejects.toMatchObject({ data: { code: 'signed_out' } });
});

test('a socket is disconnected when its token ends', async () => {
  const tokens = await signIn();
  market.clock.advance(15 * MINUTE - 4 * SECOND);

  const socket = await connectWith(tokens.accessToken);

  await expect.poll(() => socket.connected).toBe(false);
});

test('calls that arrive together are each taken as their own account', async () => {
  const people = [await market.person('consumer'), await market.person('agent')];
  const tokens = await Promise.all(people.map((person) => person.tokens()));

  const callers = await Promise.all(
    tokens.map(({ accessToken }) => authenticate(market.deps, accessToken)),
  );

  expect(callers.map(({ user }) => user.id)).toEqual(people.map(({ id }) => id));
});
