import type { TileLayer } from '@naranhi/domain/map/tileSet';
import { DISTRICT_NAMES } from '@naranhi/domain/places/districts';
import type { Ring } from '@naranhi/domain/places/gazetteer';
import type { Point } from '@naranhi/domain/places/geography';
import { districtAt } from '@naranhi/domain/places/locate';
import type { Feature, Geometry } from 'geojson';
import clipping from 'polygon-clipping';

import { bordersOf } from './borders';
import type { SeoulData } from './seoulData';

interface Tags {
  /** Tiles of wider views leave the feature out, which is how the map thins. */
  fromZoom: number;
  name?: string;
  nameEn?: string;
  kind?: string;
  color?: string;
  /** Of two labels that collide, the weightier stays. */
  weight?: number;
}

export type MapFeature = Feature<Geometry, Tags>;
export type Layers = Record<TileLayer, MapFeature[]>;

const ALWAYS = { fromZoom: 0 };
const ROAD_ZOOMS = { motorway: 0, trunk: 0, primary: 10, secondary: 11, tertiary: 12, minor: 13 };

const AROUND_SEOUL: Ring = [
  [126, 37],
  [128, 37],
  [128, 38],
  [126, 38],
  [126, 37],
];

export function layersOf(data: SeoulData): Layers {
  const borders = bordersOf(data);
  return {
    districts: data.districts.map(({ geometry }) => shape(geometry, ALWAYS)),
    neighbourhoods: data.dongs.map(({ geometry }) => shape(geometry, { fromZoom: 13 })),
    surroundings: [shape(surroundingsOf(data), ALWAYS)],
    water: data.water.map(({ geometry }) => shape(geometry, ALWAYS)),
    parks: data.parks.map(({ geometry, properties: { kind } }) =>
      shape(geometry, { kind, fromZoom: kind === 'park' ? 10 : 0 }),
    ),
    roads: [...data.minorRoads, ...data.roads].map(({ geometry, properties: road }) =>
      shape(geometry, {
        kind: road.tunnel ? 'tunnel' : road.class,
        name: road.name ?? '',
        fromZoom: ROAD_ZOOMS[road.class],
      }),
    ),
    subway: data.subwayLines.map(({ geometry, properties: { color } }) =>
      shape(geometry, { color, fromZoom: 11 }),
    ),
    stations: data.stations
      .filter(({ district }) => district !== '')
      .map(({ name, name_en, lines, ...point }) =>
        label(point, {
          name,
          nameEn: name_en || name,
          weight: lines.length,
          fromZoom: lines.length > 1 ? 11 : 12,
        }),
      ),
    complexes: data.complexes.map(({ name, households = 0, ...point }) =>
      label(point, { name, weight: households, fromZoom: households >= 500 ? 13 : 14 }),
    ),
    districtNames: data.districts.map(({ properties: { name, label_lat: lat, label_lng: lng } }) =>
      label({ lat, lng }, { name, nameEn: DISTRICT_NAMES[name], ...ALWAYS }),
    ),
    neighbourhoodNames: data.dongs.map(({ properties: dong }) =>
      label(
        { lat: dong.label_lat, lng: dong.label_lng },
        { name: dong.name, nameEn: dong.name_en || dong.name, fromZoom: 12 },
      ),
    ),
    parkNames: data.parkLabels
      .filter((point) => districtAt(borders, point))
      .map(({ name, kind, ...point }) =>
        label(point, { name, fromZoom: kind === 'mountain' ? 12 : 14 }),
      ),
  };
}

/** Everything but Seoul, which the style veils. */
function surroundingsOf({ districts }: SeoulData): Geometry {
  const shapes = districts.map(({ geometry }) => geometry.coordinates);
  return { type: 'MultiPolygon', coordinates: clipping.difference([AROUND_SEOUL], ...shapes) };
}

function shape(geometry: Geometry, properties: Tags): MapFeature {
  return { type: 'Feature', geometry, properties };
}

function label({ lat, lng }: Point, tags: Tags): MapFeature {
  return shape({ type: 'Point', coordinates: [lng, lat] }, tags);
}
