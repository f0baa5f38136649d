import { z } from 'zod';

import { DAY, MINUTE } from '../common/time';
import type { Role } from './roles';

export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_RESEND_DELAY = MINUTE;
export const CODE_TRIES = 5;

export const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
export const SESSION_LIFETIME = 30 * DAY;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

/** The app reads these to choose a screen and a time to refresh. The server trusts only `sid`. */
export interface AccessClaims {
  sid: string;
  /** The account's id and role, absent until sign-up. */
  sub?: string;
  role?: Role;
  iat: number;
  exp: number;
}
