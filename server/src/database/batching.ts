import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Gathers the items handed in during one turn of the event loop, and gives each caller the result
 * of handling them all. A round trip to the database costs far more than one more row in it.
 */
export function inBatches<Item, Result>(
  handleAll: (items: Item[]) => Promise<Result> | Result,
): (item: Item) => Promise<Result> {
  let items: Item[] = [];
  let result: Promise<Result> | undefined;

  async function handleNextBatch(): Promise<Result> {
    await endOfTurn();
    const batch = items;
    items = [];
    result = undefined;
    return handleAll(batch);
  }

  return (item) => {
    items.push(item);
    result ??= handleNextBatch();
    return result;
  };
}
