import { MINUTE, SECOND } from '@naranhi/domain/common/time';
import type { Point } from '@naranhi/domain/places/geography';
import Geolocation from '@react-native-community/geolocation';

export interface Location {
  /** Asks for permission the first time. Null if that is denied or no position can be had. */
  current(): Promise<Point | null>;
}

// It only centres a map, so a rough and recent position will do.
const ROUGHLY = { enableHighAccuracy: false, maximumAge: 10 * MINUTE, timeout: 15 * SECOND };

export const location: Location = {
  current: () =>
    new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        ROUGHLY,
      );
    }),
};
