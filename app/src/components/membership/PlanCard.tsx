import { seoulDay } from '@naranhi/domain/common/time';
import type { Membership } from '@naranhi/domain/membership/membership';
import { isOverLimit, requestsToEnd } from '@naranhi/domain/membership/slots';
import type { ReactElement } from 'react';

import { useWords, type Words } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SlotMeter } from './SlotMeter';

export function PlanCard({ membership }: { membership: Membership }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { used, limit } = membership.slots;
  return (
    <Card look="hero">
      <Row spread>
        <Badge tone="waiting" label={t('membership.yourPlan')} />
        <Icon
          name={membership.tier === 'plus' ? 'crown' : 'crown-outline'}
          size={36}
          color="accent"
        />
      </Row>
      <Stack>
        <Text step="pageTitle" color="onPrimary">
          {t(`market.tiers.${membership.tier}`)}
        </Text>
        <Row spread>
          <Text color="onPrimarySoft">{t('membership.slots.label')}</Text>
          <Text step="strong" color="onPrimary">
            {limit === null
              ? t('membership.slots.uncapped', { used })
              : t('membership.slots.capped', { used, limit })}
          </Text>
        </Row>
        {limit !== null && <SlotMeter used={used} limit={limit} />}
        <Text color="onPrimarySoft">{whatComesNext(membership, words)}</Text>
      </Stack>
    </Card>
  );
}

function whatComesNext({ plusUntil, slots }: Membership, { t, longDay, time }: Words): string {
  if (plusUntil) {
    return t('membership.runsUntil', { date: longDay(seoulDay(plusUntil)), time: time(plusUntil) });
  }
  if (slots.limit === 0) return t('membership.slots.none');
  if (!slots.nextFreeAt) return t('membership.slots.allFree');

  const date = longDay(seoulDay(slots.nextFreeAt));
  return isOverLimit(slots)
    ? t('membership.slots.over', { date, count: requestsToEnd(slots) })
    : t('membership.slots.nextFree', { date });
}
