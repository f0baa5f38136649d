/** An amount together with the arithmetic behind it. Its parts add up to its total. */
export interface Figure<Name extends FigureName = FigureName> {
  name: Name;
  totalKrw: number;
  parts: Part[];
}

type FigureName = DecidingName | 'contractTotal' | 'commission';

/** The figures that say which offer is really the best. */
export type DecidingName =
  | 'youKeep'
  | 'youPay'
  | 'monthlyWorth'
  | 'monthlyCost'
  | 'twoYearCost'
  | 'averageMonth'
  | 'movingPrice';

export interface Part {
  name: PartName;
  /** Negative where it is taken off. */
  amountKrw: number;
  formula?: Formula;
}

export type PartName =
  | 'price'
  | 'deposit'
  | 'quotedFee'
  | 'legalFee'
  | 'vat'
  | 'rent'
  | 'depositAsRent'
  | 'device'
  | 'interest'
  | 'requiredPlan'
  | 'plan'
  | 'addOns'
  | 'monthlyFee'
  | 'setUp';

/** How a part's amount comes from another amount. */
export type Formula = { baseKrw: number } & (
  | { kind: 'timesMonths' | 'overMonths'; months: number }
  | { kind: 'percent' | 'percentMonthly'; ratePct: number }
  | { kind: 'instalments'; ratePct: number; months: number }
);

export function sumOf<Name extends FigureName>(name: Name, parts: Part[]): Figure<Name> {
  return { name, parts, totalKrw: parts.reduce((sum, part) => sum + part.amountKrw, 0) };
}
