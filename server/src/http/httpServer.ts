import { createServer, type RequestListener, type Server } from 'node:http';

import { MINUTE, SECOND } from '@naranhi/domain/common/time';

export function createHttpServer(app: RequestListener): Server {
  return createServer(
    {
      headersTimeout: 20 * SECOND,
      // Long enough for a photo on a poor connection.
      requestTimeout: 2 * MINUTE,
      // Proxies keep an idle connection for a minute. If we closed it first, a call could be lost.
      keepAliveTimeout: 75 * SECOND,
      connectionsCheckingInterval: 5 * SECOND,
    },
    app,
  );
}

/** A closed server still waits for its kept-alive connections, so end each after its call. */
export function stopKeepingAlive(server: Server): void {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  setInterval(() => server.closeIdleConnections(), 100).unref();
}
