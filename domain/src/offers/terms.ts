import type { MarketRole, Role } from '../accounts/roles';
import { type FieldReasons, reason, Refusal } from '../api/refusal';
import { type Day, type Instant, seoulDay } from '../common/time';
import { carriersOpenTo } from '../requests/phone';
import { isApartment, type RequestTerms } from '../requests/request';
import type { Settings } from '../settings/settings';
import type { OfferTerms, PricedTerms } from './offer';

type OfferField = Exclude<keyof OfferTerms, 'priceKrw' | 'message'>;
type Need = 'required' | 'optional' | false;

/** What this sender fills in beyond the price and the message. False marks a field not asked for. */
export function fieldsFor(role: Role, request: RequestTerms): Record<OfferField, Need> {
  const isAgent = role === 'agent';
  const isPhone = request.category === 'phone';
  const isMonthlyRent = isApartment(request) && request.aptFields.method === 'monthly';
  return {
    monthlyRentKrw: isMonthlyRent && 'required',
    commissionPct: isAgent && 'required',
    consultNotes: isAgent && 'optional',
    visitTimes: isAgent && 'optional',
    proposedFlat: request.category === 'apt_find' && 'optional',
    monthlyFeeKrw: hasContract(request) && 'required',
    contractMonths: hasContract(request) && 'required',
    carrier: isPhone && 'optional',
    planName: isPhone && 'optional',
    requiredPlan: isPhone && 'optional',
    addOns: isPhone && 'optional',
    instalmentMonths: isPhone && 'optional',
    includes: request.category === 'moving' && 'optional',
  };
}

function hasContract({ category }: RequestTerms): boolean {
  return category === 'phone' || category === 'internet';
}

export interface OfferContext {
  role: MarketRole;
  request: RequestTerms;
  settings: Settings;
  now: Instant;
}

/** Terms that may be half filled in, as on a form. */
export interface TypedTerms extends Partial<
  Omit<OfferTerms, 'proposedFlat' | 'requiredPlan' | 'addOns'>
> {
  proposedFlat?: Partial<OfferTerms['proposedFlat']>;
  requiredPlan?: Partial<OfferTerms['requiredPlan']>;
  addOns?: Partial<OfferTerms['addOns']>;
}

/** The rules that depend on who answers what. */
export function refusalOfTerms(terms: TypedTerms, context: OfferContext): Refusal | null {
  const { role, request, settings } = context;
  const reasons = reasonsAgainstDates(terms, seoulDay(context.now));

  if (terms.priceKrw === 0 && !hasContract(request)) {
    reasons.priceKrw = reason('too_low', { min: 1 });
  }
  const commission = terms.commissionPct ?? 0;
  if (commission > settings.commissionCapPct) {
    reasons.commissionPct = reason('over_commission_cap', { cap: settings.commissionCapPct });
  } else if (Number(commission.toFixed(2)) !== commission) {
    reasons.commissionPct = reason('too_many_decimals');
  }
  if (request.category === 'phone' && terms.carrier) {
    const fits = carriersOpenTo(request.phoneFields).includes(terms.carrier);
    if (!fits) reasons.carrier = reason('carrier_does_not_fit');
  }
  if (terms.includes && new Set(terms.includes).size < terms.includes.length) {
    reasons.includes = reason('listed_twice');
  }

  for (const [field, need] of Object.entries(fieldsFor(role, request))) {
    const isGiven = terms[field as OfferField] !== undefined;
    if (need === 'required' && !isGiven) reasons[field] = reason('required');
    if (!need && isGiven) reasons[field] = reason('not_applicable');
  }
  return Refusal.ofFields(reasons);
}

function reasonsAgainstDates(
  { visitTimes = [], proposedFlat }: TypedTerms,
  today: Day,
): FieldReasons {
  const reasons: FieldReasons = {};
  visitTimes.forEach(({ date, time }, index) => {
    const firstIndex = visitTimes.findIndex((visit) => visit.date === date && visit.time === time);
    if (firstIndex < index) reasons[`visitTimes.${index}.date`] = reason('listed_twice');
    if (date < today) reasons[`visitTimes.${index}.date`] = reason('date_in_past');
  });
  if (proposedFlat?.availableDate && proposedFlat.availableDate < today) {
    reasons['proposedFlat.availableDate'] = reason('date_in_past');
  }
  return reasons;
}

export function contractTotal(priceKrw: number, monthlyFeeKrw: number, months: number): number {
  return priceKrw + monthlyFeeKrw * months;
}

export function withTotal(terms: OfferTerms): PricedTerms {
  const { priceKrw, monthlyFeeKrw, contractMonths } = terms;
  if (monthlyFeeKrw === undefined || contractMonths === undefined) return terms;
  return { ...terms, totalCostKrw: contractTotal(priceKrw, monthlyFeeKrw, contractMonths) };
}
