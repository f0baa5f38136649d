import type { AptFields } from '../requests/apartment';
import type { Gazetteer, Place } from './gazetteer';
import { distanceKm, type Point } from './geography';
import { districtAt, nearest } from './locate';

const COMPLEX_REACH_KM = 0.2;

export type PickedPlace = Pick<AptFields, 'complexName' | 'address' | 'district' | 'lat' | 'lng'>;

export function pickPlace({ name, address, district, lat, lng }: Place): PickedPlace {
  return { complexName: name, address, district, lat, lng };
}

/** The nearest complex within 200 m, or else the point itself with no name. Null outside Seoul. */
export function pickHomeAt(gazetteer: Gazetteer, point: Point): PickedPlace | null {
  const inReach = gazetteer.places.filter(
    (place) => place.kind === 'complex' && distanceKm(point, place) <= COMPLEX_REACH_KM,
  );
  const complex = nearest(inReach, point);
  return complex ? pickPlace(complex) : pinAt(gazetteer, point, '');
}

/** The point itself, named after the neighbourhood nearby. Null outside Seoul. */
export function pickCentreAt(gazetteer: Gazetteer, point: Point): PickedPlace | null {
  const pinned = pinAt(gazetteer, point, '');
  if (!pinned) return null;
  const local = gazetteer.places.filter(
    ({ district, dong }) => district === pinned.district && dong,
  );
  return { ...pinned, complexName: nearest(local, point)?.dong ?? '' };
}

/** The point itself, under a name of the user's own. Null outside Seoul. */
export function pinAt(gazetteer: Gazetteer, point: Point, name: string): PickedPlace | null {
  const district = districtAt(gazetteer.borders, point);
  const area = gazetteer.places.find(
    (place) => place.kind === 'district' && place.name === district,
  );
  return area ? pickPlace({ ...area, name, lat: point.lat, lng: point.lng }) : null;
}

export function isListed({ places }: Gazetteer, picked: PickedPlace): boolean {
  return places.some(
    ({ name, lat, lng }) => name === picked.complexName && lat === picked.lat && lng === picked.lng,
  );
}
