import { distanceKm } from '@naranhi/domain/places/geography';
import type { AptFields } from '@naranhi/domain/requests/apartment';
import type { MatchesRepository, MatchSearch } from '@naranhi/server/matches/matches.repository';

import { newestFirst } from '../lists';
import type { Tables } from '../tables';
import { type ApartmentRecord, apartmentsFitting, listingOf } from './listings';

function suits(home: AptFields, wanted: AptFields): boolean {
  return (
    distanceKm(home, wanted) <= (wanted.radiusKm ?? 0) &&
    home.areaM2 >= wanted.areaM2 &&
    home.moveInDate <= wanted.moveInDate &&
    (home.monthlyRentKrw ?? 0) <= (wanted.monthlyRentKrw ?? 0)
  );
}

function matchesOf(tables: Tables, { terms, ...viewer }: MatchSearch): ApartmentRecord[] {
  const own = terms.aptFields;
  const isSeeking = terms.category === 'apt_find';
  const otherSide = apartmentsFitting(tables, {
    ...viewer,
    categories: [isSeeking ? 'apt_sell' : 'apt_find'],
    method: own.method,
    priceMin: own.priceMin,
    priceMax: own.priceMax,
  });
  return otherSide.filter(({ terms: { aptFields: other } }) =>
    isSeeking ? suits(other, own) : suits(own, other),
  );
}

export function matchesRepository(tables: Tables): MatchesRepository {
  return {
    async list(search, slice) {
      const page = newestFirst(matchesOf(tables, search), slice);
      return page.map((request) => listingOf(tables, request, search.viewerId));
    },

    count: async (search) => matchesOf(tables, search).length,

    async listOwnerIds(search) {
      const ownerIds = matchesOf(tables, search).map(({ ownerId }) => ownerId);
      return [...new Set(ownerIds)];
    },
  };
}
