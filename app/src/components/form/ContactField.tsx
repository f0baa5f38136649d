import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useWords } from '../../i18n/words';
import type { FieldProps } from './Field';
import type { InputProps } from './Input';
import { TextField } from './TextField';

export type ContactKind = 'phone' | 'email';

const INPUTS: Record<ContactKind, Omit<InputProps, 'label'>> = {
  phone: { icon: 'cellphone', inputMode: 'tel', autoComplete: 'tel', placeholder: '010-1234-5678' },
  email: {
    icon: 'email-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: 'name@example.com',
  },
};

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  kind: ContactKind;
  onSubmitEditing?(): void;
}

export function ContactField<Values extends FieldValues>({
  kind,
  ...field
}: Props<Values>): ReactElement {
  const { t } = useWords();
  return (
    <TextField {...field} {...INPUTS[kind]} label={t(`signIn.${kind}`)} returnKeyType="done" />
  );
}
