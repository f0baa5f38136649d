import { CODE_LIFETIME } from '@naranhi/domain/accounts/session';
import { MINUTE } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** A six-digit one-time code, which the phone offers to fill in from the message. */
export function CodeField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'form' | 'name'> & { onSubmitEditing?(): void },
): ReactElement {
  const { t } = useWords();
  return (
    <TextField
      {...props}
      autoFocus
      label={t('signIn.code')}
      help={t('signIn.codeLifetime', { minutes: CODE_LIFETIME / MINUTE })}
      inputMode="numeric"
      autoComplete="one-time-code"
      returnKeyType="done"
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
});
