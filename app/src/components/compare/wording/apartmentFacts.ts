import { daysBetween } from '@naranhi/domain/common/time';
import {
  flatAgainst,
  priceAgainst,
  type ProposedFlat,
} from '@naranhi/domain/comparing/againstRequest';
import { commission, feeOn } from '@naranhi/domain/comparing/apartmentCost';
import { bestPriceFor } from '@naranhi/domain/comparing/ranking';
import { isAtCeiling, type LegalMaximum, vatOn } from '@naranhi/domain/fees/fees';
import { type OfferTerms, TIMES_OF_DAY } from '@naranhi/domain/offers/offer';
import type { ApartmentTerms } from '@naranhi/domain/requests/request';

import type { Words } from '../../../i18n/words';
import { dotted } from '../../../utils/dotted';
import { amountFact, type Fact, type Facts, figureFact } from './fact';

export function apartmentFacts(request: ApartmentTerms, terms: OfferTerms, words: Words): Facts {
  const { priceKrw, monthlyRentKrw, proposedFlat } = terms;
  const { priceOverKrw, rentOverKrw } = priceAgainst(request.aptFields, terms);
  const priced = (amountKrw: number, overKrw: number): Fact => ({
    ...amountFact(amountKrw, words, bestPriceFor(request)),
    ...(request.category === 'apt_sell'
      ? againstAsking(overKrw, words)
      : againstBudget(overKrw, words)),
  });

  return {
    [request.aptFields.method === 'sale' ? 'price' : 'deposit']: priced(priceKrw, priceOverKrw),
    rent: monthlyRentKrw === undefined ? undefined : priced(monthlyRentKrw, rentOverKrw),
    commission: commissionFact(request, terms, words),
    ...(proposedFlat && flatFacts(request, proposedFlat, words)),
    visits: visitsFact(terms, words),
  };
}

type Remark = Pick<Fact, 'note' | 'isWarning'>;

function againstAsking(overKrw: number, { t, won }: Words): Remark {
  if (overKrw === 0) return { note: t('compare.notes.asAsked') };
  const amount = won(Math.abs(overKrw));
  return {
    note: t(overKrw > 0 ? 'compare.notes.overAsking' : 'compare.notes.underAsking', { amount }),
  };
}

function againstBudget(overKrw: number, { t, won }: Words): Remark {
  if (overKrw <= 0) return { note: t('compare.notes.withinBudget') };
  return warning(t('compare.notes.overBudget', { amount: won(overKrw) }));
}

function warning(note: string): Remark {
  return { note, isWarning: true };
}

function commissionFact(request: ApartmentTerms, terms: OfferTerms, words: Words): Fact {
  const { t, won } = words;
  const fee = feeOn(request, terms);
  if (!fee) return { text: t('common.none'), amountKrw: 0, best: 'lowest' };

  const { legal } = fee;
  const rate = terms.commissionPct;
  const remark = fee.isLimitedByLaw
    ? warning(t('compare.notes.limited', { rate, limit: describeLimit(legal, words) }))
    : {
        note: t('compare.notes.quoted', { rate, maximum: won(legal.feeKrw + vatOn(legal.feeKrw)) }),
      };
  return { ...figureFact(commission(request, terms), words, 'lowest'), ...remark };
}

/** The legal rate, or the ceiling in won where that is what counts. */
export function describeLimit(legal: LegalMaximum, { won }: Words): string {
  return isAtCeiling(legal) ? won(legal.feeKrw) : `${legal.ratePct}%`;
}

function flatFacts({ aptFields }: ApartmentTerms, flat: ProposedFlat, { t, day }: Words): Facts {
  const { smallerByM2, daysLate } = flatAgainst(aptFields, flat);
  return {
    flat: { text: flat.complexName, note: t('market.floor', { floor: flat.floor }) },
    area: {
      text: t('market.area', { area: flat.areaM2 }),
      ...(smallerByM2 > 0 && warning(t('compare.notes.smaller', { area: smallerByM2 }))),
    },
    available: {
      text: day(flat.availableDate),
      ...(daysLate > 0 && warning(t('compare.notes.late', { count: daysLate }))),
    },
  };
}

/** The earliest time, with the others under it. */
function visitsFact({ visitTimes = [] }: OfferTerms, { t, day }: Words): Fact | undefined {
  const [earliest, ...later] = [...visitTimes]
    .sort(
      (one, other) =>
        daysBetween(other.date, one.date) ||
        TIMES_OF_DAY.indexOf(one.time) - TIMES_OF_DAY.indexOf(other.time),
    )
    .map(({ date, time }) => dotted(day(date), t(`market.timesOfDay.${time}`)));
  return earliest ? { text: earliest, note: later.join('\n') || undefined } : undefined;
}
