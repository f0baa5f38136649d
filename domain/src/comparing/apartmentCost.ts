import { type AgentFee, agentFee, isAtCeiling, VAT_PCT } from '../fees/fees';
import type { OfferTerms } from '../offers/offer';
import type { ApartmentTerms } from '../requests/request';
import { type DecidingName, type Figure, type Part, sumOf } from './figure';

/** The yearly rate at which a deposit counts as rent, and how far the user can move it. */
export const DEPOSIT_RATE_PCT = { usual: 5, min: 0.5, max: 12, step: 0.5 };

export function apartmentFigure(
  request: ApartmentTerms,
  terms: OfferTerms,
  ratePct: number,
): Figure<DecidingName> {
  const { method } = request.aptFields;
  const isOffering = request.category === 'apt_sell';
  if (method === 'monthly') {
    return sumOf(isOffering ? 'monthlyWorth' : 'monthlyCost', rentParts(terms, ratePct));
  }

  const price: Part = { name: method === 'sale' ? 'price' : 'deposit', amountKrw: terms.priceKrw };
  const charges = commission(request, terms).parts;
  if (!isOffering) return sumOf('youPay', [price, ...charges]);
  const deductions = charges.map((part) => ({ ...part, amountKrw: -part.amountKrw }));
  return sumOf('youKeep', [price, ...deductions]);
}

function rentParts({ priceKrw, monthlyRentKrw = 0 }: OfferTerms, ratePct: number): Part[] {
  return [
    { name: 'rent', amountKrw: monthlyRentKrw },
    {
      name: 'depositAsRent',
      amountKrw: Math.round((priceKrw * ratePct) / (100 * 12)),
      formula: { kind: 'percentMonthly', baseKrw: priceKrw, ratePct },
    },
  ];
}

/** Null on a direct offer, which has no agent to pay. */
export function feeOn({ aptFields }: ApartmentTerms, terms: OfferTerms): AgentFee | null {
  const { priceKrw, monthlyRentKrw, commissionPct } = terms;
  if (commissionPct === undefined) return null;
  return agentFee({ method: aptFields.method, priceKrw, monthlyRentKrw }, commissionPct);
}

/** The agent's fee with VAT. */
export function commission(request: ApartmentTerms, terms: OfferTerms): Figure {
  const fee = feeOn(request, terms);
  if (!fee) return sumOf('commission', []);
  return sumOf('commission', [
    feePart(fee, terms.commissionPct ?? 0),
    percentPart('vat', fee.vatKrw, { baseKrw: fee.feeKrw, ratePct: VAT_PCT }),
  ]);
}

function feePart({ legal, isLimitedByLaw, feeKrw }: AgentFee, quotedPct: number): Part {
  const baseKrw = legal.amountKrw;
  if (!isLimitedByLaw) return percentPart('quotedFee', feeKrw, { baseKrw, ratePct: quotedPct });
  if (isAtCeiling(legal)) return { name: 'legalFee', amountKrw: feeKrw };
  return percentPart('legalFee', feeKrw, { baseKrw, ratePct: legal.ratePct });
}

function percentPart(
  name: Part['name'],
  amountKrw: number,
  of: { baseKrw: number; ratePct: number },
): Part {
  return { name, amountKrw, formula: { kind: 'percent', ...of } };
}
