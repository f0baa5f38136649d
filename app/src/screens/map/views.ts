import type { District } from '@naranhi/domain/places/districts';
import type { Place } from '@naranhi/domain/places/gazetteer';
import { type Bounds, boundsAround, type Circle } from '@naranhi/domain/places/geography';
import { boundsOf } from '@naranhi/domain/places/locate';

import { gazetteer } from '../../config/seoul';

/** From Gimpo Airport to Godeok, with room for half a pin on either side. */
const BUILT_UP_SEOUL: Bounds = { south: 37.43, north: 37.69, west: 126.78, east: 127.2 };

const AROUND_A_PLACE_KM = 1;
const MARGIN_AROUND_A_CLUSTER = 1.4;

export function viewOfDistrict(district?: District): Bounds {
  const border = gazetteer.borders.find((border) => border.district === district);
  return border ? boundsOf(border) : BUILT_UP_SEOUL;
}

export function viewOfPlace(place: Place): Bounds {
  return place.kind === 'district'
    ? viewOfDistrict(place.district)
    : boundsAround(place, AROUND_A_PLACE_KM);
}

export function viewOfCluster(circle: Circle): Bounds {
  return boundsAround(circle, circle.radiusKm * MARGIN_AROUND_A_CLUSTER);
}
