import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import PickerSelect, { type PickerStyle } from 'react-native-picker-select';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { typeSteps } from '../../theme/type';
import type { Choice } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Field, fieldBox, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  choices: Choice<string | number>[];
  /** What the empty choice is called. */
  placeholder?: string;
}

/** One of a list, or null, from the system's own picker. */
export function PickerField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, choices } = props;
  const { t } = useWords();
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  const placeholder = { label: props.placeholder ?? t('common.choose'), value: '' };
  const chosen = choices.find(({ value }) => value === field.value) ?? placeholder;

  // Native pickers can hand a number back as text.
  function choose(picked: unknown): void {
    field.onChange(choices.find(({ value }) => String(value) === String(picked))?.value ?? null);
  }

  return (
    <Field {...props}>
      <View style={[fieldBox.box, fieldState.invalid && fieldBox.invalid]}>
        <Stack grow>
          <PickerSelect
            items={choices}
            value={chosen.value}
            onValueChange={choose}
            placeholder={placeholder}
            doneText={t('common.done')}
            useNativeAndroidPickerStyle={false}
            fixAndroidTouchableBug
            pickerProps={{ accessibilityLabel: label }}
            touchableWrapperProps={{ accessibilityLabel: `${label}: ${chosen.label}` }}
            touchableDoneProps={{ accessibilityRole: 'button', hitSlop: 12 }}
            Icon={Chevron}
            style={PICKER_STYLE}
          />
        </Stack>
      </View>
    </Field>
  );
}

function Chevron(): ReactElement {
  return <Icon name="chevron-down" size={22} color="secondary" />;
}

const value = { ...typeSteps.input, minHeight: 48, padding: 0, paddingRight: 28 };
const PICKER_STYLE: PickerStyle = {
  // A line height would push the text off centre.
  inputIOS: { ...value, lineHeight: undefined },
  inputAndroid: value,
  // Otherwise the text box takes the tap that should open the picker.
  inputIOSContainer: { pointerEvents: 'none' },
  // Above its wheel, iOS would show arrows to the next and previous field that do nothing.
  chevronContainer: { display: 'none' },
  modalViewMiddle: { justifyContent: 'flex-end' },
  done: { color: colors.control },
  placeholder: { color: colors.quiet },
  iconContainer: { top: 13, pointerEvents: 'none' },
};
