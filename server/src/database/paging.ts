import { id } from '@naranhi/domain/api/endpoint';
import { type Page, type PageQuery, USUAL_PAGE_SIZE } from '@naranhi/domain/api/page';
import { Refusal } from '@naranhi/domain/api/refusal';
import { type Instant, instant } from '@naranhi/domain/common/time';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';

/** A row's place in a list that runs by age. */
export interface Position {
  createdAt: Instant;
  id: string;
}

/** Up to `limit` rows, from those that follow `after`. */
export interface Slice {
  after?: Position;
  limit: number;
}

const cursorParts = z.tuple([instant, id]);

function positionOf(cursor: string): Position {
  const { data } = cursorParts.safeParse(cursor.split('_'));
  if (!data) throw Refusal.ofField('cursor', 'invalid_value');
  return { createdAt: data[0], id: data[1] };
}

export async function readPage<Row extends Position, Item>(
  { cursor, limit }: PageQuery,
  readSlice: (slice: Slice) => Promise<Row[]>,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  // One row more than the page shows whether another page follows.
  const rows = await readSlice({
    after: cursor ? positionOf(cursor) : undefined,
    limit: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => view(row)),
    nextCursor: last ? `${last.createdAt}_${last.id}` : null,
  };
}

// PostgreSQL takes a LIMIT parameter for a tenth of the table, and so plans a large table's
// statement anew on every call. Only one size is spelt out, since each text is prepared and kept.
function limitTo(limit: number): Sql {
  return limit === USUAL_PAGE_SIZE + 1 ? raw(`LIMIT ${limit}`) : sql`LIMIT ${limit}`;
}

/** Ends a statement's WHERE clause with the slice's condition, order and limit. */
export function newestFirst(tableName: string, { after, limit }: Slice): Sql {
  const table = raw(tableName);
  const follows = after
    ? sql`AND (${table}.created_at, ${table}.id) < (${after.createdAt}, ${after.id})`
    : empty;
  return sql`${follows} ORDER BY ${table}.created_at DESC, ${table}.id DESC ${limitTo(limit)}`;
}

/** The same for a queue, where whoever has waited longest comes first. */
export function oldestFirst(tableName: string, { after, limit }: Slice): Sql {
  const table = raw(tableName);
  const follows = after
    ? sql`AND (${table}.created_at, ${table}.id) > (${after.createdAt}, ${after.id})`
    : empty;
  return sql`${follows} ORDER BY ${table}.created_at, ${table}.id ${limitTo(limit)}`;
}
