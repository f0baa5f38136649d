import { once } from 'node:events';
import { createServer } from 'node:http';

import { accountsApi } from '@naranhi/domain/accounts/api';

import { call } from '../../src/api/client';
import { setRuntime } from '../../src/config/runtime';
import { keepTokens, useSessionStore } from '../../src/stores/session.store';
import { fakeKeychain } from '../fakes/keychain';

const SIGNED_OUT = [401, { error: { code: 'signed_out' } }];

function tokensNamed(name, secondsToLive = 900) {
  const claims = { sid: 'session', iat: 0, exp: secondsToLive };
  return { accessToken: `${name}.${btoa(JSON.stringify(claims))}.`, refreshToken: name };
}

let server;
afterEach(() => server.close().closeAllConnections());

/** Signs in with the `old` token, to a server that answers as told. Gives the paths called. */
async function serverAnswering({ old, renewed = [200, {}], refresh = [200, tokensNamed('new')] }) {
  const paths = [];
  server = createServer((request, response) => {
    paths.push(request.url);
    const byToken = request.headers.authorization?.startsWith('Bearer old') ? old : renewed;
    const answer = request.url === '/auth/refresh' ? refresh : byToken;
    if (answer === 'drop') request.socket.destroy();
    else if (answer !== 'hang') response.writeHead(answer[0]).end(JSON.stringify(answer[1]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  setRuntime({ apiUrl, device: { keychain: fakeKeychain() } });
  await keepTokens(tokensNamed('old'));
  return paths;
}

const readMe = (overrides) => call(accountsApi.me, undefined, overrides);
const isSignedIn = () => useSessionStore.getState().session !== null;

test('a 401 leads to one refresh, and the call is made again', async () => {
  const paths = await serverAnswering({ old: SIGNED_OUT });

  await readMe();

  expect(paths).toEqual(['/me', '/auth/refresh', '/me']);
});

test('one refresh serves all the calls that find their token about to end', async () => {
  const paths = await serverAnswering({ old: SIGNED_OUT });
  await keepTokens(tokensNamed('old', 10));

  await Promise.all([readMe(), readMe(), readMe()]);

  expect(paths).toEqual(['/auth/refresh', '/me', '/me', '/me']);
});

test('a refused refresh signs out', async () => {
  await serverAnswering({ old: SIGNED_OUT, refresh: SIGNED_OUT });

  await expect(readMe()).rejects.toMatchObject({ code: 'signed_out' });

  expect(isSignedIn()).toBe(false);
});

test.each([
  ['is lost', 'drop'],
  ['meets a fault', [502, 'Bad gateway']],
])('a refresh that %s signs nobody out', async (_, refresh) => {
  await serverAnswering({ old: SIGNED_OUT, refresh });

  await expect(readMe()).rejects.toThrow();

  expect(isSignedIn()).toBe(true);
});

test("a 403 carries the rule's text", async () => {
  await serverAnswering({ old: [403, { error: { code: 'verification_pending' } }] });

  await expect(readMe()).rejects.toThrow('Verification pending.');
});

test('a call with no answer times out', async () => {
  await serverAnswering({ old: 'hang' });

  await expect(readMe({ timeout: 1 })).rejects.toMatchObject({ why: 'timeout' });
});
