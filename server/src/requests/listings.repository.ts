import type { Instant } from '@naranhi/domain/common/time';
import { type Circle, toKilometres } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import type { Category, ListedRequest } from '@naranhi/domain/requests/request';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';
import { REQUEST_COLUMNS, type RequestRecord } from './requests.repository';

/** A request as someone who might answer it finds it. */
export interface Listing extends RequestRecord {
  myOffer: ListedRequest['myOffer'];
}

export interface ListingSearch extends BrowseFilters {
  viewerId: string;
  categories: Category[];
  directOnly: boolean;
  now: Instant;
}

export interface ListingsRepository {
  find(id: string, viewerId: string): Promise<Listing | undefined>;
  search(search: ListingSearch, slice: Slice): Promise<Listing[]>;
}

function listingsSeenBy(viewerId: string): Sql {
  return sql`
    SELECT ${REQUEST_COLUMNS}, (
      SELECT json_build_object('id', id, 'status', status) FROM offers
      WHERE request_id = requests.id AND offerer_id = ${viewerId} AND status <> 'withdrawn'
    ) AS "myOffer"
    FROM requests`;
}

/** The square is for the planner, which can estimate how many rows lie in it, but not in a circle. */
function isInCircle({ radiusKm, ...centre }: Circle): Sql {
  const { x, y } = toKilometres(centre);
  return sql`
    x BETWEEN ${x - radiusKm} AND ${x + radiusKm} AND y BETWEEN ${y - radiusKm} AND ${y + radiusKm}
    AND point(x, y) <-> point(${x}, ${y}) <= ${radiusKm}`;
}

function modelHolds(part: string): Sql {
  const quoted = `'${part.replaceAll(' ', '').replace(/['\\]/g, '\\$&')}'`;
  return sql`model_endings @@ (lower(${quoted}) || ':*')::tsquery`;
}

/** A condition on the `listings` table. */
export function fitsSearch(search: ListingSearch): Sql {
  const { category, district, method, priceMin, priceMax } = search;
  const { lat = 0, lng = 0, radiusKm = 0, model = '', capacityGb, subscription } = search;
  const categories = search.categories.filter((each) => !category || each === category);
  return sql`
    expires_at > ${search.now} AND category = ANY(${categories}) AND owner_id <> ${search.viewerId}
    ${andIf(search.directOnly, sql`direct_visible`)}
    ${andIf(district, sql`district = ${district}`)}
    ${andIf(radiusKm > 0, isInCircle({ lat, lng, radiusKm }))}
    ${andIf(method, sql`method = ${method}`)}
    ${andIf(priceMin, sql`price_max >= ${priceMin}`)}
    ${andIf(priceMax, sql`price_min <= ${priceMax}`)}
    ${andIf(model !== '', modelHolds(model))}
    ${andIf(capacityGb, sql`capacity_gb = ${capacityGb}`)}
    ${andIf(subscription, sql`subscription = ${subscription}`)}`;
}

/** The requests whose listings meet the condition, newest first. */
export function listingsWhere(condition: Sql, viewerId: string, slice: Slice): Sql {
  return sql`
    ${listingsSeenBy(viewerId)}
    WHERE id = ANY(ARRAY(SELECT id FROM listings WHERE ${condition} ${newestFirst('listings', slice)}))
    ORDER BY created_at DESC, id DESC`;
}

export function listingsRepository(db: Connection): ListingsRepository {
  return {
    find: (id, viewerId) => db.first(sql`${listingsSeenBy(viewerId)} WHERE id = ${id}`),

    search: (search, slice) => db.search(listingsWhere(fitsSearch(search), search.viewerId, slice)),
  };
}
