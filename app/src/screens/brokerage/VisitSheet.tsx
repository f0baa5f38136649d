import { visitInput } from '@naranhi/domain/brokerage/visits';
import { seoulDay, seoulMoment } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';

import { DateField } from '../../components/form/DateField';
import { PickerField } from '../../components/form/PickerField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Sheet } from '../../components/ui/Sheet';
import { useScheduleVisit } from '../../hooks/useBrokerage';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { orAbsent } from '../../utils/typed';
import type { CaseSheetProps } from './sheetProps';

const HOURS = ['08', '09', '10', '11', '12', '13', '14', '15', '16', '17', '18', '19', '20', '21'];
const TIMES = HOURS.flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

export function VisitSheet({ summary, onClose }: CaseSheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = seoulDay(useNow());
  const scheduleVisit = useScheduleVisit();
  const form = useEntryForm({
    initial: { date: '', time: '' },
    draftKey: `case.${summary.id}.visit`,
    schema: visitInput,
    toInput: ({ date, time }) => ({ date, time: orAbsent(time) }),
    send: (visit) => scheduleVisit(summary.id, visit).then(onClose),
  });

  return (
    <Sheet
      title={t('brokerage.actions.arrangeVisit')}
      detail={t('brokerage.visits.detail')}
      onClose={onClose}
    >
      <DateField form={form} name="date" label={t('brokerage.visits.date')} earliest={today} />
      <PickerField
        form={form}
        name="time"
        label={t('brokerage.visits.time')}
        choices={TIMES.map((time) => ({
          value: time,
          label: words.time(seoulMoment(today, time)),
        }))}
      />
      <SubmitButton form={form} label={t('brokerage.visits.confirm')} />
    </Sheet>
  );
}
