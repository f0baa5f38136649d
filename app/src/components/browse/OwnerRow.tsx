import type { Instant } from '@naranhi/domain/common/time';
import type { ListedRequest } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Who posted a request and when, and how many have answered it. */
export function OwnerRow({ listing, now }: { listing: ListedRequest; now: Instant }): ReactElement {
  const { t, alias, ago } = useWords();
  return (
    <Row gap={12}>
      <IconDisc name="account-outline" size={44} tone="plain" />
      <Stack grow gap={0}>
        <Text step="cardTitle">{alias(listing.ownerAlias)}</Text>
        <Text step="caption">{ago(listing.createdAt, now)}</Text>
      </Stack>
      <Badge label={t('market.offers', { count: listing.offerCount })} />
    </Row>
  );
}
