import { type Bounds, type Circle, distanceKm, KM_PER_DEGREE } from '../places/geography';
import type { Cluster } from './pins';

/** Along the longer side of the map, which makes a cell about as wide as a pin. */
const CELLS = 7;
const SMALLEST_CELL_KM = 0.01;

/** The smallest radius that Browse searches. */
export const SPOT_RADIUS_KM = 0.1;

/** Cells are counted from the equator and from Greenwich, so panning does not move them. */
interface Grid {
  /** In degrees. */
  cellSize: { lat: number; lng: number };
  /** Those that the visible area touches. */
  cells: Bounds[];
}

export function gridOver({ south, north, west, east }: Bounds): Grid {
  const sideKm = Math.max((north - south) * KM_PER_DEGREE.lat, (east - west) * KM_PER_DEGREE.lng);
  const cellKm = nextStepUp(Math.max(sideKm / CELLS, SMALLEST_CELL_KM));
  const cellSize = { lat: cellKm / KM_PER_DEGREE.lat, lng: cellKm / KM_PER_DEGREE.lng };
  const rows = stripsOver(south, north, cellSize.lat);
  const columns = stripsOver(west, east, cellSize.lng);
  const cells = rows.flatMap(([south, north]) =>
    columns.map(([west, east]) => ({ south, north, west, east })),
  );
  return { cellSize, cells };
}

function stripsOver(from: number, to: number, size: number): [number, number][] {
  const first = Math.floor(from / size);
  const length = Math.ceil(to / size) - first;
  return Array.from({ length }, (_, step) => [(first + step) * size, (first + step + 1) * size]);
}

/** Sizes come in two steps to a zoom level, so a slight zoom leaves the clusters as they are. */
function nextStepUp(size: number): number {
  return 2 ** (Math.ceil(Math.log2(size) * 2) / 2);
}

/** Joins the clusters of neighbouring cells wherever their markers would cover each other. */
export function joinOverlapping<Group extends Cluster>(
  groups: Group[],
  { cellSize }: Grid,
): Group[] {
  // A marker is wider than it is tall.
  const overlap = (one: Cluster, other: Cluster): boolean =>
    Math.abs(one.lng - other.lng) < cellSize.lng * 0.7 &&
    Math.abs(one.lat - other.lat) < cellSize.lat * 0.5;

  function add(placed: Group[], group: Group): Group[] {
    const covered = placed.find((other) => overlap(group, other));
    if (!covered) return [...placed, group];
    // The joined cluster stands somewhere new, where it may cover another.
    const others = placed.filter((other) => other !== covered);
    return add(others, join(covered, group));
  }
  return groups.reduce(add, []);
}

function join<Group extends Cluster>(one: Group, other: Cluster): Group {
  const count = one.count + other.count;
  return {
    ...one,
    count,
    hasMore: one.hasMore || other.hasMore,
    lat: (one.lat * one.count + other.lat * other.count) / count,
    lng: (one.lng * one.count + other.lng * other.count) / count,
    bounds: {
      south: Math.min(one.bounds.south, other.bounds.south),
      north: Math.max(one.bounds.north, other.bounds.north),
      west: Math.min(one.bounds.west, other.bounds.west),
      east: Math.max(one.bounds.east, other.bounds.east),
    },
  };
}

/** The smallest circle around a cluster's bounds. */
export function circleAround({ bounds: { south, north, west, east } }: Cluster): Circle {
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { ...centre, radiusKm: distanceKm(centre, { lat: north, lng: east }) };
}

/** Too tight for zooming to part, and well within what a search of `SPOT_RADIUS_KM` finds. */
export function isOneSpot({ radiusKm }: Circle): boolean {
  return radiusKm < SPOT_RADIUS_KM * 0.8;
}
