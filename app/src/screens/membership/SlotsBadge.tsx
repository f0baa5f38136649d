import { isOverLimit } from '@naranhi/domain/membership/slots';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useMembership } from '../../hooks/useMembership';
import { useWords } from '../../i18n/words';

/** Shows the limit coming, and opens Membership. */
export function SlotsBadge(): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const membership = useMembership().data;
  if (!membership) return null;

  const { tier, slots } = membership;
  const hasCap = slots.limit !== null;
  const label = hasCap ? t('membership.slots.used', slots) : t(`market.tiers.${tier}`);
  return (
    <Touchable
      aria-label={`${t('membership.title')}: ${label}`}
      onPress={() => navigation.navigate('Membership')}
    >
      <Row>
        {hasCap ? (
          <Badge tone={isOverLimit(slots) ? 'danger' : 'plain'} label={label} />
        ) : (
          <Badge tone="waiting" icon="crown" label={label} />
        )}
      </Row>
    </Touchable>
  );
}
