import { clientOf } from '@naranhi/dev/client';
import { accountsApi, authApi } from '@naranhi/domain/accounts/api';
import { postsApi } from '@naranhi/domain/community/api';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/refusals';
import { codeIn, startMailServer, startSmsGateway } from './support/gateways';
import { startServer } from './support/production';

const email = 'mina@example.com';
const phone = '010-2345-6789';

const askForCode = ({ visitor }, contact) =>
  visitor.call(authApi.sendCode, { body: { ...contact, language: 'en' } });

const verify = ({ visitor }, body) => visitor.call(authApi.verify, { body });

describe('by e-mail', () => {
  test('the mail goes from MAIL_FROM to the address given', async () => {
    const { mails, settings } = await startMailServer();

    await askForCode(await startServer(settings), { email });

    expect(mails).toMatchObject([{ from: 'codes@naranhi.example', to: email }]);
  });

  test('a code sent through SMTP signs its reader in', async () => {
    const { mails, settings } = await startMailServer();
    const server = await startServer(settings);
    await askForCode(server, { email });

    const tokens = await verify(server, { email, code: codeIn(mails[0]) });

    expect(tokens).toHaveProperty('accessToken');
  });

  test('the caller is told when the mail server hangs up', async () => {
    const server = await startServer();

    expect(await refusalOf(askForCode(server, { email }))).toMatchObject({ code: 'code_not_sent' });
  });
});

describe('by phone', () => {
  test('the gateway is given the number in E.164', async () => {
    const { messages, settings } = await startSmsGateway();

    await askForCode(await startServer(settings), { phone });

    expect(messages).toEqual([{ to: '+821023456789', text: expect.any(String) }]);
  });

  test('a code sent through the SMS gateway signs its reader in', async () => {
    const { messages, settings } = await startSmsGateway();
    const server = await startServer(settings);
    await askForCode(server, { phone });

    const tokens = await verify(server, { phone, code: codeIn(messages[0]) });

    expect(tokens).toHaveProperty('accessToken');
  });

  test('the caller is told when the gateway turns our token away', async () => {
    const { settings } = await startSmsGateway();
    const server = await startServer({ ...settings, SMS_GATEWAY_TOKEN: 'an old token' });

    expect(await refusalOf(askForCode(server, { phone }))).toMatchObject({ code: 'code_not_sent' });
  });
});

describe('the log', () => {
  /** Everything that the server logged, less the numbers that could hold a code by chance. */
  async function wholeLogOf(server) {
    await server.stop();
    return server.log.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
  }

  test('holds no code, token or contact from a sign-in', async () => {
    const { messages, settings } = await startSmsGateway();
    const server = await startServer({ ...settings, LOG_LEVEL: 'debug' });
    await askForCode(server, { phone });
    const code = codeIn(messages[0]);
    const { accessToken, refreshToken } = await verify(server, { phone, code });
    await clientOf(server.url, () => accessToken).call(accountsApi.me);

    const log = JSON.stringify(await wholeLogOf(server));

    for (const secret of [code, accessToken, refreshToken, phone, '23456789', 'gateway-token']) {
      expect(log).not.toContain(secret);
    }
  });

  test("tells of a failed mail without the address that the mail server's error quotes", async () => {
    const server = await startServer((await startMailServer()).settings);
    await refusalOf(askForCode(server, { email: 'nobody@example.com' }));

    const log = await wholeLogOf(server);

    expect(log).toContainEqual(expect.objectContaining({ msg: 'code not sent' }));
    expect(JSON.stringify(log)).not.toContain('nobody@');
  });

  test("names a call's route, and not what was searched for", async () => {
    const server = await startServer();
    const reader = await server.person('consumer');
    await reader.call(postsApi.feed, { query: { search: 'divorce' } });

    const log = await wholeLogOf(server);

    expect(log).toContainEqual(expect.objectContaining({ route: '/posts', status: 200 }));
    expect(JSON.stringify(log)).not.toContain('divorce');
  });
});
