import { MINUTE, SECOND } from '@naranhi/domain/common/time';
import type { Point } from '@naranhi/domain/places/geography';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

export interface Location {
  /** Asks for permission the first time. Null if that is denied or no position can be had. */
  current(): Promise<Point | null>;
}

// It only centres a map, so a rough and recent position will do.
const ROUGHLY = { enableHighAccuracy: false, maximumAge: 10 * MINUTE, timeout: 15 * SECOND };

// Left to itself, the library asks Android each time for a precise position, which the app never has.
async function askAndroid(): Promise<boolean> {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  const answer = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
  return answer === 'granted';
}

export const location: Location = {
  async current() {
    if (Platform.OS === 'android' && !(await askAndroid())) return null;
    return new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        ROUGHLY,
      );
    });
  },
};
