import type { Instant } from '@naranhi/domain/common/time';
import { toKilometres } from '@naranhi/domain/places/geography';
import type { ApartmentTerms } from '@naranhi/domain/requests/request';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';
import { fitsSearch, type Listing, listingsSeenBy } from '../requests/listings.repository';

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

const AREA = sql`(terms #> '{aptFields,areaM2}')::float8`;
const RENT = sql`(terms #> '{aptFields,monthlyRentKrw}')::bigint`;
const MOVE_IN_DATE = sql`(terms #>> '{aptFields,moveInDate}')::date`;
const SEARCH_AREA = sql`circle(spot, (terms #> '{aptFields,radiusKm}')::float8)`;

function isMatchingHome({ terms: { aptFields: wanted }, ...viewer }: MatchSearch): Sql {
  const { method, priceMin, priceMax, lat, lng, radiusKm } = wanted;
  const filters = { method, priceMin, priceMax, lat, lng, radiusKm };
  return sql`
    ${fitsSearch({ ...viewer, ...filters, categories: ['apt_sell'] })}
    AND ${AREA} >= ${wanted.areaM2}
    AND ${MOVE_IN_DATE} <= ${wanted.moveInDate}
    ${andIf(wanted.monthlyRentKrw, sql`${RENT} <= ${wanted.monthlyRentKrw}`)}`;
}

function isMatchingSeeker({ terms: { aptFields: home }, ...viewer }: MatchSearch): Sql {
  const { method, priceMin, priceMax } = home;
  const { x, y } = toKilometres(home);
  // The category is spelt out again so that the planner may use the partial index on search areas.
  return sql`
    ${fitsSearch({ ...viewer, method, priceMin, priceMax, categories: ['apt_find'] })}
    AND category = 'apt_find' AND ${SEARCH_AREA} @> circle(point(${x}, ${y}), 0)
    AND ${AREA} <= ${home.areaM2}
    AND ${MOVE_IN_DATE} >= ${home.moveInDate}
    ${andIf(home.monthlyRentKrw, sql`${RENT} >= ${home.monthlyRentKrw}`)}`;
}

function isMatch(search: MatchSearch): Sql {
  return search.terms.category === 'apt_find' ? isMatchingHome(search) : isMatchingSeeker(search);
}

export function matchesRepository(db: Connection): MatchesRepository {
  return {
    list: (search, slice) =>
      db.all(sql`
        ${listingsSeenBy(search.viewerId)}
        WHERE ${isMatch(search)} ${newestFirst('requests', slice)}`),

    async count(search) {
      const { count } = await db.one<{ count: number }>(sql`
        SELECT count(*) FROM requests WHERE ${isMatch(search)}`);
      return count;
    },

    async listOwnerIds(search) {
      const owners = await db.all<{ id: string }>(sql`
        SELECT DISTINCT owner_id AS id FROM requests WHERE ${isMatch(search)}`);
      return owners.map(({ id }) => id);
    },
  };
}
