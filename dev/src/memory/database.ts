import type { Database, Repositories } from '@naranhi/server/database/repositories';

import {
  erasureRepository,
  usersRepository,
  verificationsRepository,
} from './repositories/accounts';
import { codesRepository, sessionsRepository } from './repositories/auth';
import {
  caseHistoryRepository,
  caseMessagesRepository,
  casesRepository,
} from './repositories/brokerage';
import { attemptsRepository, rateLimitsRepository } from './repositories/calls';
import {
  blocksRepository,
  commentsRepository,
  likesRepository,
  postsRepository,
} from './repositories/community';
import { dealsRepository, messagesRepository } from './repositories/deals';
import { listingsRepository } from './repositories/listings';
import { matchesRepository } from './repositories/matches';
import { membershipsRepository } from './repositories/memberships';
import { reportsRepository, suspensionsRepository } from './repositories/moderation';
import { moderationQueueRepository } from './repositories/moderationQueue';
import { notificationsRepository } from './repositories/notifications';
import { offersRepository } from './repositories/offers';
import { pinsRepository } from './repositories/pins';
import { requestsRepository } from './repositories/requests';
import { settingsRepository } from './repositories/settings';
import { uploadsRepository } from './repositories/uploads';
import { Tables } from './tables';
import { transactionQueue } from './transactions';

/** Stands in for PostgreSQL. It starts empty, and lasts as long as the process. */
export function memoryDatabase(): Database {
  const repositories = repositoriesOver(new Tables());
  const inTurn = transactionQueue();
  return {
    ...repositories,
    transaction: (work) => inTurn(() => work(repositories)),
    async ping() {},
  };
}

function repositoriesOver(tables: Tables): Repositories {
  return {
    attempts: attemptsRepository(tables),
    blocks: blocksRepository(tables),
    caseHistory: caseHistoryRepository(tables),
    caseMessages: caseMessagesRepository(tables),
    cases: casesRepository(tables),
    codes: codesRepository(tables),
    comments: commentsRepository(tables),
    deals: dealsRepository(tables),
    erasure: erasureRepository(tables),
    likes: likesRepository(tables),
    listings: listingsRepository(tables),
    matches: matchesRepository(tables),
    memberships: membershipsRepository(tables),
    messages: messagesRepository(tables),
    moderationQueue: moderationQueueRepository(tables),
    notifications: notificationsRepository(tables),
    offers: offersRepository(tables),
    pins: pinsRepository(tables),
    posts: postsRepository(tables),
    rateLimits: rateLimitsRepository(tables),
    reports: reportsRepository(tables),
    requests: requestsRepository(tables),
    sessions: sessionsRepository(tables),
    settings: settingsRepository(tables),
    suspensions: suspensionsRepository(tables),
    uploads: uploadsRepository(tables),
    users: usersRepository(tables),
    verifications: verificationsRepository(tables),
  };
}
