import type { Instant } from '@naranhi/domain/common/time';
import { toKilometres } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import type { Category, ListedRequest } from '@naranhi/domain/requests/request';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';
import { isOpenAt, REQUEST_COLUMNS, type RequestRecord } from './requests.repository';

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

export function listingsSeenBy(viewerId: string): Sql {
  return sql`
    SELECT ${REQUEST_COLUMNS}, (
      SELECT json_build_object('id', id, 'status', status) FROM offers
      WHERE request_id = requests.id AND offerer_id = ${viewerId} AND status <> 'withdrawn'
    ) AS "myOffer"
    FROM requests`;
}

export function fitsSearch(search: ListingSearch): Sql {
  const { category, district, method, priceMin, priceMax } = search;
  const { lat = 0, lng = 0, radiusKm, model, capacityGb, subscription } = search;
  const { x, y } = toKilometres({ lat, lng });
  return sql`
    ${isOpenAt(search.now)}
    AND category = ANY(${search.categories}) AND owner_id <> ${search.viewerId}
    ${andIf(search.directOnly, sql`direct_visible`)}
    ${andIf(category, sql`category = ${category}`)}
    ${andIf(district, sql`district = ${district}`)}
    ${andIf(radiusKm, sql`spot <@ circle(point(${x}, ${y}), ${radiusKm})`)}
    ${andIf(method, sql`method = ${method}`)}
    ${andIf(priceMin, sql`price_max >= ${priceMin}`)}
    ${andIf(priceMax, sql`price_min <= ${priceMax}`)}
    ${andIf(model, sql`strpos(lower(replace(model, ' ', '')), lower(replace(${model}, ' ', ''))) > 0`)}
    ${andIf(capacityGb, sql`capacity_gb = ${capacityGb}`)}
    ${andIf(subscription, sql`subscription = ${subscription}`)}`;
}

export function listingsRepository(db: Connection): ListingsRepository {
  return {
    find: (id, viewerId) => db.first(sql`${listingsSeenBy(viewerId)} WHERE id = ${id}`),

    search: (search, slice) =>
      db.all(sql`
        ${listingsSeenBy(search.viewerId)}
        WHERE ${fitsSearch(search)} ${newestFirst('requests', slice)}`),
  };
}
