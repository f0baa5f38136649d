import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import { mapColors } from '../../../theme/mapColors';
import { byZoom, drawing } from './parts';

function roads(kinds: string[], color: string, widths: Record<number, number>): LayerSpecification {
  return {
    id: `${kinds.join('-')}-roads`,
    type: 'line',
    ...drawing('roads'),
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': byZoom(widths) },
  };
}

/** From the bottom up. */
export const GROUND_LAYERS: LayerSpecification[] = [
  { id: 'background', type: 'background', paint: { 'background-color': mapColors.surroundings } },
  { id: 'land', type: 'fill', ...drawing('districts'), paint: { 'fill-color': mapColors.land } },
  {
    id: 'parks',
    type: 'fill',
    ...drawing('parks'),
    paint: { 'fill-color': ['match', ['get', 'kind'], 'park', mapColors.park, mapColors.forest] },
  },
  { id: 'water', type: 'fill', ...drawing('water'), paint: { 'fill-color': mapColors.water } },

  roads(['tunnel'], mapColors.streetEdge, { 10: 0.4, 14: 2, 17: 8 }),
  roads(['minor'], mapColors.street, { 13: 0.8, 15: 2.5, 17: 8 }),
  roads(['secondary', 'tertiary'], mapColors.street, { 11: 0.8, 14: 4, 17: 18 }),
  roads(['primary'], mapColors.street, { 10: 1, 14: 7, 17: 28 }),
  roads(['motorway', 'trunk'], mapColors.highway, { 8: 0.6, 14: 4, 17: 18 }),
  {
    id: 'subway',
    type: 'line',
    ...drawing('subway'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-opacity': 0.4,
      'line-width': byZoom({ 11: 1, 15: 2 }),
    },
  },

  {
    id: 'surroundings',
    type: 'fill',
    ...drawing('surroundings'),
    // Opaque from afar, where the straight edge of the data would show.
    paint: { 'fill-color': mapColors.surroundings, 'fill-opacity': byZoom({ 11: 1, 13: 0.7 }) },
  },
  {
    id: 'neighbourhood-borders',
    type: 'line',
    ...drawing('neighbourhoods'),
    paint: { 'line-color': mapColors.border, 'line-opacity': 0.3 },
  },
  {
    id: 'district-borders',
    type: 'line',
    ...drawing('districts'),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': mapColors.border, 'line-width': byZoom({ 8: 0.5, 14: 1.5 }) },
  },
];
