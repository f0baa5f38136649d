import type { Instant } from '@naranhi/domain/common/time';
import type { Border } from '@naranhi/domain/places/gazetteer';
import type { Logger } from 'pino';

import type { Secrets } from './auth/secrets';
import type { Database } from './database/repositories';
import type { Events } from './events/events';
import type { FileStore } from './gateways/fileStore';
import type { Mailer } from './gateways/mailer';
import type { SmsGateway } from './gateways/smsGateway';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

/** What it takes to change data and tell people. Most actions need nothing more. */
export interface Core {
  database: Database;
  clock: Clock;
  events: Events;
}

/** Everything outside the server that it depends on. */
export interface Dependencies extends Core {
  secrets: Secrets;
  mailer: Mailer;
  smsGateway: SmsGateway;
  fileStore: FileStore;
  borders: Border[];
  log: Logger;
}
