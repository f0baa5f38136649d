import { samplePhoto } from '@naranhi/dev/uploading';
import { authApi } from '@naranhi/domain/accounts/api';

/** Someone who has proved an e-mail address, and has yet to sign up. */
export async function newcomer({ visitor, codes }, email) {
  await visitor.call(authApi.sendCode, { body: { email } });
  const tokens = await visitor.call(authApi.verify, { body: { email, code: codes.lastTo(email) } });
  return { tokens: () => tokens };
}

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
