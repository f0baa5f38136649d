import { TILE_SET } from '@naranhi/domain/map/tileSet';
import { notoGlyphFallback } from 'smp-noto-glyphs';

import type { Layers } from './layers';
import type { OutputFile } from './output';

const RANGE_SIZE = 256;
const ALWAYS_BUNDLED = '0Aa₩';
/** A protocol buffer that holds one font with no glyphs. */
const EMPTY_FONT = Uint8Array.of(0x0a, 0x00);

/**
 * A file for each range of letters that a label uses: one missing file would cost a tile all its
 * labels. The files for Hangul are empty, since MapLibre draws it with the system's font.
 */
export function glyphsFor(layers: Layers): Promise<OutputFile[]> {
  const names = Object.values(layers)
    .flat()
    .map(({ properties: { name = '', nameEn = '' } }) => name + nameEn);
  const ranges = new Set([...(ALWAYS_BUNDLED + names.join(''))].map(rangeOf));
  return Promise.all([...ranges].map(glyphFile));
}

function rangeOf(letter: string): string {
  const first = Math.floor(letter.charCodeAt(0) / RANGE_SIZE) * RANGE_SIZE;
  return `${first}-${first + RANGE_SIZE - 1}`;
}

async function glyphFile(range: string): Promise<OutputFile> {
  const reply = notoGlyphFallback(TILE_SET.font, range);
  // The package answers a range that it lacks, and only such a range, with gzipped nothing.
  const isLacking = reply.headers.has('Content-Encoding');
  return {
    path: TILE_SET.glyphs.replace('{fontstack}/{range}', `${TILE_SET.font}/${range}`),
    content: isLacking ? EMPTY_FONT : new Uint8Array(await reply.arrayBuffer()),
  };
}
