import { z } from 'zod';

import type { Role } from '../accounts/roles';

/** `session` also lets in someone who has proved a contact and not yet signed up. */
export type Access = 'anyone' | 'session' | 'account' | readonly Role[];

/**
 * One route of the API. The server parses by it, the app calls by it, and the OpenAPI document is
 * made from it. Declare one with `as const satisfies Endpoints`.
 */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Its only parameter, if it has one, is `:id`. */
  path: string;
  summary: string;
  access: Access;
  /** Answers 201, and honours an `Idempotency-Key`. */
  creates?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  reply?: z.ZodType;
}

export type Endpoints = Record<string, Endpoint>;

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;

/** What a caller hands in: only the parts that this endpoint has. */
export type InputOf<E extends Endpoint> = (E['path'] extends `${string}:id${string}`
  ? { id: string }
  : { id?: never }) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : { body?: never }) & {
    query?: E extends { query: z.ZodType } ? Partial<z.output<E['query']>> : never;
    idempotencyKey?: string;
  };

export const id = z.uuid().toLowerCase();

export function pathTo(endpoint: Endpoint, targetId = ''): string {
  return endpoint.path.replace(':id', targetId);
}
