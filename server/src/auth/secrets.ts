import { createHmac } from 'node:crypto';

import type { AccessClaims } from '@naranhi/domain/accounts/session';
import { Refusal } from '@naranhi/domain/api/refusal';
import { createSigner, createVerifier } from 'fast-jwt';

interface RefreshClaims {
  sid: string;
  /** How many refreshes lie between signing in and this token. */
  generation: number;
}

interface TokenKey<Claims> {
  sign(claims: Claims): string;
  /** Checks the signature only. Expiry is judged by the caller, on the server's clock. */
  read(token: unknown): Claims;
}

export interface Secrets {
  accessToken: TokenKey<AccessClaims>;
  refreshToken: TokenKey<RefreshClaims>;
  /** Keyed, so that a copy of the database is not enough to try all six-digit codes. */
  hash(text: string): string;
}

export function secretsFrom(secret: string): Secrets {
  // A key for each purpose, so that one kind of token never passes as another.
  const keyFor = (purpose: string): Buffer => createHmac('sha256', secret).update(purpose).digest();
  const hashKey = keyFor('hash');
  return {
    accessToken: tokenKey(keyFor('access')),
    refreshToken: tokenKey(keyFor('refresh')),
    hash: (text) => createHmac('sha256', hashKey).update(text).digest('hex'),
  };
}

function tokenKey<Claims extends object>(key: Buffer): TokenKey<Claims> {
  const sign = createSigner({ key, algorithm: 'HS256' });
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    sign: (claims) => sign(claims),
    read(token) {
      try {
        return verify(String(token));
      } catch {
        throw new Refusal('signed_out');
      }
    },
  };
}
