import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../i18n/words';
import { FactRow, NoteBox } from '../ui/Facts';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type Fact, type FactName, type Facts, labelOf } from './wording/fact';

/** Those of the named facts that one offer has, a line each. */
export function FactList({ facts, names }: { facts: Facts; names: FactName[] }): ReactElement {
  const words = useWords();
  return (
    <Stack gap={10}>
      {names.map((name) => {
        const fact = facts[name];
        return fact && <FactLine key={name} label={labelOf(name, words)} fact={fact} />;
      })}
    </Stack>
  );
}

function FactLine({ label, fact }: { label: string; fact: Fact }): ReactElement {
  if (fact.isProse) {
    return (
      <Stack gap={6}>
        <Text color="secondary">{label}</Text>
        <NoteBox text={fact.text} />
      </Stack>
    );
  }
  return (
    <View accessible>
      <FactRow label={label} value={fact.text} />
      {fact.note !== undefined && (
        <Text step="caption" align="right" color={fact.isWarning ? 'danger' : 'quiet'}>
          {fact.note}
        </Text>
      )}
    </View>
  );
}
