import type { User, UsersRepository } from '@naranhi/server/accounts/users.repository';
import type { ErasureRepository } from '@naranhi/server/profile/erasure.repository';
import type { VerificationsRepository } from '@naranhi/server/verification/verifications.repository';

import { removeRequest } from '../cascades';
import { oldestFirst } from '../lists';
import type { Tables } from '../tables';
import { dealsOf } from './deals';

function contactsOf({ phone, email }: User): string[] {
  return email ? [phone, email] : [phone];
}

export function usersRepository({ users, completedDeals }: Tables): UsersRepository {
  const holderOf = (contact: string): User | undefined =>
    users.first((user) => contactsOf(user).includes(contact));

  return {
    async add(user) {
      if (contactsOf(user).some(holderOf)) return false;
      users.add(user);
      return true;
    },

    find: async (id) => users.first({ id }),

    findByContact: async (contact) => holderOf(contact),

    idsWithRole: async (role) => users.all({ role }).map(({ id }) => id),

    lock: async (id) => users.first({ id }),

    async save(user) {
      users.update({ id: user.id }, user);
    },

    countCompletedDeal: async (userId) => completedDeals.add({ userId }),
  };
}

export function verificationsRepository({ verifications, users }: Tables): VerificationsRepository {
  return {
    add: async (verification) => verifications.add(verification),

    find: async (id) => verifications.first({ id }),

    findOf: async (userId) => verifications.first({ userId }),

    listPending: async (slice) =>
      oldestFirst(verifications.all({ status: 'pending' }), slice).map((verification) => {
        const { role, providerCategory, displayName } = users.one({ id: verification.userId });
        return { ...verification, applicant: { role, providerCategory, displayName } };
      }),

    async saveDecision({ id, status, reason, decidedAt }) {
      verifications.update({ id }, { status, reason, decidedAt });
    },

    async remove(id) {
      verifications.remove({ id });
    },
  };
}

const NO_CONTACT = { displayName: '', phone: '' };

export function erasureRepository(tables: Tables): ErasureRepository {
  return {
    async removeUnansweredRequests(ownerId) {
      for (const { id } of tables.requests.all({ ownerId })) {
        if (!tables.offers.has({ requestId: id })) removeRequest(tables, id);
      }
    },

    async eraseUser(user) {
      tables.notifications.remove({ userId: user.id });
      tables.attempts.remove({ userId: user.id });
      for (const provenContact of contactsOf(user)) tables.sessions.remove({ provenContact });
      tables.users.remove({ id: user.id });
    },

    async eraseAbandonedDeals(partyId) {
      const abandoned = dealsOf(tables, partyId).filter(
        ({ ownerId, offererId }) =>
          !tables.users.has(({ id }) => id === ownerId || id === offererId),
      );
      for (const { id, chatId, owner, offerer } of abandoned) {
        tables.deals.update(
          { id },
          { owner: { ...owner, ...NO_CONTACT }, offerer: { ...offerer, ...NO_CONTACT } },
        );
        tables.messages.remove({ chatId });
      }
    },
  };
}
