import { expect } from '@playwright/test';

const mapOn = (phone) => phone.page.locator('[data-visible]').filter({ visible: true }).last();

/** The bounds that the map on the screen shows. */
async function visibleOn(phone) {
  return JSON.parse(await mapOn(phone).getAttribute('data-visible'));
}

export async function seesMapCentredOn(phone, { lat, lng }) {
  await expect(async () => {
    const { south, north, west, east } = await visibleOn(phone);
    expect((south + north) / 2).toBeCloseTo(lat, 2);
    expect((west + east) / 2).toBeCloseTo(lng, 2);
  }).toPass({ timeout: 20_000 });
}

export async function tapMapAt(phone, { lat, lng }) {
  const { south, north, west, east } = await visibleOn(phone);
  const { width, height } = await mapOn(phone).boundingBox();
  const x = (width * (lng - west)) / (east - west);
  const y = (height * (north - lat)) / (north - south);
  await mapOn(phone).click({ position: { x, y } });
}

export function waitForTiles(phone) {
  return expect(mapOn(phone)).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
}
