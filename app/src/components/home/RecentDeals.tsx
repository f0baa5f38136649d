import type { Deal } from '@naranhi/domain/deals/deal';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { DealCard } from '../deals/DealCard';
import { RecentSection } from './RecentSection';

export function RecentDeals({ deals }: { deals: Deal[] }): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <RecentSection
      title={t('home.deals')}
      items={deals}
      renderItem={(deal) => <DealCard deal={deal} />}
      onSeeAll={() => navigate('MyDeals')}
    />
  );
}
