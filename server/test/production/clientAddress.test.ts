import { expect, test } from 'vitest';

import { startSmsGateway } from './support/gateways';
import { production, startServer } from './support/production';

// These addresses are reserved for examples, and are only ever written in a header.
const BUSY = '203.0.113.1';
const QUIET = '203.0.113.2';

async function askForCode({ visitor }, phone, forwardedFor) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return (await visitor.http.post('/auth/code', { phone }, { headers })).status;
}

/** A server at which a caller who is said to be at `BUSY` has used up their address's codes. */
async function serverWithBusyAddress(TRUSTED_PROXIES) {
  const { settings } = await startSmsGateway();
  const server = await startServer({ ...settings, TRUSTED_PROXIES });
  await production.pool.query('DELETE FROM rate_limits');
  await askForCode(server, '010-2000-0001', BUSY);
  await production.pool.query('UPDATE rate_limits SET calls = 1000000');
  return server;
}

test("behind a proxy, one address's limit leaves the others alone", async () => {
  const server = await serverWithBusyAddress('1');

  expect(await askForCode(server, '010-2000-0002', QUIET)).toBe(200);
});

test("behind a proxy, only the proxy's word for the address counts", async () => {
  const server = await serverWithBusyAddress('1');

  expect(await askForCode(server, '010-2000-0003', `${QUIET}, ${BUSY}`)).toBe(429);
});

test('with no proxy, a caller cannot name their own address', async () => {
  const server = await serverWithBusyAddress(undefined);

  expect(await askForCode(server, '010-2000-0004', QUIET)).toBe(429);
});
