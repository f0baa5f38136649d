import type { Business } from '@naranhi/domain/verification/verification';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';

import type { EntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { TextField } from '../form/TextField';

/** What a moderator checks against the licence. */
export function BusinessFields<Values extends Business>(props: {
  form: EntryForm<Values>;
}): ReactElement {
  const { t } = useWords();
  return (
    <>
      <TextField
        form={props.form}
        name={'businessName' as FieldPath<Values>}
        label={t('verification.businessName')}
        textContentType="organizationName"
      />
      <TextField
        form={props.form}
        name={'registrationNumber' as FieldPath<Values>}
        label={t('verification.registrationNumber')}
        help={t('verification.registrationNumberHelp')}
        autoCorrect={false}
      />
    </>
  );
}
