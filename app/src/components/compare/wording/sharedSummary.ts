import { isEstimate, isStanding } from '@naranhi/domain/comparing/ranking';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import type { Words } from '../../../i18n/words';
import { describeRequest } from '../../../utils/describeRequest';
import { dotted } from '../../../utils/dotted';
import { labelOf, MAIN_AMOUNTS } from './fact';
import { offerFacts } from './offerFacts';
import { readingOf } from './reading';

/** Aliases and amounts only: nothing that a sender wrote, and no address or floor. */
export function sharedSummary(
  request: RequestTerms,
  offers: Offer[],
  words: Words,
  ratePct: number,
): string {
  const paragraphOn = (offer: Offer): string => {
    const facts = offerFacts(request, offer, words, ratePct);
    const lines = MAIN_AMOUNTS.flatMap((name) => {
      const fact = facts[name];
      return fact ? `${labelOf(name, words)}: ${fact.text}` : [];
    });
    const kind = isEstimate(request, offer) && words.t('compare.estimate');
    return [dotted(words.alias(offer.alias), kind), ...lines].join('\n');
  };

  return [
    describeRequest(request, words).title,
    readingOf(request, offers, words, ratePct).join(''),
    ...offers.filter(isStanding).map(paragraphOn),
    words.t('compare.sharedFrom'),
  ].join('\n\n');
}
