import type { Deal } from '@naranhi/domain/deals/deal';
import { isApartment } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { StageBadge } from './StageBadge';

export function DealStageBadge({ deal }: { deal: Deal }): ReactElement | null {
  const { brokerageCase, request } = deal;
  if (!brokerageCase || !isApartment(request)) return null;
  return <StageBadge stage={brokerageCase.stage} method={request.aptFields.method} />;
}
