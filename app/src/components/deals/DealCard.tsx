import type { Deal } from '@naranhi/domain/deals/deal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { agreedPrice, otherParty } from '../../utils/describeDeal';
import { TrackerLink } from '../brokerage/TrackerLink';
import { RequestHeadline } from '../requests/RequestHeadline';
import { DealStatusBadge } from '../requests/StatusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Opens the deal room. A deal with the platform's brokerage also shows its stage. */
export function DealCard({ deal }: { deal: Deal }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('DealRoom', { id: deal.id })}>
        <Stack>
          <RequestHeadline request={deal.request} price={agreedPrice(deal, words)} />
          <Divider />
          <Row>
            <Text grow step="strong" numberOfLines={1}>
              {otherParty(deal).displayName}
            </Text>
            {deal.unreadCount > 0 && (
              <Badge tone="accent" label={words.t('deals.unread', { count: deal.unreadCount })} />
            )}
            <DealStatusBadge status={deal.status} />
          </Row>
        </Stack>
      </Touchable>
      {deal.brokerage && <TrackerLink deal={deal} />}
    </Card>
  );
}
