import { type UsersRepository, usersRepository } from '../accounts/users.repository';
import { type AttemptsRepository, attemptsRepository } from '../attempts/attempts.repository';
import { type CodesRepository, codesRepository } from '../auth/codes.repository';
import { type SessionsRepository, sessionsRepository } from '../auth/sessions.repository';
import { type MessagesRepository, messagesRepository } from '../chat/messages.repository';
import { type DealsRepository, dealsRepository } from '../deals/deals.repository';
import {
  type NotificationsRepository,
  notificationsRepository,
} from '../notifications/notifications.repository';
import { type OffersRepository, offersRepository } from '../offers/offers.repository';
import {
  type RateLimitsRepository,
  rateLimitsRepository,
} from '../rateLimits/rateLimits.repository';
import { type ListingsRepository, listingsRepository } from '../requests/listings.repository';
import { type RequestsRepository, requestsRepository } from '../requests/requests.repository';
import { type SettingsRepository, settingsRepository } from '../settings/settings.repository';
import type { Connection } from './connection';

export interface Repositories {
  attempts: AttemptsRepository;
  codes: CodesRepository;
  deals: DealsRepository;
  listings: ListingsRepository;
  messages: MessagesRepository;
  notifications: NotificationsRepository;
  offers: OffersRepository;
  rateLimits: RateLimitsRepository;
  requests: RequestsRepository;
  sessions: SessionsRepository;
  settings: SettingsRepository;
  users: UsersRepository;
}

/** Its own repositories serve single statements. Anything longer goes in a transaction. */
export interface Database extends Repositories {
  transaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  ping(): Promise<void>;
}

export function repositoriesOver(db: Connection): Repositories {
  return {
    attempts: attemptsRepository(db),
    codes: codesRepository(db),
    deals: dealsRepository(db),
    listings: listingsRepository(db),
    messages: messagesRepository(db),
    notifications: notificationsRepository(db),
    offers: offersRepository(db),
    rateLimits: rateLimitsRepository(db),
    requests: requestsRepository(db),
    sessions: sessionsRepository(db),
    settings: settingsRepository(db),
    users: usersRepository(db),
  };
}
