import type { Cluster, Pin } from '@naranhi/domain/map/pins';
import { toNearestMetre } from '@naranhi/domain/places/geography';
import type { ApartmentTerms } from '@naranhi/domain/requests/request';

export function pinView(id: string, { category, aptFields }: ApartmentTerms): Pin {
  const { lat, lng, method, priceMax, monthlyRentKrw } = aptFields;
  return { id, category, lat, lng, method, priceKrw: priceMax, monthlyRentKrw };
}

export function clusterView({ count, hasMore, lat, lng, bounds }: Cluster): Cluster {
  return {
    count,
    hasMore,
    lat: toNearestMetre(lat),
    lng: toNearestMetre(lng),
    bounds: {
      south: toNearestMetre(bounds.south),
      north: toNearestMetre(bounds.north),
      west: toNearestMetre(bounds.west),
      east: toNearestMetre(bounds.east),
    },
  };
}
