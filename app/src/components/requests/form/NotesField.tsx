import { MAX_NOTES_LENGTH } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import type { RequestForm } from '../../../hooks/useRequestForm';
import { useWords } from '../../../i18n/words';
import { TextField } from '../../form/TextField';

interface Props {
  form: RequestForm;
  label: string;
  isOptional?: boolean;
}

export function NotesField(props: Props): ReactElement {
  const { t } = useWords();
  return (
    <TextField
      {...props}
      multiline
      name="notes"
      placeholder={t(`requests.notesExamples.${props.form.category}`)}
      help={t('requests.notesHelp')}
      countsTo={MAX_NOTES_LENGTH}
    />
  );
}
