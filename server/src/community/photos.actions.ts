import { id } from '@naranhi/domain/api/endpoint';
import { Refusal } from '@naranhi/domain/api/refusal';
import { uploadUrl } from '@naranhi/domain/uploads/upload';

import { attachUploads, detachUploads } from '../uploads/attaching.actions';
import type { Work } from '../work';
import type { PostRecord } from './posts.repository';

function uploadIdOf(url: string): string {
  const { data: uploadId } = id.safeParse(url.split('/').pop());
  if (uploadId && uploadUrl(uploadId) === url) return uploadId;
  throw Refusal.ofField('photoUrls', 'upload_unusable');
}

/** Keeps the photos that the post has gained, and lets go of those that it has lost. */
export async function replacePhotos(work: Work, post: PostRecord, before: string[]): Promise<void> {
  const gained = post.photoUrls.filter((url) => !before.includes(url));
  const lost = before.filter((url) => !post.photoUrls.includes(url));
  await attachUploads(work, {
    ids: gained.map(uploadIdOf),
    uploaderId: post.authorId,
    purpose: 'post',
    field: 'photoUrls',
  });
  await dropPhotos(work, lost);
  await showOrHidePhotos(work, post);
}

export function dropPhotos(work: Work, urls: string[]): Promise<void> {
  return detachUploads(work, urls.map(uploadIdOf));
}

/** A post's photos are public for as long as it is not hidden. */
export function showOrHidePhotos(work: Work, post: PostRecord): Promise<void> {
  return work.uploads.setPublic(post.photoUrls.map(uploadIdOf), post.hiddenAt === null);
}
