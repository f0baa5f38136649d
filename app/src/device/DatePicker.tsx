import type { Day } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';

import { useWords } from '../i18n/words';

/** A modal picker, open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: Day;
  earliest?: Day;
  latest?: Day;
  onPick(day: Day): void;
  onCancel(): void;
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const { t, language } = useWords();
  return (
    <NativeDatePicker
      modal
      open
      mode="date"
      theme="light"
      locale={language}
      title={props.title}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      date={localTime(props.value, 12)}
      minimumDate={props.earliest ? localTime(props.earliest, 0) : undefined}
      maximumDate={props.latest ? localTime(props.latest, 23) : undefined}
      onConfirm={(date) => props.onPick(dayShownBy(date))}
      onCancel={props.onCancel}
    />
  );
}

// The wheel shows the phone's own time zone, wherever the phone is.
function localTime(day: Day, hour: number): Date {
  const date = new Date(day);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour);
}

function dayShownBy(date: Date): Day {
  const sameDayInUtc = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(sameDayInUtc).toISOString().slice(0, 10);
}
