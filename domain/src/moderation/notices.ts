export const MODERATION_NOTICES = [
  'post_under_review',
  'post_hidden',
  'post_restored',
  'comment_under_review',
  'comment_hidden',
  'comment_restored',
  'offer_taken_down',
  'request_taken_down',
] as const;
