import type { Border } from '@naranhi/domain/places/gazetteer';

import { dataFilesIn, readDistricts, type SeoulData } from './seoulData';

export function bordersOf({ districts }: Pick<SeoulData, 'districts'>): Border[] {
  return districts.map(({ properties, geometry }) => ({
    district: properties.name,
    rings: geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  }));
}

/** For the server, which needs nothing else from the folder. */
export function readBorders(dataFolder: string): Border[] {
  return bordersOf({ districts: readDistricts(dataFilesIn(dataFolder).districts) });
}
