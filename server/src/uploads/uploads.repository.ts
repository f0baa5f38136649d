import type { Instant } from '@naranhi/domain/common/time';
import type { Purpose } from '@naranhi/domain/uploads/upload';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface UploadRecord {
  id: string;
  uploaderId: string;
  purpose: Purpose;
  isPublic: boolean;
  createdAt: Instant;
  /** Null for as long as a post or a verification uses the image. */
  removeAt: Instant | null;
}

export interface UploadsRepository {
  add(upload: UploadRecord): Promise<void>;
  find(id: string): Promise<UploadRecord | undefined>;
  lockAll(ids: string[]): Promise<UploadRecord[]>;
  lockUnattachedOf(uploaderId: string): Promise<UploadRecord[]>;
  /** Skips those that another transaction holds. */
  lockDue(now: Instant, limit: number): Promise<UploadRecord[]>;
  setPublic(ids: string[], isPublic: boolean): Promise<void>;
  setRemoveAt(ids: string[], removeAt: Instant | null): Promise<void>;
  removeAll(ids: string[]): Promise<void>;
}

const UPLOADS = sql`
  SELECT id, uploader_id AS "uploaderId", purpose, is_public AS "isPublic",
    created_at AS "createdAt", remove_at AS "removeAt"
  FROM uploads`;

export function uploadsRepository(db: Connection): UploadsRepository {
  return {
    async add({ id, uploaderId, purpose, isPublic, createdAt, removeAt }) {
      await db.run(sql`
        INSERT INTO uploads (id, uploader_id, purpose, is_public, created_at, remove_at)
        VALUES (${id}, ${uploaderId}, ${purpose}, ${isPublic}, ${createdAt}, ${removeAt})`);
    },

    find: (id) => db.first(sql`${UPLOADS} WHERE id = ${id}`),

    lockAll: (ids) => db.all(sql`${UPLOADS} WHERE id = ANY (${ids}) ORDER BY id FOR UPDATE`),

    lockUnattachedOf: (uploaderId) =>
      db.all(sql`
        ${UPLOADS} WHERE uploader_id = ${uploaderId} AND remove_at IS NOT NULL FOR UPDATE`),

    lockDue: (now, limit) =>
      db.all(sql`${UPLOADS} WHERE remove_at <= ${now} LIMIT ${limit} FOR UPDATE SKIP LOCKED`),

    async setPublic(ids, isPublic) {
      await db.run(sql`UPDATE uploads SET is_public = ${isPublic} WHERE id = ANY (${ids})`);
    },

    async setRemoveAt(ids, removeAt) {
      await db.run(sql`UPDATE uploads SET remove_at = ${removeAt} WHERE id = ANY (${ids})`);
    },

    async removeAll(ids) {
      await db.run(sql`DELETE FROM uploads WHERE id = ANY (${ids})`);
    },
  };
}
