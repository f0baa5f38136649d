import { deepStrictEqual } from 'node:assert';

import { type Endpoint, type InputOf, pathTo, type ReplyOf } from '@naranhi/domain/api/endpoint';
import type { RefusalBody } from '@naranhi/domain/api/refusal';
import axios, { type AxiosInstance } from 'axios';

/** How tests and the demo data call the API. */
export interface Client {
  /** Gives the reply, or throws the refusal with its `status`, `code` and `fields`. */
  call<E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<ReplyOf<E>>;
  /** For looking at HTTP itself. It throws on no status. */
  http: AxiosInstance;
}

export function clientOf(baseURL: string, accessToken?: () => Promise<string> | string): Client {
  const http = axios.create({ baseURL, proxy: false, validateStatus: null });
  http.interceptors.request.use(async (request) => {
    if (accessToken) request.headers.setAuthorization(`Bearer ${await accessToken()}`);
    return request;
  });

  return {
    http,
    async call(endpoint, input) {
      const { status, data } = await http.request({
        method: endpoint.method,
        url: pathTo(endpoint, input?.id),
        params: input?.query,
        data: input?.body,
        headers: { 'Idempotency-Key': input?.idempotencyKey },
      });
      if (status >= 400) {
        const refusal: RefusalBody = data.error;
        const detail = refusal.fields && { cause: JSON.stringify(refusal.fields) };
        throw Object.assign(new Error(refusal.message, detail), refusal, { status });
      }
      // Parsing drops undeclared keys, so every call in every test also checks that none leaked.
      if (endpoint.reply) deepStrictEqual(data, endpoint.reply.parse(data));
      return data;
    },
  };
}
