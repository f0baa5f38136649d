import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from './app';
import { secretsFrom } from './auth/secrets';
import { readServerSettings } from './config';
import { createPool } from './database/pool';
import { postgresDatabase } from './database/postgres';
import { type Dependencies, systemClock } from './dependencies';
import { acceptConnections } from './events/connections';
import { socketEvents } from './events/events';
import { createSocketServer, shareEvents } from './events/socketServer';
import { diskFileStore } from './gateways/fileStore';
import { smtpMailer } from './gateways/mailer';
import { httpSmsGateway } from './gateways/smsGateway';
import { startJobs } from './jobs';
import { createLog } from './log';

const settings = readServerSettings();
const log = createLog(settings.LOG_LEVEL);
const pool = createPool(settings.DATABASE_URL, log);
const io = createSocketServer();
const stopSharingEvents = shareEvents(io, settings.DATABASE_URL, log);

const deps: Dependencies = {
  database: postgresDatabase(pool),
  clock: systemClock,
  events: socketEvents(io),
  secrets: secretsFrom(settings.AUTH_SECRET),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  smsGateway: httpSmsGateway(settings.SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN),
  fileStore: await diskFileStore(settings.UPLOAD_DIR),
  log,
};

const server = createServer(createApp(deps, settings.TRUSTED_PROXIES));
acceptConnections(io.attach(server), deps);
await once(server.listen(settings.PORT, settings.HOST), 'listening');
log.info({ address: server.address() }, 'listening');
const stopJobs = startJobs(deps);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
log.info('stopping');
await Promise.all([stopJobs(), io.close()]);
await Promise.all([stopSharingEvents(), pool.end()]);
