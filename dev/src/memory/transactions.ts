import { AsyncLocalStorage } from 'node:async_hooks';

type Undo = () => void;

// A statement outside any transaction finds no log here, so a rollback never takes it back.
const undoLog = new AsyncLocalStorage<Undo[]>();

export function onRollback(undo: Undo): void {
  undoLog.getStore()?.push(undo);
}

async function allOrNothing<Result>(work: () => Promise<Result>): Promise<Result> {
  const undos: Undo[] = [];
  try {
    return await undoLog.run(undos, work);
  } catch (error) {
    for (const undo of undos.reverse()) undo();
    throw error;
  }
}

/** Runs transactions one at a time, which does the job of every row lock. */
export function transactionQueue(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(() => allOrNothing(work));
    last = Promise.allSettled([result]);
    return result;
  };
}
