import { startPreview } from '@naranhi/dev/previewServer';

export default async function () {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
