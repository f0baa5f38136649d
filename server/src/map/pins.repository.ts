import { type Bounds, KM_PER_DEGREE, type Point } from '@naranhi/domain/places/geography';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { fitsSearch, type ListingSearch } from '../requests/listings.repository';

/** The requests that were counted in one cell, placed at their average. */
export interface Tally extends Point {
  cell: Bounds;
  count: number;
  /** The smallest that hold them. */
  bounds: Bounds;
  /** Any one of them. */
  requestId: string;
}

export interface PinsRepository {
  /**
   * Counts up to `limit` requests in each cell, in the cells' order, and leaves out empty cells.
   * A cell holds its south and west edges.
   */
  tally(search: ListingSearch, cells: Bounds[], limit: number): Promise<Tally[]>;
}

export function pinsRepository(db: Connection): PinsRepository {
  return {
    tally(search, cells, limit) {
      const sides = (side: keyof Bounds): number[] => cells.map((cell) => cell[side]);
      const km = KM_PER_DEGREE;
      return db.search(sql`
        SELECT to_jsonb(cell) - 'number' AS cell, tally.*
        FROM unnest(${sides('south')}::float8[], ${sides('north')}::float8[],
          ${sides('west')}::float8[], ${sides('east')}::float8[])
          WITH ORDINALITY AS cell (south, north, west, east, number),
        LATERAL (
          SELECT count(*), avg(lat) AS lat, avg(lng) AS lng, (array_agg(id))[1] AS "requestId",
            json_build_object(
              'south', min(lat), 'north', max(lat), 'west', min(lng), 'east', max(lng)
            ) AS bounds
          FROM (
            SELECT id, x / ${km.lng} AS lng, y / ${km.lat} AS lat FROM listings
            WHERE ${fitsSearch(search)}
              AND point(x, y) <@ box(
                point(west * ${km.lng}, south * ${km.lat}), point(east * ${km.lng}, north * ${km.lat})
              )
              AND x <> east * ${km.lng} AND y <> north * ${km.lat}
            LIMIT ${limit}
          ) counted
          HAVING count(*) > 0
        ) tally
        ORDER BY cell.number`);
    },
  };
}
