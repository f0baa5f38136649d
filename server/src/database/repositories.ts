import { type UsersRepository, usersRepository } from '../accounts/users.repository';
import { type AttemptsRepository, attemptsRepository } from '../attempts/attempts.repository';
import { type CodesRepository, codesRepository } from '../auth/codes.repository';
import { type SessionsRepository, sessionsRepository } from '../auth/sessions.repository';
import {
  type CaseHistoryRepository,
  caseHistoryRepository,
} from '../brokerage/caseHistory.repository';
import {
  type CaseMessagesRepository,
  caseMessagesRepository,
} from '../brokerage/caseMessages.repository';
import { type CasesRepository, casesRepository } from '../brokerage/cases.repository';
import { type MessagesRepository, messagesRepository } from '../chat/messages.repository';
import { type BlocksRepository, blocksRepository } from '../community/blocks.repository';
import { type CommentsRepository, commentsRepository } from '../community/comments.repository';
import { type LikesRepository, likesRepository } from '../community/likes.repository';
import { type PostsRepository, postsRepository } from '../community/posts.repository';
import { type DealsRepository, dealsRepository } from '../deals/deals.repository';
import { type PinsRepository, pinsRepository } from '../map/pins.repository';
import { type MatchesRepository, matchesRepository } from '../matches/matches.repository';
import {
  type MembershipsRepository,
  membershipsRepository,
} from '../membership/memberships.repository';
import {
  type ModerationQueueRepository,
  moderationQueueRepository,
} from '../moderation/moderationQueue.repository';
import { type ReportsRepository, reportsRepository } from '../moderation/reports.repository';
import {
  type SuspensionsRepository,
  suspensionsRepository,
} from '../moderation/suspensions.repository';
import {
  type NotificationsRepository,
  notificationsRepository,
} from '../notifications/notifications.repository';
import { type OffersRepository, offersRepository } from '../offers/offers.repository';
import { type ErasureRepository, erasureRepository } from '../profile/erasure.repository';
import {
  type RateLimitsRepository,
  rateLimitsRepository,
} from '../rateLimits/rateLimits.repository';
import { type ListingsRepository, listingsRepository } from '../requests/listings.repository';
import { type RequestsRepository, requestsRepository } from '../requests/requests.repository';
import { type SettingsRepository, settingsRepository } from '../settings/settings.repository';
import { type UploadsRepository, uploadsRepository } from '../uploads/uploads.repository';
import {
  type VerificationsRepository,
  verificationsRepository,
} from '../verification/verifications.repository';
import type { Connection } from './connection';

export interface Repositories {
  attempts: AttemptsRepository;
  blocks: BlocksRepository;
  caseHistory: CaseHistoryRepository;
  caseMessages: CaseMessagesRepository;
  cases: CasesRepository;
  codes: CodesRepository;
  comments: CommentsRepository;
  deals: DealsRepository;
  erasure: ErasureRepository;
  likes: LikesRepository;
  listings: ListingsRepository;
  matches: MatchesRepository;
  memberships: MembershipsRepository;
  messages: MessagesRepository;
  moderationQueue: ModerationQueueRepository;
  notifications: NotificationsRepository;
  offers: OffersRepository;
  pins: PinsRepository;
  posts: PostsRepository;
  rateLimits: RateLimitsRepository;
  reports: ReportsRepository;
  requests: RequestsRepository;
  sessions: SessionsRepository;
  settings: SettingsRepository;
  suspensions: SuspensionsRepository;
  uploads: UploadsRepository;
  users: UsersRepository;
  verifications: VerificationsRepository;
}

/** Its own repositories serve single statements. Anything longer goes in a transaction. */
export interface Database extends Repositories {
  transaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  ping(): Promise<void>;
}

export function repositoriesOver(db: Connection): Repositories {
  return {
    attempts: attemptsRepository(db),
    blocks: blocksRepository(db),
    caseHistory: caseHistoryRepository(db),
    caseMessages: caseMessagesRepository(db),
    cases: casesRepository(db),
    codes: codesRepository(db),
    comments: commentsRepository(db),
    deals: dealsRepository(db),
    erasure: erasureRepository(db),
    likes: likesRepository(db),
    listings: listingsRepository(db),
    matches: matchesRepository(db),
    memberships: membershipsRepository(db),
    messages: messagesRepository(db),
    moderationQueue: moderationQueueRepository(db),
    notifications: notificationsRepository(db),
    offers: offersRepository(db),
    pins: pinsRepository(db),
    posts: postsRepository(db),
    rateLimits: rateLimitsRepository(db),
    reports: reportsRepository(db),
    requests: requestsRepository(db),
    sessions: sessionsRepository(db),
    settings: settingsRepository(db),
    suspensions: suspensionsRepository(db),
    uploads: uploadsRepository(db),
    users: usersRepository(db),
    verifications: verificationsRepository(db),
  };
}
