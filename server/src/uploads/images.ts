import { Refusal } from '@naranhi/domain/api/refusal';
import { type ImageSize, MAX_UPLOAD_MEGAPIXELS } from '@naranhi/domain/uploads/upload';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE: Record<ImageSize, number> = { full: 2048, thumbnail: 720 };

/** The image drawn afresh as upright JPEGs. Nothing of the file survives but its pixels. */
export async function redraw(file: Buffer): Promise<Record<ImageSize, Buffer>> {
  // This reads only the header, so a small file that unpacks into a huge image costs nothing.
  const { format, width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1_000_000) {
    throw Refusal.ofField('file', 'too_many_pixels', { megapixels: MAX_UPLOAD_MEGAPIXELS });
  }

  const full = await toJpeg(file, 'full').catch(refuseAsUnreadable);
  return { full, thumbnail: await toJpeg(full, 'thumbnail') };
}

function toJpeg(image: Buffer, size: ImageSize): Promise<Buffer> {
  // Some Samsung cameras write JPEGs that raise a harmless warning, which would fail by default.
  return sharp(image, { failOn: 'error' })
    .autoOrient()
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function refuseAsUnreadable(): never {
  throw Refusal.ofField('file', 'not_an_image');
}
