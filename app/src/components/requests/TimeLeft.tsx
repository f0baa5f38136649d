import type { Instant } from '@naranhi/domain/common/time';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { RequestSummary } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Text } from '../ui/Text';
import { RequestStatusBadge } from './StatusBadges';

/** How long a request stays open, or else how it ended. */
export function TimeLeft({
  request,
  now,
}: {
  request: RequestSummary;
  now: Instant;
}): ReactElement {
  const { t, span } = useWords();
  const status = statusAt(request, now);
  if (status !== 'open') return <RequestStatusBadge status={status} />;
  return <Text step="caption">{t('common.timeLeft', { span: span(now, request.expiresAt) })}</Text>;
}
