import type { OfferTerms } from '@naranhi/domain/offers/offer';
import type { AptFields } from '@naranhi/domain/requests/apartment';
import type { PhoneFields } from '@naranhi/domain/requests/phone';
import type { Category, RequestTerms } from '@naranhi/domain/requests/request';

import type { IconName } from '../components/ui/Icon';
import type { Words } from '../i18n/words';
import { dotted } from './dotted';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  apt_sell: 'home-export-outline',
  apt_find: 'home-search-outline',
  phone: 'cellphone',
  internet: 'wifi',
  moving: 'truck-outline',
};

/** A request in a card's worth of words. Only apartments have a price. */
interface RequestDescription {
  icon: IconName;
  title: string;
  detail: string;
  price?: string;
}

export function describeRequest(terms: RequestTerms, words: Words): RequestDescription {
  const { t } = words;
  const icon = CATEGORY_ICONS[terms.category];
  switch (terms.category) {
    case 'apt_sell':
      return { icon, ...describeHome(terms.aptFields, words) };
    case 'apt_find':
      return { icon, ...describeSearch(terms.aptFields, words) };
    case 'phone':
      return { icon, ...describePhone(terms.phoneFields, words) };
    case 'internet':
    case 'moving': {
      const title = t(`market.titles.${terms.category}`, {
        date: words.longDay(terms.serviceDate),
      });
      return { icon, title, detail: terms.notes };
    }
  }
}

type Wording = Omit<RequestDescription, 'icon'>;

function describeHome(apt: AptFields, words: Words): Wording {
  const { t } = words;
  return {
    title: apt.complexName,
    detail: dotted(
      t(`market.methods.${apt.method}`),
      t('market.area', { area: apt.areaM2 }),
      apt.district && words.district(apt.district),
    ),
    price: describePrice({ priceKrw: apt.priceMax, monthlyRentKrw: apt.monthlyRentKrw }, words),
  };
}

function describeSearch(apt: AptFields, words: Words): Wording {
  const { t } = words;
  const place = apt.complexName || (apt.district && words.district(apt.district));
  const most = describePrice({ priceKrw: apt.priceMax, monthlyRentKrw: apt.monthlyRentKrw }, words);
  return {
    title: place ? t('market.titles.apt_find', { place }) : t('market.categories.apt_find'),
    detail: dotted(
      t(`market.methods.${apt.method}`),
      t('market.leastArea', { area: apt.areaM2 }),
      t('market.radius', { km: apt.radiusKm }),
    ),
    price: t('market.upTo', { amount: most }),
  };
}

function describePhone(phone: PhoneFields, { t }: Words): Wording {
  const carrier = phone.currentCarrier && t(`market.carriers.${phone.currentCarrier}`);
  return {
    title: dotted(phone.model, describeCapacity(phone.capacityGb)),
    detail: t(`market.subscriptionWith.${phone.subscription}`, { carrier }),
  };
}

export function describeCapacity(gigabytes: number): string {
  return gigabytes === 1024 ? '1 TB' : `${gigabytes} GB`;
}

/** A price, or on monthly rent "deposit / rent". */
export function describePrice(
  { priceKrw, monthlyRentKrw }: Pick<OfferTerms, 'priceKrw' | 'monthlyRentKrw'>,
  { won }: Words,
): string {
  return monthlyRentKrw === undefined ? won(priceKrw) : `${won(priceKrw)} / ${won(monthlyRentKrw)}`;
}
