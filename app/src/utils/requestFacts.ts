import type { AptFields } from '@naranhi/domain/requests/apartment';
import type { Carrier, PhoneFields } from '@naranhi/domain/requests/phone';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import type { Words } from '../i18n/words';
import { describeCapacity } from './describeRequest';

/** A term that the request leaves open has no value. */
type Fact = [label: string, value: string | undefined];

export function requestFacts(request: RequestTerms, words: Words): Fact[] {
  const { t, weekday } = words;
  switch (request.category) {
    case 'apt_sell':
      return [...homeFacts(request.aptFields, words), audience(request.directVisible, words)];
    case 'apt_find':
      return [...searchFacts(request.aptFields, words), audience(request.directVisible, words)];
    case 'phone':
      return phoneFacts(request.phoneFields, words);
    case 'internet':
    case 'moving':
      return [[t(`requests.dates.${request.category}`), weekday(request.serviceDate)]];
  }
}

function homeFacts(apt: AptFields, { t, won, weekday, district }: Words): Fact[] {
  return [
    [t('requests.complex'), apt.complexName],
    [t('requests.address'), apt.address || ifGiven(apt.district, district)],
    [t('requests.areas.apt_sell'), t('market.area', { area: apt.areaM2 })],
    [t('requests.floor'), ifGiven(apt.floor, (floor) => t('requests.floorNumber', { floor }))],
    [t('requests.method'), t(`market.methods.${apt.method}`)],
    [t(`requests.askingPrices.${apt.method}`), won(apt.priceMax)],
    [t('requests.rent'), ifGiven(apt.monthlyRentKrw, won)],
    [t('requests.dates.apt_sell'), weekday(apt.moveInDate)],
  ];
}

function searchFacts(apt: AptFields, { t, won, weekday, district }: Words): Fact[] {
  return [
    [t('requests.centre'), apt.complexName || ifGiven(apt.district, district)],
    [t('requests.radius'), t('requests.kilometres', { km: apt.radiusKm })],
    [t('requests.areas.apt_find'), t('market.area', { area: apt.areaM2 })],
    [t('requests.method'), t(`market.methods.${apt.method}`)],
    [t(`requests.lowestPrices.${apt.method}`), won(apt.priceMin)],
    [t(`requests.highestPrices.${apt.method}`), won(apt.priceMax)],
    [t('requests.preferredDeposit'), ifGiven(apt.depositKrw, won)],
    [t('requests.highestRent'), ifGiven(apt.monthlyRentKrw, won)],
    [t('requests.dates.apt_find'), weekday(apt.moveInDate)],
  ];
}

function audience(directVisible: boolean, { t }: Words): Fact {
  return [t('requests.audience'), t(directVisible ? 'requests.anyone' : 'requests.agentsOnly')];
}

function phoneFacts(phone: PhoneFields, { t }: Words): Fact[] {
  const nameOf = (carrier: Carrier): string => t(`market.carriers.${carrier}`);
  return [
    [t('requests.model'), phone.model],
    [t('requests.capacity'), describeCapacity(phone.capacityGb)],
    [t('requests.subscription'), t(`market.subscriptions.${phone.subscription}`)],
    [t('requests.currentCarrier'), ifGiven(phone.currentCarrier, nameOf)],
    [t('requests.preferredCarrier'), ifGiven(phone.preferredCarrier, nameOf)],
  ];
}

function ifGiven<Term>(term: Term | undefined, word: (term: Term) => string): string | undefined {
  return term === undefined ? undefined : word(term);
}
