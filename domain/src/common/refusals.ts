import { forbidden, invalid, stale } from '../api/refusalKinds';

export const commonRefusals = {
  malformed_call: { status: 400, message: 'The call could not be read.' },
  signed_out: { status: 401, message: 'Sign in to continue.' },
  not_found: { status: 404, message: 'This is no longer available.' },
  too_large: { status: 413, message: 'This is too large to send.' },
  too_many_calls: { status: 429, message: 'Too many attempts. Try again in {{seconds}} s.' },
  server_fault: { status: 500, message: 'Something went wrong on our side. Try again.' },

  wrong_role: forbidden('Your kind of account cannot do this.'),
  already_sent: stale('This was already sent with different details. Check before sending again.'),

  invalid_input: invalid('Check the marked fields.'),
  required: invalid('This is required.'),
  invalid_value: invalid('This is not a valid value.'),
  not_applicable: invalid('This does not apply here.'),
  not_a_number: invalid('Enter a number.'),
  not_whole: invalid('Enter a whole number.'),
  too_low: invalid('Enter {{min}} or more.'),
  too_high: invalid('Enter {{max}} or less.'),
  too_short: invalid('Use at least {{min}} characters.'),
  too_long: invalid('Use at most {{max}} characters.'),
  too_many: invalid('Choose at most {{max}}.'),
  date_in_past: invalid('Choose today or a later date.'),
  unreadable_text: invalid('This has characters that cannot be saved.'),
  unreadable_amount: invalid('Enter an amount such as 1,250,000 or 12억 5천.'),
  ambiguous_amount: invalid('The last number is ambiguous. Give it a unit, as in 12억 5천만.'),
  contact_in_text: invalid(
    'Leave out phone numbers, e-mail addresses, links and messenger ids. Contacts are shared on selection.',
  ),
};
