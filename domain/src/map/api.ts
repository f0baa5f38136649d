import type { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { refuseWhen } from '../api/validation';
import { browseFilters, latitude, longitude } from '../requests/browse';
import { pins } from './pins';

const pinsQuery = browseFilters
  .safeExtend({ south: latitude, north: latitude, west: longitude, east: longitude })
  .check(
    refuseWhen(({ south, north }) => south >= north, 'north', 'invalid_value'),
    refuseWhen(({ west, east }) => west >= east, 'east', 'invalid_value'),
  );
export type PinsQuery = z.output<typeof pinsQuery>;

export const mapApi = {
  pins: {
    method: 'get',
    path: '/map/pins',
    summary: 'Place the open apartment requests in an area, as pins and clusters',
    access: ['consumer', 'agent'],
    query: pinsQuery,
    reply: pins,
  },
} as const satisfies Endpoints;
