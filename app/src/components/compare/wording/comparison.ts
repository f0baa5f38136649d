import { distanceFromBest } from '@naranhi/domain/comparing/bestValue';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import type { Words } from '../../../i18n/words';
import { type Fact, FACT_NAMES, type FactName, labelOf } from './fact';
import { offerFacts } from './offerFacts';

/** One term across all the compared offers. */
export interface ComparisonRow {
  name: FactName;
  label: string;
  cells: Cell[];
}

export interface Cell {
  offer: Offer;
  /** Absent where this offer has no such term. */
  fact?: Fact;
  /** From the row's best value: zero for the best itself, and null where there is no contest. */
  distanceKrw: number | null;
}

export interface TappedAmount {
  offer: Offer;
  name: FactName;
}

/** A row for each term that any of the offers has. */
export function comparisonOf(
  request: RequestTerms,
  offers: Offer[],
  words: Words,
  ratePct: number,
): ComparisonRow[] {
  const columns = offers.map((offer) => ({
    offer,
    facts: offerFacts(request, offer, words, ratePct),
  }));
  return FACT_NAMES.filter((name) => columns.some(({ facts }) => facts[name])).map((name) => {
    const cells = columns.map(({ offer, facts }) => ({ offer, fact: facts[name] }));
    return { name, label: labelOf(name, words), cells: withDistances(request, cells) };
  });
}

function withDistances(request: RequestTerms, cells: Omit<Cell, 'distanceKrw'>[]): Cell[] {
  const row = cells.map((cell) => ({ ...cell, amountKrw: cell.fact?.amountKrw ?? 0 }));
  return row.map((entry) => {
    const { offer, fact } = entry;
    const distanceKrw = fact?.best ? distanceFromBest(request, entry, row, fact.best) : null;
    return { offer, fact, distanceKrw };
  });
}

export function differs({ cells }: ComparisonRow): boolean {
  const first = cells[0]?.fact;
  return cells.some(({ fact }) => fact?.text !== first?.text || fact?.note !== first?.note);
}
