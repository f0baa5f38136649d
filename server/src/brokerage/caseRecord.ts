import type { Part, Progress } from '@naranhi/domain/brokerage/progress';
import type { Quote } from '@naranhi/domain/brokerage/quote';
import type { Day, Instant } from '@naranhi/domain/common/time';
import type { Side } from '@naranhi/domain/deals/deal';
import type { Transaction } from '@naranhi/domain/fees/fees';
import type { Subject } from '@naranhi/domain/notifications/notification';

export interface CaseParty {
  userId: string;
  side: Side;
  alias: string;
  part: Part;
  /** Messages in this party's thread that each end has yet to read. */
  unread: { byParty: number; byStaff: number };
}

export interface CaseRecord extends Progress {
  id: string;
  dealId: string;
  subject: Subject;
  clientSide: Side;
  /** A party who deletes their account drops out of this list. */
  parties: CaseParty[];
  staffId: string | null;
  staffAlias: string | null;
  waitingSince: Instant | null;
  /** The deal's terms, whatever is signed later. */
  agreed: Transaction;
  quote: Quote;
  sentReminders: string[];
  createdAt: Instant;
}

/** A case with what the queue and the reminder job search by. */
export interface FiledCase extends CaseRecord {
  dueOn: Day | null;
  queueAt: Instant;
  remindAt: Instant | null;
}
