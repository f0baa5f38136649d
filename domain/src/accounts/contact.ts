import { z } from 'zod';

import { refusedAs, refuseWhen } from '../api/validation';

function withoutSeparators(typed: string): string {
  // Numbers copied from a contacts app carry invisible direction marks.
  return typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Format}.()]/gu, '');
}

/** A Korean mobile number however it was typed, kept as E.164: `+821012345678`. */
export const mobileNumber = z
  .string()
  .max(40, { abort: true })
  .overwrite((typed) => withoutSeparators(typed).replace(/^(?:\+?820?|0)(?=10)/, '+82'))
  .refine((number) => /^\+8210\d{8}$/.test(number), refusedAs('not_a_mobile_number'));

const emailAddress = z
  .string()
  .max(254, { abort: true })
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .refine((address) => z.regexes.email.test(address), refusedAs('not_an_email'));

export const oneTimeCode = z
  .string()
  .max(40, { abort: true })
  .overwrite(withoutSeparators)
  .refine((code) => /^\d{6}$/.test(code), refusedAs('not_a_code'));

/** Where a code goes: one phone or one e-mail address. */
export const contactInput = z
  .object({ phone: mobileNumber.optional(), email: emailAddress.optional() })
  .check(
    refuseWhen(
      ({ phone, email }) => (phone === undefined) === (email === undefined),
      'phone',
      'phone_or_email',
    ),
  );
export type ContactInput = z.output<typeof contactInput>;

/** A contact, with the code that was sent to it. */
export const contactProof = contactInput.safeExtend({ code: oneTimeCode });
export type ContactProof = z.output<typeof contactProof>;

/** The number or the address, whichever was given. */
export function contactIn({ phone, email }: ContactInput): string {
  return phone ?? email ?? '';
}

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** `010-1234-5678` */
export function formatPhone(number: string): string {
  return number.replace(/^\+82(10)(\d{4})(\d{4})$/, '0$1-$2-$3');
}
