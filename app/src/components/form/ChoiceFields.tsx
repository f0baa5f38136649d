import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, Chips, type Choice } from '../ui/Chips';
import { Row } from '../ui/Stack';
import { SwitchRow } from '../ui/Toggles';
import { Field, type FieldProps } from './Field';

interface ChoiceProps<Values extends FieldValues> extends FieldProps<Values> {
  choices: Choice<string | number>[];
}

/** One of a few, or null. Tapping an optional field's chosen chip clears it. */
export function ChipsField<Values extends FieldValues>(props: ChoiceProps<Values>): ReactElement {
  const { field } = useController({ control: props.form.control, name: props.name });
  return (
    <Field {...props}>
      <Chips
        label={props.label}
        choices={props.choices}
        value={field.value}
        onChange={(value) =>
          field.onChange(props.isOptional && value === field.value ? null : value)
        }
      />
    </Field>
  );
}

/** Any number of a few, as an array. */
export function ManyChipsField<Values extends FieldValues>(
  props: ChoiceProps<Values>,
): ReactElement {
  const { field } = useController({ control: props.form.control, name: props.name });
  const chosen: (string | number)[] = field.value;
  const toggle = (value: string | number): void =>
    field.onChange(
      chosen.includes(value) ? chosen.filter((it) => it !== value) : [...chosen, value],
    );

  return (
    <Field {...props}>
      <Row wrap style={styles.chips}>
        {props.choices.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isChosen={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>(
  props: FieldProps<Values> & { disabled?: boolean },
): ReactElement {
  const { field } = useController({ control: props.form.control, name: props.name });
  return (
    <Field form={props.form} name={props.name}>
      <SwitchRow
        label={props.label}
        hint={props.help}
        isOn={field.value}
        onChange={field.onChange}
        disabled={props.disabled}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
