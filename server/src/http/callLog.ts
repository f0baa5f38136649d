import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a call. It names the route's pattern, so that no id or search text is logged. */
export function logCalls(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () =>
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      }),
    );
    next();
  };
}
