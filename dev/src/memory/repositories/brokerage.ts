import { isLive } from '@naranhi/domain/brokerage/stages';
import type { CaseHistoryRepository } from '@naranhi/server/brokerage/caseHistory.repository';
import type { CaseMessagesRepository } from '@naranhi/server/brokerage/caseMessages.repository';
import type { FiledCase } from '@naranhi/server/brokerage/caseRecord';
import type { CaseFilter, CasesRepository } from '@naranhi/server/brokerage/cases.repository';

import { countOf, newestFirst, oldestFirst, passes } from '../lists';
import type { Tables } from '../tables';
import { dealsOf } from './deals';

function fits(filed: FiledCase, { stage, isUnclaimed, staffId, dueBefore }: CaseFilter): boolean {
  return (
    passes(stage, filed.stage) &&
    passes(staffId, filed.staffId) &&
    (!isUnclaimed || filed.staffId === null) &&
    (!dueBefore || (filed.dueOn !== null && filed.dueOn < dueBefore))
  );
}

export function casesRepository(tables: Tables): CasesRepository {
  const { cases, staffNumbers } = tables;
  const liveCases = (filter: CaseFilter): FiledCase[] =>
    cases.all((filed) => isLive(filed.stage) && fits(filed, filter));

  return {
    find: async (id) => cases.first({ id }),

    async listLive(filter, slice) {
      const queue = liveCases(filter).map(({ id, queueAt }) => ({ id, createdAt: queueAt }));
      return oldestFirst(queue, slice).map(({ id }) => cases.one({ id }));
    },

    async listEnded(filter, slice) {
      const ended = cases.all((filed) => !isLive(filed.stage) && fits(filed, filter));
      return newestFirst(ended, slice);
    },

    count: async ({ first, last }) => ({
      stages: {
        visit: countOf(cases.all({ stage: 'visit' })),
        contract: countOf(cases.all({ stage: 'contract' })),
        registration: countOf(cases.all({ stage: 'registration' })),
        done: countOf(cases.all({ stage: 'done' })),
      },
      unclaimed: countOf(liveCases({ isUnclaimed: true })),
      overdue: countOf(liveCases({ dueBefore: first })),
      dueThisWeek: countOf(
        liveCases({}).filter(({ dueOn }) => dueOn && dueOn >= first && dueOn <= last),
      ),
    }),

    lock: async (id) => cases.first({ id }),

    async lockAllOf(userId) {
      const dealIds = dealsOf(tables, userId).map(({ id }) => id);
      return cases.all(
        ({ dealId, stage, staffId }) =>
          dealIds.includes(dealId) || (isLive(stage) && staffId === userId),
      );
    },

    lockToRemind: async (now, limit) =>
      cases.all(({ remindAt }) => remindAt !== null && remindAt <= now).slice(0, limit),

    save: async (filed) => cases.put({ id: filed.id }, filed),

    async staffNumberOf(userId) {
      const next = staffNumbers.all().length + 1;
      if (!staffNumbers.has({ userId })) staffNumbers.add({ userId, number: next });
      return staffNumbers.one({ userId }).number;
    },
  };
}

export function caseHistoryRepository({ caseHistory }: Tables): CaseHistoryRepository {
  return {
    add: async (caseId, entry) => caseHistory.add({ caseId, entry }),

    async listOf(caseId) {
      const entries = caseHistory.all({ caseId }).map(({ entry }) => entry);
      return entries.reverse();
    },
  };
}

export function caseMessagesRepository({ caseMessages }: Tables): CaseMessagesRepository {
  return {
    add: async ({ caseId, side }, message) => caseMessages.add({ caseId, side, message }),

    find: async (id) => caseMessages.first(({ message }) => message.id === id)?.message,

    async listIn({ caseId, side }, slice) {
      const thread = caseMessages.all({ caseId, side }).map(({ message }) => message);
      return newestFirst(thread, slice);
    },

    async removeAllIn({ caseId, side }) {
      caseMessages.remove({ caseId, side });
    },
  };
}
