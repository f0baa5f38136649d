import type { Deal } from '@naranhi/domain/deals/deal';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { otherParty } from '../../utils/describeDeal';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Takes the composer's place once the deal is cancelled. */
export function CancelledBar({ deal, onRepost }: { deal: Deal; onRepost(): void }): ReactElement {
  const { t } = useWords();

  function whoAndWhy(): string {
    if (!deal.cancellation) return t('refusals.deal_cancelled');
    const { by, reason } = deal.cancellation;
    if (by === 'staff') return t('deals.cancelledByStaff', { reason });
    if (by === deal.mySide) return t('deals.cancelledByMe', { reason });
    return t('deals.cancelledByThem', { name: otherParty(deal).displayName, reason });
  }

  return (
    <ActionBar>
      <Notice icon="cancel">{whoAndWhy()}</Notice>
      {deal.mySide === 'owner' && (
        <Button icon="refresh" label={t('deals.repost')} onPress={onRepost} />
      )}
    </ActionBar>
  );
}
