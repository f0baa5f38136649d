import type { BrowseFilters } from '@naranhi/domain/requests/browse';

import type { Words } from '../i18n/words';
import { describeCapacity } from './describeRequest';

/** A few words for each filter in use. */
export function describeFilters(
  filters: BrowseFilters,
  words: Words,
): { name: string; label: string }[] {
  const { t, won } = words;
  const { category, district, method, priceMin, priceMax, capacityGb, subscription } = filters;
  const labels = {
    category: category && t(category === 'apt_sell' ? 'browse.offeredFlats' : 'browse.wantedFlats'),
    district: district && words.district(district),
    method: method && t(`market.methods.${method}`),
    priceMin: priceMin !== undefined && t('browse.from', { amount: won(priceMin) }),
    priceMax: priceMax !== undefined && t('market.upTo', { amount: won(priceMax) }),
    model: filters.model,
    capacityGb: capacityGb && describeCapacity(capacityGb),
    subscription: subscription && t(`market.subscriptions.${subscription}`),
  };
  return Object.entries(labels).flatMap(([name, label]) => (label ? [{ name, label }] : []));
}
