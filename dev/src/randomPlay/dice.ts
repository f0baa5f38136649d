import { hash } from 'node:crypto';

export interface Dice {
  /** A whole number from 0, below `limit`. */
  below(limit: number): number;
  pick<Item>(items: Item[]): Item | undefined;
}

/** The same seed gives the same throws. */
export function seededDice(seed: number): Dice {
  let throws = 0;
  const below = (limit: number): number =>
    hash('sha256', `${seed} ${throws++}`, 'buffer').readUInt32BE() % limit;
  return { below, pick: (items) => items[below(items.length)] };
}
