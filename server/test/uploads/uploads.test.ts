import { samplePhoto, uploadForm, uploadImage } from '@naranhi/dev/uploading';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { market } from '../support/market';

let member;
beforeEach(async () => {
  member = await market.person('consumer');
});

const blank = (width = 40, height = 30, background = 'navy') =>
  sharp({ create: { width, height, channels: 4, background } });

const send = (file, { purpose = 'post', key } = {}) =>
  member.http.post('/uploads', uploadForm(purpose, file), { headers: { 'Idempotency-Key': key } });

const fetchImage = (viewer, url) => viewer.http.get(url, { responseType: 'arraybuffer' });

async function storedFrom(image, query = '') {
  const { url } = await uploadImage(member, 'post', image);
  return sharp((await fetchImage(member, url + query)).data);
}

test.each([
  ['a JPEG', () => blank().jpeg()],
  ['a progressive JPEG', () => blank().jpeg({ progressive: true })],
  ['a wide-colour JPEG', () => blank().withIccProfile('p3').jpeg()],
  ["a scanner's CMYK JPEG", () => blank().toColourspace('cmyk').jpeg()],
  ['a grey JPEG', () => blank().toColourspace('b-w').jpeg()],
  ['a 16-bit PNG screenshot', () => blank().toColourspace('rgb16').png()],
  ['a WebP', () => blank().webp()],
])('%s is stored as a plain JPEG', async (_, draw) => {
  const stored = await storedFrom(await draw().toBuffer());

  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 40 });
});

test('a motion photo is stored without its video', async () => {
  const motionPhoto = Buffer.concat([
    await samplePhoto(),
    Buffer.from('MotionPhoto_Data ftypmp42'),
  ]);
  const { url } = await uploadImage(member, 'post', motionPhoto);

  const { data } = await fetchImage(member, url);

  expect(data.includes('MotionPhoto')).toBe(false);
});

test('a photo taken sideways is turned upright', async () => {
  const sideways = await blank(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const stored = await storedFrom(sideways);

  expect(await stored.metadata()).toMatchObject({ width: 30, height: 40 });
});

test('a photo loses its location and camera details', async () => {
  const exif = { IFD0: { Model: 'Galaxy S26' }, IFD3: { GPSLatitude: '37/1 30/1 50/1' } };

  const stored = await storedFrom(await blank().withExif(exif).jpeg().toBuffer());

  expect(await stored.metadata()).not.toHaveProperty('exif');
});

test.each([
  ['full', 2048, 1536],
  ['thumbnail', 720, 540],
])('the %s size of a 12-megapixel photo is %i by %i', async (size, width, height) => {
  const stored = await storedFrom(await blank(4032, 3024).jpeg().toBuffer(), `?size=${size}`);

  expect(await stored.metadata()).toMatchObject({ width, height });
});

test('what was transparent becomes white', async () => {
  const stored = await storedFrom(await blank(8, 8, 'transparent').png().toBuffer());

  expect([...new Set(await stored.raw().toBuffer())]).toEqual([255]);
});

test.each([
  ['text', async () => Buffer.from('not a photo')],
  ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
  ['a GIF', () => blank().gif().toBuffer()],
  ['a HEIF', () => blank().avif().toBuffer()],
  ['half a JPEG', async () => (await samplePhoto()).subarray(0, 5000)],
])('%s is refused, although it is named photo.jpg', async (_, make) => {
  const { status, data } = await send(await make());

  expect([status, data.error.fields.file.code]).toEqual([422, 'not_an_image']);
  expect(market.files.size).toBe(0);
});

test('a file over 15 MB is refused with the limit', async () => {
  const { status, data } = await send(Buffer.alloc(15 * 2 ** 20 + 1));

  expect([status, data.error.message]).toEqual([413, 'Choose an image of at most 15 MB.']);
});

test('an image of over 65 megapixels is refused by its header alone', async () => {
  const jpeg = await blank().jpeg().toBuffer();
  const startOfFrame = jpeg.indexOf('ffc0', 'hex');
  jpeg.writeUInt16BE(7300, startOfFrame + 5);
  jpeg.writeUInt16BE(9000, startOfFrame + 7);

  const { data } = await send(jpeg);

  expect(data.error.code).toBe('too_many_pixels');
});

test('an empty file is refused as missing', async () => {
  const { data } = await send(Buffer.alloc(0));

  expect(data.error.fields.file.code).toBe('required');
});

test('a call with no form is refused as invalid', async () => {
  const { status } = await member.http.post('/uploads');

  expect(status).toBe(422);
});

test('a form that breaks off is refused as malformed', async () => {
  const headers = { 'Content-Type': 'multipart/form-data; boundary=cut' };

  const { status } = await member.http.post('/uploads', '--cut\r\nContent-Dis', { headers });

  expect(status).toBe(400);
});

test('an unknown purpose is refused', async () => {
  const { data } = await send(await samplePhoto(), { purpose: 'avatar' });

  expect(data.error.fields).toHaveProperty('purpose');
});

test('a consumer has no licence to upload', async () => {
  const { status } = await send(await samplePhoto(), { purpose: 'licence' });

  expect(status).toBe(403);
});

test('a repeat with the same key gives the first upload', async () => {
  const first = await send(await samplePhoto(), { key: 'one' });

  const repeat = await send(await samplePhoto(), { key: 'one' });

  expect(repeat.data).toEqual(first.data);
});

test('the same key with another photo is refused', async () => {
  await send(await samplePhoto(), { key: 'one' });

  const { status } = await send(await blank().jpeg().toBuffer(), { key: 'one' });

  expect(status).toBe(409);
});
