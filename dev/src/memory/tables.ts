import type { HistoryEntry } from '@naranhi/domain/brokerage/history';
import type { CaseMessage } from '@naranhi/domain/brokerage/thread';
import type { Message } from '@naranhi/domain/chat/message';
import type { Instant } from '@naranhi/domain/common/time';
import type { Side } from '@naranhi/domain/deals/deal';
import type { Report } from '@naranhi/domain/moderation/report';
import type { User } from '@naranhi/server/accounts/users.repository';
import type { AttemptRecord } from '@naranhi/server/attempts/attempts.repository';
import type { CodeRecord } from '@naranhi/server/auth/codes.repository';
import type { Session } from '@naranhi/server/auth/sessions.repository';
import type { FiledCase } from '@naranhi/server/brokerage/caseRecord';
import type { BlockRecord } from '@naranhi/server/community/blocks.repository';
import type { CommentRecord } from '@naranhi/server/community/comments.repository';
import type { PostRecord } from '@naranhi/server/community/posts.repository';
import type { DealRecord } from '@naranhi/server/deals/deals.repository';
import type {
  HistoryRecord,
  PlusRequestRecord,
} from '@naranhi/server/membership/memberships.repository';
import type { SuspensionRecord } from '@naranhi/server/moderation/suspensions.repository';
import type { NotificationRecord } from '@naranhi/server/notifications/notifications.repository';
import type { Answered, OfferRecord } from '@naranhi/server/offers/offers.repository';
import type { Tally } from '@naranhi/server/rateLimits/rateLimits.repository';
import type { RequestRecord } from '@naranhi/server/requests/requests.repository';
import type { SettingChange } from '@naranhi/server/settings/settings.repository';
import type { UploadRecord } from '@naranhi/server/uploads/uploads.repository';
import type { VerificationRecord } from '@naranhi/server/verification/verifications.repository';

import { Table } from './table';

export class Tables {
  readonly attempts = new Table<AttemptRecord>();
  readonly blocks = new Table<BlockRecord>();
  readonly caseHistory = new Table<{ caseId: string; entry: HistoryEntry }>();
  readonly caseMessages = new Table<{ caseId: string; side: Side; message: CaseMessage }>();
  readonly cases = new Table<FiledCase>();
  readonly codes = new Table<CodeRecord>();
  readonly comments = new Table<CommentRecord>();
  /** One row for each deal that counts towards a user's standing. */
  readonly completedDeals = new Table<{ userId: string }>();
  readonly deals = new Table<DealRecord>();
  readonly likes = new Table<{ postId: string; userId: string }>();
  readonly membershipHistory = new Table<HistoryRecord>();
  readonly messages = new Table<Message>();
  readonly notifications = new Table<NotificationRecord>();
  readonly offers = new Table<OfferRecord & { answered?: Answered }>();
  /** The end date of which each member was last told. */
  readonly plusReminders = new Table<{ userId: string; plusUntil: Instant | null }>();
  readonly plusRequests = new Table<PlusRequestRecord>();
  readonly posts = new Table<PostRecord>();
  readonly rateLimits = new Table<Tally & { key: string }>();
  readonly reports = new Table<Report>();
  readonly requests = new Table<RequestRecord>();
  readonly sessions = new Table<Session>();
  readonly settingChanges = new Table<SettingChange>();
  readonly staffNumbers = new Table<{ userId: string; number: number }>();
  readonly suspensions = new Table<SuspensionRecord & { liftedAt: Instant | null }>();
  readonly uploads = new Table<UploadRecord>();
  /** A deleted account has no row. */
  readonly users = new Table<User>();
  readonly verifications = new Table<VerificationRecord>();
}
