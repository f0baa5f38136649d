import type { OfferTerms } from '../offers/offer';
import { contractTotal } from '../offers/terms';
import { type Figure, type Part, type PartName, sumOf } from './figure';

const INSTALMENT_RATE_PCT = 5.9;
const TWO_YEARS = 24;

export function totalOverContract(terms: OfferTerms): number {
  return contractTotal(terms.priceKrw, terms.monthlyFeeKrw ?? 0, terms.contractMonths ?? 0);
}

export function phoneTotal(terms: OfferTerms): Figure {
  const { priceKrw, monthlyFeeKrw = 0, contractMonths = 0 } = terms;
  return {
    name: 'contractTotal',
    totalKrw: totalOverContract(terms),
    parts: [
      { name: 'device', amountKrw: priceKrw },
      paidFor('plan', monthlyFeeKrw, contractMonths),
    ],
  };
}

/** What two years cost with every condition counted, whatever the length of the contract. */
export function twoYearCost(terms: OfferTerms): Figure<'twoYearCost'> {
  const { priceKrw, monthlyFeeKrw = 0, requiredPlan, addOns, instalmentMonths } = terms;
  const requiredMonths = Math.min(requiredPlan?.months ?? 0, TWO_YEARS);

  const parts: Part[] = [{ name: 'device', amountKrw: priceKrw }];
  if (requiredMonths < TWO_YEARS) {
    parts.push(paidFor('plan', monthlyFeeKrw, TWO_YEARS - requiredMonths));
  }
  if (requiredPlan) parts.push(paidFor('requiredPlan', requiredPlan.feeKrw, requiredMonths));
  if (addOns) parts.push(paidFor('addOns', addOns.feeKrw, Math.min(addOns.months, TWO_YEARS)));
  if (instalmentMonths) parts.push(interestOn(priceKrw, instalmentMonths));
  return sumOf('twoYearCost', parts);
}

/** All the interest in equal monthly payments, to the nearest won. */
export function instalmentInterest(priceKrw: number, months: number): number {
  const monthlyRate = INSTALMENT_RATE_PCT / 100 / 12;
  const payment = (priceKrw * monthlyRate) / (1 - (1 + monthlyRate) ** -months);
  return Math.round(payment * months - priceKrw);
}

function interestOn(baseKrw: number, months: number): Part {
  return {
    name: 'interest',
    amountKrw: instalmentInterest(baseKrw, months),
    formula: { kind: 'instalments', baseKrw, months, ratePct: INSTALMENT_RATE_PCT },
  };
}

function paidFor(name: PartName, baseKrw: number, months: number): Part {
  return { name, amountKrw: baseKrw * months, formula: { kind: 'timesMonths', baseKrw, months } };
}
