import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { districtAt } from '@naranhi/domain/places/locate';
import { expect, test } from 'vitest';

import { bordersOf } from '../src/borders';
import { chooseDataFolder, SAMPLE_FOLDER } from '../src/dataFolder';
import { placesOf } from '../src/gazetteer';
import { readSeoulData } from '../src/seoulData';
import { copyOfSample, rewrite, scratchFolder } from './support';

const sample = readSeoulData(SAMPLE_FOLDER);
const readWith = (file, change) => readSeoulData(rewrite(copyOfSample(), file, change));
const withThirdRow = (row) => (text) => text.split('\n').toSpliced(2, 0, row).join('\n');

test('a folder that is asked for comes before the usual one', () => {
  const askedFor = scratchFolder();

  expect(chooseDataFolder(askedFor, scratchFolder())).toBe(askedFor);
});

test('the usual folder is used where it exists', () => {
  const usual = scratchFolder();

  expect(chooseDataFolder(undefined, usual)).toBe(usual);
});

test('a bare clone uses the sample', () => {
  expect(chooseDataFolder(undefined, join(scratchFolder(), 'absent'))).toBe(SAMPLE_FOLDER);
});

test('every place of the sample lies inside its district', () => {
  const borders = bordersOf(sample);

  const strays = placesOf(sample).filter((place) => districtAt(borders, place) !== place.district);

  expect(strays).toEqual([]);
});

test.each([
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['Windows line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['empty rows', (text) => text.replaceAll('\n', '\n\n,,,,,,,,\n')],
  ['spaces around cells', (text) => text.replaceAll(',', ' , ')],
  ['decomposed Hangul', (text) => text.normalize('NFD')],
])('a table saved with %s reads the same', (_how, change) => {
  expect(readWith('complexes.csv', change).complexes).toEqual(sample.complexes);
});

test.each([
  ['swapped coordinates', '가나,,중구,신당동,,,127.01,37.55,10', 'row 3: lat is "127.01"'],
  ['an empty coordinate', '가나,,중구,신당동,,,37.55,,10', 'row 3: lng is ""'],
  ['an unknown district', '가나,,분당구,정자동,,,37.55,127.01,10', 'row 3: district is "분당구"'],
  ['no name', ',,중구,신당동,,,37.55,127.01,10', 'row 3: name is ""'],
  ['a count in words', '가나,,중구,신당동,,,37.55,127.01,many', 'row 3: households is "many"'],
  ['a tab in a name', '가\t나,,중구,신당동,,,37.55,127.01,10', 'row 3: name is'],
  ['too few cells', '가나,,중구', 'on line 3'],
])('a row with %s is reported by file and row', (_fault, row, message) => {
  expect(() => readWith('complexes.csv', withThirdRow(row))).toThrow(
    new RegExp(`complexes.csv.*${message}`),
  );
});

test('a missing column is reported by name', () => {
  expect(() => readWith('stations.csv', (text) => text.replace('lng', 'x'))).toThrow(
    /stations.csv: row 1 .*: lng$/,
  );
});

test('an empty table is refused', () => {
  expect(() => readWith('stations.csv', () => '')).toThrow('stations.csv: it has no rows');
});

test('a table that is not UTF-8 is refused', () => {
  const gaInCp949 = Buffer.of(0xb0, 0xa1);

  expect(() => readWith('stations.csv', () => gaInCp949)).toThrow(/stations.csv: .*utf-8/);
});

test('a wrong feature is reported by file and number', () => {
  expect(() => readWith('roads.geojson', (text) => text.replace('"motorway"', '"lane"'))).toThrow(
    'roads.geojson, feature 3: properties.class is "lane"',
  );
});

test('GeoJSON that was cut short is reported by file', () => {
  expect(() => readWith('water.geojson', (text) => text.slice(0, 200))).toThrow('water.geojson: ');
});

test('a missing district is reported by name', () => {
  expect(() => readWith('districts.geojson', (text) => text.replace(/.*"강남구".*/, ''))).toThrow(
    'districts.geojson: it lacks 강남구',
  );
});

test('a missing file is reported by name', () => {
  const folder = copyOfSample();
  rmSync(join(folder, 'parks.geojson'));

  expect(() => readSeoulData(folder)).toThrow('parks.geojson: ');
});
