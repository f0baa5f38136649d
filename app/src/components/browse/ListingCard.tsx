import type { ListedRequest } from '@naranhi/domain/requests/request';
import type { ReactElement, ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { RequestHeadline } from '../requests/RequestHeadline';
import { TimeLeft } from '../requests/TimeLeft';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  listing: ListedRequest;
  onPress(): void;
  /** Extra lines, above the footer. */
  children?: ReactNode;
}

export function ListingCard({ listing, onPress, children }: Props): ReactElement {
  const { t, alias, ago } = useWords();
  const now = useNow();

  return (
    <Card onPress={onPress}>
      <Row spread wrap>
        <Text step="strong">{alias(listing.ownerAlias)}</Text>
        <Text step="caption">{ago(listing.createdAt, now)}</Text>
      </Row>
      <RequestHeadline request={listing} />
      {children}
      <Divider />
      <Row spread wrap>
        <Row wrap>
          <Text step="small">{t('market.offers', { count: listing.offerCount })}</Text>
          {listing.myOffer && <Badge tone="info" icon="check" label={t('browse.offered')} />}
        </Row>
        <TimeLeft request={listing} now={now} />
      </Row>
    </Card>
  );
}
