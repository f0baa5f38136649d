// All in whole won and basis points, rounding down: in floating point, 0.7% of 1.5bn is a won short.
import { EOK, MAN } from '../common/money';
import type { Method } from '../requests/apartment';

export const VAT_PCT = 10;

interface Bracket {
  from: number;
  rateBp: number;
  ceilingKrw?: number;
}

// Seoul's legal maximum for housing, for each side. The rate applies to the whole amount.
const SALE_BRACKETS: Bracket[] = [
  { from: 0, rateBp: 60, ceilingKrw: 250_000 },
  { from: 5000 * MAN, rateBp: 50, ceilingKrw: 800_000 },
  { from: 2 * EOK, rateBp: 40 },
  { from: 9 * EOK, rateBp: 50 },
  { from: 12 * EOK, rateBp: 60 },
  { from: 15 * EOK, rateBp: 70 },
];
const LEASE_BRACKETS: Bracket[] = [
  { from: 0, rateBp: 50, ceilingKrw: 200_000 },
  { from: 5000 * MAN, rateBp: 40, ceilingKrw: 300_000 },
  { from: 1 * EOK, rateBp: 30 },
  { from: 6 * EOK, rateBp: 40 },
  { from: 12 * EOK, rateBp: 50 },
  { from: 15 * EOK, rateBp: 60 },
];

export interface Transaction {
  method: Method;
  /** The deposit, on a lease. */
  priceKrw: number;
  monthlyRentKrw?: number;
}

export interface LegalMaximum {
  /** What the rate applies to. */
  amountKrw: number;
  ratePct: number;
  /** Before VAT. */
  feeKrw: number;
}

export function legalMaximum(transaction: Transaction): LegalMaximum {
  const amountKrw = chargeableAmount(transaction);
  const brackets = transaction.method === 'sale' ? SALE_BRACKETS : LEASE_BRACKETS;
  const { rateBp, ceilingKrw = Infinity } = brackets.reduce((reached, next) =>
    amountKrw >= next.from ? next : reached,
  );
  const feeKrw = Math.min(basisPointsOf(amountKrw, rateBp), ceilingKrw);
  return { amountKrw, ratePct: rateBp / 100, feeKrw };
}

/** Whether a small transaction's ceiling sets the maximum, and not its rate. */
export function isAtCeiling({ amountKrw, ratePct, feeKrw }: LegalMaximum): boolean {
  return percentOf(amountKrw, ratePct) > feeKrw;
}

function chargeableAmount({ method, priceKrw, monthlyRentKrw = 0 }: Transaction): number {
  if (method !== 'monthly') return priceKrw;
  const usual = priceKrw + monthlyRentKrw * 100;
  return usual < 5000 * MAN ? priceKrw + monthlyRentKrw * 70 : usual;
}

export interface AgentFee {
  legal: LegalMaximum;
  isLimitedByLaw: boolean;
  feeKrw: number;
  vatKrw: number;
  totalKrw: number;
}

/** What an agent can really charge: the lower of their quote and the legal maximum. */
export function agentFee(transaction: Transaction, commissionPct: number): AgentFee {
  const legal = legalMaximum(transaction);
  const quotedKrw = percentOf(legal.amountKrw, commissionPct);
  const feeKrw = Math.min(quotedKrw, legal.feeKrw);
  const vatKrw = vatOn(feeKrw);
  return { legal, isLimitedByLaw: quotedKrw > feeKrw, feeKrw, vatKrw, totalKrw: feeKrw + vatKrw };
}

export function vatOn(feeKrw: number): number {
  return percentOf(feeKrw, VAT_PCT);
}

/** For a percentage with at most two decimal places. */
export function percentOf(amountKrw: number, percent: number): number {
  return basisPointsOf(amountKrw, Math.round(percent * 100));
}

function basisPointsOf(amountKrw: number, basisPoints: number): number {
  return Math.floor((amountKrw * basisPoints) / 10_000);
}
