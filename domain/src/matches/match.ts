import { z } from 'zod';

import { won } from '../common/money';
import { daysBetween } from '../common/time';
import { distanceKm } from '../places/geography';
import type { AptFields } from '../requests/apartment';
import { listedRequest } from '../requests/request';

/** By how much a home clears each of a seeker's conditions. */
const fit = z.object({
  /** From the centre of the search. */
  distanceM: z.int(),
  /** Below the top of the price range. */
  underBudgetKrw: won,
  /** Null unless it is monthly rent. */
  underRentKrw: won.nullable(),
  extraAreaM2: z.number(),
  /** How long it is available before the move-in date. */
  daysEarly: z.int(),
});
export type Fit = z.output<typeof fit>;

export const match = listedRequest.and(z.object({ fit }));
export type Match = z.output<typeof match>;

export function fitOf(home: AptFields, wanted: AptFields): Fit {
  const { monthlyRentKrw: rent } = home;
  const { monthlyRentKrw: mostRent } = wanted;
  return {
    distanceM: Math.round(distanceKm(home, wanted) * 1000),
    underBudgetKrw: wanted.priceMax - home.priceMax,
    underRentKrw: rent && mostRent ? mostRent - rent : null,
    extraAreaM2: Number((home.areaM2 - wanted.areaM2).toFixed(2)),
    daysEarly: daysBetween(home.moveInDate, wanted.moveInDate),
  };
}
