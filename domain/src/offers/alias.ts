import type { MarketRole } from '../accounts/roles';
import type { ApartmentTerms, RequestTerms } from '../requests/request';

/** An alias is one of these words and a number: `Agent #4821`. */
type AliasWord =
  'Agent' | 'Seller' | 'Provider' | 'Owner' | 'Buyer' | 'Tenant' | 'Customer' | 'Staff';

const PROFESSIONAL_WORDS = {
  agent: 'Agent',
  phone_seller: 'Seller',
  provider: 'Provider',
} as const;

function seekerWord({ aptFields }: ApartmentTerms): AliasWord {
  return aptFields.method === 'sale' ? 'Buyer' : 'Tenant';
}

export function ownerWord(terms: RequestTerms): AliasWord {
  if (terms.category === 'apt_sell') return 'Owner';
  if (terms.category === 'apt_find') return seekerWord(terms);
  return 'Customer';
}

export function offererWord(role: MarketRole, terms: RequestTerms): AliasWord {
  if (role !== 'consumer') return PROFESSIONAL_WORDS[role];
  if (terms.category !== 'apt_sell') return 'Owner';
  return seekerWord(terms);
}

export function writeAlias(word: AliasWord, number: number): string {
  return `${word} #${number}`;
}

export function readAlias(alias: string): { word: AliasWord; number: number } {
  const [word, number] = alias.split(' #');
  return { word: word as AliasWord, number: Number(number) };
}

/** A random alias whose number nobody in the request has yet. */
export function drawAlias(
  word: AliasWord,
  taken: string[],
  randomBelow: (limit: number) => number,
): string {
  const takenNumbers = new Set(taken.map((alias) => readAlias(alias).number));
  let number: number;
  do number = 1000 + randomBelow(9000);
  while (takenNumbers.has(number));
  return writeAlias(word, number);
}
