// What the migrations' ON DELETE clauses do.
import type { CommentRecord } from '@naranhi/server/community/comments.repository';

import type { Where } from './table';
import type { Tables } from './tables';

export function removeComments(tables: Tables, where: Where<CommentRecord>): void {
  for (const { id } of tables.comments.remove(where)) tables.reports.remove({ targetId: id });
}

export function removePost(tables: Tables, id: string): void {
  tables.posts.remove({ id });
  tables.likes.remove({ postId: id });
  tables.reports.remove({ targetId: id });
  removeComments(tables, { postId: id });
}

/** Only a request with no offers is ever removed, and an offer never is. */
export function removeRequest(tables: Tables, id: string): void {
  tables.requests.remove({ id });
  tables.requests.update({ repostOf: id }, { repostOf: null });
  tables.reports.remove({ targetId: id });
}
