import type { ReactElement, ReactNode } from 'react';
import { type FieldPath, type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EntryForm } from '../../hooks/useEntryForm';
import { useVoiceOver } from '../../hooks/useVoiceOver';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** What every field takes. */
export interface FieldProps<Values extends FieldValues> {
  form: EntryForm<Values>;
  name: FieldPath<Values>;
  label: string;
  isOptional?: boolean;
  /** Shown under the field until an error takes its place. */
  help?: string;
}

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & {
  /** Left out when the control carries its own. */
  label?: string;
  /** A better wording of the error, where the control knows more than the schema. */
  errorWording?: string;
  /** Stands at the end of the line under the control. */
  counter?: ReactNode;
  children: ReactNode;
};

/** Puts a label over a control and its error under it, and lets the form scroll there. */
export function Field<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, name, label } = props;
  const { t } = useWords();
  const error = form.getFieldState(name, useFormState({ control: form.control, name })).error;
  const note = error ? (props.errorWording ?? error.message) : props.help;
  useVoiceOver(error && note);

  function anchor(view: View | null): void {
    if (view) form.anchors.set(name, view);
    else form.anchors.delete(name);
  }

  return (
    <View ref={anchor} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text step="capitals" color="control" style={styles.indented}>
          {props.isOptional ? t('common.optional', { label }) : label}
        </Text>
      )}
      {props.children}
      {(note !== undefined || props.counter) && (
        <Row align="flex-start" style={[styles.indented, styles.under]}>
          {note !== undefined && (
            <Text
              grow
              role={error ? 'alert' : undefined}
              aria-live="polite"
              step="caption"
              color={error ? 'danger' : 'quiet'}
            >
              {note}
            </Text>
          )}
          {props.counter}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  indented: { marginHorizontal: 4 },
  under: { justifyContent: 'flex-end' },
});

/** The grey pill that inputs and picker rows share. */
export const fieldBox = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: 26,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
