import type { ReactElement } from 'react';

import { DealCard } from '../../components/deals/DealCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useMyDeals } from '../../hooks/useDeals';
import { useRole } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

export function MyDealsScreen({ navigation }: ScreenProps<'MyDeals'>): ReactElement {
  const { t } = useWords();
  const firstStep =
    useRole() === 'consumer'
      ? { label: t('home.postRequest'), onPress: () => navigation.navigate('NewRequest', {}) }
      : {
          label: t('offers.findRequest'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
        };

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
            action={firstStep}
          />
        }
      />
    </Screen>
  );
}
