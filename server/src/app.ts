import { Refusal } from '@naranhi/domain/api/refusal';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { logCalls } from './http/callLog';
import { answerWithRefusal } from './http/errors';
import { ROUTES } from './routes';

export function createApp(deps: Dependencies, trustedProxies = 0): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);

  app.use(logCalls(deps.log));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Replies are private to one account, and a phone's HTTP cache outlives signing out.
    response.set('Cache-Control', 'no-store');
    next();
  });
  // Many clients write null for a field that they leave out.
  app.use(express.json({ limit: '64kb', reviver: (_key, value) => value ?? undefined }));

  for (const { endpoint, serve } of ROUTES) {
    app[endpoint.method](endpoint.path, (request, response) => serve(deps, request, response));
  }

  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(answerWithRefusal(deps.log));
  return app;
}
