import type { Instant } from '@naranhi/domain/common/time';
import { COMPARED } from '@naranhi/domain/comparing/ranking';
import type { Sort } from '@naranhi/domain/comparing/sorting';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { isApartment, type OwnRequest } from '@naranhi/domain/requests/request';
import { memo, type ReactElement } from 'react';

import { SortChips } from '../../components/compare/SortChips';
import { RequestHero } from '../../components/requests/RequestHero';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useWords } from '../../i18n/words';
import { MatchesLink } from '../matches/MatchesLink';

interface OverviewProps {
  request: OwnRequest;
  now: Instant;
  onShowTerms(): void;
}

interface Props extends OverviewProps {
  hasOffers: boolean;
  canCompare: boolean;
  sort: Sort;
  onSort(sort: Sort): void;
}

/** What stands above the offers. */
export function OfferListHeader(props: Props): ReactElement {
  const { request, now, sort } = props;
  const { t } = useWords();
  return (
    <Stack gap={16}>
      <Overview request={request} now={now} onShowTerms={props.onShowTerms} />
      {props.hasOffers && (
        <Stack gap={2}>
          <Row spread wrap>
            <Text role="heading" step="section">
              {t('market.offers', { count: request.offerCount })}
            </Text>
            {props.canCompare && (
              <Text step="caption">{t('requestDetail.tickHint', COMPARED)}</Text>
            )}
          </Row>
          <SortChips request={request} sort={sort} onChange={props.onSort} />
        </Stack>
      )}
    </Stack>
  );
}

/** Memoised, since a sort changes none of it. */
const Overview = memo(function Overview(props: OverviewProps): ReactElement {
  const { request, now } = props;
  return (
    <>
      <RequestHero {...props} />
      {isApartment(request) && statusAt(request, now) === 'open' && (
        <MatchesLink request={request} />
      )}
    </>
  );
});
