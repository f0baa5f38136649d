import type { Page } from '@naranhi/domain/api/page';
import { enforce, found } from '@naranhi/domain/api/refusal';
import type { Instant } from '@naranhi/domain/common/time';
import { categoriesAnsweredBy, refusalToSee } from '@naranhi/domain/offers/eligibility';
import type { MyRequestsQuery } from '@naranhi/domain/requests/api';
import type { BrowseFilters, BrowseQuery } from '@naranhi/domain/requests/browse';
import type { ListedRequest, OwnRequest } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import type { Work } from '../work';
import type { ListingSearch } from './listings.repository';
import { listedView, ownView } from './requests.views';

export async function readOwnRequest({ requests, now }: Work, id: string): Promise<OwnRequest> {
  return ownView(found(await requests.findOwn(id)), now);
}

export async function readRequest(
  { database, clock }: Core,
  viewer: User,
  id: string,
): Promise<OwnRequest | ListedRequest> {
  const listing = found(await database.listings.find(id, viewer.id));
  if (listing.ownerId === viewer.id) {
    return ownView(found(await database.requests.findOwn(id)), clock.now());
  }
  enforce(refusalToSee(viewer, listing.terms));
  // A deleted account's ended requests are kept only for their offerers' lists.
  if (listing.status === 'closed' || listing.status === 'expired') {
    found(await database.users.find(listing.ownerId));
  }
  return listedView(listing, clock.now());
}

export function listMyRequests(
  { database, clock }: Core,
  owner: User,
  query: MyRequestsQuery,
): Promise<Page<OwnRequest>> {
  const now = clock.now();
  return readPage(
    query,
    (slice) => database.requests.listOwn({ ownerId: owner.id, state: query.state, now }, slice),
    (request) => ownView(request, now),
  );
}

/** The filters, narrowed to what this viewer may answer. */
export function searchBy(viewer: User, filters: BrowseFilters, now: Instant): ListingSearch {
  return {
    ...filters,
    viewerId: viewer.id,
    categories: categoriesAnsweredBy(viewer),
    directOnly: viewer.role === 'consumer',
    now,
  };
}

export function browseRequests(
  { database, clock }: Core,
  viewer: User,
  query: BrowseQuery,
): Promise<Page<ListedRequest>> {
  const now = clock.now();
  return readPage(
    query,
    (slice) => database.listings.search(searchBy(viewer, query, now), slice),
    (listing) => listedView(listing, now),
  );
}
