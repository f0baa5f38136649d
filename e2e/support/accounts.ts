import { samplePhoto } from '@naranhi/dev/uploading';
import { startSession } from '@naranhi/server/auth/sessions.actions';

/** Someone who has proved a number or an address, and has yet to sign up. */
export const newcomer = (market, contact) => ({ tokens: () => startSession(market.deps, contact) });

export const allowCamera = ({ page }) => page.context().grantPermissions(['camera']);

/** Chromium denies whatever a grant leaves out. */
export const denyCamera = ({ page }) => page.context().grantPermissions([]);

/** Taps a button that opens the picker, and picks the sample licence. */
export async function pickLicenceWith(phone, button) {
  const picker = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  const file = { name: 'licence.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await (await picker).setFiles(file);
}
