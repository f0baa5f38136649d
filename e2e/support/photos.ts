import { samplePhoto } from '@naranhi/dev/uploading';

export const allowCamera = ({ page }) => page.context().grantPermissions(['camera']);

/** Chromium denies whatever a grant leaves out. */
export const denyCamera = ({ page }) => page.context().grantPermissions([]);

/** Taps the control that opens the photo picker, and picks the images there. */
export async function pickPhotos(phone, controlName, images) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(controlName);
  const buffers = images ?? [await samplePhoto()];
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
