import { Refusal } from '@naranhi/domain/api/refusal';

/** The part of a query that a screen needs in order to draw its states. */
export interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** Two queries that run side by side, as one that has loaded when both have. */
export function both<First, Second>(
  first: Loading<First>,
  second: Loading<Second>,
): Loading<[First, Second]> {
  const [one, other] = [first.data, second.data];
  return {
    data: one !== undefined && other !== undefined ? [one, other] : undefined,
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

/** The server says that this is gone or not ours to see, so a cached copy is not shown either. */
export function isWithheld({ error }: { error: unknown }): boolean {
  return error instanceof Refusal && (error.status === 403 || error.status === 404);
}
