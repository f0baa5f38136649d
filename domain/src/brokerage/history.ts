import { z } from 'zod';

import { text } from '../common/text';
import { day, instant } from '../common/time';
import { item, PLANNED_STEPS } from './progress';
import { transaction } from './quote';
import { stage } from './stages';

export const MAX_NOTE_LENGTH = 1000;

export const noteInput = z.object({
  text: text(MAX_NOTE_LENGTH).min(1),
  isInternal: z.boolean().default(false),
});
export type NoteInput = z.output<typeof noteInput>;

// No event holds the fee, since both parties read the history.
const caseEvent = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['handed_over', 'claimed', 'released', 'taken_over', 'note', 'party_left']),
  }),
  z.object({ kind: z.literal('reached'), stage, date: day, signed: transaction.optional() }),
  z.object({ kind: z.literal('stepped_back'), stage }),
  z.object({ kind: z.literal('planned'), step: z.enum(PLANNED_STEPS), date: day.nullable() }),
  z.object({ kind: z.enum(['visit_scheduled', 'visit_held', 'visit_called_off']), at: instant }),
  z.object({ kind: z.enum(['ticked', 'unticked']), item }),
]);
export type CaseEvent = z.output<typeof caseEvent>;

export const historyEntry = z.object({
  event: caseEvent,
  byAlias: z.string(),
  /** A note or a reason. Often empty. */
  text: z.string(),
  /** Reaches staff only. */
  isInternal: z.boolean(),
  createdAt: instant,
});
export type HistoryEntry = z.output<typeof historyEntry>;
