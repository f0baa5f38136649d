import { MOST_COUNTED } from '@naranhi/domain/common/counting';
import type { Position, Slice } from '@naranhi/server/database/paging';

export function sortedBy<Row>(rows: Row[], keyOf: (row: Row) => string | number): Row[] {
  return rows.toSorted((one, other) => {
    if (keyOf(one) === keyOf(other)) return 0;
    return keyOf(one) < keyOf(other) ? -1 : 1;
  });
}

/** Every instant has the same length, so this sorts by age and then by id. */
function placeOf({ createdAt, id }: Position): string {
  return `${createdAt} ${id}`;
}

export function byAge<Row extends Position>(rows: Row[]): Row[] {
  return sortedBy(rows, placeOf);
}

export function oldestFirst<Row extends Position>(rows: Row[], { after, limit }: Slice): Row[] {
  const following = rows.filter((row) => !after || placeOf(row) > placeOf(after));
  return byAge(following).slice(0, limit);
}

export function newestFirst<Row extends Position>(rows: Row[], { after, limit }: Slice): Row[] {
  const following = rows.filter((row) => !after || placeOf(row) < placeOf(after));
  return byAge(following).reverse().slice(0, limit);
}

/** A filter that was not given lets every value through. */
export function passes<Value>(filter: Value | undefined, value: Value): boolean {
  return filter === undefined || filter === value;
}

export function countOf(rows: unknown[]): number {
  return Math.min(rows.length, MOST_COUNTED);
}
