import type { Figure } from '@naranhi/domain/comparing/figure';
import type { Direction } from '@naranhi/domain/comparing/ranking';
import type { Side } from '@naranhi/domain/deals/deal';
import { MOVING_SERVICES } from '@naranhi/domain/offers/offer';

import type { Words } from '../../../i18n/words';

const FIGURE_NAMES = [
  'youKeep',
  'youPay',
  'monthlyWorth',
  'monthlyCost',
  'averageMonth',
  'movingPrice',
  'contractTotal',
  'twoYearCost',
] as const;

/** Everything that can be said of an offer, in the order in which it is shown. */
export const FACT_NAMES = [
  ...FIGURE_NAMES,
  'price',
  'deposit',
  'rent',
  'commission',
  'flat',
  'area',
  'available',
  'visits',
  'device',
  'setUp',
  'monthlyFee',
  'requiredPlan',
  'addOns',
  'instalments',
  'contract',
  'carrier',
  'planName',
  ...MOVING_SERVICES,
  'consultNotes',
  'message',
] as const;
export type FactName = (typeof FACT_NAMES)[number];

/** What a recap of an offer holds. */
export const MAIN_AMOUNTS: FactName[] = ['price', 'deposit', 'rent', 'commission', ...FIGURE_NAMES];

/** One of an offer's terms, in words. */
export interface Fact {
  text: string;
  note?: string;
  /** The note says that something is not as the owner asked, or as the agent quoted. */
  isWarning?: boolean;
  /** The sender's own sentences. */
  isProse?: boolean;
  amountKrw?: number;
  /** Which end is best, for an amount on which offers compete. */
  best?: Direction;
  /** The arithmetic, for an amount that was worked out. */
  figure?: Figure;
}

export type Facts = Partial<Record<FactName, Fact>>;

export function amountFact(amountKrw: number, { won }: Words, best?: Direction): Fact {
  return { text: won(amountKrw), amountKrw, best };
}

export function figureFact(figure: Figure, words: Words, best: Direction): Fact {
  return { ...amountFact(figure.totalKrw, words, best), figure };
}

export function labelOf(name: FactName, { t }: Words, viewer: Side = 'owner'): string {
  const isAboutSomeoneElse = viewer === 'offerer' && (name === 'youKeep' || name === 'youPay');
  return isAboutSomeoneElse ? t(`compare.theirFacts.${name}`) : t(`compare.facts.${name}`);
}
