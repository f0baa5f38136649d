import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { isStaffSeat, refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import { seoulDay } from '@naranhi/domain/common/time';
import { type ReactElement, useState } from 'react';

import { CaseHero } from '../../components/brokerage/CaseHero';
import { CaseMenu } from '../../components/brokerage/CaseMenu';
import { Conversations } from '../../components/brokerage/Conversations';
import { History } from '../../components/brokerage/History';
import { NextCard } from '../../components/brokerage/NextCard';
import { StaffBar } from '../../components/brokerage/StaffBar';
import { StateCard } from '../../components/brokerage/StateCard';
import { Stepper } from '../../components/brokerage/Stepper';
import { Body } from '../../components/ui/Body';
import { PushedHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { useCase, useClaimCase, useTickItem } from '../../hooks/useBrokerage';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import type { ButtonAction, SheetAction } from '../../utils/describeCase';
import { dotted } from '../../utils/dotted';
import { CaseActionSheet } from './CaseActionSheet';
import { CaseComposer } from './CaseComposer';
import { Visits } from './Visits';

export function TrackerScreen({ navigation, route }: ScreenProps<'Tracker'>): ReactElement {
  const { t } = useWords();
  const { id } = route.params;
  const query = useCase(id);
  const claimCase = useClaimCase();
  const [sheet, setSheet] = useState<SheetAction | null>(null);

  // A party has one thread. Of the two that staff have, one with news comes first.
  const threads = query.data?.threads ?? [];
  const thread = threads.find(({ unreadCount }) => unreadCount > 0) ?? threads[0];

  function openThread(): void {
    if (thread && navigation.isFocused())
      navigation.navigate('CaseThread', { id, side: thread.side });
  }

  function start(action: ButtonAction): unknown {
    return action === 'claim' ? claimCase(id) : setSheet(action);
  }

  return (
    <Screen
      hasComposer
      header={
        <PushedHeader title={t('brokerage.tracker')}>
          <Row gap={0}>
            {thread && (
              <IconButton
                icon="message-outline"
                label={dotted(
                  t('brokerage.thread.open'),
                  thread.unreadCount > 0 &&
                    t('brokerage.thread.unread', { messages: thread.unreadCount }),
                )}
                count={thread.unreadCount}
                onPress={openThread}
              />
            )}
            {query.data && <CaseMenu summary={query.data} onStart={start} />}
          </Row>
        </PushedHeader>
      }
    >
      <Loaded query={query}>
        {(brokerageCase) => (
          <>
            <Body gap={12} onRefresh={query.refetch}>
              <CaseParts
                brokerageCase={brokerageCase}
                onScheduleVisit={() => setSheet('arrangeVisit')}
              />
            </Body>
            {isStaffSeat(brokerageCase.seat) ? (
              <StaffBar summary={brokerageCase} onStart={start} />
            ) : (
              thread &&
              !refusalTo('write', brokerageCase) && (
                <CaseComposer summary={brokerageCase} thread={thread} onSent={openThread} />
              )
            )}
            {sheet && (
              <CaseActionSheet
                action={sheet}
                brokerageCase={brokerageCase}
                onClose={() => setSheet(null)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

interface CasePartsProps {
  brokerageCase: BrokerageCase;
  onScheduleVisit(): void;
}

function CaseParts({ brokerageCase, onScheduleVisit }: CasePartsProps): ReactElement {
  const today = seoulDay(useNow());
  const tickItem = useTickItem();
  const mayTick = !refusalTo('tick', brokerageCase);
  return (
    <>
      <CaseHero brokerageCase={brokerageCase} />
      <Stepper progress={brokerageCase} />
      <StateCard brokerageCase={brokerageCase} />
      {brokerageCase.stage !== 'cancelled' && (
        <NextCard
          brokerageCase={brokerageCase}
          today={today}
          onTick={mayTick ? (input) => tickItem(brokerageCase.id, input) : undefined}
          onScheduleVisit={onScheduleVisit}
        />
      )}
      <Visits summary={brokerageCase} today={today} />
      <Conversations brokerageCase={brokerageCase} />
      <History brokerageCase={brokerageCase} />
    </>
  );
}
