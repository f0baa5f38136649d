import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RootHeader } from '../../components/ui/Headers';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { useCaseCounts } from '../../hooks/useBrokerage';
import { usePlusQueue } from '../../hooks/useMembership';
import { useQueueCounts } from '../../hooks/useModeration';
import { useRole } from '../../hooks/useSession';
import { useApplications } from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';
import { GUTTER } from '../../theme/shape';
import { BrokerageQueue } from '../brokerage/BrokerageQueue';
import { InboxBell } from '../inbox/InboxBell';
import { MembershipQueue } from '../membership/MembershipQueue';
import { ReportsQueue } from '../moderation/ReportsQueue';
import { VerificationQueue } from '../verification/VerificationQueue';

const QUEUES = {
  brokerage: BrokerageQueue,
  membership: MembershipQueue,
  verification: VerificationQueue,
  reports: ReportsQueue,
};

interface Backlog {
  queue: keyof typeof QUEUES;
  /** A badge stops at nine, so the length of a queue's first page is count enough. */
  waiting: number | undefined;
}

export function ConsoleScreen(): ReactElement {
  return useRole() === 'staff' ? <StaffConsole /> : <ModeratorConsole />;
}

function StaffConsole(): ReactElement {
  const cases = useCaseCounts();
  const plusRequests = usePlusQueue();
  return (
    <Console
      backlogs={[
        { queue: 'brokerage', waiting: cases.data?.unclaimed },
        { queue: 'membership', waiting: plusRequests.data?.length },
      ]}
    />
  );
}

function ModeratorConsole(): ReactElement {
  const applications = useApplications();
  const reports = useQueueCounts();
  return (
    <Console
      backlogs={[
        { queue: 'verification', waiting: applications.data?.length },
        { queue: 'reports', waiting: reports.data?.reported },
      ]}
    />
  );
}

function Console({ backlogs }: { backlogs: [Backlog, Backlog] }): ReactElement {
  const { t } = useWords();
  const [name, setName] = useState(backlogs[0].queue);
  const Queue = QUEUES[name];
  const choices = backlogs.map(({ queue, waiting }) => ({
    value: queue,
    label: t(`common.queues.${queue}`),
    count: waiting,
    hint: waiting ? t('common.workWaits') : undefined,
  }));

  return (
    <Screen
      header={
        <RootHeader title={t('common.tabs.Console')}>
          <InboxBell />
        </RootHeader>
      }
    >
      <View style={styles.segments}>
        <Segments choices={choices} value={name} onChange={setName} />
      </View>
      <Queue />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
