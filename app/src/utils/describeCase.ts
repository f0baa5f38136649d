import type { Task } from '@naranhi/domain/brokerage/agenda';
import type { BrokerageCase, CaseSummary, Thread } from '@naranhi/domain/brokerage/case';
import type { Doer } from '@naranhi/domain/brokerage/checklist';
import { type CaseAction, isStaffSeat } from '@naranhi/domain/brokerage/lifeCycle';
import { shownStage, stepAfter, stepBefore } from '@naranhi/domain/brokerage/stages';
import { type Instant, seoulDay } from '@naranhi/domain/common/time';
import type { Transaction } from '@naranhi/domain/fees/fees';

import type { Words } from '../i18n/words';
import { describePrice } from './describeRequest';
import { dotted } from './dotted';

/** Ticking and writing are done in place. Every other action has a button. */
export type ButtonAction = Exclude<CaseAction, 'tick' | 'write'>;
/** Claiming needs no more than its tap. The rest ask something first. */
export type SheetAction = Exclude<ButtonAction, 'claim'>;

export function describeHomeName({ homeName }: CaseSummary, { t }: Words): string {
  return homeName || t('brokerage.unnamedHome');
}

/** `Sale · ₩1,185,000,000` */
export function describeTransaction(transaction: Transaction, words: Words): string {
  return dotted(words.t(`market.methods.${transaction.method}`), describePrice(transaction, words));
}

/** `Sat 9 Jan 14:00` */
export function describeVisit(at: Instant, { weekday, time }: Words): string {
  return `${weekday(seoulDay(at))} ${time(at)}`;
}

/** A visit's time, or any other task's deadline. */
export function describeDue({ at, dueOn }: Task, words: Words): string | null {
  if (at) return describeVisit(at, words);
  return dueOn && words.t('brokerage.due.by', { date: words.day(dueOn) });
}

/** The staff's tasks are the assignee's own. */
export function doerFor({ seat, myPart }: BrokerageCase, doer: Doer): Doer | 'you' {
  return doer === (seat === 'assignee' ? 'staff' : myPart) ? 'you' : doer;
}

/** A move's label names the stage that it leads to. */
export function describeAction(
  action: ButtonAction,
  { stage, transaction }: CaseSummary,
  { t }: Words,
): string {
  const target = (action === 'stepBack' ? stepBefore(stage) : stepAfter(stage)) ?? stage;
  const name = t(`brokerage.stages.${shownStage(target, transaction.method)}`);
  return t(`brokerage.actions.${action}`, { stage: name });
}

/** Who is at the other end of a thread. */
export function describeCorrespondent(
  thread: Thread,
  { seat, staffAlias }: CaseSummary,
  words: Words,
): string {
  const alias = isStaffSeat(seat) ? thread.alias : staffAlias;
  return alias ? words.alias(alias) : words.t('brokerage.thread.staff');
}
