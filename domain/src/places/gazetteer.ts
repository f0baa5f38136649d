import type { District } from './districts';
import type { Point } from './geography';

export interface Place extends Point {
  kind: 'district' | 'neighbourhood' | 'station' | 'complex';
  name: string;
  nameEn?: string;
  /** All of its names, as `searchKeyOf` joins them. */
  searchKey: string;
  district: District;
  /** The neighbourhood (동) that it is, or lies in. */
  dong?: string;
  address: string;
  households?: number;
}

/** A closed line of `[lng, lat]` corners. */
export type Ring = [number, number][];

export interface Border {
  district: District;
  /** Its outlines and their holes, in any order. */
  rings: Ring[];
}

/** The list of Seoul's places that `npm run seoul` makes and the app bundles. */
export interface Gazetteer {
  isSample: boolean;
  /** Districts, neighbourhoods and stations, then complexes from the largest down. */
  places: Place[];
  borders: Border[];
}
