import { type Day, seoulDay } from '@naranhi/domain/common/time';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { device } from '../../config/runtime';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field, fieldBox, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  earliest?: Day;
  latest?: Day;
  /** For a date in a list: its × removes the row, in place of clearing the date. */
  onRemove?(): void;
}

/** A day, or the empty text. */
export function DateField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, earliest, latest } = props;
  const { t, weekday } = useWords();
  const { DatePicker } = device();
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  const [isPicking, setIsPicking] = useState(false);
  const today = seoulDay(useNow());
  const day: Day = field.value;
  const likeliest = day || today;
  const shown = day ? weekday(day) : t('common.chooseDate');

  function open(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }
  function pick(picked: Day): void {
    setIsPicking(false);
    field.onChange(picked);
  }

  return (
    <Field {...props}>
      <Row gap={4}>
        <Touchable
          aria-label={`${label}: ${shown}`}
          onPress={open}
          style={[fieldBox.box, fieldState.invalid && fieldBox.invalid, styles.row]}
        >
          <Text grow step="input" color={day ? 'heading' : 'quiet'}>
            {shown}
          </Text>
          <Icon name="calendar-blank-outline" color="secondary" />
        </Touchable>
        {(props.onRemove || (props.isOptional && day !== '')) && (
          <IconButton
            icon="close"
            label={t('common.clear', { label })}
            onPress={props.onRemove ?? (() => field.onChange(''))}
          />
        )}
      </Row>
      {isPicking && (
        <DatePicker
          title={label}
          value={earliest && earliest > likeliest ? earliest : likeliest}
          earliest={earliest}
          latest={latest}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
