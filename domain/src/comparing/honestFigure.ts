import type { OfferTerms } from '../offers/offer';
import type { RequestTerms } from '../requests/request';
import { apartmentFigure, DEPOSIT_RATE_PCT } from './apartmentCost';
import { type DecidingName, type Figure, sumOf } from './figure';
import { phoneTotal, twoYearCost } from './phoneCost';

/** The one figure by which a request's offers are ranked. */
export function honestFigure(request: RequestTerms, terms: OfferTerms, ratePct?: number): Figure {
  return request.category === 'phone' ? phoneTotal(terms) : decidingFigure(request, terms, ratePct);
}

/** The same, except that phones are ranked by their total but judged by what two years cost. */
export function decidingFigure(
  request: RequestTerms,
  terms: OfferTerms,
  ratePct = DEPOSIT_RATE_PCT.usual,
): Figure<DecidingName> {
  switch (request.category) {
    case 'apt_sell':
    case 'apt_find':
      return apartmentFigure(request, terms, ratePct);
    case 'phone':
      return twoYearCost(terms);
    case 'internet':
      return averageMonth(terms);
    case 'moving':
      return sumOf('movingPrice', [{ name: 'price', amountKrw: terms.priceKrw }]);
  }
}

function averageMonth(terms: OfferTerms): Figure<'averageMonth'> {
  const { priceKrw, monthlyFeeKrw = 0, contractMonths: months = 1 } = terms;
  return sumOf('averageMonth', [
    { name: 'monthlyFee', amountKrw: monthlyFeeKrw },
    {
      name: 'setUp',
      amountKrw: Math.round(priceKrw / months),
      formula: { kind: 'overMonths', baseKrw: priceKrw, months },
    },
  ]);
}
