import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RootHeader } from '../../components/ui/Headers';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { useRole } from '../../hooks/useSession';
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

const STAFF_QUEUES = ['brokerage', 'membership'] as const;
const MODERATOR_QUEUES = ['verification', 'reports'] as const;

export function ConsoleScreen(): ReactElement {
  const { t } = useWords();
  const names = useRole() === 'staff' ? STAFF_QUEUES : MODERATOR_QUEUES;
  const [name, setName] = useState<keyof typeof QUEUES>(names[0]);
  const Queue = QUEUES[name];

  return (
    <Screen
      header={
        <RootHeader title={t('common.tabs.Console')}>
          <InboxBell />
        </RootHeader>
      }
    >
      <View style={styles.segments}>
        <Segments
          choices={names.map((value) => ({ value, label: t(`common.queues.${value}`) }))}
          value={name}
          onChange={setName}
        />
      </View>
      <Queue />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
