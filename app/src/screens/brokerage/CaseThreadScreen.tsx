import type { CaseSummary, Thread } from '@naranhi/domain/brokerage/case';
import { isStaffSeat, refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import type { CaseMessage } from '@naranhi/domain/brokerage/thread';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MessageRow } from '../../components/chat/MessageRow';
import { ActionBar } from '../../components/ui/ActionBar';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { Loaded, NotLoaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { NextPage } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useCase } from '../../hooks/useBrokerage';
import { useCaseThread } from '../../hooks/useCaseThread';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/shape';
import { describeCorrespondent, describeHomeName } from '../../utils/describeCase';
import { CaseComposer } from './CaseComposer';

export function CaseThreadScreen({ route }: ScreenProps<'CaseThread'>): ReactElement {
  const words = useWords();
  const query = useCase(route.params.id);
  const thread = query.data?.threads.find(({ side }) => side === route.params.side);
  const title = query.data && thread && describeCorrespondent(thread, query.data, words);

  return (
    <Screen hasComposer header={<PushedHeader title={title ?? words.t('brokerage.thread.open')} />}>
      <Loaded query={query}>
        {(summary) =>
          thread ? (
            <Conversation summary={summary} thread={thread} />
          ) : (
            <EmptyState icon="account-off-outline" title={words.t('refusals.not_found')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** An inverted list: its footer is at the top of the screen. */
function Conversation({ summary, thread }: { summary: CaseSummary; thread: Thread }): ReactElement {
  const words = useWords();
  const messages = useCaseThread(summary.id, thread);
  const list = useRef<FlatList<CaseMessage>>(null);
  const isStaff = isStaffSeat(summary.seat);
  const cannotWrite = refusalTo('write', summary);

  function top(): ReactElement {
    if (!messages.data) return <NotLoaded query={messages} />;
    if (messages.hasNextPage) return <NextPage pages={messages} />;
    const intro = isStaff ? 'brokerage.thread.introForStaff' : 'brokerage.thread.introForParty';
    return (
      <Notice icon="lock-outline">
        {words.t(intro, { home: describeHomeName(summary, words) })}
      </Notice>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={messages.data}
        renderItem={({ item, index }) => (
          <MessageRow
            body={item.body}
            isMine={isStaff === (item.staffAlias !== null)}
            sentAt={item.createdAt}
            previousSentAt={messages.data?.[index + 1]?.createdAt}
          />
        )}
        ListFooterComponent={top()}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.thread}
      />
      {cannotWrite ? (
        <ActionBar>
          <Notice icon="lock-outline">{words.explain(cannotWrite)}</Notice>
        </ActionBar>
      ) : (
        <CaseComposer
          summary={summary}
          thread={thread}
          onSent={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thread: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
