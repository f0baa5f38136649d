import type { PinsQuery } from '@naranhi/domain/map/api';
import { gridOver, joinOverlapping } from '@naranhi/domain/map/clustering';
import type { Cluster, Pins } from '@naranhi/domain/map/pins';
import { isWithin } from '@naranhi/domain/places/geography';
import { isApartment } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { searchBy } from '../requests/reading.actions';
import { clusterView, pinView } from './map.views';
import type { Tally } from './pins.repository';

/** Stopping here spares a view of the whole city from reading every open request. */
const MOST_COUNTED_IN_A_CELL = 99;

export async function placePins(
  { database, clock }: Core,
  viewer: User,
  { south, north, west, east, ...filters }: PinsQuery,
): Promise<Pins> {
  const area = { south, north, west, east };
  const grid = gridOver(area);
  const search = searchBy(viewer, filters, clock.now());
  const tallies = await database.pins.tally(search, grid.cells, MOST_COUNTED_IN_A_CELL + 1);
  const groups = joinOverlapping(tallies.map(groupOf), grid).filter((group) =>
    isWithin(area, group),
  );

  const loneIds = groups.filter(({ count }) => count === 1).map(({ requestId }) => requestId);
  const lone = await database.requests.findAll(loneIds);
  return {
    pins: lone.flatMap(({ id, terms }) => (isApartment(terms) ? pinView(id, terms) : [])),
    clusters: groups.filter(({ count }) => count > 1).map(clusterView),
  };
}

function groupOf({ cell, ...tally }: Tally): Cluster & { requestId: string } {
  if (tally.count <= MOST_COUNTED_IN_A_CELL) return { ...tally, hasMore: false };
  // The requests that went uncounted may be anywhere in the cell.
  return { ...tally, count: MOST_COUNTED_IN_A_CELL, hasMore: true, bounds: cell };
}
