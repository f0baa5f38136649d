import { z } from 'zod';

import { refusedAs } from '../api/validation';
import { holdsContact } from './contactInText';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Anything that people type. It may be empty; add `.min(1)` where it may not. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength, { abort: true })
    .refine((value) => !UNSTORABLE.test(value), refusedAs('unreadable_text'));
}

/** Text that the other side reads before a selection, and so must not give anyone away. */
export function maskedText(maxLength: number): z.ZodString {
  return text(maxLength).refine((value) => !holdsContact(value), refusedAs('contact_in_text'));
}

export const MAX_REASON_LENGTH = 300;
export const reasonInput = z.object({ reason: text(MAX_REASON_LENGTH).min(1) });
