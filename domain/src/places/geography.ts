export interface Point {
  lat: number;
  lng: number;
}

export const SEOUL_BOUNDS = { south: 37.41, north: 37.72, west: 126.74, east: 127.2 };

export function isInSeoul({ lat, lng }: Point): boolean {
  const { south, north, west, east } = SEOUL_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Seoul is small enough to treat as flat. The `requests.spot` column uses the same factors. */
export function toKilometres({ lat, lng }: Point): { x: number; y: number } {
  return { x: lng * 88.16, y: lat * 111.195 };
}

export function distanceKm(from: Point, to: Point): number {
  const start = toKilometres(from);
  const end = toKilometres(to);
  return Math.hypot(end.x - start.x, end.y - start.y);
}
