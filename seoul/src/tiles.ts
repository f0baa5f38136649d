import { TILE_SET } from '@naranhi/domain/map/tileSet';
import { type Point, SEOUL_BOUNDS } from '@naranhi/domain/places/geography';
import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import type { Layers, MapFeature } from './layers';
import type { OutputFile } from './output';

/** Every tile over Seoul at one zoom, so that the map never asks for one that is missing. */
export function* cutTiles(layers: Layers, zoom: number): Generator<OutputFile> {
  const cutters = Object.entries(layers).map(([name, features]) => ({
    name,
    cutter: cutterOf(features, zoom),
  }));
  const first = tileAt({ lat: SEOUL_BOUNDS.north, lng: SEOUL_BOUNDS.west }, zoom);
  const last = tileAt({ lat: SEOUL_BOUNDS.south, lng: SEOUL_BOUNDS.east }, zoom);

  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) {
      const pieces = cutters.flatMap(({ name, cutter }) => {
        const piece = cutter.getTile(zoom, x, y);
        return piece?.features.length ? [[name, piece] as const] : [];
      });
      yield {
        path: TILE_SET.tiles.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`),
        content: fromGeojsonVt(Object.fromEntries(pieces), { version: 2 }),
      };
    }
  }
}

function cutterOf(all: MapFeature[], zoom: number): GeoJSONVT {
  const features = all.filter(({ properties }) => properties.fromZoom <= zoom);
  return new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: TILE_SET.maxZoom });
}

/** Web Mercator's tile numbers, which count from the north-west. */
export function tileAt({ lat, lng }: Point, zoom: number): { x: number; y: number } {
  const across = (lng + 180) / 360;
  const down = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return { x: Math.floor(across * 2 ** zoom), y: Math.floor(down * 2 ** zoom) };
}
