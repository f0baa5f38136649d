import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius, TOUCH_TARGET } from '../../theme/shape';
import { typeSteps } from '../../theme/type';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props {
  /** Also its label. */
  placeholder: string;
  text: string;
  onChangeText(text: string): void;
  maxLength: number;
  onSend(): unknown;
  cannotSend?: boolean;
}

/** Ends a thread of messages or comments. Its `Screen` needs `hasComposer`. */
export function Composer(props: Props): ReactElement {
  const { t } = useWords();
  return (
    <ActionBar>
      <Row gap={10} align="flex-end">
        <TextInput
          multiline
          aria-label={props.placeholder}
          placeholder={props.placeholder}
          placeholderTextColor={colors.quiet}
          value={props.text}
          onChangeText={props.onChangeText}
          maxLength={props.maxLength}
          style={styles.input}
        />
        <IconButton
          icon="send"
          tone="primary"
          label={t('common.send')}
          disabled={props.cannotSend || props.text.trim() === ''}
          onPress={props.onSend}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeSteps.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: 18,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: radius.section,
    backgroundColor: colors.field,
  },
});
