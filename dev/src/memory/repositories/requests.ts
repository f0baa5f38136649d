import type { Instant } from '@naranhi/domain/common/time';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type {
  OwnRequestRecord,
  RequestRecord,
  RequestsRepository,
} from '@naranhi/server/requests/requests.repository';

import { newestFirst, passes, sortedBy } from '../lists';
import type { Tables } from '../tables';

export function isOpenAt(request: RequestRecord, now: Instant): boolean {
  return statusAt(request, now) === 'open';
}

export function openRequestsOf(tables: Tables, ownerId: string, now: Instant): RequestRecord[] {
  return tables.requests.all({ ownerId }).filter((request) => isOpenAt(request, now));
}

function ownRequest({ offers, deals }: Tables, request: RequestRecord): OwnRequestRecord {
  const { id: requestId, offersSeenAt } = request;
  const live = offers.all({ requestId, status: 'sent' });
  const unseen = live.filter(({ createdAt }) => !offersSeenAt || createdAt > offersSeenAt);
  const amounts = live.map(({ terms }) => terms.totalCostKrw ?? terms.priceKrw);
  return {
    ...request,
    newOfferCount: unseen.length,
    lowestOfferKrw: amounts.length > 0 ? Math.min(...amounts) : null,
    dealId: deals.first({ requestId })?.id ?? null,
  };
}

export function requestsRepository(tables: Tables): RequestsRepository {
  const { requests, offers } = tables;
  return {
    add: async (request) => requests.add(request),

    find: async (id) => requests.first({ id }),

    findAll: async (ids) => requests.all(({ id }) => ids.includes(id)),

    async findOwn(id) {
      const request = requests.first({ id });
      return request && ownRequest(tables, request);
    },

    async listOwn({ ownerId, state, now }, slice) {
      const own = requests
        .all({ ownerId })
        .filter((request) => passes(state, isOpenAt(request, now) ? 'open' : 'past'));
      return newestFirst(own, slice).map((request) => ownRequest(tables, request));
    },

    countOpen: async (ownerId, now) => openRequestsOf(tables, ownerId, now).length,

    async listOpenExpiries(ownerId, now) {
      const expiries = openRequestsOf(tables, ownerId, now).map(({ expiresAt }) => expiresAt);
      return expiries.sort();
    },

    async listAwaitingRepost() {
      const awaiting = requests.all({ status: 'expired', autoRepost: true });
      return sortedBy(awaiting, ({ expiresAt }) => expiresAt);
    },

    isReposted: async (requestId) => requests.has({ repostOf: requestId }),

    lock: async (id) => requests.first({ id }),

    lockOpenOf: async (ownerId) => requests.all({ ownerId, status: 'open' }),

    async lockOverdue(now, limit) {
      const overdue = requests.all((it) => it.status === 'open' && !isOpenAt(it, now));
      return sortedBy(overdue, ({ expiresAt }) => expiresAt).slice(0, limit);
    },

    async save(request) {
      requests.update({ id: request.id }, request);
    },

    async end(id, ending) {
      requests.update({ id }, { status: ending.status });
      if (ending.status === 'selected')
        offers.update({ id: ending.offerId }, { status: 'selected' });
      return offers.update({ requestId: id, status: 'sent' }, { status: 'declined' });
    },
  };
}
