import fc from 'fast-check';
import { expect, test } from 'vitest';

import { gridOver, joinOverlapping } from '../../src/map/clustering';
import { boundsAround, SEOUL_BOUNDS } from '../../src/places/geography';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({ lat: between(37.41, 37.72), lng: between(126.74, 127.2) });
const anyArea = fc.tuple(anyPoint, between(0.001, 500)).map((circle) => boundsAround(...circle));

const clusterAt = ({ lat, lng }, count = 1) => ({
  lat,
  lng,
  count,
  hasMore: false,
  bounds: { south: lat, north: lat, west: lng, east: lng },
});
const anyClusters = fc.array(
  anyPoint.map((point) => clusterAt(point)),
  { maxLength: 64, size: 'max' },
);
const grid = gridOver(SEOUL_BOUNDS);

test('any area has at most 64 cells, which bounds the reply however many requests there are', () => {
  fc.assert(
    fc.property(anyArea, (area) => {
      expect(gridOver(area).cells.length).toBeLessThanOrEqual(64);
    }),
  );
});

test('a slight pan keeps the same grid', () => {
  const before = gridOver(boundsAround({ lat: 37.5, lng: 127 }, 3));

  expect(gridOver(boundsAround({ lat: 37.5001, lng: 127.0001 }, 3))).toEqual(before);
});

test('a joined cluster stands nearer to its larger part', () => {
  const parts = [clusterAt({ lat: 37.5, lng: 127 }, 3), clusterAt({ lat: 37.5, lng: 127.004 })];

  expect(joinOverlapping(parts, grid)).toMatchObject([
    { count: 4, lng: expect.closeTo(127.001, 6), bounds: { west: 127, east: 127.004 } },
  ]);
});

test('joining loses no request', () => {
  fc.assert(
    fc.property(anyClusters, (clusters) => {
      const total = joinOverlapping(clusters, grid).reduce((sum, { count }) => sum + count, 0);
      expect(total).toBe(clusters.length);
    }),
  );
});

test('joining leaves nothing that overlaps', () => {
  fc.assert(
    fc.property(anyClusters, (clusters) => {
      const joined = joinOverlapping(clusters, grid);
      expect(joinOverlapping(joined, grid)).toEqual(joined);
    }),
  );
});
