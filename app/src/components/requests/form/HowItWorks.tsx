import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../../i18n/words';
import { GUTTER } from '../../../theme/shape';
import { IconDisc } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const STEPS = [
  { step: 'post', icon: 'text-box-plus-outline' },
  { step: 'compare', icon: 'scale-balance' },
  { step: 'select', icon: 'handshake-outline' },
] as const;

export function HowItWorks(): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap={20} style={styles.steps}>
      {STEPS.map(({ step, icon }) => (
        <Row key={step} gap={16}>
          <IconDisc name={icon} size={44} tone="plain" />
          <Stack grow gap={2}>
            <Text step="strong">{t(`requests.steps.${step}.title`)}</Text>
            <Text color="secondary">{t(`requests.steps.${step}.detail`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  steps: { padding: GUTTER },
});
