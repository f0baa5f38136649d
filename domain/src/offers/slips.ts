import { isApartment, type RequestTerms } from '../requests/request';
import type { TypedTerms } from './terms';

const LEAST_USUAL_KRW = 1000;
/** Wide enough for any haggling, and narrow enough to catch one zero too many or too few. */
const FAR_FROM_ASKED = 5;

/**
 * An amount that is probably mistyped. The trade quotes in 만원 and 억, so `35` is typed for
 * ₩350,000, and that offer would come first in every comparison. It is allowed once it is confirmed.
 */
export function likelySlip(terms: TypedTerms, request: RequestTerms): number | undefined {
  const { priceKrw, monthlyRentKrw, monthlyFeeKrw, requiredPlan, addOns } = terms;
  if (isApartment(request)) {
    const { priceMin, priceMax, monthlyRentKrw: askedRent } = request.aptFields;
    if (isFarFrom(priceKrw, priceMin, priceMax)) return priceKrw;
    if (askedRent && isFarFrom(monthlyRentKrw, askedRent, askedRent)) return monthlyRentKrw;
  }
  const amounts = [priceKrw, monthlyFeeKrw, requiredPlan?.feeKrw, addOns?.feeKrw];
  return amounts.find((amount = 0) => amount > 0 && amount < LEAST_USUAL_KRW);
}

function isFarFrom(amount: number | undefined, lowest: number, highest: number): boolean {
  if (amount === undefined) return false;
  return amount < lowest / FAR_FROM_ASKED || amount > highest * FAR_FROM_ASKED;
}
