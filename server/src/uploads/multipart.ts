import { promisify } from 'node:util';

import { Refusal } from '@naranhi/domain/api/refusal';
import { parseInput } from '@naranhi/domain/api/validation';
import { MAX_UPLOAD_MEGABYTES, type Purpose, uploadFields } from '@naranhi/domain/uploads/upload';
import type { Request, Response } from 'express';
import multer from 'multer';

export interface UploadForm {
  purpose: Purpose;
  file: Buffer;
}

const LIMITS = { fileSize: MAX_UPLOAD_MEGABYTES * 2 ** 20, files: 1, fields: 10, fieldSize: 1000 };
const receiveForm = promisify(multer({ limits: LIMITS }).single('file'));

export async function readUploadForm(request: Request, response: Response): Promise<UploadForm> {
  await receiveForm(request, response).catch((error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw Refusal.ofField('file', 'image_too_large', { megabytes: MAX_UPLOAD_MEGABYTES });
    }
    throw new Refusal('malformed_call');
  });

  const { purpose } = parseInput(uploadFields, request.body ?? {});
  if (!request.file?.size) throw Refusal.ofField('file', 'required');
  return { purpose, file: request.file.buffer };
}
