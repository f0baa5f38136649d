import type { MarketRole } from '@naranhi/domain/accounts/roles';
import { commission, feeOn } from '@naranhi/domain/comparing/apartmentCost';
import { honestFigure } from '@naranhi/domain/comparing/honestFigure';
import { twoYearCost } from '@naranhi/domain/comparing/phoneCost';
import { isEstimate } from '@naranhi/domain/comparing/ranking';
import type { Side } from '@naranhi/domain/deals/deal';
import type { OfferTerms } from '@naranhi/domain/offers/offer';
import {
  type ApartmentTerms,
  isApartment,
  type RequestTerms,
} from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords, type Words } from '../../i18n/words';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { FigureCard } from './FigureCard';
import { describeLimit } from './wording/apartmentFacts';
import type { FactName } from './wording/fact';

interface Props {
  request: RequestTerms;
  offererRole: MarketRole;
  terms: OfferTerms;
  /** Who is reading. Both sides see the same amounts. */
  viewer?: Side;
  ratePct?: number;
}

/** What an offer really comes to, with the arithmetic. */
export function OfferFigures(props: Props): ReactElement {
  const { request, offererRole, terms, viewer = 'offerer' } = props;
  const words = useWords();
  return (
    <Stack>
      <FigureCard
        isMain
        figure={honestFigure(request, terms, props.ratePct)}
        viewer={viewer}
        footnote={whyNothingIsAdded(props, words)}
      />
      {request.category === 'phone' && <FigureCard figure={twoYearCost(terms)} />}
      {isApartment(request) && <Fee request={request} terms={terms} />}
      {isEstimate(request, { offererRole }) && <Notice>{words.t('compare.estimateNotice')}</Notice>}
    </Stack>
  );
}

/** The arithmetic of one amount in a comparison. */
export function Arithmetic({ of, ...props }: Props & { of: FactName }): ReactElement {
  const { request, terms } = props;
  if (of === 'twoYearCost') return <FigureCard isMain figure={twoYearCost(terms)} />;
  if (of === 'commission' && isApartment(request))
    return <Fee isMain request={request} terms={terms} />;
  return <OfferFigures {...props} />;
}

function whyNothingIsAdded({ request, offererRole }: Props, { t }: Words): string | undefined {
  if (request.category === 'moving') return t('compare.wholePrice');
  return offererRole === 'consumer' ? t('compare.noCommission') : undefined;
}

interface FeeProps {
  request: ApartmentTerms;
  terms: OfferTerms;
  isMain?: boolean;
}

function Fee({ request, terms, isMain }: FeeProps): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const fee = feeOn(request, terms);
  if (!fee) return null;

  const isRent = request.aptFields.method === 'monthly';
  const quote = { rate: terms.commissionPct, limit: describeLimit(fee.legal, words) };
  return (
    <>
      {(isMain || isRent) && (
        <FigureCard
          isMain={isMain}
          figure={commission(request, terms)}
          footnote={isRent ? t('compare.rentCountsAs') : undefined}
        />
      )}
      {fee.isLimitedByLaw && (
        <Notice icon="scale-balance">{t('compare.limitedByLaw', quote)}</Notice>
      )}
    </>
  );
}
