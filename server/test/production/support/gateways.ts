import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server that asks for a password, and knows no mailbox named `nobody`. */
export async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'mail-password' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const [, body] = (await text(stream)).split('\r\n\r\n');
      mails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, text: body });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());

  const SMTP_URL = `smtp://naranhi:mail-password@127.0.0.1:${smtp.server.address().port}`;
  return { mails, settings: { SMTP_URL } };
}

/** An HTTP gateway that takes a message only with its bearer token. */
export async function startSmsGateway() {
  const messages = [];
  const gateway = createServer(async (request, response) => {
    const isAllowed = request.headers.authorization === 'Bearer gateway-token';
    if (isAllowed) messages.push(await json(request));
    response.writeHead(isAllowed ? 202 : 401).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());

  const SMS_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}/send`;
  return { messages, settings: { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: 'gateway-token' } };
}

export const codeIn = ({ text }) => /\d{6}/.exec(text)[0];
