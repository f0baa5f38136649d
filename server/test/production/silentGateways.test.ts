import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { smtpMailer } from '../../src/gateways/mailer';
import { httpSmsGateway } from '../../src/gateways/smsGateway';

const TIME_LIMIT = 50;

/** The address of a server that says its greeting, and nothing after it. */
async function silentAfter(greeting) {
  const server = createServer((socket) =>
    socket
      .on('error', () => {})
      .resume()
      .write(greeting),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

test('an SMS gateway that never answers is given up on', async () => {
  const gateway = httpSmsGateway(`http://${await silentAfter('')}`, 'token', TIME_LIMIT);

  const sending = gateway.send({ to: '+821023456789', text: '123456' });

  await expect(sending).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([
  ['never greets us', ''],
  ['falls silent after its greeting', '220 Hello\r\n'],
])('a mail server that %s is given up on', async (_, greeting) => {
  const url = `smtp://${await silentAfter(greeting)}`;
  const mailer = smtpMailer(url, 'codes@naranhi.example', TIME_LIMIT);

  const sending = mailer.send({ to: 'mina@example.com', subject: 'Code', text: '123456' });

  await expect(sending).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
