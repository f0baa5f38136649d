import { getRegExp } from 'korean-regexp';

import { DISTRICT_NAMES, DISTRICTS } from './districts';
import type { Place } from './gazetteer';

const MAX_RESULTS = 30;
const NAME_START = '|';
const PUNCTUATION = /[\s|.,·()-]/g;
const FULL_WIDTH = /[！-～]/g;
const SHORT_NAME = /^[가-힣]{2,5}$/;
/** What the keyboard shows after a name, on the way to 아파트. */
const UNFINISHED_APARTMENT = /(..)(아|앞|아파|아팥)$/;

// NFKC on the whole text would turn ㅎ into a letter that no pattern matches.
function simplify(text: string): string {
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH, (letter) => letter.normalize('NFKC'))
    .replace(PUNCTUATION, '')
    .toLowerCase();
}

/** Registers and people each add or drop "아파트" as they please. */
function simplifyName(name: string): string {
  return simplify(name).replace(/아파트/g, '');
}

export function searchKeyOf(names: string[]): string {
  return [...new Set(names.map(simplifyName))].map((name) => NAME_START + name).join('');
}

/** Also matches initial consonants (ㅎㄹㅇ), and a last syllable that is still being typed. */
function patternOf(text: string): RegExp {
  return getRegExp(text, { initialSearch: true, ignoreCase: false });
}

function isNamedBy(name: string): (place: Place) => boolean {
  const anywhere = patternOf(name);
  const atStart = patternOf(NAME_START + name);
  // A complex goes by any part of its name (엘스), but 동 must not put every neighbourhood first.
  return (place) => (place.kind === 'complex' ? anywhere : atStart).test(place.searchKey);
}

/** A long name goes by a few of its syllables, as 마포래미안푸르지오 does by 마래푸. */
function shortenedTo(name: string, places: Place[]): Place[] {
  if (!SHORT_NAME.test(name)) return [];
  const inOrder = new RegExp([...name].join(`[^${NAME_START}]*`));
  return places.filter((place) => inOrder.test(place.searchKey)).slice(0, MAX_RESULTS);
}

function isDescribedBy(word: string): (place: Place) => boolean {
  const inName = patternOf(simplifyName(word));
  const districts = DISTRICTS.filter((district) =>
    DISTRICT_NAMES[district].toLowerCase().startsWith(word.toLowerCase()),
  );
  return (place) =>
    inName.test(place.searchKey) ||
    place.address.includes(word) ||
    place.dong?.startsWith(word) ||
    districts.includes(place.district);
}

/**
 * The places that the query names, then those whose name and address hold all of its words
 * ("송파 헬리오", "올림픽로 99"). Each group keeps the order of `places`.
 */
export function searchPlaces(places: Place[], query: string): Place[] {
  const name = simplifyName(query).replace(UNFINISHED_APARTMENT, '$1');
  if (name === '') return [];

  const named = places.filter(isNamedBy(name));
  if (named.length >= MAX_RESULTS) return named.slice(0, MAX_RESULTS);

  const words = query.normalize('NFC').split(/\s+/).filter(simplifyName);
  const described = words.reduce((left, word) => left.filter(isDescribedBy(word)), places);
  const found = new Set([...named, ...described.slice(0, MAX_RESULTS)]);
  return found.size > 0 ? [...found].slice(0, MAX_RESULTS) : shortenedTo(name, places);
}
