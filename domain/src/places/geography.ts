export interface Point {
  lat: number;
  lng: number;
}

export interface Circle extends Point {
  radiusKm: number;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const SEOUL_BOUNDS: Bounds = { south: 37.41, north: 37.72, west: 126.74, east: 127.2 };

/** Seoul is small enough to treat as flat. The `listings` table uses the same factors. */
export const KM_PER_DEGREE = { lat: 111.195, lng: 88.16 };

export function isInSeoul(point: Point): boolean {
  return isWithin(SEOUL_BOUNDS, point);
}

export function isWithin({ south, north, west, east }: Bounds, { lat, lng }: Point): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function toKilometres({ lat, lng }: Point): { x: number; y: number } {
  return { x: lng * KM_PER_DEGREE.lng, y: lat * KM_PER_DEGREE.lat };
}

export function distanceKm(from: Point, to: Point): number {
  const start = toKilometres(from);
  const end = toKilometres(to);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The smallest bounds that hold a circle. */
export function boundsAround({ lat, lng }: Point, radiusKm: number): Bounds {
  const up = radiusKm / KM_PER_DEGREE.lat;
  const across = radiusKm / KM_PER_DEGREE.lng;
  return { south: lat - up, north: lat + up, west: lng - across, east: lng + across };
}

/** Five decimals of a degree are about a metre. */
export function toNearestMetre(degrees: number): number {
  return Number(degrees.toFixed(5));
}
