import { Refusal, type RefusalBody, type RefusalCode, REFUSALS } from '@naranhi/domain/api/refusal';

/** No answer came, so the call may or may not have been carried out. */
export class Unreachable extends Error {
  constructor(readonly why: 'timeout' | 'network') {
    super(`The server could not be reached: ${why}`);
  }
}

/** A proxy's error page, or a code newer than this app, counts as a fault of the server. */
export function refusalFrom(body: RefusalBody | undefined): Refusal {
  if (!body || !(body.code in REFUSALS)) return new Refusal('server_fault');
  return new Refusal(body.code, body.values, body.fields);
}

export function isRefusal(failure: unknown, code: RefusalCode): boolean {
  return failure instanceof Refusal && failure.code === code;
}

export function isWorthRetrying(failure: unknown): boolean {
  return failure instanceof Unreachable || (failure instanceof Refusal && failure.status >= 500);
}
