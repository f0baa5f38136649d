import type { Instant } from '@naranhi/domain/common/time';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import type {
  DetailedOffer,
  OfferRecord,
  OffersRepository,
} from '@naranhi/server/offers/offers.repository';

import { byAge, newestFirst, passes } from '../lists';
import type { Tables } from '../tables';

export function offersRepository(tables: Tables): OffersRepository {
  const { offers, requests, users, completedDeals } = tables;

  function rated(offer: OfferRecord): DetailedOffer {
    return {
      answered: null,
      ...offer,
      isVerified: users.has({ id: offer.offererId, verification: 'approved' }),
      completedDeals: completedDeals.count({ userId: offer.offererId }),
    };
  }

  function sentBy(offererId: string, now: Instant, status?: OfferStatus): OfferRecord[] {
    return offers.all({ offererId }).filter((offer) => {
      const request = requests.one({ id: offer.requestId });
      return passes(status, offerStatusAt(offer, request, now));
    });
  }

  return {
    add: async (offer) => offers.add(offer),

    async find(id) {
      const offer = offers.first({ id });
      return offer && rated(offer);
    },

    async findRequestWithAll(requestId) {
      const request = requests.first({ id: requestId });
      return request && { ...request, offers: byAge(offers.all({ requestId })).map(rated) };
    },

    listSendersOn: async (requestId) => offers.all({ requestId }),

    listSentBy: async ({ offererId, status, now }, slice) =>
      newestFirst(sentBy(offererId, now, status), slice).map(rated),

    listLiveBy: async (offererId) => offers.all({ offererId, status: 'sent' }).map(rated),

    countSentBy: async (offererId, now) => ({
      sent: sentBy(offererId, now, 'sent').length,
      withdrawn: sentBy(offererId, now, 'withdrawn').length,
      selected: sentBy(offererId, now, 'selected').length,
      declined: sentBy(offererId, now, 'declined').length,
    }),

    async lock(id) {
      const offer = offers.first({ id });
      if (!offer) return undefined;

      const sender = users.first({ id: offer.offererId });
      return {
        offer: rated(offer),
        request: requests.one({ id: offer.requestId }),
        senderContact: sender ? { displayName: sender.displayName, phone: sender.phone } : null,
      };
    },

    async withdraw(id, answered) {
      offers.update({ id }, { status: 'withdrawn', answered });
    },
  };
}
