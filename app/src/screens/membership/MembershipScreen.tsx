import type { HistoryEntry } from '@naranhi/domain/membership/membership';
import { TIERS } from '@naranhi/domain/membership/tiers';
import type { ReactElement } from 'react';

import { HistoryRow } from '../../components/membership/HistoryRow';
import { PlanCard } from '../../components/membership/PlanCard';
import { TierCard } from '../../components/membership/TierCard';
import { Body } from '../../components/ui/Body';
import { PushedHeader, SectionHead } from '../../components/ui/Headers';
import { Loaded, NotLoaded } from '../../components/ui/Loaded';
import { NextPage } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useSettings } from '../../hooks/useAccount';
import { useMembership, useMembershipHistory } from '../../hooks/useMembership';
import type { Pages } from '../../hooks/usePages';
import { useWords } from '../../i18n/words';
import { both } from '../../utils/loading';
import { PlusActions } from './PlusActions';

export function MembershipScreen(): ReactElement {
  const { t } = useWords();
  const figures = both(useMembership(), useSettings());
  const history = useMembershipHistory();

  return (
    <Screen header={<PushedHeader title={t('membership.title')} />}>
      <Loaded query={figures}>
        {([membership, settings]) => (
          <>
            <Body onRefresh={both(figures, history).refetch}>
              <PlanCard membership={membership} />
              {TIERS.map((tier) => (
                <TierCard
                  key={tier}
                  tier={tier}
                  allowance={membership.allowances[tier]}
                  brokerageSharePct={settings.brokerageSharePct}
                  isCurrent={tier === membership.tier}
                />
              ))}
              <History history={history} />
            </Body>
            <PlusActions membership={membership} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function History({ history }: { history: Pages<HistoryEntry> }): ReactElement | null {
  const { t } = useWords();
  if (history.data?.length === 0) return null;
  return (
    <Stack gap={16}>
      <SectionHead title={t('membership.history.title')} />
      {!history.data && <NotLoaded query={history} />}
      {history.data?.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
      <NextPage pages={history} />
    </Stack>
  );
}
