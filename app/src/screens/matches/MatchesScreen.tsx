import { refusalUnlessOpen } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { ListingCard } from '../../components/browse/ListingCard';
import { FitBadges } from '../../components/matches/FitBadges';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { NotLoaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useMatches } from '../../hooks/useMatches';
import { useNow } from '../../hooks/useNow';
import { useOwnRequest } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

export function MatchesScreen({ navigation, route }: ScreenProps<'Matches'>): ReactElement {
  const { t } = useWords();
  const request = useOwnRequest(route.params.requestId);
  const matches = useMatches(route.params.requestId);

  if (!request.data) {
    return (
      <Screen header={<PushedHeader title={t('matches.title')} />}>
        <NotLoaded query={request} />
      </Screen>
    );
  }

  const side = sideOf(request.data);
  const intro = <Notice icon="lightbulb-on-outline">{t(`matches.${side}.intro`)}</Notice>;
  return (
    <Screen header={<PushedHeader title={t(`matches.${side}.title`)} />}>
      <PagedList
        pages={matches}
        header={matches.data?.length ? intro : undefined}
        renderItem={(match) => (
          <ListingCard
            listing={match}
            onPress={() => navigation.navigate('Listing', { id: match.id })}
          >
            <FitBadges fit={match.fit} />
          </ListingCard>
        )}
        empty={
          <NoMatches
            request={request.data}
            onBrowse={() => navigation.popTo('Tabs', { screen: 'Browse' })}
          />
        }
      />
    </Screen>
  );
}

function NoMatches({ request, onBrowse }: { request: OwnRequest; onBrowse(): void }): ReactElement {
  const { t, explain } = useWords();
  const ended = refusalUnlessOpen(request, useNow());
  const side = sideOf(request);
  return (
    <EmptyState
      icon="home-switch-outline"
      title={ended ? explain(ended) : t(`matches.${side}.none`)}
      detail={ended ? undefined : t(`matches.${side}.noneDetail`)}
      action={{ label: t('matches.browse'), onPress: onBrowse }}
    />
  );
}

function sideOf({ category }: OwnRequest): 'apt_sell' | 'apt_find' {
  return category === 'apt_sell' ? 'apt_sell' : 'apt_find';
}
