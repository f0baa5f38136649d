import { z } from 'zod';

import { pageQuery } from '../api/page';
import { refuseWhen } from '../api/validation';
import { won } from '../common/money';
import { text } from '../common/text';
import { district } from '../places/districts';
import { METHODS, radiusKm } from './apartment';
import { CAPACITIES_GB, SUBSCRIPTIONS } from './phone';
import { CATEGORIES } from './request';

export const latitude = z.coerce.number().min(-90).max(90);
export const longitude = z.coerce.number().min(-180).max(180);

export const browseFilters = z
  .object({
    category: z.enum(CATEGORIES),
    district,
    lat: latitude,
    lng: longitude,
    radiusKm: z.coerce.number().pipe(radiusKm),
    method: z.enum(METHODS),
    /** Finds the requests whose price range overlaps this one. */
    priceMin: z.coerce.number().pipe(won),
    priceMax: z.coerce.number().pipe(won),
    model: text(60),
    capacityGb: z.coerce.number().pipe(z.literal(CAPACITIES_GB)),
    subscription: z.enum(SUBSCRIPTIONS),
  })
  .partial()
  .check(
    refuseWhen(
      ({ priceMin = 0, priceMax = Infinity }) => priceMin > priceMax,
      'priceMin',
      'price_order',
    ),
    refuseWhen(
      (filters) => {
        const given = [filters.lat, filters.lng, filters.radiusKm].map((it) => it !== undefined);
        return given.includes(true) && given.includes(false);
      },
      'radiusKm',
      'incomplete_circle',
    ),
  );
export type BrowseFilters = z.output<typeof browseFilters>;

export const browseQuery = browseFilters.safeExtend(pageQuery.shape);
export type BrowseQuery = z.output<typeof browseQuery>;
