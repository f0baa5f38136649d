import type { DealStatus } from '@naranhi/domain/deals/deal';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import type { RequestStatus } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import type { Tone } from '../../theme/colors';
import { Badge } from '../ui/Badge';

const TONES: Record<RequestStatus | OfferStatus | DealStatus, Tone> = {
  open: 'info',
  sent: 'info',
  active: 'info',
  selected: 'success',
  completed: 'success',
  closed: 'ended',
  expired: 'ended',
  withdrawn: 'ended',
  declined: 'ended',
  cancelled: 'ended',
};

export function RequestStatusBadge({ status }: { status: RequestStatus }): ReactElement {
  return <Badge tone={TONES[status]} label={useWords().t(`market.requestStatuses.${status}`)} />;
}

export function OfferStatusBadge({ status }: { status: OfferStatus }): ReactElement {
  return <Badge tone={TONES[status]} label={useWords().t(`market.offerStatuses.${status}`)} />;
}

export function DealStatusBadge({ status }: { status: DealStatus }): ReactElement {
  return <Badge tone={TONES[status]} label={useWords().t(`market.dealStatuses.${status}`)} />;
}
