import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { isStaffSeat } from '@naranhi/domain/brokerage/lifeCycle';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { describeCorrespondent } from '../../utils/describeCase';
import { dotted } from '../../utils/dotted';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

/** Staff reach each consumer party here. A party reaches staff, and the other party. */
export function Conversations({
  brokerageCase,
}: {
  brokerageCase: BrokerageCase;
}): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { id, dealId, threads } = brokerageCase;
  const isStaff = isStaffSeat(brokerageCase.seat);
  if (isStaff && threads.length === 0) return null;

  return (
    <Card style={styles.card}>
      {threads.map((thread) => (
        <MenuRow
          key={thread.side}
          icon={thread.unreadCount > 0 ? 'message-badge' : 'message-outline'}
          label={describeCorrespondent(thread, brokerageCase, words)}
          detail={dotted(
            t(isStaff ? `brokerage.parts.${thread.part}` : 'brokerage.thread.withStaff'),
            isStaff && thread.isClient && t('brokerage.thread.client'),
            thread.unreadCount > 0 &&
              t('brokerage.thread.unread', { messages: thread.unreadCount }),
          )}
          onPress={() => navigation.navigate('CaseThread', { id, side: thread.side })}
        />
      ))}
      {!isStaff && (
        <MenuRow
          icon="handshake-outline"
          label={t('deals.room')}
          detail={t('brokerage.thread.withOtherParty')}
          onPress={() => navigation.navigate('DealRoom', { id: dealId }, { pop: true })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
});
