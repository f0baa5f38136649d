import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface LikesRepository {
  /** Adding one that is there already changes nothing. */
  add(postId: string, userId: string): Promise<void>;
  remove(postId: string, userId: string): Promise<void>;
  removeAllBy(userId: string): Promise<void>;
}

export function likesRepository(db: Connection): LikesRepository {
  return {
    async add(postId, userId) {
      await db.run(sql`
        INSERT INTO likes (post_id, user_id) VALUES (${postId}, ${userId}) ON CONFLICT DO NOTHING`);
    },

    async remove(postId, userId) {
      await db.run(sql`DELETE FROM likes WHERE post_id = ${postId} AND user_id = ${userId}`);
    },

    async removeAllBy(userId) {
      await db.run(sql`DELETE FROM likes WHERE user_id = ${userId}`);
    },
  };
}
