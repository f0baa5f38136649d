import { type BrowseFilters, browseFilters } from '@naranhi/domain/requests/browse';
import type { ReactElement } from 'react';

import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { orAbsent, typedWon, wonFrom } from '../../utils/typed';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { ApartmentFilterFields, type FilterValues, PhoneFilterFields } from './FilterFields';

interface Props {
  subject: 'apartments' | 'phones';
  filters: BrowseFilters;
  onChange(filters: BrowseFilters): void;
  onClose(): void;
}

export function FilterSheet({ subject, filters, onChange, onClose }: Props): ReactElement {
  const { t } = useWords();
  const form = useEntryForm({
    initial: valuesOf(filters),
    schema: browseFilters,
    toInput: filtersOf,
    send: async (chosen) => apply(chosen),
  });

  function apply(chosen: BrowseFilters): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet title={t('browse.filters')} onClose={onClose}>
      {subject === 'apartments' ? (
        <ApartmentFilterFields form={form} />
      ) : (
        <PhoneFilterFields form={form} />
      )}
      <Row gap={12}>
        <Button look="plain" size="pill" label={t('browse.reset')} onPress={() => apply({})} />
        <Button grow label={t('browse.apply')} onPress={form.submit} />
      </Row>
    </Sheet>
  );
}

function valuesOf(filters: BrowseFilters): FilterValues {
  return {
    category: filters.category ?? '',
    district: filters.district ?? null,
    method: filters.method ?? null,
    priceMin: typedWon(filters.priceMin),
    priceMax: typedWon(filters.priceMax),
    model: filters.model ?? '',
    capacityGb: filters.capacityGb ?? null,
    subscription: filters.subscription ?? '',
  };
}

function filtersOf(values: FilterValues): BrowseFilters {
  return {
    category: orAbsent(values.category),
    district: orAbsent(values.district),
    method: orAbsent(values.method),
    priceMin: wonFrom(values.priceMin),
    priceMax: wonFrom(values.priceMax),
    model: orAbsent(values.model.trim()),
    capacityGb: orAbsent(values.capacityGb),
    subscription: orAbsent(values.subscription),
  };
}
