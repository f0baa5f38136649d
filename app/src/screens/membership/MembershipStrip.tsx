import { seoulDay } from '@naranhi/domain/common/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconDisc } from '../../components/ui/Icon';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useMembership } from '../../hooks/useMembership';
import { useWords } from '../../i18n/words';

/** Leads from Profile to Membership, also while the figures have not loaded. */
export function MembershipStrip(): ReactElement {
  const { t, longDay } = useWords();
  const navigation = useNavigation();
  const membership = useMembership().data;

  return (
    <Card look="hero" onPress={() => navigation.navigate('Membership')}>
      <Row gap={12}>
        <IconDisc name="crown" size={44} tone="waiting" />
        <Stack grow gap={0}>
          <Text step="strong" color="onPrimary">
            {membership ? t(`membership.named.${membership.tier}`) : t('membership.title')}
          </Text>
          {membership && (
            <Text step="caption" color="onPrimarySoft">
              {membership.plusUntil
                ? t('membership.until', { date: longDay(seoulDay(membership.plusUntil)) })
                : t('membership.slots.used', membership.slots)}
            </Text>
          )}
        </Stack>
        <Badge
          tone="accent"
          label={t(membership?.tier === 'free' ? 'membership.seePlus' : 'membership.manage')}
        />
      </Row>
    </Card>
  );
}
