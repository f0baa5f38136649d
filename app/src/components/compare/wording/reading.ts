import { readOffers } from '@naranhi/domain/comparing/reading';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import type { Words } from '../../../i18n/words';

/** The comparison in one sentence, in three runs of which the middle one is bold. */
export function readingOf(
  request: RequestTerms,
  offers: Offer[],
  words: Words,
  ratePct: number,
): string[] {
  return sentenceOf(request, offers, words, ratePct).split('**');
}

function sentenceOf(
  request: RequestTerms,
  offers: Offer[],
  { t, alias, won }: Words,
  rate: number,
): string {
  const reading = readOffers(request, offers, rate);
  if (!reading) return t('compare.readings.tooFew');

  const { kind, figure, best, other, gapKrw } = reading;
  const values = { best: alias(best.alias), other: alias(other.alias), gap: won(gapKrw), rate };
  if (kind !== 'ahead' && kind !== 'overtakes') return t(`compare.readings.${kind}`, values);
  // A bid and a mover's price hide nothing, so neither is ever overtaken.
  if (kind === 'ahead' || figure === 'youKeep' || figure === 'movingPrice') {
    return t(`compare.readings.ahead.${figure}`, values);
  }
  return t(`compare.readings.overtakes.${figure}`, values);
}
