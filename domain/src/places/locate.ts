import type { District } from './districts';
import type { Border, Place, Ring } from './gazetteer';
import { type Bounds, distanceKm, type Point } from './geography';

/** Null outside Seoul. */
export function districtAt(borders: Border[], point: Point): District | null {
  // A line from a point inside a shape crosses its edges an odd number of times.
  const holdsPoint = ({ rings }: Border): boolean =>
    rings.reduce((sum, ring) => sum + crossingsEastOf(point, ring), 0) % 2 === 1;
  return borders.find(holdsPoint)?.district ?? null;
}

function crossingsEastOf({ lat, lng }: Point, ring: Ring): number {
  return ring.filter(([fromLng, fromLat], index) => {
    const [toLng, toLat] = ring[index + 1] ?? [fromLng, fromLat];
    const spansLatitude = lat >= Math.min(fromLat, toLat) && lat < Math.max(fromLat, toLat);
    const share = (lat - fromLat) / (toLat - fromLat);
    return spansLatitude && lng < fromLng + share * (toLng - fromLng);
  }).length;
}

/** Of two equally near, the earlier. */
export function nearest(places: Place[], point: Point): Place | undefined {
  let best: Place | undefined;
  for (const place of places) {
    if (!best || distanceKm(point, place) < distanceKm(point, best)) best = place;
  }
  return best;
}

export function boundsOf({ rings }: Border): Bounds {
  const lngs = rings.flat().map(([lng]) => lng);
  const lats = rings.flat().map(([, lat]) => lat);
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
}
