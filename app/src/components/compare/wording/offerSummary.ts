import { flatAgainst, priceAgainst } from '@naranhi/domain/comparing/againstRequest';
import { feeOn } from '@naranhi/domain/comparing/apartmentCost';
import { decidingFigure } from '@naranhi/domain/comparing/honestFigure';
import { isEstimate } from '@naranhi/domain/comparing/ranking';
import { listedPrice } from '@naranhi/domain/comparing/sorting';
import type { Offer } from '@naranhi/domain/offers/offer';
import {
  type ApartmentTerms,
  isApartment,
  type RequestTerms,
} from '@naranhi/domain/requests/request';

import type { Words } from '../../../i18n/words';
import type { Tone } from '../../../theme/colors';
import { describeLimit } from './apartmentFacts';
import { labelOf } from './fact';

interface Tag {
  label: string;
  tone?: Tone;
}

/** An offer in a card's worth of words. */
interface OfferSummary {
  price: string;
  /** What kind of price it is. */
  qualifier?: string;
  detail?: string;
  tags: Tag[];
}

export function summariseOffer(request: RequestTerms, offer: Offer, words: Words): OfferSummary {
  const { t, won } = words;
  const { tags, ...lines } = isApartment(request)
    ? apartmentSummary(request, offer, words)
    : serviceSummary(request, offer, words);
  if (offer.dealBand > 0) tags.push({ label: t('compare.deals', { band: offer.dealBand }) });
  return { price: won(listedPrice(request, offer)), ...lines, tags };
}

type Summary = Omit<OfferSummary, 'price'>;

function apartmentSummary(request: ApartmentTerms, offer: Offer, words: Words): Summary {
  const { t, won } = words;
  const tags = [...feeTags(request, offer, words), ...shortfallTags(request, offer, words)];
  const isEstimated = isEstimate(request, offer);

  if (request.aptFields.method === 'monthly') {
    const qualifier = t(
      isEstimated ? 'requestDetail.card.estimateAMonth' : 'requestDetail.card.aMonth',
    );
    const detail = t('requestDetail.card.depositAndRent', {
      deposit: won(offer.priceKrw),
      rent: won(offer.monthlyRentKrw ?? 0),
    });
    return { qualifier, detail, tags };
  }
  const { name, totalKrw } = decidingFigure(request, offer);
  const kind = t(isEstimated ? 'requestDetail.card.estimate' : 'requestDetail.card.bid');
  return {
    qualifier: request.category === 'apt_sell' ? kind : offer.proposedFlat?.complexName,
    detail: totalKrw === offer.priceKrw ? undefined : `${labelOf(name, words)} ${won(totalKrw)}`,
    tags,
  };
}

function feeTags(request: ApartmentTerms, offer: Offer, words: Words): Tag[] {
  const { t } = words;
  const fee = feeOn(request, offer);
  if (!fee) {
    return [{ label: t('requestDetail.card.noFee') }, { label: t('compare.direct'), tone: 'info' }];
  }
  const label = t('requestDetail.card.commission', { rate: offer.commissionPct });
  if (!fee.isLimitedByLaw) {
    return [{ label, tone: fee.feeKrw < fee.legal.feeKrw ? 'success' : 'plain' }];
  }
  const limit = describeLimit(fee.legal, words);
  return [{ label }, { label: t('requestDetail.card.legalLimit', { limit }), tone: 'danger' }];
}

function shortfallTags({ category, aptFields }: ApartmentTerms, offer: Offer, { t }: Words): Tag[] {
  if (category !== 'apt_find') return [];
  const { priceOverKrw, rentOverKrw } = priceAgainst(aptFields, offer);
  const flat = offer.proposedFlat && flatAgainst(aptFields, offer.proposedFlat);

  const labels: string[] = [];
  if (priceOverKrw > 0 || rentOverKrw > 0) labels.push(t('requestDetail.card.overBudget'));
  if (flat?.smallerByM2) labels.push(t('requestDetail.card.smaller'));
  if (flat?.daysLate) labels.push(t('requestDetail.card.late'));
  return labels.map((label) => ({ label, tone: 'notice' }));
}

function serviceSummary(request: RequestTerms, offer: Offer, { t, won }: Words): Summary {
  const { priceKrw, monthlyFeeKrw = 0, contractMonths = 0, carrier, includes = [] } = offer;
  if (request.category === 'moving') {
    const services = [...new Set(includes)];
    return { tags: services.map((service) => ({ label: t(`market.movingServices.${service}`) })) };
  }

  const months = t('common.months', { count: contractMonths });
  const detail = `${won(priceKrw)} + ${won(monthlyFeeKrw)} × ${months}`;
  if (request.category === 'internet') {
    return { qualifier: t('requestDetail.card.aMonth'), detail, tags: [] };
  }

  const tags: Tag[] = carrier ? [{ label: t(`market.carriers.${carrier}`) }] : [];
  const twoYearsKrw = decidingFigure(request, offer).totalKrw;
  if (twoYearsKrw !== listedPrice(request, offer)) {
    tags.push({
      label: t('requestDetail.card.twoYears', { amount: won(twoYearsKrw) }),
      tone: 'notice',
    });
  }
  return { qualifier: t('requestDetail.card.inTotal'), detail, tags };
}
