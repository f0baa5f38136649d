import type pg from 'pg';
import type { Sql } from 'sql-template-tag';

/** Runs statements written with the `sql` tag, whose values always travel as parameters. */
export interface Connection {
  all<Row>(statement: Sql): Promise<Row[]>;
  /** As `all`, but planned for these very values: a rare filter needs another plan than a common one. */
  search<Row>(statement: Sql): Promise<Row[]>;
  first<Row>(statement: Sql): Promise<Row | undefined>;
  /** For a statement that always gives a row, such as a count. */
  one<Row>(statement: Sql): Promise<Row>;
  /** Gives the number of rows changed. */
  run(statement: Sql): Promise<number>;
}

const statementNames = new Map<string, string>();

// PostgreSQL parses a named statement once for each connection. So a statement's text must not
// vary with its data: pass a list as one array, never as a parameter for each item.
function nameOf(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

export function connectionOver(client: pg.Pool | pg.PoolClient): Connection {
  const query = ({ text, values }: Sql): Promise<pg.QueryResult> =>
    client.query({ name: nameOf(text), text, values });

  return {
    all: async (statement) => (await query(statement)).rows,
    search: async ({ text, values }) => (await client.query(text, values)).rows,
    first: async (statement) => (await query(statement)).rows[0],
    one: async (statement) => (await query(statement)).rows[0],
    run: async (statement) => (await query(statement)).rowCount ?? 0,
  };
}
