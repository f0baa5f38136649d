import { formatPhone } from '@naranhi/domain/accounts/contact';
import type { Deal } from '@naranhi/domain/deals/deal';
import { isApartment } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { agreedPrice, otherParty } from '../../utils/describeDeal';
import { describeRequest } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/Facts';
import { Divider, Stack } from '../ui/Stack';

/** What was agreed, and both contacts. */
export function DealSummary({ deal }: { deal: Deal }): ReactElement {
  const words = useWords();
  const { request, offer } = deal;
  const name = offer.proposedFlat?.complexName ?? describeRequest(request, words).title;
  const method = isApartment(request) && words.t(`market.methods.${request.aptFields.method}`);
  const them = otherParty(deal);

  return (
    <Card look="flat">
      <Stack gap={8}>
        <FactRow label={dotted(name, method)} value={agreedPrice(deal, words)} />
        <Divider />
        <FactRow label={them.displayName} value={formatPhone(them.phone)} />
        <FactRow label={words.t('deals.you')} value={formatPhone(deal[deal.mySide].phone)} />
      </Stack>
    </Card>
  );
}
