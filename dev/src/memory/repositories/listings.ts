import { distanceKm } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import {
  type ApartmentTerms,
  isApartment,
  type RequestTerms,
} from '@naranhi/domain/requests/request';
import type {
  Listing,
  ListingSearch,
  ListingsRepository,
} from '@naranhi/server/requests/listings.repository';
import type { RequestRecord } from '@naranhi/server/requests/requests.repository';

import { newestFirst, passes } from '../lists';
import type { Tables } from '../tables';
import { isOpenAt } from './requests';

export interface ApartmentRecord extends RequestRecord {
  terms: ApartmentTerms;
}

function noneGiven(...filters: unknown[]): boolean {
  return filters.every((filter) => filter === undefined);
}

function fitsApartmentFilters(terms: RequestTerms, filters: BrowseFilters): boolean {
  const { district, method, priceMin, priceMax, lat = 0, lng = 0, radiusKm } = filters;
  if (!isApartment(terms)) return noneGiven(district, method, priceMin, priceMax, radiusKm);
  const home = terms.aptFields;
  return (
    passes(district, home.district) &&
    passes(method, home.method) &&
    home.priceMax >= (priceMin ?? 0) &&
    home.priceMin <= (priceMax ?? Infinity) &&
    distanceKm(home, { lat, lng }) <= (radiusKm ?? Infinity)
  );
}

function squeezed(model: string): string {
  return model.replaceAll(' ', '').toLowerCase();
}

function fitsPhoneFilters(terms: RequestTerms, filters: BrowseFilters): boolean {
  const { model, capacityGb, subscription } = filters;
  if (terms.category !== 'phone') return noneGiven(model, capacityGb, subscription);
  const phone = terms.phoneFields;
  return (
    squeezed(phone.model).includes(squeezed(model ?? '')) &&
    passes(capacityGb, phone.capacityGb) &&
    passes(subscription, phone.subscription)
  );
}

function requestsFitting({ requests }: Tables, search: ListingSearch): RequestRecord[] {
  return requests.all((request) => {
    const { ownerId, terms } = request;
    return (
      isOpenAt(request, search.now) &&
      ownerId !== search.viewerId &&
      search.categories.includes(terms.category) &&
      passes(search.category, terms.category) &&
      (!search.directOnly || (isApartment(terms) && terms.directVisible)) &&
      fitsApartmentFilters(terms, search) &&
      fitsPhoneFilters(terms, search)
    );
  });
}

export function apartmentsFitting(tables: Tables, search: ListingSearch): ApartmentRecord[] {
  return requestsFitting(tables, search).filter((it): it is ApartmentRecord =>
    isApartment(it.terms),
  );
}

export function listingOf<Request extends RequestRecord>(
  { offers }: Tables,
  request: Request,
  viewerId: string,
): Request & Listing {
  const mine = offers
    .all({ requestId: request.id, offererId: viewerId })
    .find(({ status }) => status !== 'withdrawn');
  return { ...request, myOffer: mine ? { id: mine.id, status: mine.status } : null };
}

export function listingsRepository(tables: Tables): ListingsRepository {
  return {
    async find(id, viewerId) {
      const request = tables.requests.first({ id });
      return request && listingOf(tables, request, viewerId);
    },

    async search(search, slice) {
      const page = newestFirst(requestsFitting(tables, search), slice);
      return page.map((request) => listingOf(tables, request, search.viewerId));
    },
  };
}
