import { z } from 'zod';

import { isMarketRole, type Role } from '../accounts/roles';
import { id } from '../api/endpoint';
import { Refusal } from '../api/refusal';
import { DAY } from '../common/time';

export const MAX_UPLOAD_MEGABYTES = 15;
export const MAX_UPLOAD_MEGAPIXELS = 65;
/** Long enough for a draft to be finished the next weekend. */
export const UNUSED_UPLOAD_LIFETIME = 7 * DAY;

export const uploadFields = z.object({ purpose: z.enum(['licence', 'post']) });
export type Purpose = z.output<typeof uploadFields>['purpose'];

export const imageSize = z.enum(['full', 'thumbnail']);
export type ImageSize = z.output<typeof imageSize>;

export const upload = z.object({ id, url: z.string() });
export type Upload = z.output<typeof upload>;

/** Relative to the API's address. Reading it takes a bearer token. */
export function uploadUrl(uploadId: string): string {
  return `/uploads/${uploadId}`;
}

export function refusalToView(
  image: { purpose: Purpose; uploaderId: string; isPublic: boolean },
  viewer: { id: string; role: Role },
): Refusal | null {
  if (image.purpose === 'licence') {
    return isMarketRole(viewer.role) ? new Refusal('licence_private') : null;
  }
  const canView = image.isPublic || image.uploaderId === viewer.id || viewer.role === 'moderator';
  return canView ? null : new Refusal('not_found');
}
