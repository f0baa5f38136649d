import { formatPhone } from '@naranhi/domain/accounts/contact';
import type { Instant } from '@naranhi/domain/common/time';
import type { OfferDetail } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { dotted } from '../../utils/dotted';
import { OfferStatusBadge } from '../requests/StatusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/Facts';
import { Divider, Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SenderAlias, SenderAvatar } from './Sender';

interface Props {
  offer: OfferDetail;
  status: OfferStatus;
  now: Instant;
}

/** Who sent an offer. The server adds a name and a phone only once it is selected. */
export function SenderCard({ offer, status, now }: Props): ReactElement {
  const { t, ago } = useWords();
  const { dealBand: band, deal } = offer;
  return (
    <Card>
      <Row accessible gap={14}>
        <SenderAvatar offer={offer} size={56} />
        <Stack grow gap={2}>
          <SenderAlias offer={offer} step="subhead" />
          <Text step="caption">
            {dotted(t(`market.roles.${offer.offererRole}`), ago(offer.createdAt, now))}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap={6}>
        {(offer.isMine || status !== 'sent') && <OfferStatusBadge status={status} />}
        {offer.isVerified && <Badge tone="success" label={t('market.verified')} />}
        <Badge label={band > 0 ? t('compare.deals', { band }) : t('requestDetail.offer.noDeals')} />
      </Row>
      {deal && (
        <>
          <Divider />
          <FactRow label={t('requestDetail.offer.name')} value={deal.offerer.displayName} />
          <FactRow label={t('requestDetail.offer.phone')} value={formatPhone(deal.offerer.phone)} />
        </>
      )}
    </Card>
  );
}
