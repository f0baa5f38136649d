import type { ReportsRepository } from '@naranhi/server/moderation/reports.repository';
import type { SuspensionsRepository } from '@naranhi/server/moderation/suspensions.repository';

import { byAge, newestFirst } from '../lists';
import type { Tables } from '../tables';

export function reportsRepository({ reports, users }: Tables): ReportsRepository {
  return {
    async add(report) {
      if (reports.has({ targetId: report.targetId, reporterId: report.reporterId })) return false;
      reports.add(report);
      return true;
    },

    find: async (id) => reports.first({ id }),

    reasonsThatCount: async (targetId) =>
      byAge(reports.all({ targetId, status: 'open' }))
        .filter(({ reporterId }) => users.has({ id: reporterId }))
        .map(({ reason }) => reason),

    // No route reads a resolution back, so only the status is kept.
    resolveOpen: async (targetId) =>
      reports.update({ targetId, status: 'open' }, { status: 'resolved' }).length,
  };
}

export function suspensionsRepository({ suspensions, users }: Tables): SuspensionsRepository {
  return {
    add: async (suspension) => suspensions.add({ ...suspension, liftedAt: null }),

    async listInForce(slice) {
      const inForce = newestFirst(suspensions.all({ liftedAt: null }), slice);
      return inForce.map(({ id, userId, reason, createdAt }) => {
        const { nickname, role } = users.one({ id: userId });
        return { id, nickname, role, reason, createdAt };
      });
    },

    lift: async (id, liftedAt) => suspensions.update({ id, liftedAt: null }, { liftedAt })[0],

    async removeAllOf(userId) {
      suspensions.remove({ userId });
    },
  };
}
