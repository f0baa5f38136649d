import { type Instant, seoulDay } from '@naranhi/domain/common/time';
import type { QueuedPlusRequest } from '@naranhi/domain/membership/membership';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { DecisionButtons } from '../console/DecisionButtons';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  request: QueuedPlusRequest;
  now: Instant;
  onGrant(): void;
  onDecline(): void;
}

export function PlusRequestCard({ request, now, onGrant, onDecline }: Props): ReactElement {
  const words = useWords();
  const { t, day, ago } = words;
  const { plusUntil } = request;
  const alias = words.alias(request.alias);
  return (
    <Card>
      <Row gap={12}>
        <IconDisc tile name={plusUntil ? 'autorenew' : 'crown-outline'} size={48} tone="notice" />
        <Stack grow gap={1}>
          <Row spread wrap gap={2}>
            <Text step="cardTitle">{alias}</Text>
            <Text step="caption">{ago(request.createdAt, now)}</Text>
          </Row>
          <Text step="strong" color="accentText">
            {t('membership.queue.asksFor', { term: t('common.months', { count: request.months }) })}
          </Text>
          <Text step="caption">
            {t('membership.queue.joined', { date: day(seoulDay(request.joinedAt)) })}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        {plusUntil ? (
          <Badge
            tone="waiting"
            label={t('membership.queue.plusUntil', { date: day(seoulDay(plusUntil)) })}
          />
        ) : (
          <Badge tone="ended" label={t('market.tiers.free')} />
        )}
        <Badge label={t('membership.queue.openRequests', { count: request.openRequestCount })} />
      </Row>
      <DecisionButtons
        subject={alias}
        refuseLabel={t('membership.queue.decline')}
        acceptLabel={t('membership.queue.grant')}
        onRefuse={onDecline}
        onAccept={onGrant}
      />
    </Card>
  );
}
