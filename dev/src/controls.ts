import { startSession } from '@naranhi/server/auth/sessions.actions';
import type { Dependencies } from '@naranhi/server/dependencies';
import express, { Router } from 'express';

import { addPerson } from './people';
import type { CodeInbox } from './standIns/codeInbox';

/** The sandbox's back door, for the preview's side panel and the screen tests. */
export function controls(sandbox: { deps: Dependencies; url: string; codes: CodeInbox }): Router {
  return Router()
    .use(express.json())
    .get('/codes', (_request, response) => {
      response.json(sandbox.codes.sent.slice(-50).reverse());
    })
    .post('/sessions', async (request, response) => {
      response.json(await startSession(sandbox.deps, request.body.contact));
    })
    .post('/people', async (request, response) => {
      const person = await addPerson(sandbox, request.body.role, request.body.details);
      response.json({ ...person, tokens: await person.tokens() });
    });
}
