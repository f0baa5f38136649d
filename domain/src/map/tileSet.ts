/** What the tile build writes and the map's style reads. Paths are inside the bundled map folder. */
export const TILE_SET = {
  tiles: 'tiles/{z}/{x}/{y}.pbf',
  glyphs: 'glyphs/{fontstack}/{range}.pbf',
  font: 'NotoSans',
  minZoom: 7,
  /** Closer views enlarge these tiles. */
  maxZoom: 14,
};

export type TileLayer =
  | 'districts'
  | 'neighbourhoods'
  | 'surroundings'
  | 'water'
  | 'parks'
  | 'roads'
  | 'subway'
  | 'stations'
  | 'complexes'
  | 'districtNames'
  | 'neighbourhoodNames'
  | 'parkNames';
