import { type Deal, otherSide, type Party } from '@naranhi/domain/deals/deal';

import type { Words } from '../i18n/words';
import { describePrice } from './describeRequest';

export function agreedPrice({ offer }: Deal, words: Words): string {
  if (offer.totalCostKrw === undefined) return describePrice(offer, words);
  return words.t('deals.total', { amount: words.won(offer.totalCostKrw) });
}

export function otherParty(deal: Deal): Party {
  return deal[otherSide(deal.mySide)];
}
