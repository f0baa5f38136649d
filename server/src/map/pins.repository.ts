import type { Grid } from '@naranhi/domain/map/clustering';
import type { Cluster } from '@naranhi/domain/map/pins';
import { KM_PER_DEGREE, toKilometres } from '@naranhi/domain/places/geography';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { fitsSearch, type ListingSearch } from '../requests/listings.repository';

/** The requests in one cell of a grid, placed at their average. */
export interface Cell extends Cluster {
  /** Any one of them. */
  requestId: string;
}

export interface PinsRepository {
  /** Leaves out empty cells. Runs from south to north. */
  listCells(search: ListingSearch, grid: Grid): Promise<Cell[]>;
}

export function pinsRepository(db: Connection): PinsRepository {
  return {
    listCells(search, { cell, bounds }) {
      const from = toKilometres({ lat: bounds.south, lng: bounds.west });
      const to = toKilometres({ lat: bounds.north, lng: bounds.east });
      return db.all(sql`
        SELECT count(*), avg(lat) AS lat, avg(lng) AS lng, (array_agg(id))[1] AS "requestId",
          json_build_object('south', min(lat), 'north', max(lat), 'west', min(lng), 'east', max(lng))
            AS bounds
        FROM (
          SELECT id, spot[0] / ${KM_PER_DEGREE.lng} AS lng, spot[1] / ${KM_PER_DEGREE.lat} AS lat
          FROM requests
          WHERE ${fitsSearch(search)}
            AND spot <@ box(point(${from.x}, ${from.y}), point(${to.x}, ${to.y}))
        ) visible
        GROUP BY floor(lat / ${cell.lat}), floor(lng / ${cell.lng})
        ORDER BY min(lat), min(lng)`);
    },
  };
}
