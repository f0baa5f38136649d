import { once } from 'node:events';

import { SECOND } from '@naranhi/domain/common/time';

import { createApp } from './app';
import { secretsFrom } from './auth/secrets';
import { readServerSettings } from './config';
import { createPool } from './database/pool';
import { postgresDatabase } from './database/postgres';
import { type Dependencies, systemClock } from './dependencies';
import { acceptConnections } from './events/connections';
import { shareEvents } from './events/sharing';
import { createSocketServer } from './events/socketServer';
import { diskFileStore } from './gateways/fileStore';
import { smtpMailer } from './gateways/mailer';
import { httpSmsGateway } from './gateways/smsGateway';
import { createHttpServer, stopKeepingAlive } from './http/httpServer';
import { startJobs } from './jobs';
import { createLog } from './log';
import { builtBorders, checkDatabase } from './startUp';

// Shorter than the app waits, so that it hears why no code came.
const TIME_TO_SEND = 10 * SECOND;
const TIME_TO_STOP = 20 * SECOND;

const settings = readServerSettings();
const log = createLog(settings.LOG_LEVEL);
// Node would print the error's message, which the log leaves out on purpose.
process.on('uncaughtException', (err) => {
  log.fatal({ err }, 'crashed');
  process.exit(1);
});

const pool = createPool(settings.DATABASE_URL, log);
await checkDatabase(pool);
const io = createSocketServer();
const sharing = await shareEvents(io, settings.DATABASE_URL, log);

const deps: Dependencies = {
  database: postgresDatabase(pool),
  clock: systemClock,
  events: sharing.events,
  secrets: secretsFrom(settings.AUTH_SECRET),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, TIME_TO_SEND),
  smsGateway: httpSmsGateway(settings.SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN, TIME_TO_SEND),
  fileStore: await diskFileStore(settings.UPLOAD_DIR),
  borders: builtBorders(),
  log,
};

const toldToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const server = createHttpServer(createApp(deps, settings.TRUSTED_PROXIES));
acceptConnections(io.attach(server), deps);
await once(server.listen(settings.PORT, settings.HOST), 'listening');
log.info({ address: server.address() }, 'listening');
const stopJobs = startJobs(deps);

await toldToStop;
log.info('stopping');
setTimeout(() => {
  log.warn('stopped with connections still open');
  process.exit(1);
}, TIME_TO_STOP).unref();

stopKeepingAlive(server);
await Promise.all([stopJobs(), io.close()]);
await pool.end();
// Last, so that the events of the last transactions go out.
await sharing.stop();
