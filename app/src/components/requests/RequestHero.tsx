import type { Instant } from '@naranhi/domain/common/time';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { RequestSummary } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describeRequest } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { LargeAmount } from '../ui/LargeAmount';
import { LinkLabel } from '../ui/LinkLabel';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RequestStatusBadge } from './StatusBadges';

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
  // With no link to them, the terms are on the same screen, and give the notes in full.
  const repeatsNotes = !onShowTerms && detail === request.notes;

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
      {detail !== '' && !repeatsNotes && (
        <Text color="onPrimarySoft" numberOfLines={3}>
          {detail}
        </Text>
      )}
      {price !== undefined && <LargeAmount amount={price} color="highlight" />}
      {onShowTerms && <LinkLabel label={t('requestDetail.allTerms')} color="onPrimary" />}
    </Card>
  );
}
