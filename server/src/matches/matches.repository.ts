import type { Instant } from '@naranhi/domain/common/time';
import { toKilometres } from '@naranhi/domain/places/geography';
import type { ApartmentTerms } from '@naranhi/domain/requests/request';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import type { Slice } from '../database/paging';
import { fitsSearch, type Listing, listingsWhere } from '../requests/listings.repository';

/** Asks for other people's open requests on the other side of the viewer's terms. */
export interface MatchSearch {
  terms: ApartmentTerms;
  viewerId: string;
  directOnly: boolean;
  now: Instant;
}

export interface ApartmentListing extends Listing {
  terms: ApartmentTerms;
}

export interface MatchesRepository {
  list(search: MatchSearch, slice: Slice): Promise<ApartmentListing[]>;
  count(search: MatchSearch): Promise<number>;
  /** Each owner once, however many of their requests match. */
  listOwnerIds(search: MatchSearch): Promise<string[]>;
}

function isMatchingHome({ terms: { aptFields: wanted }, ...viewer }: MatchSearch): Sql {
  const { method, priceMin, priceMax, lat, lng, radiusKm } = wanted;
  const filters = { method, priceMin, priceMax, lat, lng, radiusKm };
  return sql`
    ${fitsSearch({ ...viewer, ...filters, categories: ['apt_sell'] })}
    AND area_m2 >= ${wanted.areaM2}
    AND move_in_date <= ${wanted.moveInDate}
    ${andIf(wanted.monthlyRentKrw, sql`monthly_rent <= ${wanted.monthlyRentKrw}`)}`;
}

function isMatchingSeeker({ terms: { aptFields: home }, ...viewer }: MatchSearch): Sql {
  const { method, priceMin, priceMax } = home;
  const { x, y } = toKilometres(home);
  // The category is spelt out again so that the planner may use the partial index on search areas.
  return sql`
    ${fitsSearch({ ...viewer, method, priceMin, priceMax, categories: ['apt_find'] })}
    AND category = 'apt_find' AND circle(point(x, y), radius_km) @> circle(point(${x}, ${y}), 0)
    AND area_m2 <= ${home.areaM2}
    AND move_in_date >= ${home.moveInDate}
    ${andIf(home.monthlyRentKrw, sql`monthly_rent >= ${home.monthlyRentKrw}`)}`;
}

function isMatch(search: MatchSearch): Sql {
  return search.terms.category === 'apt_find' ? isMatchingHome(search) : isMatchingSeeker(search);
}

export function matchesRepository(db: Connection): MatchesRepository {
  return {
    list: (search, slice) => db.search(listingsWhere(isMatch(search), search.viewerId, slice)),

    async count(search) {
      const [tally] = await db.search<{ count: number }>(sql`
        SELECT count(*) FROM listings WHERE ${isMatch(search)}`);
      return tally?.count ?? 0;
    },

    async listOwnerIds(search) {
      const owners = await db.search<{ id: string }>(sql`
        SELECT DISTINCT owner_id AS id FROM listings WHERE ${isMatch(search)}`);
      return owners.map(({ id }) => id);
    },
  };
}
