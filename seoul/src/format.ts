import { DISTRICTS } from '@naranhi/domain/places/districts';
import { SEOUL_BOUNDS } from '@naranhi/domain/places/geography';
import { z } from 'zod';

const plainText = z.string().regex(/^\P{Cc}*$/u, 'expected no tab, line break or control code');
const name = plainText.min(1, 'expected a name').max(60);
const district = z.enum(DISTRICTS, "expected one of Seoul's 25 districts, such as 강남구");
const barSeparated = plainText.transform((cell) => cell.split('|').filter(Boolean));

const count = z
  .string()
  .regex(/^(\d*|\d{1,3}(,\d{3})+)(\.0)?$/, 'expected a whole number or nothing')
  .transform((cell) => Number(cell.replaceAll(',', '')) || undefined);

function degrees(least: number, most: number): z.ZodType<number> {
  return z
    .union([z.number(), z.string()])
    .refine(
      (value) => Number(value) >= least && Number(value) <= most,
      `expected degrees from ${least} to ${most}`,
    )
    .transform(Number);
}

const seoulLat = degrees(SEOUL_BOUNDS.south, SEOUL_BOUNDS.north);
const seoulLng = degrees(SEOUL_BOUNDS.west, SEOUL_BOUNDS.east);
// The base map may run past the city. These still catch swapped or projected coordinates.
const koreaLat = degrees(33, 39);
const koreaLng = degrees(124, 132);

const position = z
  .tuple([koreaLng, koreaLat], z.number())
  .transform(([lng, lat]): [number, number] => [lng, lat]);
const path = z.array(position).min(2);
const rings = z.array(z.array(position).min(4));

const point = z.object({ type: z.literal('Point'), coordinates: position });
const line = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(path) }),
]);
const area = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);

export const complexRow = z.object({
  name,
  aliases: barSeparated,
  district,
  dong: name,
  lot: plainText,
  road_address: plainText.max(120),
  lat: seoulLat,
  lng: seoulLng,
  households: count,
});

export const stationRow = z.object({
  name,
  name_en: plainText,
  lines: barSeparated,
  /** Empty outside Seoul. */
  district: district.or(z.literal('')),
  lat: koreaLat,
  lng: koreaLng,
});

export const parkLabelRow = z.object({
  kind: z.enum(['mountain', 'park']),
  name,
  lat: koreaLat,
  lng: koreaLng,
});

const label = { label_lat: seoulLat, label_lng: seoulLng };

export const districtFeature = z.object({
  properties: z.object({ name: district, ...label }),
  geometry: area,
});

export const dongFeature = z.object({
  properties: z.object({ name, name_en: plainText, district, ...label }),
  geometry: z.discriminatedUnion('type', [area, point]),
});

export const waterFeature = z.object({ geometry: area });

export const parkFeature = z.object({
  properties: z.object({ kind: z.enum(['protected', 'forest', 'park']) }),
  geometry: area,
});

export const roadFeature = z.object({
  properties: z.object({
    class: z.enum(['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor']),
    name: z.string().nullish(),
    tunnel: z.literal([true, false, 1, 0]).nullish(),
  }),
  geometry: line,
});

export const subwayFeature = z.object({
  properties: z.object({ color: z.string().regex(/^#[\da-f]{6}$/i, 'expected #RRGGBB') }),
  geometry: line,
});
