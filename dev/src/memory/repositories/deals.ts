import type { MessagesRepository } from '@naranhi/server/chat/messages.repository';
import type { DealRecord, DealsRepository } from '@naranhi/server/deals/deals.repository';

import { newestFirst, sortedBy } from '../lists';
import type { Tables } from '../tables';

export function dealsOf({ deals }: Tables, partyId: string): DealRecord[] {
  return deals.all(({ ownerId, offererId }) => ownerId === partyId || offererId === partyId);
}

export function dealsRepository(tables: Tables): DealsRepository {
  const { deals } = tables;
  return {
    add: async (deal) => deals.add(deal),

    find: async (id) => deals.first({ id }),

    findByChat: async (chatId) => deals.first({ chatId }),

    findByOffers: async (offerIds) => deals.all(({ offerId }) => offerIds.includes(offerId)),

    listOf: async (partyId, slice) => newestFirst(dealsOf(tables, partyId), slice),

    lock: async (id) => deals.first({ id }),

    lockByChat: async (chatId) => deals.first({ chatId }),

    async save(deal) {
      deals.update({ id: deal.id }, deal);
    },
  };
}

export function messagesRepository({ messages }: Tables): MessagesRepository {
  return {
    add: async (message) => messages.add(message),

    findSent: async (chatId, senderId, clientId) => messages.first({ chatId, senderId, clientId }),

    async listBetween(chatId, first, last) {
      const between = messages.all({ chatId }).filter(({ seq }) => seq >= first && seq <= last);
      return sortedBy(between, ({ seq }) => seq);
    },
  };
}
