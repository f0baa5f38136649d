// Ways to spoil a valid call. Bodies are JSON text, since JSON.stringify cannot write some of these.
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const MARK = 'the spoilt value';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
/** Deeper than anything that walks it by recursion can go. */
export const DEEP = nested(30_000);

const WRONG_TYPES = [
  'null',
  'true',
  '1',
  '"1"',
  '[null]',
  '{"toString":1,"length":1e9}',
  nested(1000),
];
const NUMBERS = ['0', '-1', '1e-320', '2147483648', '999999999999', '9007199254740991', '1e999'];
const TEXTS = [
  '',
  '\0',
  '\ud800',
  '\'"%_\\${{',
  '__proto__',
  '가'.repeat(6000),
  '2027-02-30',
  '2999-12-31',
  '2999-12-31T23:59:59.999Z',
  UNKNOWN_ID,
].map((text) => JSON.stringify(text));

export const BAD_IDS = ['1', '%00', '%E0%A4%A', "'%20OR%201=1", 'f'.repeat(2000)];

const QUERY_VALUES = [
  '',
  '%00',
  '%ED%A0%80',
  "'%25_%5C:*%26",
  '-1',
  '1e-320',
  '2147483647',
  '1e999',
];
const CURSORS = [
  '2027-02-30T00:00:00.000Z',
  '2999-12-31T23:59:59.999Z',
  '0000-01-01T00:00:00.000Z',
].map((moment) => `${moment}_${UNKNOWN_ID}`);

function valuesInPlaceOf(original) {
  if (typeof original === 'number') return [...WRONG_TYPES, ...NUMBERS];
  const isText = typeof original === 'string' || original === undefined;
  return isText ? [...WRONG_TYPES, ...TEXTS] : WRONG_TYPES;
}

/** A copy of the value for each of its parts, with a mark in that part's place. */
function markEachPart(value) {
  const parts = typeof value === 'object' ? Object.entries(value) : [];
  const inner = parts.flatMap(([key, part]) =>
    markEachPart(part).map(({ marked, original }) => ({
      marked: Object.assign(structuredClone(value), { [key]: marked }),
      original,
    })),
  );
  return [{ marked: MARK, original: value }, ...inner];
}

/** The body with each field in turn of a wrong type, or at an extreme. */
export const spoiltBodies = (body) =>
  markEachPart(body).flatMap(({ marked, original }) =>
    valuesInPlaceOf(original).map((json) =>
      JSON.stringify(marked).replace(`"${MARK}"`, () => json),
    ),
  );

/** The query string with each of the named parameters in turn spoilt, repeated or nested. */
export const spoiltQueries = (query, names) =>
  names.flatMap((name) => {
    const others = new URLSearchParams(query);
    others.delete(name);
    const values = name === 'cursor' ? [...QUERY_VALUES, ...CURSORS] : QUERY_VALUES;
    const endings = [...values.map((value) => `=${value}`), `=1&${name}=2`, '[a][b]=1'];
    return endings.map((ending) => `${others}&${name}${ending}`);
  });
