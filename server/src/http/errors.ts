import { Refusal } from '@naranhi/domain/api/refusal';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

/** What the caller is told of an error. Our own faults are logged, and their details kept back. */
export function refusalFor(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;

  // Express marks the calls that it could not read with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status < 500) return new Refusal('malformed_call');

  log.error({ err: error }, 'call failed');
  return new Refusal('server_fault');
}

export function answerWithRefusal(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = refusalFor(error, log);
    if (refusal.status === 429) response.set('Retry-After', String(refusal.values?.seconds));
    response.status(refusal.status).json({ error: refusal.toBody() });
  };
}
