import type { Message } from '@naranhi/domain/chat/message';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MessageRow } from '../../components/chat/MessageRow';
import { UnsentRows } from '../../components/chat/UnsentRows';
import { Button } from '../../components/ui/Button';
import { NotLoaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutbox } from '../../hooks/useOutbox';
import { useUserId } from '../../hooks/useSession';
import { useThread } from '../../hooks/useThread';
import { useWords } from '../../i18n/words';
import { GUTTER } from '../../theme/shape';

/** The screens' worth of messages that stay drawn. A new message moves every one of them. */
const WINDOW_SIZE = 3;

/** An inverted list: its header is at the bottom of the screen, and its end at the top. */
export function ChatThread({ chatId }: { chatId: string }): ReactElement {
  const { t } = useWords();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { messages, loadEarlier } = useThread(chatId);
  const earlier = useBusyPress(() => isOnline && loadEarlier?.());
  const newestFirst = useMemo(() => [...(messages.data ?? [])].reverse(), [messages.data]);
  const list = useRef<FlatList<Message>>(null);
  const showNewest = useCallback(() => list.current?.scrollToOffset({ offset: 0 }), []);

  function top(): ReactElement | null {
    if (!messages.data) return <NotLoaded query={messages} />;
    if (messages.data.length === 0) {
      return <Notice icon="lock-open-variant-outline">{t('deals.noMessages')}</Notice>;
    }
    if (!loadEarlier) return null;
    return (
      <Button
        needsNetwork
        look="plain"
        size="small"
        label={t('deals.earlier')}
        onPress={loadEarlier}
      />
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={newestFirst}
      keyExtractor={({ seq }) => String(seq)}
      renderItem={({ item, index }) => (
        <MessageRow
          body={item.body}
          isMine={item.senderId === userId}
          sentAt={item.createdAt}
          previousSentAt={newestFirst[index + 1]?.createdAt}
        />
      )}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={<Unsent chatId={chatId} onWritten={showNewest} />}
      ListFooterComponent={top()}
      onEndReached={earlier.press}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
    />
  );
}

/** Follows the outbox by itself, so that a message on its way does not redraw the thread. */
function Unsent({ chatId, onWritten }: { chatId: string; onWritten(): void }): ReactElement {
  const outbox = useOutbox(chatId);
  const justWritten = outbox.waiting.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) onWritten();
  }, [justWritten, onWritten]);
  return (
    <>
      {outbox.waiting.length > 0 && <Gap />}
      <UnsentRows outbox={outbox} />
    </>
  );
}

const Gap = memo(function Gap(): ReactElement {
  return <View style={styles.gap} />;
});

const styles = StyleSheet.create({
  thread: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  gap: { height: 12 },
});
