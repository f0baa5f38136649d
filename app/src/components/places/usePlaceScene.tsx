import { boundsAround, type Point, SEOUL_BOUNDS } from '@naranhi/domain/places/geography';
import { useMemo } from 'react';

import type { MapViewProps } from '../../device/MapView';
import { useWords } from '../../i18n/words';
import { PlacePin } from '../map/Pins';

const AROUND_A_HOME_KM = 0.4;
const MARGIN_AROUND_A_RADIUS = 1.15;

type Scene = Pick<MapViewProps, 'focus' | 'markers' | 'circle'>;

/** What a map shows of a home, or of a seeker's circle. With no place, it shows all Seoul. */
export function usePlaceScene(place: Point | null, radiusKm?: number): Scene {
  const { t } = useWords();
  const { lat, lng } = place ?? {};

  return useMemo(() => {
    if (lat === undefined || lng === undefined) return { focus: SEOUL_BOUNDS, markers: [] };
    const point = { lat, lng };
    const pin = { ...point, id: 'place', label: t('places.pin') };
    if (radiusKm === undefined) {
      return {
        focus: boundsAround(point, AROUND_A_HOME_KM),
        markers: [{ ...pin, view: <PlacePin icon="home-city" /> }],
      };
    }
    return {
      focus: boundsAround(point, radiusKm * MARGIN_AROUND_A_RADIUS),
      markers: [{ ...pin, view: <PlacePin icon="magnify" /> }],
      circle: { ...point, radiusKm },
    };
  }, [lat, lng, radiusKm, t]);
}
