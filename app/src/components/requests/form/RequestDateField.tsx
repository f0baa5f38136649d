import { seoulDay } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';

import { useNow } from '../../../hooks/useNow';
import type { RequestForm } from '../../../hooks/useRequestForm';
import { DateField } from '../../form/DateField';

export function RequestDateField(props: { form: RequestForm; label: string }): ReactElement {
  return <DateField {...props} name="date" earliest={seoulDay(useNow())} />;
}
