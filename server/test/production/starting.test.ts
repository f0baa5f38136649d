import { randomUUID } from 'node:crypto';

import { onServer, urlOfDatabase } from '@naranhi/dev/localDatabase';
import { sellRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';
import { describe, expect, onTestFinished, test } from 'vitest';

import { production, startServer } from './support/production';

const unusedName = () => `naranhi_test_${randomUUID().replaceAll('-', '')}`;

async function emptyDatabase() {
  const name = unusedName();
  await onServer(`CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE template0`);
  onTestFinished(() => onServer(`DROP DATABASE ${name} WITH (FORCE)`));
  return { DATABASE_URL: urlOfDatabase(name) };
}

test('the built server answers its health check', async () => {
  const { visitor } = await startServer();

  expect(await visitor.http.get('/health')).toMatchObject({ status: 200, data: { status: 'ok' } });
});

test("the built server knows the districts' borders", async () => {
  const owner = await (await startServer()).person('consumer');

  const { aptFields } = await post(owner, sellRequest({ district: undefined }));

  expect(aptFields.district).toBe('송파구');
});

describe('settings', () => {
  test.each([
    'DATABASE_URL',
    'AUTH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'SMS_GATEWAY_URL',
    'SMS_GATEWAY_TOKEN',
    'UPLOAD_DIR',
  ])('without %s the server stops, and names it', async (name) => {
    const outcome = await production.run('main', [], { [name]: undefined });

    expect(outcome).toEqual({ exitCode: 1, output: `${name} is not set.` });
  });

  test('a short secret is refused without being printed', async () => {
    const { output } = await production.run('main', [], { AUTH_SECRET: 'too short' });

    expect(output).toBe('AUTH_SECRET: must have at least 32 characters');
  });
});

describe('the database', () => {
  test('of two migrations at once, one does the work and the other finds it done', async () => {
    const settings = await emptyDatabase();

    const outcomes = await Promise.all([1, 2].map(() => production.run('migrate', [], settings)));

    expect(outcomes).toContainEqual({ exitCode: 0, output: expect.stringMatching(/^Ran 001_/) });
    expect(outcomes).toContainEqual({ exitCode: 0, output: 'The database is up to date.' });
  });

  test('on an empty database the server says to migrate', async () => {
    const outcome = await production.run('main', [], await emptyDatabase());

    expect(outcome).toEqual({ exitCode: 1, output: expect.stringContaining('npm run migrate') });
  });

  test.each(['main', 'migrate', 'operator'])(
    '%s says in one line that it is missing',
    async (it) => {
      const outcome = await production.run(it, [], { DATABASE_URL: urlOfDatabase(unusedName()) });

      expect(outcome).toEqual({
        exitCode: 1,
        output: expect.stringMatching(/^Cannot \w+ the database at DATABASE_URL: .+$/),
      });
    },
  );
});

describe('time-outs', () => {
  test('an idle connection is kept for longer than the minute that a proxy keeps it', async () => {
    const { visitor } = await startServer();

    const { headers } = await visitor.http.get('/health');

    expect(headers['keep-alive']).toBe('timeout=75');
  });

  test.each([
    ['statement_timeout', '10s'],
    ['idle_in_transaction_session_timeout', '30s'],
  ])("the server's connections have a %s of %s", async (name, value) => {
    const { rows } = await production.pool.query(`SHOW ${name}`);

    expect(rows).toEqual([{ [name]: value }]);
  });
});
