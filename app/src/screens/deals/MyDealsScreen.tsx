import type { ReactElement } from 'react';

import { DealCard } from '../../components/deals/DealCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useMyDeals } from '../../hooks/useDeals';
import { useWords } from '../../i18n/words';

export function MyDealsScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Screen header={<PushedHeader title={t('deals.mine')} />}>
      <PagedList
        pages={useMyDeals()}
        renderItem={(deal) => <DealCard deal={deal} />}
        empty={
          <EmptyState
            icon="handshake-outline"
            title={t('deals.none')}
            detail={t('deals.noneDetail')}
          />
        }
      />
    </Screen>
  );
}
