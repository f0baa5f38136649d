import type { PinsQuery } from '@naranhi/domain/map/api';
import { gridOver, joinOverlapping } from '@naranhi/domain/map/clustering';
import type { Pins } from '@naranhi/domain/map/pins';
import { isApartment } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { searchBy } from '../requests/reading.actions';
import { clusterView, pinView } from './map.views';

export async function placePins(
  { database, clock }: Core,
  viewer: User,
  { south, north, west, east, ...filters }: PinsQuery,
): Promise<Pins> {
  const grid = gridOver({ south, north, west, east });
  const cells = await database.pins.listCells(searchBy(viewer, filters, clock.now()), grid);
  const groups = joinOverlapping(cells, grid);

  const loneIds = groups.filter(({ count }) => count === 1).map(({ requestId }) => requestId);
  const lone = await database.requests.findAll(loneIds);
  return {
    pins: lone.flatMap(({ id, terms }) => (isApartment(terms) ? pinView(id, terms) : [])),
    clusters: groups.filter(({ count }) => count > 1).map(clusterView),
  };
}
