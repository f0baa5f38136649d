import type { Instant } from '@naranhi/domain/common/time';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { RequestSummary } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describeRequest, dotted } from '../../utils/describeRequest';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RequestStatusBadge } from './StatusBadges';

/** A longer price, such as a deposit with its rent, is set smaller. */
const LONGEST_LARGE_PRICE = 16;

interface Props {
  request: RequestSummary;
  now: Instant;
  onShowTerms?(): void;
}

/** The navy block that sums a request up at the top of its screen. */
export function RequestHero({ request, now, onShowTerms }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { title, detail, price } = describeRequest(request, words);
  const status = statusAt(request, now);

  return (
    <Card look="hero" onPress={onShowTerms}>
      <Row spread wrap>
        <Text step="section" color="onPrimary">
          {title}
        </Text>
        {status === 'open' ? (
          <Badge
            tone="info"
            label={dotted(t('market.requestStatuses.open'), words.span(now, request.expiresAt))}
          />
        ) : (
          <RequestStatusBadge status={status} />
        )}
      </Row>
      {detail !== '' && (
        <Text color="onPrimarySoft" numberOfLines={3}>
          {detail}
        </Text>
      )}
      {price !== undefined && (
        <Text step={price.length > LONGEST_LARGE_PRICE ? 'section' : 'pageTitle'} color="highlight">
          {price}
        </Text>
      )}
      {onShowTerms && (
        <Row gap={0}>
          <Text step="small" color="onPrimary">
            {t('requestDetail.allTerms')}
          </Text>
          <Icon name="chevron-right" size={16} color="onPrimary" />
        </Row>
      )}
    </Card>
  );
}
