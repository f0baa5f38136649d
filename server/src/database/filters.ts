import sql, { empty, type Sql } from 'sql-template-tag';

/** Adds the condition to a WHERE clause if its filter was given. */
export function andIf(filter: unknown, condition: Sql): Sql {
  return filter === undefined || filter === false ? empty : sql`AND ${condition}`;
}

/** The subquery hides the list's length, or PostgreSQL would plan afresh for every short list. */
export function anyId(ids: string[]): Sql {
  return sql`ANY((SELECT ${ids}::uuid[])::uuid[])`;
}
