import { enforce, Refusal } from '@naranhi/domain/api/refusal';
import type { TickInput } from '@naranhi/domain/brokerage/api';
import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { checklistOf } from '@naranhi/domain/brokerage/checklist';
import type { NoteInput } from '@naranhi/domain/brokerage/history';
import { refusalOfPlan } from '@naranhi/domain/brokerage/plan';
import { PLANNED_STEPS, type PlannedDates } from '@naranhi/domain/brokerage/progress';
import {
  changesOfOutcome,
  refusalOfOutcome,
  refusalOfVisit,
  type VisitInput,
  type VisitOutcome,
} from '@naranhi/domain/brokerage/visits';
import { seoulDay, seoulMoment } from '@naranhi/domain/common/time';

import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Core } from '../dependencies';
import { addToHistory, changeCase, enforceLifeCycle, saveCase } from './changing';
import { aliasOf } from './seats';
import { consumerIdsOf, tell } from './telling';

export function scheduleVisit(
  core: Core,
  staff: User,
  id: string,
  input: VisitInput,
): Promise<BrokerageCase> {
  const at = seoulMoment(input.date, input.time);
  return changeCase(core, staff, id, async (work, record) => {
    enforceLifeCycle('arrangeVisit', record, staff);
    if (record.visits.includes(at)) return;
    enforce(refusalOfVisit(record, input, work.now));

    await saveCase(work, { ...record, visits: [...record.visits, at].sort() });
    await addToHistory(work, record, staff.id, { kind: 'visit_scheduled', at });
    tell(work, record, consumerIdsOf(record), { kind: 'visit_scheduled', values: { at } });
  });
}

export function settleVisit(
  core: Core,
  staff: User,
  id: string,
  input: VisitOutcome,
): Promise<BrokerageCase> {
  const { at, outcome } = input;
  return changeCase(core, staff, id, async (work, record) => {
    enforceLifeCycle('arrangeVisit', record, staff);
    enforce(refusalOfOutcome(record, input, seoulDay(work.now)));

    await saveCase(work, { ...record, ...changesOfOutcome(record, input) });
    await addToHistory(work, record, staff.id, { kind: `visit_${outcome}`, at });
    if (outcome === 'called_off') {
      tell(work, record, consumerIdsOf(record), { kind: 'visit_called_off', values: { at } });
    }
  });
}

export function planDates(
  core: Core,
  staff: User,
  id: string,
  plan: PlannedDates,
): Promise<BrokerageCase> {
  return changeCase(core, staff, id, async (work, record) => {
    enforceLifeCycle('plan', record, staff);
    enforce(refusalOfPlan(record, plan));
    const changed = PLANNED_STEPS.filter((step) => plan[step] !== record.plannedDates[step]);
    if (changed.length === 0) return;

    await saveCase(work, { ...record, plannedDates: plan });
    for (const step of changed) {
      const date = plan[step] ?? null;
      await addToHistory(work, record, staff.id, { kind: 'planned', step, date });
    }
    tell(work, record, consumerIdsOf(record), { kind: 'case_planned' });
  });
}

export function tickItem(
  core: Core,
  staff: User,
  id: string,
  { item, isTicked }: TickInput,
): Promise<BrokerageCase> {
  return changeCase(core, staff, id, async (work, record) => {
    enforceLifeCycle('tick', record, staff);
    const entry = checklistOf(record).find((listed) => listed.item === item);
    if (!entry) throw Refusal.ofField('item', 'not_applicable');
    if (entry.isTicked === isTicked) return;

    const others = record.ticked.filter((ticked) => ticked !== item);
    await saveCase(work, { ...record, ticked: isTicked ? [...others, item] : others });
    await addToHistory(work, record, staff.id, { kind: isTicked ? 'ticked' : 'unticked', item });
  });
}

export function writeNote(
  core: Core,
  staff: User,
  id: string,
  note: NoteInput,
  attempt?: Attempt,
): Promise<BrokerageCase> {
  return changeCase(core, staff, id, (work, record) =>
    createOnce(work, attempt, async () => {
      enforceLifeCycle('note', record, staff);
      await addToHistory(work, record, staff.id, { kind: 'note' }, note);
      if (note.isInternal) return;

      const alias = await aliasOf(work, record, staff.id);
      tell(work, record, consumerIdsOf(record), { kind: 'case_note', values: { alias } });
    }),
  );
}
