import { uploadsApi } from '@naranhi/domain/uploads/api';
import { type Purpose, type Upload, upload } from '@naranhi/domain/uploads/upload';
import { verificationApi } from '@naranhi/domain/verification/api';
import type { Business, Verification } from '@naranhi/domain/verification/verification';
import sharp from 'sharp';

import type { Client } from './client';
import { CERTIFICATE } from './standIns/certificate';

export function samplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(CERTIFICATE)).jpeg().toBuffer();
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

export async function applyWithLicence(
  professional: Client,
  business: Business = {
    businessName: '한강공인중개사사무소',
    registrationNumber: '11710-2024-00123',
  },
): Promise<Verification> {
  const { id: uploadId } = await uploadImage(professional, 'licence');
  return professional.call(verificationApi.apply, { body: { ...business, uploadId } });
}
