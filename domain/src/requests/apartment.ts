import { z } from 'zod';

import { refuseWhen } from '../api/validation';
import { positiveWon } from '../common/money';
import { maskedText } from '../common/text';
import { day } from '../common/time';
import { district } from '../places/districts';
import { isInSeoul } from '../places/geography';

export const METHODS = ['sale', 'jeonse', 'monthly'] as const;
export type Method = (typeof METHODS)[number];

export const complexName = maskedText(60);
/** Exclusive area (전용), not the supply area that 평 figures usually mean. */
export const areaM2 = z.number().min(10).max(400);
export const floor = z.int().min(-5).max(130);
export const radiusKm = z.number().min(0.1).max(30);

const aptFields = z
  .object({
    /** For a seeker, the name of the place at the centre of the search. */
    complexName: complexName.default(''),
    address: maskedText(120).optional(),
    district: district.optional(),
    lat: z.number(),
    lng: z.number(),
    radiusKm: radiusKm.optional(),
    /** Exact for a seller, a minimum for a seeker. */
    areaM2,
    floor: floor.optional(),
    method: z.enum(METHODS),
    /** On monthly rent, the range is the deposit's. */
    priceMin: positiveWon,
    priceMax: positiveWon,
    depositKrw: positiveWon.optional(),
    /** The asking rent, or the most that a seeker will pay. */
    monthlyRentKrw: positiveWon.optional(),
    moveInDate: day,
  })
  .check(
    refuseWhen((apt) => !isInSeoul(apt), 'lat', 'outside_seoul'),
    refuseWhen((apt) => apt.priceMin > apt.priceMax, 'priceMin', 'price_order'),
    refuseWhen((apt) => apt.method === 'monthly' && !apt.depositKrw, 'depositKrw', 'required'),
    refuseWhen(
      (apt) => apt.method === 'monthly' && !apt.monthlyRentKrw,
      'monthlyRentKrw',
      'required',
    ),
    refuseWhen(
      (apt) => apt.method !== 'monthly' && apt.monthlyRentKrw !== undefined,
      'monthlyRentKrw',
      'not_applicable',
    ),
    refuseWhen(
      ({ depositKrw, priceMin, priceMax }) =>
        depositKrw !== undefined && (depositKrw < priceMin || depositKrw > priceMax),
      'depositKrw',
      'deposit_outside_range',
    ),
  );
export type AptFields = z.output<typeof aptFields>;

export const sellFields = aptFields.check(
  refuseWhen((apt) => apt.complexName === '', 'complexName', 'required'),
  refuseWhen((apt) => apt.priceMin < apt.priceMax, 'priceMax', 'one_asking_price'),
);

export const findFields = aptFields.check(
  refuseWhen((apt) => apt.radiusKm === undefined, 'radiusKm', 'required'),
);
