import { isApartment, type RequestTerms } from './request';

const LEAST_USUAL_PRICE_KRW = 1_000_000;
const LEAST_USUAL_RENT_KRW = 10_000;

/** People quote homes in 만원, so `1000/70` stands for ₩10,000,000 and ₩700,000 a month. */
export function amountLackingUnit(terms: RequestTerms): number | undefined {
  if (!isApartment(terms)) return undefined;
  const { priceMax, depositKrw = priceMax, monthlyRentKrw = Infinity } = terms.aptFields;
  const price = [priceMax, depositKrw].find((amount) => amount < LEAST_USUAL_PRICE_KRW);
  return price ?? (monthlyRentKrw < LEAST_USUAL_RENT_KRW ? monthlyRentKrw : undefined);
}
