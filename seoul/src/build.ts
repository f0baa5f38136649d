import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TILE_SET } from '@naranhi/domain/map/tileSet';
import type { Gazetteer } from '@naranhi/domain/places/gazetteer';

import { bordersOf } from './borders';
import { describeFolder, SAMPLE_FOLDER } from './dataFolder';
import { fingerprintOf } from './fingerprint';
import { placesOf } from './gazetteer';
import { glyphsFor } from './glyphs';
import { layersOf } from './layers';
import { type OutputFile, writeFiles } from './output';
import { readSeoulData } from './seoulData';
import { cutTiles } from './tiles';

// Spares TypeScript from working out a type for a megabyte of JSON.
const GAZETTEER_TYPES = `import type { Gazetteer } from '@naranhi/domain/places/gazetteer';

declare const gazetteer: Gazetteer;
export default gazetteer;
`;

interface BuildOptions {
  dataFolder: string;
  outputFolder: string;
  report(line: string): void;
}

/** Makes the list of places, which the app imports, and the map, which the native projects bundle. */
export async function buildSeoul({
  dataFolder,
  outputFolder,
  report,
}: BuildOptions): Promise<void> {
  const isSample = dataFolder === SAMPLE_FOLDER;
  report(`Seoul data: ${describeFolder(dataFolder)}`);

  const stamp = join(outputFolder, `${fingerprintOf(dataFolder)}.built`);
  if (existsSync(stamp)) return report('  Nothing has changed.');

  // Read before anything is removed, so that bad data leaves the last good output in place.
  const data = readSeoulData(dataFolder);
  const layers = layersOf(data);
  const gazetteer = { isSample, places: placesOf(data), borders: bordersOf(data) };
  rmSync(outputFolder, { recursive: true, force: true });

  const listSize = writeFiles(outputFolder, gazetteerFiles(gazetteer));
  report(`  Places, with ${data.complexes.length} complexes: ${listSize}`);

  const mapFolder = join(outputFolder, 'assets/map');
  for (let zoom = TILE_SET.minZoom; zoom <= TILE_SET.maxZoom; zoom++) {
    const tilesSize = writeFiles(mapFolder, [...cutTiles(layers, zoom)]);
    report(`  Tiles at zoom ${zoom} of ${TILE_SET.maxZoom}: ${tilesSize}`);
  }
  const glyphsSize = writeFiles(mapFolder, await glyphsFor(layers));
  report(`  Glyphs: ${glyphsSize}`);

  writeFileSync(stamp, '');
}

function gazetteerFiles(gazetteer: Gazetteer): OutputFile[] {
  return [
    { path: 'gazetteer.json', content: JSON.stringify(gazetteer) },
    { path: 'gazetteer.d.ts', content: GAZETTEER_TYPES },
  ];
}
