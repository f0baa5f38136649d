import type { Instant } from '@naranhi/domain/common/time';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { isApartment, type OwnRequest } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RequestHeadline } from './RequestHeadline';
import { TimeLeft } from './TimeLeft';

interface Props {
  request: OwnRequest;
  now: Instant;
  onPress(): void;
}

export function RequestCard({ request, now, onPress }: Props): ReactElement {
  const { t, won } = useWords();
  const { lowestOfferKrw, newOfferCount } = request;
  const showsLowest = lowestOfferKrw !== null && !isApartment(request);

  return (
    <Card onPress={onPress}>
      <RequestHeadline
        request={request}
        price={showsLowest ? t('home.from', { amount: won(lowestOfferKrw) }) : undefined}
      />
      <Divider />
      <Row spread wrap>
        <Row>
          <Text step="strong">{t('market.offers', { count: request.offerCount })}</Text>
          {statusAt(request, now) === 'open' && newOfferCount > 0 && (
            <Badge tone="accent" label={t('home.newOffers', { count: newOfferCount })} />
          )}
        </Row>
        <TimeLeft request={request} now={now} />
      </Row>
    </Card>
  );
}
