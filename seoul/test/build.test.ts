import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { buildSeoul } from '../src/build';
import { SAMPLE_FOLDER } from '../src/dataFolder';
import { copyOfSample, rewrite, scratchFolder } from './support';

async function build(dataFolder, outputFolder = scratchFolder()) {
  const lines = [];
  await buildSeoul({ dataFolder, outputFolder, report: (line) => lines.push(line.trim()) });
  return { lines, outputFolder };
}

const gazetteerIn = (folder) => JSON.parse(readFileSync(join(folder, 'gazetteer.json'), 'utf8'));

test('the build names the folder that it used', async () => {
  const folder = copyOfSample();

  const { lines } = await build(folder);

  expect(lines[0]).toBe(`Seoul data: ${folder}`);
});

test('a build from the sample says so', async () => {
  const { lines } = await build(SAMPLE_FOLDER);

  expect(lines[0]).toBe('Seoul data: the sample (model-written and approximate)');
});

test('a build from the sample marks its output', async () => {
  const { outputFolder } = await build(SAMPLE_FOLDER);

  expect(gazetteerIn(outputFolder).isSample).toBe(true);
});

test('the build is skipped when nothing has changed', async () => {
  const { outputFolder } = await build(SAMPLE_FOLDER);

  const { lines } = await build(SAMPLE_FOLDER, outputFolder);

  expect(lines.slice(1)).toEqual(['Nothing has changed.']);
});

test('a change to the data is built', async () => {
  const folder = copyOfSample();
  const { outputFolder } = await build(folder);
  rewrite(folder, 'complexes.csv', (text) => text.replace('은마', '금마'));

  await build(folder, outputFolder);

  expect(gazetteerIn(outputFolder).places.map(({ name }) => name)).toContain('금마');
});

test('bad data leaves the last good output in place', async () => {
  const folder = copyOfSample();
  const { outputFolder } = await build(folder);
  const before = gazetteerIn(outputFolder);
  rewrite(folder, 'water.geojson', () => 'water');

  await expect(build(folder, outputFolder)).rejects.toThrow('water.geojson');

  expect(gazetteerIn(outputFolder)).toEqual(before);
});
