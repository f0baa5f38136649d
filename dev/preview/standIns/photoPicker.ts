import type { PhotoPicker } from '../../../app/src/device/photoPicker';

export const photoPicker: PhotoPicker = {
  async pick(limit) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1 });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const files = Array.from(input.files ?? []).slice(0, limit);
    return files.map((file) => ({ uri: URL.createObjectURL(file), file }));
  },
};
