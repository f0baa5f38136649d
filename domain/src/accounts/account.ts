import { z } from 'zod';

import { id } from '../api/endpoint';
import { refusedAs, refuseWhen } from '../api/validation';
import { text } from '../common/text';
import { instant } from '../common/time';
import { TIERS } from '../membership/tiers';
import { mobileNumber, oneTimeCode } from './contact';
import { MARKET_ROLES, ROLES } from './roles';

export const PROVIDER_CATEGORIES = ['internet', 'moving'] as const;

export const account = z.object({
  id,
  role: z.enum(ROLES),
  providerCategory: z.enum(PROVIDER_CATEGORIES).nullable(),
  displayName: z.string(),
  nickname: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  membership: z.enum(TIERS),
  verification: z.enum(['none', 'pending', 'approved', 'rejected']),
  createdAt: instant,
});
export type Account = z.output<typeof account>;

/** What the rules need to know of whoever is acting. */
export type Actor = Pick<Account, 'role' | 'providerCategory' | 'verification'>;

/** Someone who has proved a contact and not yet signed up. */
export const newcomer = z.object({
  role: z.null(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Newcomer = z.output<typeof newcomer>;

// Hangul fillers and zero-width marks would make a name that looks empty.
const isVisible = (name: string): boolean => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(name);

export const displayName = text(40).refine(isVisible, refusedAs('required'));
export const nickname = text(20).refine(isVisible, refusedAs('required'));

export const signUpInput = z
  .object({
    role: z.enum(MARKET_ROLES),
    providerCategory: z.enum(PROVIDER_CATEGORIES).optional(),
    displayName,
    /** Covers the terms, the privacy notice, showing contacts on selection, and being 14 or older. */
    acceptedTerms: z.boolean().refine(Boolean, refusedAs('consent_needed')),
    phone: mobileNumber.optional(),
    phoneCode: oneTimeCode.optional(),
  })
  .check(
    refuseWhen(
      ({ role, providerCategory }) => role === 'provider' && !providerCategory,
      'providerCategory',
      'required',
    ),
  );
export type SignUpInput = z.output<typeof signUpInput>;
