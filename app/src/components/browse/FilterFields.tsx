import { type District, DISTRICTS } from '@naranhi/domain/places/districts';
import { type Method, METHODS } from '@naranhi/domain/requests/apartment';
import {
  CAPACITIES_GB,
  type PhoneFields,
  type Subscription,
  SUBSCRIPTIONS,
} from '@naranhi/domain/requests/phone';
import type { Category } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import type { EntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { describeCapacity } from '../../utils/describeRequest';
import { ChipsField } from '../form/ChoiceFields';
import { MoneyField } from '../form/MoneyField';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';

export interface FilterValues {
  category: Category | '';
  district: District | null;
  method: Method | null;
  priceMin: string;
  priceMax: string;
  model: string;
  capacityGb: PhoneFields['capacityGb'] | null;
  subscription: Subscription | '';
}

interface Props {
  form: EntryForm<FilterValues>;
}

export function ApartmentFilterFields({ form }: Props): ReactElement {
  const { t, district } = useWords();
  const districts = DISTRICTS.map((value) => ({ value, label: district(value) })).sort(
    (one, other) => one.label.localeCompare(other.label),
  );

  return (
    <>
      <ChipsField
        form={form}
        name="category"
        label={t('browse.kind')}
        choices={[
          { value: '', label: t('common.all') },
          { value: 'apt_sell', label: t('browse.offeredFlats') },
          { value: 'apt_find', label: t('browse.wantedFlats') },
        ]}
      />
      <PickerField
        form={form}
        name="district"
        label={t('browse.region')}
        placeholder={t('browse.allSeoul')}
        choices={districts}
      />
      <PickerField
        form={form}
        name="method"
        label={t('browse.method')}
        placeholder={t('common.all')}
        choices={METHODS.map((value) => ({ value, label: t(`market.methods.${value}`) }))}
      />
      <MoneyField form={form} name="priceMin" label={t('browse.priceMin')} />
      <MoneyField
        form={form}
        name="priceMax"
        label={t('browse.priceMax')}
        help={t('browse.priceHelp')}
      />
    </>
  );
}

export function PhoneFilterFields({ form }: Props): ReactElement {
  const { t } = useWords();
  return (
    <>
      <TextField
        form={form}
        name="model"
        icon="magnify"
        label={t('browse.model')}
        help={t('browse.modelHelp')}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={form.submit}
      />
      <PickerField
        form={form}
        name="capacityGb"
        label={t('browse.capacity')}
        placeholder={t('common.all')}
        choices={CAPACITIES_GB.map((value) => ({ value, label: describeCapacity(value) }))}
      />
      <ChipsField
        form={form}
        name="subscription"
        label={t('browse.subscription')}
        choices={[
          { value: '', label: t('common.all') },
          ...SUBSCRIPTIONS.map((value) => ({ value, label: t(`market.subscriptions.${value}`) })),
        ]}
      />
    </>
  );
}
