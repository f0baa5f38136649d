import { pendingReminders, type Reminder } from '@naranhi/domain/brokerage/reminders';

import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import type { CaseRecord } from './caseRecord';
import { saveCase } from './changing';
import { consumerIdsOf, staffIdsOf, tell } from './telling';

const REMINDER_BATCH = 100;

export async function sendCaseReminders(core: Core): Promise<void> {
  let reminded: number;
  do reminded = await transact(core, remindBatch);
  while (reminded === REMINDER_BATCH);
}

async function remindBatch(work: Work): Promise<number> {
  const records = await work.cases.lockToRemind(work.now, REMINDER_BATCH);
  for (const record of records) {
    const pending = pendingReminders(record, record.sentReminders);
    const due = pending.filter(({ sendAt }) => sendAt <= work.now);
    for (const reminder of due) await remind(work, record, reminder);

    const sentReminders = [...record.sentReminders, ...due.map(({ key }) => key)];
    await saveCase(work, { ...record, sentReminders });
  }
  return records.length;
}

async function remind(work: Work, record: CaseRecord, { task }: Reminder): Promise<void> {
  const userIds = await whoMustAct(work, record, task);
  if (!task.at) {
    const values = { task: task.name, date: task.dueOn };
    tell(work, record, userIds, { kind: 'deadline_reminder', values });
  } else if (task.at > work.now) {
    tell(work, record, userIds, { kind: 'visit_reminder', values: { at: task.at } });
  }
}

/** Everyone attends a visit or a signing. Staff stand in for a doer who has no account here. */
async function whoMustAct(
  work: Work,
  record: CaseRecord,
  { name, doer }: Reminder['task'],
): Promise<string[]> {
  const party = record.parties.find(({ part }) => part === doer);
  if (party) return [party.userId];
  const staffIds = await staffIdsOf(work, record);
  return name === 'visit' || name === 'signing'
    ? [...consumerIdsOf(record), ...staffIds]
    : staffIds;
}
