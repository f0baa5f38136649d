import { forbidden, invalid, stale } from '../api/refusalKinds';

export const accountRefusals = {
  code_just_sent: { status: 429, message: 'A code was just sent. Ask again in {{seconds}} s.' },
  code_not_sent: { status: 503, message: 'We could not send the code. Try again.' },

  sign_up_unfinished: forbidden('Finish signing up first.'),
  account_suspended: forbidden('This account is suspended.'),

  already_signed_up: stale('You have already signed up.'),
  phone_taken: stale('Another account has this number. Sign in with it instead.'),
  email_taken: stale('Another account has this address. Sign in with it instead.'),

  phone_or_email: invalid('Give either a phone number or an e-mail address.'),
  not_a_mobile_number: invalid('Enter a Korean mobile number, such as 010-1234-5678.'),
  not_an_email: invalid('Enter an e-mail address, such as name@example.com.'),
  not_a_code: invalid('Enter the six digits.'),
  wrong_code: invalid('That code is not right.'),
  code_expired: invalid('That code no longer works. Ask for a new one.'),
  consent_needed: invalid('Agree to all of these to continue.'),
};
