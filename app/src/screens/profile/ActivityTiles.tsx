import type { MarketRole } from '@naranhi/domain/accounts/roles';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CountTile } from '../../components/profile/CountTile';
import { Row } from '../../components/ui/Stack';
import { useActivity } from '../../hooks/useProfile';
import { useWords } from '../../i18n/words';

export function ActivityTiles({ role }: { role: MarketRole }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { data: activity } = useActivity();

  return (
    <Row gap={12}>
      {role === 'consumer' ? (
        <CountTile
          look="hero"
          label={t('profile.openRequests')}
          count={activity?.openRequests}
          onPress={() => navigation.navigate('MyRequests', { state: 'open' })}
        />
      ) : (
        <CountTile
          look="hero"
          label={t('profile.selectedOffers')}
          count={activity?.selectedOffers}
          onPress={() => navigation.navigate('MyOffers', { status: 'selected' })}
        />
      )}
      <CountTile
        look="flat"
        label={t('profile.myOffers')}
        count={activity?.sentOffers}
        onPress={() => navigation.navigate('MyOffers', {})}
      />
    </Row>
  );
}
