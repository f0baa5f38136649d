import { z } from 'zod';

import { type FieldReasons, reason, Refusal } from '../api/refusal';
import { positiveWon } from '../common/money';
import { MAX_REASON_LENGTH, text } from '../common/text';
import { type Day, day, type Instant, seoulDay } from '../common/time';
import type { Transaction } from '../fees/fees';
import { MAX_NOTE_LENGTH } from './history';
import { isStaffSeat, refusalTo, type Standing } from './lifeCycle';
import type { Progress } from './progress';
import { isLive, stage, stepAfter, stepBefore } from './stages';

export const moveInput = z.object({
  /** Where the caller saw the case, so that a double tap moves it once. */
  from: stage,
  to: stage,
  /** The new stage's actual date, going forward. Today if left out. */
  date: day.optional(),
  /** On the way to contract. The deal's if left out. */
  signedPriceKrw: positiveWon.optional(),
  signedRentKrw: positiveWon.optional(),
  /** The balance or move-in date, on the way to contract or registration. */
  balanceDate: day.optional(),
  /** Shared with both parties, going forward. */
  note: text(MAX_NOTE_LENGTH).optional(),
  /** Staff give one to go back or to cancel. */
  reason: text(MAX_REASON_LENGTH).optional(),
});
export type Move = z.output<typeof moveInput>;

export function kindOfMove({ from, to }: Move): 'advance' | 'stepBack' | 'cancel' {
  if (to === 'cancelled') return 'cancel';
  return to === stepBefore(from) ? 'stepBack' : 'advance';
}

const FACTS = ['signedPriceKrw', 'signedRentKrw', 'balanceDate'] as const;

/** Which facts a move records, beyond its date. */
export function factsOf(
  move: Move,
  { method }: Transaction,
): Record<(typeof FACTS)[number], boolean> {
  const isForward = kindOfMove(move) === 'advance';
  const isSigning = isForward && move.to === 'contract';
  return {
    signedPriceKrw: isSigning,
    signedRentKrw: isSigning && method === 'monthly',
    balanceDate: isForward && isLive(move.to),
  };
}

export function refusalOfMove(state: Progress & Standing, move: Move, today: Day): Refusal | null {
  if (move.from !== state.stage) return new Refusal('case_moved');
  const kind = kindOfMove(move);
  const refusal = refusalTo(kind, state);
  if (refusal) return refusal;

  if (kind === 'advance') return refusalOfAdvance(state, move, today);
  return isStaffSeat(state.seat) && !move.reason ? Refusal.ofField('reason', 'required') : null;
}

function refusalOfAdvance(progress: Progress, move: Move, today: Day): Refusal | null {
  if (move.to !== stepAfter(move.from)) return Refusal.ofField('to', 'not_one_stage');
  const { date = today } = move;
  const reasons: FieldReasons = {};

  const earliest = progress.stageDates[move.from] ?? date;
  if (date > today) reasons.date = reason('date_in_future');
  if (date < earliest) reasons.date = reason('date_before_previous_stage', { earliest });

  const signedOn = progress.stageDates.contract ?? date;
  const balanceDate = move.balanceDate ?? progress.plannedDates.registration;
  if (balanceDate && balanceDate < signedOn) {
    reasons.balanceDate = reason('date_before_previous_stage', { earliest: signedOn });
  }

  const isAskedFor = factsOf(move, progress.transaction);
  for (const fact of FACTS) {
    if (move[fact] !== undefined && !isAskedFor[fact]) reasons[fact] = reason('not_applicable');
  }
  return Refusal.ofFields(reasons);
}

/** What an allowed move changes. Going back to visit restores the `agreed` terms. */
export function changesOfMove(
  progress: Progress & { agreed: Transaction },
  move: Move,
  now: Instant,
): Partial<Progress> {
  const { stageDates, plannedDates, transaction } = progress;
  const today = seoulDay(now);

  switch (kindOfMove(move)) {
    case 'cancel':
      return { stage: move.to, stageDates: { ...stageDates, cancelled: today }, visits: [] };
    case 'stepBack': {
      const { [move.from]: undone, ...earlierDates } = stageDates;
      return {
        stage: move.to,
        stageDates: earlierDates,
        transaction: move.to === 'visit' ? progress.agreed : transaction,
      };
    }
    case 'advance':
      return {
        stage: move.to,
        stageDates: { ...stageDates, [move.to]: move.date ?? today },
        plannedDates: {
          ...plannedDates,
          registration: move.balanceDate ?? plannedDates.registration,
        },
        transaction: {
          method: transaction.method,
          priceKrw: move.signedPriceKrw ?? transaction.priceKrw,
          monthlyRentKrw: move.signedRentKrw ?? transaction.monthlyRentKrw,
        },
        visits: isLive(move.to) ? progress.visits.filter((at) => at > now) : [],
      };
  }
}
