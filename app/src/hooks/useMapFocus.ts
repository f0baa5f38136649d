import {
  type Bounds,
  boundsAround,
  type Point,
  SEOUL_BOUNDS,
} from '@naranhi/domain/places/geography';
import { districtAt } from '@naranhi/domain/places/locate';
import { useEffect, useState } from 'react';

import { device } from '../config/runtime';
import { gazetteer } from '../config/seoul';

const AROUND_A_POINT_KM = 0.8;

interface MapFocus {
  focus: Bounds;
  lookAt(point: Point): void;
  /** False if the location is denied, unavailable or outside Seoul. */
  lookAtDevice(): Promise<boolean>;
}

/**
 * Lets a map look away from its `subject` until that changes. While the subject is all of Seoul, it
 * looks at the device's location, which goes no further than this hook.
 */
export function useMapFocus(subject: Bounds): MapFocus {
  const [glance, setGlance] = useState<{ from: Bounds; at: Bounds }>();

  useEffect(() => {
    if (subject !== SEOUL_BOUNDS) return;
    void locateInSeoul().then((point) => {
      if (!point) return;
      // A slow answer must not pull the map away from where the user has since sent it.
      setGlance((since) => since ?? { from: subject, at: boundsAround(point, AROUND_A_POINT_KM) });
    });
  }, [subject]);

  function lookAt(point: Point): void {
    setGlance({ from: subject, at: boundsAround(point, AROUND_A_POINT_KM) });
  }

  return {
    focus: glance?.from === subject ? glance.at : subject,
    lookAt,
    async lookAtDevice() {
      const point = await locateInSeoul();
      if (point) lookAt(point);
      return point !== null;
    },
  };
}

async function locateInSeoul(): Promise<Point | null> {
  const point = await device().location.current();
  return point && districtAt(gazetteer.borders, point) ? point : null;
}
