export const MEMBERSHIP_NOTICES = [
  'plus_granted',
  'plus_renewed',
  'plus_declined',
  'plus_ending',
  'plus_ended',
  'auto_reposted',
  'auto_repost_date_passed',
  'auto_repost_plus_ended',
] as const;
