import type { Deal } from '@naranhi/domain/deals/deal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { agreedPrice, otherParty } from '../../utils/describeDeal';
import { DealStageBadge } from '../brokerage/DealStageBadge';
import { RequestHeadline } from '../requests/RequestHeadline';
import { DealStatusBadge } from '../requests/StatusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Opens the deal room. */
export function DealCard({ deal }: { deal: Deal }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  const isWithBrokerage = deal.brokerage && deal.status === 'active';
  return (
    <Card onPress={() => navigation.navigate('DealRoom', { id: deal.id })}>
      <RequestHeadline request={deal.request} price={agreedPrice(deal, words)} />
      <Divider />
      <Row>
        <Text grow step="strong" numberOfLines={1}>
          {otherParty(deal).displayName}
        </Text>
        {deal.unreadCount > 0 && (
          <Badge tone="accent" label={words.t('deals.unread', { count: deal.unreadCount })} />
        )}
        {isWithBrokerage ? (
          <DealStageBadge deal={deal} />
        ) : (
          <DealStatusBadge status={deal.status} />
        )}
      </Row>
    </Card>
  );
}
