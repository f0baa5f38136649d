import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { checkInput } from '@naranhi/domain/api/validation';
import { pickPlace } from '@naranhi/domain/places/picking';
import { searchPlaces } from '@naranhi/domain/places/search';
import { sellFields } from '@naranhi/domain/requests/apartment';
import { sellRequest } from '@naranhi/domain/test/builders';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { BUNDLED_MAP, mapStyle } from '../../app/src/components/map/style/mapStyle';
import { buildSeoul } from '../src/build';
import { chooseDataFolder, SAMPLE_FOLDER } from '../src/dataFolder';
import { tileAt } from '../src/tiles';

const style = mapStyle(BUNDLED_MAP, 'en');
const source = style.sources.seoul;

const from = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);
const filledIn = (address, parts) => address.replace(/{(\w+)}/g, (_, name) => parts[name]);

function tilesAskedForAt(z) {
  const [west, south, east, north] = source.bounds;
  const first = tileAt({ lat: north, lng: west }, z);
  const last = tileAt({ lat: south, lng: east }, z);
  return from(first.x, last.x).flatMap((x) =>
    from(first.y, last.y).map((y) => filledIn(source.tiles[0], { z, x, y })),
  );
}

test.each(['en', 'ko'])('the style in "%s" is valid for MapLibre', (language) => {
  expect(validateStyleMin(mapStyle(BUNDLED_MAP, language))).toEqual([]);
});

test('the style needs no network address', () => {
  const addresses = JSON.stringify(style).match(/[^"]*\/[^"]*/g);

  expect(addresses).toEqual([
    'asset://map/glyphs/{fontstack}/{range}.pbf',
    'asset://map/tiles/{z}/{x}/{y}.pbf',
  ]);
});

test("Seoul's City Hall is on the tile that every map puts it on", () => {
  expect(tileAt({ lat: 37.5665, lng: 126.978 }, 14)).toEqual({ x: 13970, y: 6344 });
});

const dataFolders = new Set([SAMPLE_FOLDER, chooseDataFolder(process.env.SEOUL_DATA_DIR)]);

describe.each([...dataFolders])('built from %s', (dataFolder) => {
  const outputFolder = mkdtempSync(join(tmpdir(), 'naranhi-seoul-'));
  const assets = join(outputFolder, 'assets');
  const readAsset = (address) => readFileSync(address.replace('asset:/', assets));
  const layersAt = (zoom) =>
    tilesAskedForAt(zoom).flatMap((address) =>
      Object.values(new VectorTile(new PbfReader(readAsset(address))).layers),
    );
  const tagsIn = (layer) => from(0, layer.length - 1).map((n) => layer.feature(n).properties);
  const places = () => JSON.parse(readFileSync(join(outputFolder, 'gazetteer.json'))).places;

  beforeAll(() => buildSeoul({ dataFolder, outputFolder, report() {} }), 300_000);
  afterAll(() => rmSync(outputFolder, { recursive: true }));

  test('every tile that the style can ask for is bundled', () => {
    const addresses = from(source.minzoom, source.maxzoom).flatMap(tilesAskedForAt);

    expect(addresses.filter((address) => readAsset(address).length === 0)).toEqual([]);
  });

  test('every letter on the map has its glyph file bundled, in every font of the style', () => {
    const labels = layersAt(source.maxzoom).flatMap(tagsIn);
    const letters = new Set(labels.map(({ name = '', nameEn = '' }) => name + nameEn).join('₩'));
    const fonts = new Set(style.layers.flatMap(({ layout }) => layout?.['text-font'] ?? []));

    const addresses = [...fonts].flatMap((fontstack) =>
      [...letters].map((letter) => {
        const first = letter.charCodeAt(0) - (letter.charCodeAt(0) % 256);
        return filledIn(style.glyphs, { fontstack, range: `${first}-${first + 255}` });
      }),
    );

    expect(addresses.filter((address) => readAsset(address).length === 0)).toEqual([]);
  });

  test('the tiles hold exactly the layers that the style draws', () => {
    const drawn = style.layers.flatMap((layer) => layer['source-layer'] ?? []);

    expect(new Set(layersAt(source.maxzoom).map(({ name }) => name))).toEqual(new Set(drawn));
  });

  test.each([
    ['districtNames', 7],
    ['stations', 11],
    ['neighbourhoodNames', 12],
    ['complexes', 13],
  ])('labels thin out: %s first appear at zoom %i', (layer, zoom) => {
    const zooms = from(source.minzoom, source.maxzoom);

    expect(zooms.find((z) => layersAt(z).some(({ name }) => name === layer))).toBe(zoom);
  });

  test('the bundled map is under 15 MB', () => {
    const files = readdirSync(assets, { recursive: true }).map((path) => join(assets, path));

    expect(files.reduce((sum, file) => sum + statSync(file).size, 0)).toBeLessThan(15_000_000);
  });

  test.each([
    ['잠실 엘스', '잠실엘스'],
    ['ㅎㄹㅇ', '헬리오시티'],
    ['목동신시가지7', '목동7단지'],
    ['gangnam', '강남구'],
    ['강남', '강남구'],
  ])('a search for %s finds %s first', (query, name) => {
    expect(searchPlaces(places(), query)[0].name).toContain(name);
  });

  test('a search lists larger complexes first', () => {
    const sizes = searchPlaces(places(), '래미안').map(({ households }) => households);

    expect(sizes).toEqual(sizes.toSorted((one, other) => other - one));
  });

  test('the form accepts every place on the list', () => {
    const isRefused = (place) =>
      Object.keys(checkInput(sellFields, sellRequest(pickPlace(place)).aptFields)).length > 0;

    expect(places().filter(isRefused)).toEqual([]);
  });
});
