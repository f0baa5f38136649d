import { MAX_NOTE_LENGTH, noteInput } from '@naranhi/domain/brokerage/history';
import type { ReactElement } from 'react';

import { SwitchField } from '../../components/form/ChoiceFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/ui/Sheet';
import { useWriteNote } from '../../hooks/useBrokerage';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import type { CaseSheetProps } from './sheetProps';

export function NoteSheet({ summary, onClose }: CaseSheetProps): ReactElement {
  const { t } = useWords();
  const writeNote = useWriteNote();
  const form = useEntryForm({
    initial: { text: '', isInternal: false },
    draftKey: `case.${summary.id}.note`,
    schema: noteInput,
    send: (note, key) => writeNote(summary.id, note, key).then(onClose),
  });
  // A note cannot be taken back, so the button itself says who will read it.
  const readers = form.watch('isInternal') ? 'forStaff' : 'forParties';

  return (
    <Sheet title={t('brokerage.actions.note')} onClose={onClose}>
      <TextField
        multiline
        form={form}
        name="text"
        label={t('brokerage.noting.text')}
        countsTo={MAX_NOTE_LENGTH}
      />
      <SwitchField
        form={form}
        name="isInternal"
        label={t('brokerage.noting.internal')}
        help={t('brokerage.noting.internalHelp')}
      />
      <SubmitButton form={form} label={t(`brokerage.noting.${readers}`)} />
    </Sheet>
  );
}
