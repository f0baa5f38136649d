import type { Notice } from '@naranhi/domain/notifications/notification';

import type { Work } from '../work';
import type { CaseRecord } from './caseRecord';
import { consumersOf, hasAssigneeLeft } from './seats';

/** It names aliases, stages and dates, and never carries a fee or anything that somebody wrote. */
export type CaseNotice = Pick<Notice, 'kind' | 'values'>;

export function tell(work: Work, record: CaseRecord, userIds: string[], notice: CaseNotice): void {
  for (const userId of userIds) {
    work.notify(userId, {
      ...notice,
      link: { to: 'case', id: record.id },
      subject: record.subject,
    });
  }
}

export function consumerIdsOf(record: CaseRecord): string[] {
  return consumersOf(record).map(({ userId }) => userId);
}

/** The assignee, or every staff member while the case has none. */
export async function staffIdsOf(work: Work, record: CaseRecord): Promise<string[]> {
  if (record.staffId && !(await hasAssigneeLeft(work, record))) return [record.staffId];
  return work.users.idsWithRole('staff');
}

/** Has the open screens of staff, and of these parties, read the case again. */
export function refreshScreens(work: Work, parties: { userId: string }[]): void {
  work.refresh({ role: 'staff' });
  for (const { userId } of parties) work.refresh({ userId });
}
