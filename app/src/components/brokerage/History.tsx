import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import type { HistoryEntry } from '@naranhi/domain/brokerage/history';
import { seoulDay } from '@naranhi/domain/common/time';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { dotted } from '../../utils/dotted';
import { Button } from '../ui/Button';
import { NoteBox } from '../ui/Facts';
import { SectionHead } from '../ui/Headers';
import { IconDisc } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeEntry } from './describeEntry';

const SHOWN_AT_FIRST = 6;

interface Props {
  brokerageCase: BrokerageCase;
}

export function History({ brokerageCase }: Props): ReactElement {
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const { history } = brokerageCase;
  // Ticks are many, and already on the checklist. They would push the notes out of sight.
  const highlights = history.filter(({ event }) => !('item' in event)).slice(0, SHOWN_AT_FIRST);
  const shown = showsAll ? history : highlights;

  return (
    <Stack>
      <SectionHead title={t('brokerage.history')} />
      <View>
        {shown.map((entry, index) => (
          <Entry
            key={index}
            entry={entry}
            brokerageCase={brokerageCase}
            isLast={index === shown.length - 1}
          />
        ))}
      </View>
      {shown.length < history.length && (
        <Button
          look="outlined"
          size="small"
          label={t('brokerage.wholeHistory', { entries: history.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}

function Entry({
  entry,
  brokerageCase,
  isLast,
}: Props & { entry: HistoryEntry; isLast: boolean }): ReactElement {
  const words = useWords();
  const { transaction, threads, myPart, seat, staffAlias } = brokerageCase;
  const { icon, tone, title, detail } = describeEntry(entry, transaction.method, words);
  const date = entry.event.kind === 'reached' ? entry.event.date : seoulDay(entry.createdAt);
  const myAlias =
    seat === 'assignee' ? staffAlias : threads.find(({ part }) => part === myPart)?.alias;
  const by =
    entry.byAlias === myAlias ? words.t('brokerage.parts.you') : words.alias(entry.byAlias);

  return (
    <Row accessible gap={12} align="stretch">
      <Stack gap={0} align="center">
        <IconDisc name={icon} tone={tone} size={38} />
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Stack grow gap={6} style={!isLast && styles.spaced}>
        <View>
          <Text step="strong">{title}</Text>
          {detail !== undefined && <Text color="secondary">{detail}</Text>}
          <Text step="caption">{dotted(words.day(date), by)}</Text>
        </View>
        {entry.text !== '' && <NoteBox text={entry.text} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 1, backgroundColor: colors.hairline },
  spaced: { paddingBottom: 18 },
});
