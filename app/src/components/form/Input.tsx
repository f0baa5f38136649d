import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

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
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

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
