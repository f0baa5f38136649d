import { uploadsApi } from '@naranhi/domain/uploads/api';
import { type Purpose, type Upload, upload } from '@naranhi/domain/uploads/upload';
import sharp from 'sharp';

import type { Client } from './client';

/** A JPEG of a certificate, drawn in shapes so that it needs no font. */
export function samplePhoto(): Promise<Buffer> {
  const lines = [430, 510, 590, 670, 750].map(
    (y, index) => `
      <rect x="150" y="${y}" width="140" height="22" rx="11" fill="#8A8D94"/>
      <rect x="330" y="${y}" width="${420 - (index % 3) * 90}" height="22" rx="11" fill="#C4C6CE"/>`,
  );
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
      <rect width="900" height="1200" fill="#FBF7EC"/>
      <rect x="60" y="60" width="780" height="1080" fill="none" stroke="#D1A14E" stroke-width="14"/>
      <rect x="240" y="220" width="420" height="56" rx="12" fill="#122A47"/>
      ${lines.join('')}
      <rect x="230" y="950" width="330" height="36" rx="10" fill="#122A47"/>
      <rect x="600" y="900" width="130" height="130" rx="14" fill="none" stroke="#BA1A1A" stroke-width="12"/>
    </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

export function uploadForm(purpose: string, file: Buffer): FormData {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads the image, or else the sample photo. */
export async function uploadImage(
  uploader: Client,
  purpose: Purpose,
  image?: Buffer,
): Promise<Upload> {
  const form = uploadForm(purpose, image ?? (await samplePhoto()));
  const { data } = await uploader.http.post(uploadsApi.upload.path, form);
  return upload.strict().parse(data);
}
