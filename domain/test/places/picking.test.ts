import { expect, test } from 'vitest';

import { KM_PER_DEGREE } from '../../src/places/geography';
import { isListed, pickCentreAt, pickHomeAt, pinAt } from '../../src/places/picking';
import { complex, place } from './builders';

const metresNorth = (metres) => ({ lat: 37.5 + metres / 1000 / KM_PER_DEGREE.lat, lng: 127.1 });
const BEYOND_THE_BORDER = { lat: 37.58, lng: 127.02 };

const triangle = [
  [127, 37.45],
  [127.2, 37.45],
  [127.1, 37.6],
  [127, 37.45],
];
const gazetteer = {
  places: [
    place('district', ['송파구'], metresNorth(-1000)),
    complex(['남쪽단지'], { ...metresNorth(0), dong: '가락동', address: '나란히로 1' }),
    complex(['북쪽단지'], { ...metresNorth(300), dong: '송파동' }),
  ],
  borders: [{ district: '송파구', rings: [triangle] }],
};

test("a seller's tap 199 m from a complex fills in its name, address and position", () => {
  expect(pickHomeAt(gazetteer, metresNorth(-199))).toEqual({
    complexName: '남쪽단지',
    address: '나란히로 1',
    district: '송파구',
    ...metresNorth(0),
  });
});

test("a seller's tap 201 m from a complex is a pin that still needs a name", () => {
  expect(pickHomeAt(gazetteer, metresNorth(-201))).toEqual({
    complexName: '',
    address: '서울특별시 송파구',
    district: '송파구',
    ...metresNorth(-201),
  });
});

test('of two complexes in reach, the nearer fills in', () => {
  expect(pickHomeAt(gazetteer, metresNorth(160)).complexName).toBe('북쪽단지');
});

test("a seeker's tap stays where it is, named after the neighbourhood", () => {
  expect(pickCentreAt(gazetteer, metresNorth(50))).toMatchObject({
    complexName: '가락동',
    ...metresNorth(50),
  });
});

test.each([
  ['seller', pickHomeAt],
  ['seeker', pickCentreAt],
])("a %s's tap beyond the city's border picks nothing", (_who, pickAt) => {
  expect(pickAt(gazetteer, BEYOND_THE_BORDER)).toBeNull();
});

test('a typed complex is not taken for a listed one of the same name', () => {
  expect(isListed(gazetteer, pinAt(gazetteer, metresNorth(50), '남쪽단지'))).toBe(false);
});
