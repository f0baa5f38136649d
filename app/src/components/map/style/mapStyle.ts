import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Language } from '@naranhi/domain/common/language';
import { TILE_SET } from '@naranhi/domain/map/tileSet';
import { type Bounds, SEOUL_BOUNDS } from '@naranhi/domain/places/geography';

import { GROUND_LAYERS } from './ground';
import { nameLayers } from './names';
import { SOURCE } from './parts';

/** Under `assets/` in the APK, and at the root of the iOS bundle. */
export const BUNDLED_MAP = 'asset://map';

export const ZOOM_RANGE = { minZoom: TILE_SET.minZoom, maxZoom: 17 };

/** The one style of every map. `folder` is the address of the bundled tiles and glyphs. */
export function mapStyle(folder: string, language: Language): StyleSpecification {
  return {
    version: 8,
    glyphs: `${folder}/${TILE_SET.glyphs}`,
    sources: {
      [SOURCE]: {
        type: 'vector',
        tiles: [`${folder}/${TILE_SET.tiles}`],
        minzoom: TILE_SET.minZoom,
        maxzoom: TILE_SET.maxZoom,
        bounds: sidesOf(SEOUL_BOUNDS),
      },
    },
    layers: [...GROUND_LAYERS, ...nameLayers(language)],
  };
}

/** Bounds in MapLibre's order. */
export function sidesOf({ west, south, east, north }: Bounds): [number, number, number, number] {
  return [west, south, east, north];
}
