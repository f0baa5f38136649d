import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { typeSteps } from '../../theme/type';
import { Icon, type IconName } from '../ui/Icon';
import { IsInSheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { fieldBox } from './Field';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** For a screen reader. */
  label: string;
  icon?: IconName;
  /** Shown at the right end, such as `m²`. */
  unit?: string;
  isInvalid?: boolean;
}

/** A text box alone, as for a search. In a form, use `TextField`. */
export function Input({ label, icon, unit, isInvalid, style, ...props }: InputProps): ReactElement {
  const { t } = useWords();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = use(IsInSheet) ? BottomSheetTextInput : TextInput;
  const movesOn = !props.multiline && !props.onSubmitEditing && !props.returnKeyType;

  return (
    <View
      style={[
        fieldBox.box,
        props.multiline && styles.tallBox,
        isFocused && fieldBox.focused,
        isInvalid && fieldBox.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={22} color="control" />}
      <NativeInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        // An iPhone's number pad has no return key, and the one put above it would be in English.
        inputAccessoryViewButtonLabel={t(movesOn ? 'common.next' : 'common.done')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.tallInput, style]}
        {...(movesOn && TO_NEXT_FIELD)}
        {...props}
      />
      {unit !== undefined && <Text step="small">{unit}</Text>}
    </View>
  );
}

const TO_NEXT_FIELD: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: focusNextField,
};

const FOCUS_MOVES_WITHIN_MS = 250;

function focusNextField(): void {
  const field = TextInput.State.currentlyFocusedInput();
  KeyboardController.setFocusTo('next');
  // The library does not say whether there was a next field. After the last, the keyboard closes.
  setTimeout(() => {
    if (TextInput.State.currentlyFocusedInput() === field) Keyboard.dismiss();
  }, FOCUS_MOVES_WITHIN_MS);
}

const styles = StyleSheet.create({
  // A line height would push a single line off centre on iOS.
  input: {
    ...typeSteps.input,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
  },
  tallBox: { borderRadius: radius.card },
  tallInput: {
    ...typeSteps.body,
    minHeight: 106,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
