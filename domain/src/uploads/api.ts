import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { imageSize, upload } from './upload';

export const uploadsApi = {
  upload: {
    method: 'post',
    path: '/uploads',
    summary: 'Upload a JPEG, PNG or WebP image as multipart `purpose` (licence or post) and `file`',
    access: 'account',
    creates: true,
    reply: upload,
  },
  read: {
    method: 'get',
    path: '/uploads/:id',
    summary: 'Read an image. The reply is a JPEG',
    access: 'account',
    query: z.object({ size: imageSize.default('full') }),
  },
} as const satisfies Endpoints;
