import { forbidden, invalid, stale } from '../api/refusalKinds';

export const communityRefusals = {
  not_author: forbidden('Only its author can change this.'),
  cannot_block_self: forbidden('You cannot block yourself.'),

  post_is_hidden: stale('A hidden post takes no comments or likes.'),
  author_deleted: stale('This account has been deleted.'),

  photos_unfinished: invalid('Some photos have not uploaded yet. Retry or remove any that failed.'),
  deal_not_reviewable: invalid('Choose a completed deal of yours on the same topic.'),
  deal_already_reviewed: invalid('You have already reviewed this deal.'),
};
