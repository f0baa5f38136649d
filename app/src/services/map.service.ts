import { mapApi, type PinsQuery } from '@naranhi/domain/map/api';
import type { Pins } from '@naranhi/domain/map/pins';

import { call } from '../api/client';

export function fetchPins(query: Partial<PinsQuery>): Promise<Pins> {
  return call(mapApi.pins, { query });
}
