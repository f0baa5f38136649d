import { join } from 'node:path';

import { DISTRICTS } from '@naranhi/domain/places/districts';
import type { z } from 'zod';

import { DataError, readFeatures, readTable } from './dataFiles';
import * as format from './format';

export interface SeoulData {
  complexes: z.output<typeof format.complexRow>[];
  stations: z.output<typeof format.stationRow>[];
  parkLabels: z.output<typeof format.parkLabelRow>[];
  districts: z.output<typeof format.districtFeature>[];
  dongs: z.output<typeof format.dongFeature>[];
  water: z.output<typeof format.waterFeature>[];
  parks: z.output<typeof format.parkFeature>[];
  roads: z.output<typeof format.roadFeature>[];
  minorRoads: z.output<typeof format.roadFeature>[];
  subwayLines: z.output<typeof format.subwayFeature>[];
}

export function dataFilesIn(folder: string): Record<keyof SeoulData, string> {
  return {
    complexes: join(folder, 'complexes.csv'),
    stations: join(folder, 'stations.csv'),
    parkLabels: join(folder, 'park-labels.csv'),
    districts: join(folder, 'districts.geojson'),
    dongs: join(folder, 'dongs.geojson'),
    water: join(folder, 'water.geojson'),
    parks: join(folder, 'parks.geojson'),
    roads: join(folder, 'roads.geojson'),
    minorRoads: join(folder, 'roads-minor.geojson'),
    subwayLines: join(folder, 'subway-lines.geojson'),
  };
}

export function readSeoulData(folder: string): SeoulData {
  const files = dataFilesIn(folder);
  return {
    complexes: readTable(files.complexes, format.complexRow),
    stations: readTable(files.stations, format.stationRow),
    parkLabels: readTable(files.parkLabels, format.parkLabelRow),
    districts: readDistricts(files.districts),
    dongs: readFeatures(files.dongs, format.dongFeature),
    water: readFeatures(files.water, format.waterFeature),
    parks: readFeatures(files.parks, format.parkFeature),
    roads: readFeatures(files.roads, format.roadFeature),
    minorRoads: readFeatures(files.minorRoads, format.roadFeature),
    subwayLines: readFeatures(files.subwayLines, format.subwayFeature),
  };
}

export function readDistricts(file: string): SeoulData['districts'] {
  const districts = readFeatures(file, format.districtFeature);
  const names = districts.map(({ properties }) => properties.name);
  const missing = DISTRICTS.filter((name) => !names.includes(name));
  if (missing.length > 0) throw new DataError(`${file}: it lacks ${missing.join(', ')}`);
  return districts;
}
