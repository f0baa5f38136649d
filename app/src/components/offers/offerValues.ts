import type { Day } from '@naranhi/domain/common/time';
import type { MovingService, OfferTerms, TimeOfDay } from '@naranhi/domain/offers/offer';
import { fieldsFor, type OfferContext, type TypedTerms } from '@naranhi/domain/offers/terms';
import type { Carrier } from '@naranhi/domain/requests/phone';

import type { EntryForm } from '../../hooks/useEntryForm';
import { numberFrom, orAbsent, typedWon, wonFrom } from '../../utils/typed';

/** An offer as it is typed. */
export interface OfferValues {
  /** The version of the request that the sender last read. */
  requestVersion: number;
  priceKrw: string;
  monthlyRentKrw: string;
  message: string;

  commissionPct: string;
  consultNotes: string;
  visitTimes: { date: Day; time: TimeOfDay }[];
  hasProposedFlat: boolean;
  proposedFlat: { complexName: string; areaM2: string; floor: string; availableDate: Day };

  monthlyFeeKrw: string;
  contractMonths: string;
  carrier: Carrier | null;
  planName: string;
  instalmentMonths: string;
  hasRequiredPlan: boolean;
  requiredPlan: TypedFee;
  hasAddOns: boolean;
  addOns: TypedFee;

  includes: MovingService[];
}

interface TypedFee {
  feeKrw: string;
  months: string;
}

export type OfferEntry = EntryForm<OfferValues>;

export interface OfferPartProps {
  form: OfferEntry;
  context: OfferContext;
}

export function valuesOf(terms: Partial<OfferTerms>, requestVersion: number): OfferValues {
  const { proposedFlat: flat } = terms;
  return {
    requestVersion,
    priceKrw: typedWon(terms.priceKrw),
    monthlyRentKrw: typedWon(terms.monthlyRentKrw),
    message: terms.message ?? '',

    commissionPct: String(terms.commissionPct ?? ''),
    consultNotes: terms.consultNotes ?? '',
    visitTimes: terms.visitTimes ?? [],
    hasProposedFlat: flat !== undefined,
    proposedFlat: {
      complexName: flat?.complexName ?? '',
      areaM2: String(flat?.areaM2 ?? ''),
      floor: String(flat?.floor ?? ''),
      availableDate: flat?.availableDate ?? '',
    },

    monthlyFeeKrw: typedWon(terms.monthlyFeeKrw),
    contractMonths: String(terms.contractMonths ?? ''),
    carrier: terms.carrier ?? null,
    planName: terms.planName ?? '',
    instalmentMonths: String(terms.instalmentMonths ?? ''),
    hasRequiredPlan: terms.requiredPlan !== undefined,
    requiredPlan: typedFee(terms.requiredPlan),
    hasAddOns: terms.addOns !== undefined,
    addOns: typedFee(terms.addOns),

    includes: terms.includes ?? [],
  };
}

function typedFee(fee: OfferTerms['addOns']): TypedFee {
  return { feeKrw: typedWon(fee?.feeKrw), months: String(fee?.months ?? '') };
}

export function inputOf(
  values: OfferValues,
  { role, request }: OfferContext,
): TypedTerms & { requestVersion: number } {
  const asked = fieldsFor(role, request);
  const { proposedFlat: flat } = values;
  return {
    requestVersion: values.requestVersion,
    priceKrw: wonFrom(values.priceKrw),
    // An edit of the request can take this field away after it was filled in.
    monthlyRentKrw: asked.monthlyRentKrw ? wonFrom(values.monthlyRentKrw) : undefined,
    message: values.message,

    commissionPct: numberFrom(values.commissionPct),
    consultNotes: orAbsent(values.consultNotes.trim()),
    visitTimes: unlessEmpty(values.visitTimes),
    proposedFlat: values.hasProposedFlat
      ? { ...flat, areaM2: numberFrom(flat.areaM2), floor: numberFrom(flat.floor) }
      : undefined,

    monthlyFeeKrw: wonFrom(values.monthlyFeeKrw),
    contractMonths: numberFrom(values.contractMonths),
    carrier: orAbsent(values.carrier),
    planName: orAbsent(values.planName.trim()),
    instalmentMonths: numberFrom(values.instalmentMonths),
    requiredPlan: values.hasRequiredPlan ? feeFrom(values.requiredPlan) : undefined,
    addOns: values.hasAddOns ? feeFrom(values.addOns) : undefined,

    includes: unlessEmpty(values.includes),
  };
}

function feeFrom({ feeKrw, months }: TypedFee): TypedTerms['addOns'] {
  return { feeKrw: wonFrom(feeKrw), months: numberFrom(months) };
}

function unlessEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
