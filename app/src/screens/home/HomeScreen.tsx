import type { Category, OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CategoryTiles } from '../../components/home/CategoryTiles';
import { RecentDeals } from '../../components/home/RecentDeals';
import { RecentSection } from '../../components/home/RecentSection';
import { RequestCard } from '../../components/requests/RequestCard';
import { Body } from '../../components/ui/Body';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHead, BrandHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { SkeletonCards } from '../../components/ui/Waiting';
import { useMyDeals } from '../../hooks/useDeals';
import { useNow } from '../../hooks/useNow';
import { useRequestsByState } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import { both } from '../../utils/loading';
import { InboxBell } from '../inbox/InboxBell';
import { SlotsBadge } from '../membership/SlotsBadge';

export function HomeScreen(): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const now = useNow();
  const home = both(useRequestsByState(now), useMyDeals());
  const [requests, deals = []] = home.data ?? [];
  // A request that led to a deal is shown once, as that deal.
  const endedWithoutDeal = requests?.past.filter(({ dealId }) => dealId === null) ?? [];

  const startRequest = (category?: Category): void => navigate('NewRequest', { category });
  const cardOf = (request: OwnRequest): ReactElement => (
    <RequestCard
      key={request.id}
      request={request}
      now={now}
      onPress={() => navigate('RequestDetail', { id: request.id })}
    />
  );

  return (
    <Screen
      header={
        <BrandHeader>
          <InboxBell />
        </BrandHeader>
      }
    >
      <Body gap={20} onRefresh={home.refetch}>
        <CategoryTiles onPress={startRequest} />
        <Stack>
          <SectionHead title={t('home.openRequests')}>
            <SlotsBadge />
          </SectionHead>
          <Loaded query={home} skeleton={<SkeletonCards count={2} />}>
            {([{ open, past, hasMoreOpen }]) => (
              <>
                {open.map(cardOf)}
                {open.length === 0 && (
                  <NoneOpen hasPosted={past.length > 0} onPost={() => startRequest()} />
                )}
                {hasMoreOpen && (
                  <Button
                    look="plain"
                    size="pill"
                    label={t('home.allOpenRequests')}
                    onPress={() => navigate('MyRequests', { state: 'open' })}
                  />
                )}
              </>
            )}
          </Loaded>
        </Stack>
        <RecentDeals deals={deals} />
        <RecentSection
          title={t('home.pastRequests')}
          items={endedWithoutDeal}
          renderItem={cardOf}
          onSeeAll={() => navigate('MyRequests', { state: 'past' })}
        />
      </Body>
    </Screen>
  );
}

function NoneOpen({ hasPosted, onPost }: { hasPosted: boolean; onPost(): void }): ReactElement {
  const { t } = useWords();
  if (hasPosted) {
    return (
      <Card look="flat">
        <Text color="secondary">{t('home.noneOpen')}</Text>
      </Card>
    );
  }
  return (
    <EmptyState
      icon="text-box-plus-outline"
      title={t('home.noRequests')}
      detail={t('home.howItWorks')}
      action={{ label: t('home.postRequest'), onPress: onPost }}
    />
  );
}
