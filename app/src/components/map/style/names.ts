import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import type { Language } from '@naranhi/domain/common/language';
import { TILE_SET, type TileLayer } from '@naranhi/domain/map/tileSet';

import { mapColors } from '../../../theme/mapColors';
import { byZoom, drawing } from './parts';

type Layout = SymbolLayerSpecification['layout'];

const UNDER_ITS_DOT: Layout = {
  'text-anchor': 'top',
  'text-offset': [0, 0.5],
  'symbol-sort-key': ['-', 0, ['get', 'weight']],
};

function names(layer: TileLayer, color: string, layout: Layout = {}): SymbolLayerSpecification {
  return {
    id: `${layer}-text`,
    type: 'symbol',
    ...drawing(layer),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [TILE_SET.font],
      'text-size': 12,
      'text-max-width': 8,
      'text-padding': 6,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': mapColors.nameHalo, 'text-halo-width': 1.4 },
  };
}

/** Where two names collide, the later layer's stays. Roads, parks and complexes have only Korean. */
export function nameLayers(language: Language): LayerSpecification[] {
  const translated: Layout = { 'text-field': ['get', language === 'ko' ? 'name' : 'nameEn'] };
  return [
    {
      id: 'complex-dots',
      type: 'circle',
      ...drawing('complexes'),
      paint: { 'circle-color': mapColors.complex, 'circle-radius': byZoom({ 13: 2, 16: 4 }) },
    },
    {
      id: 'station-dots',
      type: 'circle',
      ...drawing('stations'),
      paint: {
        'circle-color': mapColors.nameHalo,
        'circle-radius': byZoom({ 11: 2, 15: 4 }),
        'circle-stroke-color': mapColors.placeName,
        'circle-stroke-width': 1.2,
      },
    },
    { ...names('roads', mapColors.minorName, { 'symbol-placement': 'line' }), minzoom: 14 },
    names('parkNames', mapColors.parkName),
    names('neighbourhoodNames', mapColors.minorName, translated),
    names('complexes', mapColors.complexName, UNDER_ITS_DOT),
    names('stations', mapColors.placeName, { ...translated, ...UNDER_ITS_DOT }),
    {
      ...names('districtNames', mapColors.areaName, {
        ...translated,
        'text-size': byZoom({ 9: 12, 12: 15 }),
        'text-max-width': 12,
        'text-padding': 2,
      }),
      maxzoom: 13,
    },
  ];
}
