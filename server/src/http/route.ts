import { type Endpoint, id, type ReplyOf } from '@naranhi/domain/api/endpoint';
import { found, Refusal } from '@naranhi/domain/api/refusal';
import { parseInput } from '@naranhi/domain/api/validation';
import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { User } from '../accounts/users.repository';
import { type Attempt, attemptOf } from '../attempts/attempts.actions';
import { authenticate, type Caller, signedUpUser } from '../auth/sessions.actions';
import type { Session } from '../auth/sessions.repository';
import type { Dependencies } from '../dependencies';

/** A call that passed its endpoint's checks, with the parts that the endpoint declares. */
interface Call<E extends Endpoint> {
  session: E['access'] extends 'anyone' ? undefined : Session;
  user: E['access'] extends 'anyone' | 'session' ? User | undefined : User;
  id: string;
  query: E extends { query: z.ZodType } ? z.output<E['query']> : undefined;
  body: E extends { body: z.ZodType } ? z.output<E['body']> : undefined;
  attempt: Attempt | undefined;
  /** For the few routes that are not JSON. */
  http: { request: Request; response: Response };
}

export interface Route {
  endpoint: Endpoint;
  serve(deps: Dependencies, request: Request, response: Response): Promise<void>;
}

/** Checks who is calling and what they sent, hands that to `answer`, and sends its reply. */
export function route<E extends Endpoint>(
  endpoint: E,
  answer: (deps: Dependencies, call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
): Route {
  return {
    endpoint,
    async serve(deps, request, response) {
      const caller = await admit(deps, endpoint, request);
      const call = {
        session: caller?.session,
        user: caller?.user,
        id: request.params.id && found(id.safeParse(request.params.id).data),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
        http: { request, response },
      } as Call<E>;
      const key = request.get('Idempotency-Key');
      if (endpoint.creates && call.user && key !== undefined) {
        call.attempt = attemptOf(call.user, request.path, key, call.body);
      }

      const reply = await answer(deps, call);
      if (endpoint.reply) response.status(endpoint.creates ? 201 : 200).json(reply);
      else if (!response.headersSent) response.status(204).end();
    },
  };
}

async function admit(
  deps: Dependencies,
  { access }: Endpoint,
  request: Request,
): Promise<Caller | undefined> {
  if (access === 'anyone') return undefined;

  const caller = await authenticate(deps, request.get('Authorization')?.replace(/^Bearer /i, ''));
  if (access === 'session') return caller;

  const { role } = signedUpUser(caller);
  if (access !== 'account' && !access.includes(role)) throw new Refusal('wrong_role');
  return caller;
}
