import { samplePhoto, uploadForm } from '@naranhi/dev/uploading';
import { pathTo } from '@naranhi/domain/api/endpoint';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { ROUTES } from '../../../src/routes';
import { setScene } from './scene';
import { BAD_IDS, DEEP, spoiltBodies, spoiltQueries } from './spoiling';
import { startUndoingMarket } from './undoingMarket';
import { nameOf, validCalls } from './validCalls';

vi.setConfig({ testTimeout: 120_000 });

let market, scene;

beforeAll(async () => {
  market = await startUndoingMarket();
  scene = await setScene(market);
});

afterAll(() => market.stop());

const routesWith = (hasIt) =>
  ROUTES.filter(({ endpoint }) => hasIt(endpoint)).map(({ endpoint }) => [
    nameOf(endpoint),
    endpoint,
  ]);

function callersOf({ access }) {
  const { visitor, newcomer, ...others } = scene.callers;
  const accounts = Object.values(others);
  if (access === 'anyone') return [visitor];
  if (access === 'session') return [newcomer, ...accounts];
  return accounts.filter(({ role }) => access === 'account' || access.includes(role));
}

/** Gives the status. `json` and `search` go out as they are, in place of `body` and `query`. */
async function send(endpoint, { caller, id, body, query, json, search }) {
  const text = json ?? JSON.stringify(body);
  const request = {
    method: endpoint.method,
    url: `${pathTo(endpoint, id)}?${search ?? new URLSearchParams(query)}`,
    headers: { 'Content-Type': 'application/json' },
    data: text && Buffer.from(text),
  };
  return (await market.undoing(() => caller.http.request(request))).status;
}

/** The statuses that each admitted caller gets for the route's valid call with these changes. */
async function statusesFor(endpoint, changes) {
  const [call] = validCalls(endpoint, scene);
  const statuses = new Set();
  for (const caller of callersOf(endpoint)) {
    statuses.add(await send(endpoint, { ...call, ...changes, caller }));
  }
  return [...statuses];
}

async function rightfulCaller(endpoint, call) {
  for (const caller of callersOf(endpoint)) {
    if ((await send(endpoint, { ...call, caller })) < 300) return caller;
  }
  throw new Error(`validCalls.ts needs a call that ${nameOf(endpoint)} accepts`);
}

/** The rightful caller, who gets furthest, sends every spoilt call. The others send a few each. */
async function faultsOf(endpoint, spoil) {
  const faults = [];
  for (const call of validCalls(endpoint, scene)) {
    const spoilt = spoil(call);
    const rightful = await rightfulCaller(endpoint, call);
    for (const caller of callersOf(endpoint)) {
      const share = caller === rightful ? spoilt : fc.sample(fc.constantFrom(...spoilt), 3);
      for (const changes of share) {
        const status = await send(endpoint, { ...call, ...changes, caller });
        if (status >= 500) faults.push(JSON.stringify(changes).slice(0, 600));
      }
    }
  }
  return faults;
}

describe.each(routesWith(({ method }) => method !== 'get'))('%s', (_name, endpoint) => {
  test('refuses a body that is not JSON', async () => {
    expect(await statusesFor(endpoint, { json: '{"notes": ' })).toEqual([400]);
  });

  test('refuses an oversized body', async () => {
    expect(await statusesFor(endpoint, { body: { notes: 'a'.repeat(70_000) } })).toEqual([413]);
  });
});

describe.each(routesWith(({ body }) => body))('%s', (_name, endpoint) => {
  test('refuses a deeply nested body', async () => {
    expect(await statusesFor(endpoint, { json: DEEP })).toEqual([400]);
  });

  test('does not fail on a wrong type or an extreme value in any field', async () => {
    const spoil = ({ body }) => spoiltBodies(body).map((json) => ({ json }));

    expect(await faultsOf(endpoint, spoil)).toEqual([]);
  });
});

test.each(routesWith(({ query }) => query))(
  '%s does not fail on any query',
  async (_name, endpoint) => {
    const names = Object.keys(endpoint.query.shape);
    const spoil = ({ query }) => spoiltQueries(query, names).map((search) => ({ search }));

    expect(await faultsOf(endpoint, spoil)).toEqual([]);
  },
);

test.each(routesWith(({ path }) => path.includes(':id')))(
  '%s refuses a bad id',
  async (_name, endpoint) => {
    for (const id of BAD_IDS) expect(await statusesFor(endpoint, { id })).toBeOneOf([[400], [404]]);
  },
);

describe('POST /uploads', () => {
  const upload = (data, headers) => scene.callers.owner.http.post('/uploads', data, { headers });

  test.each([
    ['no boundary', 'multipart/form-data', 'anything'],
    [
      'no end',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
    ['a broken header', 'multipart/form-data; boundary=b', '--b\r\n\0\r\n\r\n\r\n--b--'],
  ])('refuses a form with %s', async (_flaw, type, text) => {
    expect(await upload(Buffer.from(text), { 'Content-Type': type })).toMatchObject({
      status: 400,
    });
  });

  test.each(['', 'purpose[a]', 'purpose[4294967294]', `purpose${'[a]'.repeat(3000)}`])(
    'does not fail on an odd field name (%#)',
    async (name) => {
      const form = uploadForm('post', await samplePhoto());
      form.append(name, 'post');

      expect((await upload(form)).status).toBeLessThan(500);
    },
  );
});

test.each([
  ['an oversized header', { 'X-Padding': 'a'.repeat(20_000) }, 431],
  ['an oversized idempotency key', { 'Idempotency-Key': 'a'.repeat(201) }, 422],
  ['an unknown character set', { 'Content-Type': 'application/json; charset=x' }, 400],
  ['a body that only claims to be compressed', { 'Content-Encoding': 'gzip' }, 400],
])('a call with %s is refused', async (_flaw, headers, status) => {
  const reply = await scene.callers.owner.http.post('/plus-requests', { months: 1 }, { headers });

  expect(reply.status).toBe(status);
});
