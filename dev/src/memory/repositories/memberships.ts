import type { User } from '@naranhi/server/accounts/users.repository';
import type { MembershipsRepository } from '@naranhi/server/membership/memberships.repository';

import { newestFirst, oldestFirst } from '../lists';
import type { Tables } from '../tables';
import { openRequestsOf } from './requests';

export function membershipsRepository(tables: Tables): MembershipsRepository {
  const { plusRequests, membershipHistory, plusReminders, users } = tables;
  const isReminded = ({ id, plusUntil }: User): boolean =>
    plusReminders.has({ userId: id, plusUntil });

  return {
    addRequest: async (request) => plusRequests.add(request),

    findRequest: async (id) => plusRequests.first({ id }),

    findPendingOf: async (userId) => plusRequests.first({ userId, status: 'pending' }),

    listPending: async (now, slice) =>
      oldestFirst(plusRequests.all({ status: 'pending' }), slice).map((request) => {
        const { id, plusUntil, createdAt: joinedAt } = users.one({ id: request.userId });
        const openRequestCount = openRequestsOf(tables, id, now).length;
        return { ...request, plusUntil, joinedAt, openRequestCount };
      }),

    settlePendingOf: async (userId, status) =>
      plusRequests.update({ userId, status: 'pending' }, { status }).length > 0,

    addHistory: async (entry) => membershipHistory.add(entry),

    listHistory: async (userId, slice) => newestFirst(membershipHistory.all({ userId }), slice),

    async removeAllOf(userId) {
      plusRequests.remove({ userId });
      membershipHistory.remove({ userId });
    },

    async idsToTellOfEnd(now, horizon) {
      const members = users.all(
        (user) => user.plusUntil !== null && user.plusUntil <= (isReminded(user) ? now : horizon),
      );
      return members.map(({ id }) => id);
    },

    async markReminded(userId) {
      const user = users.one({ id: userId });
      if (isReminded(user)) return false;
      plusReminders.put({ userId }, { userId, plusUntil: user.plusUntil });
      return true;
    },
  };
}
