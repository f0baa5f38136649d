import fc from 'fast-check';
import { expect, test } from 'vitest';

import { searchPlaces } from '../../src/places/search';
import { complex, place } from './builders';

const places = [
  place('district', ['강남구', 'Gangnam-gu'], { district: '강남구' }),
  place('neighbourhood', ['잠실동', 'Jamsil-dong']),
  place('station', ['강남역', 'Gangnam Station'], { district: '강남구' }),
  complex(['헬리오시티아파트'], { dong: '가락동', address: '서울특별시 송파구 나란히로 12' }),
  complex(['잠실엘스아파트']),
  complex(['은마'], { district: '강남구' }),
  complex(['목동7단지', '목동신시가지7'], { district: '양천구' }),
  complex(['압구정현대'], { district: '강남구' }),
  complex(['현대']),
  complex(['SK북한산시티'], { district: '강북구' }),
];

const namesFoundBy = (query) => searchPlaces(places, query).map(({ name }) => name);

test.each([
  ['spaces', '잠실 엘스', '잠실엘스아파트'],
  ['part of a name', '엘스', '잠실엘스아파트'],
  ['initial consonants', 'ㅎㄹㅇ', '헬리오시티아파트'],
  ['an unfinished syllable', '헬링', '헬리오시티아파트'],
  ['a shortened name', '압현', '압구정현대'],
  ['an alias', '목동신시가지7', '목동7단지'],
  ['an English district name', 'gangnam', '강남구'],
  ['a district without its ending', '강남', '강남구'],
  ['decomposed Hangul', '은마'.normalize('NFD'), '은마'],
  ['full-width digits', '목동７단지', '목동7단지'],
  ['small letters', 'sk북한산', 'SK북한산시티'],
  ['아파트 added', '은마아파트', '은마'],
  ['아파트 half typed', '은마아파', '은마'],
  ['a road address', '나란히로 12', '헬리오시티아파트'],
  ['a neighbourhood before the name', '가락동 헬리오', '헬리오시티아파트'],
])('a search with %s finds the place first', (_way, query, name) => {
  expect(namesFoundBy(query)[0]).toBe(name);
});

test('complexes keep the order of the list, which has the larger first', () => {
  expect(namesFoundBy('현대')).toEqual(['압구정현대', '현대']);
});

test('a district narrows a name that several complexes share', () => {
  expect(namesFoundBy('송파 현대')).toEqual(['현대']);
});

test("a district's complexes follow the places that bear its name", () => {
  expect(namesFoundBy('Gangnam')).toEqual(['강남구', '강남역', '은마', '압구정현대']);
});

test('a neighbourhood is not put first for its ending', () => {
  expect(namesFoundBy('동')).toEqual(['목동7단지', '잠실동']);
});

test.each(['', '  ', '()', '부산', '.*'])('a search for "%s" finds nothing', (query) => {
  expect(namesFoundBy(query)).toEqual([]);
});

test('a search lists at most 30 places', () => {
  const many = Array.from({ length: 100 }, (_, number) => complex([`현대${number}차`]));

  expect(searchPlaces(many, '현대')).toHaveLength(30);
});

test('whatever is typed, no place is listed twice', () => {
  const typed = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(typed, (query) => {
      const found = namesFoundBy(query);
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});
