import type { Instant } from '@naranhi/domain/common/time';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import type { OfferDetail } from '@naranhi/domain/offers/offer';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWords, type Words } from '../../i18n/words';
import { describePrice } from '../../utils/describeRequest';
import { RequestHeadline } from '../requests/RequestHeadline';
import { OfferStatusBadge } from '../requests/StatusBadges';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** An offer that the user sent. It opens the offer, or the deal room once it is selected. */
export function SentOfferCard({ offer, now }: { offer: OfferDetail; now: Instant }): ReactElement {
  const words = useWords();
  const navigation = useNavigation();

  function open(): void {
    if (offer.deal) navigation.navigate('DealRoom', { id: offer.deal.id });
    else navigation.navigate('OfferDetail', { id: offer.id });
  }

  return (
    <Card onPress={open}>
      <Row spread wrap>
        <Row wrap>
          <Text step="strong">{words.alias(offer.request.ownerAlias)}</Text>
          <Text step="caption">{words.ago(offer.createdAt, now)}</Text>
        </Row>
        <OfferStatusBadge status={offerStatusAt(offer, offer.request, now)} />
      </Row>
      <RequestHeadline request={offer.request} price={amountOf(offer, words)} />
      <Divider />
      <Row>
        <Text grow step="small" color={offer.deal ? 'accentText' : 'secondary'}>
          {outcomeOf(offer, now, words)}
        </Text>
        <Icon name="chevron-right" size={18} color={offer.deal ? 'accentText' : 'quiet'} />
      </Row>
    </Card>
  );
}

function amountOf(offer: OfferDetail, words: Words): string {
  const { t, won } = words;
  return offer.totalCostKrw === undefined
    ? t('offers.youOffered', { amount: describePrice(offer, words) })
    : t('offers.inTotal', { amount: won(offer.totalCostKrw) });
}

function outcomeOf({ status, request }: OfferDetail, now: Instant, { t, span }: Words): string {
  if (status === 'selected') return t('offers.openDealRoom');
  if (status === 'withdrawn') return t('offers.wasWithdrawn');
  return t(`offers.whileRequest.${statusAt(request, now)}`, { span: span(now, request.expiresAt) });
}
