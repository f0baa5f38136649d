import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Text } from '../ui/Text';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Shows a counter. Longer text is refused on sending, never cut off as it is pasted. */
  countsTo?: number;
}

/** For numbers too: give it an `inputMode` and a `unit`, and read it with `numberFrom`. */
export function TextField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, name, isOptional, help, countsTo, ...input } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const text: string = field.value;
  const counter = countsTo !== undefined && (
    <Text step="caption" align="right" color={text.length > countsTo ? 'danger' : 'quiet'}>
      {text.length} / {countsTo}
    </Text>
  );

  return (
    <Field
      form={form}
      name={name}
      label={input.label}
      isOptional={isOptional}
      help={help}
      counter={counter}
    >
      <Input value={text} onChangeText={field.onChange} isInvalid={fieldState.invalid} {...input} />
    </Field>
  );
}
