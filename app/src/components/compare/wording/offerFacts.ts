import { honestFigure } from '@naranhi/domain/comparing/honestFigure';
import {
  instalmentInterest,
  totalOverContract,
  twoYearCost,
} from '@naranhi/domain/comparing/phoneCost';
import { bestPriceFor, isEstimate } from '@naranhi/domain/comparing/ranking';
import type { Offer, OfferTerms } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import type { Words } from '../../../i18n/words';
import { apartmentFacts } from './apartmentFacts';
import { amountFact, type Fact, type Facts, figureFact } from './fact';

/** An offer's figures and terms, worded once for the comparison, its detail and the select sheet. */
export function offerFacts(
  request: RequestTerms,
  offer: Offer,
  words: Words,
  ratePct?: number,
): Facts {
  const figure = honestFigure(request, offer, ratePct);
  return {
    [figure.name]: {
      ...figureFact(figure, words, bestPriceFor(request)),
      note: isEstimate(request, offer) ? words.t('compare.notes.ifEstimateHolds') : undefined,
    },
    ...categoryFacts(request, offer, words),
    consultNotes: prose(offer.consultNotes),
    message: prose(offer.message),
  };
}

function prose(text?: string): Fact | undefined {
  return text ? { text, isProse: true } : undefined;
}

function categoryFacts(request: RequestTerms, terms: OfferTerms, words: Words): Facts {
  switch (request.category) {
    case 'apt_sell':
    case 'apt_find':
      return apartmentFacts(request, terms, words);
    case 'phone':
      return { ...contractFacts(terms, words), ...phoneFacts(terms, words) };
    case 'internet':
      return {
        ...contractFacts(terms, words),
        contractTotal: amountFact(totalOverContract(terms), words, 'lowest'),
        setUp: amountFact(terms.priceKrw, words, 'lowest'),
      };
    case 'moving': {
      const included = { text: words.t('compare.included') };
      return Object.fromEntries((terms.includes ?? []).map((service) => [service, included]));
    }
  }
}

function contractFacts({ monthlyFeeKrw = 0, contractMonths = 0 }: OfferTerms, words: Words): Facts {
  return {
    monthlyFee: amountFact(monthlyFeeKrw, words, 'lowest'),
    contract: { text: words.t('common.months', { count: contractMonths }) },
  };
}

function phoneFacts(terms: OfferTerms, words: Words): Facts {
  const { t, won } = words;
  const { priceKrw, requiredPlan, addOns, instalmentMonths, carrier, planName } = terms;
  const condition = ({ feeKrw, months }: { feeKrw: number; months: number }): Fact => ({
    ...amountFact(feeKrw, words),
    note: t('compare.notes.firstMonths', { count: months }),
  });
  const instalments = (months: number): Fact => ({
    text: t('common.months', { count: months }),
    note: t('compare.notes.interest', { amount: won(instalmentInterest(priceKrw, months)) }),
  });

  return {
    twoYearCost: figureFact(twoYearCost(terms), words, 'lowest'),
    device: amountFact(priceKrw, words, 'lowest'),
    requiredPlan: requiredPlan && condition(requiredPlan),
    addOns: addOns && condition(addOns),
    instalments: instalmentMonths ? instalments(instalmentMonths) : undefined,
    carrier: carrier && { text: t(`market.carriers.${carrier}`) },
    planName: planName ? { text: planName } : undefined,
  };
}
