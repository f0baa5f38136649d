import { type ReactElement, useState } from 'react';

import { RequestCard } from '../../components/requests/RequestCard';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useNow } from '../../hooks/useNow';
import { useMyRequests } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

export function MyRequestsScreen({ navigation, route }: ScreenProps<'MyRequests'>): ReactElement {
  const { t } = useWords();
  const now = useNow();
  const [state, setState] = useState(route.params.state);
  const requests = useMyRequests(state);

  return (
    <Screen header={<PushedHeader title={t('home.myRequests')} />}>
      <PagedList
        pages={requests}
        header={
          <Chips<typeof state>
            label={t('home.myRequests')}
            choices={[
              { value: undefined, label: t('common.all') },
              { value: 'open', label: t('home.states.open') },
              { value: 'past', label: t('home.states.past') },
            ]}
            value={state}
            onChange={setState}
          />
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            now={now}
            onPress={() => navigation.navigate('RequestDetail', { id: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon="text-box-plus-outline"
            title={t(state ? `home.noneIn.${state}` : 'home.noRequests')}
            action={{
              label: t('home.postRequest'),
              onPress: () => navigation.navigate('NewRequest', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
