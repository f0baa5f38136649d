import { type Bounds, isWithin, type Point } from '@naranhi/domain/places/geography';
import type { PinsRepository, Tally } from '@naranhi/server/map/pins.repository';

import type { Tables } from '../tables';
import { type ApartmentRecord, apartmentsFitting } from './listings';

function isInCell(cell: Bounds, point: Point): boolean {
  return isWithin(cell, point) && point.lat !== cell.north && point.lng !== cell.east;
}

function average(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function tallyOf(cell: Bounds, counted: ApartmentRecord[]): Tally | undefined {
  const [first] = counted;
  if (!first) return undefined;
  const lats = counted.map(({ terms }) => terms.aptFields.lat);
  const lngs = counted.map(({ terms }) => terms.aptFields.lng);
  return {
    cell,
    count: counted.length,
    requestId: first.id,
    lat: average(lats),
    lng: average(lngs),
    bounds: {
      south: Math.min(...lats),
      north: Math.max(...lats),
      west: Math.min(...lngs),
      east: Math.max(...lngs),
    },
  };
}

export function pinsRepository(tables: Tables): PinsRepository {
  return {
    async tally(search, cells, limit) {
      const requests = apartmentsFitting(tables, search);
      return cells.flatMap((cell) => {
        const inside = requests.filter(({ terms }) => isInCell(cell, terms.aptFields));
        return tallyOf(cell, inside.slice(0, limit)) ?? [];
      });
    },
  };
}
