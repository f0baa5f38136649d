import type { TickInput } from '@naranhi/domain/brokerage/api';
import type { ChecklistEntry, Doer } from '@naranhi/domain/brokerage/checklist';
import type { Day } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBusyPress } from '../../hooks/useBusyPress';
import { useWords } from '../../i18n/words';
import { dotted } from '../../utils/dotted';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Toggles';
import { Touchable } from '../ui/Touchable';

interface Props {
  entry: ChecklistEntry;
  doer: Doer | 'you';
  today: Day;
  /** Left out for those who only read the list. */
  onTick?(input: TickInput): Promise<unknown>;
}

export function ChecklistRow({ entry, doer, today, onTick }: Props): ReactElement {
  const { t, day } = useWords();
  const { item, isTicked } = entry;
  const { isBusy, press } = useBusyPress(() => onTick?.({ item, isTicked: !isTicked }));
  const name = t(`brokerage.tasks.${item}.name`);
  const who = t(`brokerage.parts.${doer}`);
  const dueOn = isTicked ? null : entry.dueOn;
  const deadline = dueOn && t('brokerage.due.by', { date: day(dueOn) });

  const spoken = {
    role: 'checkbox',
    'aria-label': dotted(name, who, deadline),
    'aria-checked': isTicked,
  } as const;
  const row = (
    <Row gap={10}>
      <Tick isOn={isTicked} />
      <Stack grow gap={0}>
        <Text>{name}</Text>
        {dueOn !== null && (
          <Text step="caption" color={dueOn < today ? 'danger' : 'quiet'}>
            {deadline}
          </Text>
        )}
      </Stack>
      <Text step={doer === 'you' ? 'badge' : 'caption'}>{who}</Text>
    </Row>
  );

  return onTick ? (
    <Touchable {...spoken} disabled={isBusy} onPress={press}>
      {row}
    </Touchable>
  ) : (
    <View {...spoken} accessible aria-disabled style={styles.readOnly}>
      {row}
    </View>
  );
}

const styles = StyleSheet.create({
  readOnly: { paddingVertical: 4 },
});
