import type { OfferDetail } from '@naranhi/domain/offers/offer';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describePrice, describeRequest } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { summariseOffer } from './wording/offerSummary';

interface Props {
  offer: OfferDetail;
  onOpenRequest(): void;
}

/** The request that an offer answers, with the price offered. */
export function OfferHero({ offer, onOpenRequest }: Props): ReactElement {
  const words = useWords();
  const { title, detail } = describeRequest(offer.request, words);
  const summary = summariseOffer(offer.request, offer, words);
  // A rent's listed price counts its deposit in, and has a card of its own below.
  const price =
    offer.monthlyRentKrw === undefined
      ? dotted(summary.price, summary.qualifier)
      : describePrice(offer, words);
  return (
    <Card look="hero" onPress={onOpenRequest}>
      <Row>
        <Stack grow gap={2}>
          <Text step="section" color="onPrimary">
            {title}
          </Text>
          <Text color="onPrimarySoft" numberOfLines={2}>
            {detail}
          </Text>
        </Stack>
        <Icon name="chevron-right" size={24} color="onPrimarySoft" />
      </Row>
      <Row>
        <Badge tone="waiting" label={price} />
      </Row>
    </Card>
  );
}
