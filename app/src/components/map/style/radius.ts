import type {
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { type Circle, KM_PER_DEGREE } from '@naranhi/domain/places/geography';

import { mapColors } from '../../../theme/mapColors';

const CORNERS = 72;

export const RADIUS_SOURCE = 'radius';

export const RADIUS_LAYERS: (FillLayerSpecification | LineLayerSpecification)[] = [
  {
    id: 'radius-area',
    type: 'fill',
    source: RADIUS_SOURCE,
    paint: { 'fill-color': mapColors.halo },
  },
  {
    id: 'radius-edge',
    type: 'line',
    source: RADIUS_SOURCE,
    paint: { 'line-color': mapColors.haloEdge, 'line-width': 1.5 },
  },
];

/** The data of the radius source: the circle as a polygon, or nothing. */
export function radiusShape(circle?: Circle): GeoJSON.GeoJSON {
  if (!circle) return { type: 'FeatureCollection', features: [] };
  const ring = Array.from({ length: CORNERS + 1 }, (_, corner) => {
    const angle = ((corner % CORNERS) / CORNERS) * 2 * Math.PI;
    return [
      circle.lng + (Math.cos(angle) * circle.radiusKm) / KM_PER_DEGREE.lng,
      circle.lat + (Math.sin(angle) * circle.radiusKm) / KM_PER_DEGREE.lat,
    ];
  });
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}
