import { onRollback } from './transactions';

/** Picks rows by a test, or by the values that some of their fields must equal. */
export type Where<Row> = Partial<Row> | ((row: Row) => boolean);

function fits<Row>(row: Row, where: Where<Row>): boolean {
  if (typeof where === 'function') return where(row);
  for (const field in where) if (row[field] !== where[field]) return false;
  return true;
}

/** Rows are copied on the way in and out, so a change that is never saved is lost, as in SQL. */
export class Table<Row extends object> {
  private readonly rows = new Set<Row>();

  add(row: Row): void {
    const stored = structuredClone(row);
    this.rows.add(stored);
    onRollback(() => this.rows.delete(stored));
  }

  all(where: Where<Row> = {}): Row[] {
    return structuredClone(this.stored(where));
  }

  first(where: Where<Row>): Row | undefined {
    return structuredClone(this.stored(where)[0]);
  }

  /** For a row that must be there, such as one that another row refers to. */
  one(where: Partial<Row>): Row {
    const row = this.first(where);
    if (!row) throw new Error(`No row has ${JSON.stringify(where)}`);
    return row;
  }

  count(where: Where<Row>): number {
    return this.stored(where).length;
  }

  has(where: Where<Row>): boolean {
    return this.count(where) > 0;
  }

  /** Gives the rows as they now are. */
  update(where: Where<Row>, changes: Partial<Row>): Row[] {
    const rows = this.stored(where);
    for (const row of rows) {
      const before = { ...row };
      Object.assign(row, structuredClone(changes));
      onRollback(() => Object.assign(row, before));
    }
    return structuredClone(rows);
  }

  /** Gives the rows that went. */
  remove(where: Where<Row>): Row[] {
    const rows = this.stored(where);
    for (const row of rows) {
      this.rows.delete(row);
      onRollback(() => this.rows.add(row));
    }
    return structuredClone(rows);
  }

  /** Adds the row in place of any that fit. */
  put(where: Where<Row>, row: Row): void {
    this.remove(where);
    this.add(row);
  }

  private stored(where: Where<Row>): Row[] {
    return [...this.rows].filter((row) => fits(row, where));
  }
}
