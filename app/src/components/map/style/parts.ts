import type { TileLayer } from '@naranhi/domain/map/tileSet';

export const SOURCE = 'seoul';

export function drawing(layer: TileLayer): { source: string; 'source-layer': TileLayer } {
  return { source: SOURCE, 'source-layer': layer };
}

type ByZoom = ['interpolate', ['linear'], ['zoom'], ...number[]];

/** A value that slides between its sizes at whole zoom levels: `byZoom({ 10: 1, 14: 4 })`. */
export function byZoom(values: Record<number, number>): ByZoom {
  const stops = Object.entries(values).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}
