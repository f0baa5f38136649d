import { stale } from '../api/refusalKinds';

export const verificationRefusals = {
  already_applied: stale('Your application is already being reviewed.'),
  already_verified: stale('You are already verified.'),
  application_decided: stale('This application has already been decided.'),
  nothing_to_revoke: stale('This account has no approved verification.'),
};
