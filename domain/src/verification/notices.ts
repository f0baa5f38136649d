export const VERIFICATION_NOTICES = [
  'verification_approved',
  'verification_rejected',
  'verification_revoked',
] as const;
