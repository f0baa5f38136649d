import { z } from 'zod';

import { id } from '../api/endpoint';
import { instant } from '../common/time';
import { side } from '../deals/deal';
import { historyEntry } from './history';
import { SEATS } from './lifeCycle';
import { part, progress } from './progress';
import { quote } from './quote';

/** A consumer party's own conversation with staff. */
const thread = z.object({
  side,
  alias: z.string(),
  part,
  isClient: z.boolean(),
  unreadCount: z.int(),
});
export type Thread = z.output<typeof thread>;

export const caseSummary = progress.extend({
  id,
  dealId: id,
  homeName: z.string(),
  /** The viewer's. */
  seat: z.enum(SEATS),
  staffId: id.nullable(),
  staffAlias: z.string().nullable(),
  /** Null while a staff member holds the case. */
  waitingSince: instant.nullable(),
  /** Staff see each consumer party's, and a party only their own. */
  threads: z.array(thread),
  createdAt: instant,
});
export type CaseSummary = z.output<typeof caseSummary>;

export const brokerageCase = caseSummary.extend({
  /** Null for staff. */
  myPart: part.nullable(),
  /** Before VAT. This and the quote reach only the client and staff. */
  feeKrw: z.int().optional(),
  quote: quote.optional(),
  /** The last thing that was written for both parties to read. */
  notes: z.string(),
  /** Newest first. */
  history: z.array(historyEntry),
});
export type BrokerageCase = z.output<typeof brokerageCase>;
