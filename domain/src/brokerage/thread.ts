import { z } from 'zod';

import { id } from '../api/endpoint';
import { pageQuery } from '../api/page';
import { MAX_BODY_LENGTH } from '../chat/message';
import { text } from '../common/text';
import { instant } from '../common/time';
import { side } from '../deals/deal';

/** A thread is named by its party's side of the deal. */
export const threadChoice = z.object({ side });

export const threadQuery = pageQuery.extend(threadChoice.shape);
export type ThreadQuery = z.output<typeof threadQuery>;

export const caseMessageInput = threadChoice.extend({ body: text(MAX_BODY_LENGTH).min(1) });
export type CaseMessageInput = z.output<typeof caseMessageInput>;

export const caseMessage = z.object({
  id,
  /** Null on the party's own messages. */
  staffAlias: z.string().nullable(),
  body: z.string(),
  createdAt: instant,
});
export type CaseMessage = z.output<typeof caseMessage>;
