import { refusalOfPastDay } from '@naranhi/domain/requests/lifeCycle';
import { type Category, type RequestInput, requestInput } from '@naranhi/domain/requests/request';

import { type RequestValues, termsFrom } from '../utils/requestValues';
import { type EntryForm, useEntryForm } from './useEntryForm';
import { useNow } from './useNow';

type FieldsByPath = Record<string, keyof RequestValues>;

const FIELDS: FieldsByPath = {
  'aptFields.complexName': 'place',
  'aptFields.address': 'place',
  'aptFields.lat': 'place',
  'aptFields.lng': 'place',
  'aptFields.radiusKm': 'radiusKm',
  'aptFields.areaM2': 'area',
  'aptFields.floor': 'floor',
  'aptFields.method': 'method',
  'aptFields.priceMin': 'lowestPrice',
  'aptFields.priceMax': 'price',
  'aptFields.depositKrw': 'preferredDeposit',
  'aptFields.monthlyRentKrw': 'rent',
  'aptFields.moveInDate': 'date',
  'phoneFields.model': 'model',
  'phoneFields.capacityGb': 'capacityGb',
  'phoneFields.subscription': 'subscription',
  'phoneFields.currentCarrier': 'currentCarrier',
  'phoneFields.preferredCarrier': 'preferredCarrier',
  serviceDate: 'date',
};

// A seller's one price is sent as both bounds, and on monthly rent as the deposit too.
const SELLER_FIELDS: FieldsByPath = {
  ...FIELDS,
  'aptFields.priceMin': 'price',
  'aptFields.depositKrw': 'price',
};

export interface RequestForm extends EntryForm<RequestValues> {
  category: Category;
}

interface Options {
  category: Category;
  initial: RequestValues;
  /**
   * The request that is being edited or reposted. The two share a draft, so that changes which
   * came too late for an edit are there for the repost.
   */
  requestId?: string;
  send(input: RequestInput, idempotencyKey: string): Promise<unknown>;
}

export function useRequestForm({ category, initial, requestId, send }: Options): RequestForm {
  const now = useNow();
  const form = useEntryForm({
    initial,
    draftKey: `request.${requestId ?? category}`,
    schema: requestInput,
    toInput: (values) => ({ ...termsFrom(category, values), autoRepost: values.autoRepost }),
    check: ({ date }) => (date === '' ? null : refusalOfPastDay('date', date, now)),
    fieldOf: category === 'apt_sell' ? SELLER_FIELDS : FIELDS,
    send,
  });
  return { ...form, category };
}
