import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { LANGUAGES } from '../common/language';
import { account, newcomer, signUpInput } from './account';
import { contactInput, contactProof } from './contact';
import { tokens } from './session';

const refreshInput = z.object({ refreshToken: z.string().max(1000) });

export const authApi = {
  sendCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code. Known and unknown accounts get the same reply',
    access: 'anyone',
    body: contactInput.safeExtend({ language: z.enum(LANGUAGES).default('ko') }),
    reply: z.object({ resendAfterSeconds: z.int() }),
  },
  verify: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Trade a code for tokens',
    access: 'anyone',
    body: contactProof,
    reply: tokens,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'anyone',
    body: refreshInput,
    reply: tokens,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End a session and its sockets',
    access: 'anyone',
    body: refreshInput,
  },
} as const satisfies Endpoints;

export const accountsApi = {
  me: {
    method: 'get',
    path: '/me',
    summary: 'Read my account. Its role is null until sign-up',
    access: 'session',
    reply: z.union([account, newcomer]),
  },
  signUp: {
    method: 'post',
    path: '/me/sign-up',
    summary: 'Choose a role and finish signing up',
    access: 'session',
    body: signUpInput,
    reply: account,
  },
} as const satisfies Endpoints;
