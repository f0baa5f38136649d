import { MOST_COUNTED } from '@naranhi/domain/common/counting';
import sql, { raw, type Sql } from 'sql-template-tag';

// Not a parameter, so that PostgreSQL can plan the statement once.
const LIMIT = raw(`LIMIT ${MOST_COUNTED}`);

/** The number of rows that a SELECT gives, up to `MOST_COUNTED`. */
export function countOf(rows: Sql): Sql {
  return sql`(SELECT count(*) FROM (${rows} ${LIMIT}) counted)`;
}
