import { type ReactElement, useState } from 'react';

import { Button } from '../../../app/src/components/ui/Button';
import { Sheet } from '../../../app/src/components/ui/Sheet';
import type { DatePickerProps } from '../../../app/src/device/DatePicker';
import { useWords } from '../../../app/src/i18n/words';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { t } = useWords();
  const [day, setDay] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <input
        type="date"
        aria-label={props.title}
        value={day}
        min={props.earliest}
        max={props.latest}
        onChange={(event) => setDay(event.target.value)}
      />
      <Button label={t('common.done')} disabled={day === ''} onPress={() => props.onPick(day)} />
    </Sheet>
  );
}
