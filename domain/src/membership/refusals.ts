import { forbidden, stale } from '../api/refusalKinds';

export const membershipRefusals = {
  request_limit: forbidden('Close a request or upgrade membership.'),
  auto_repost_needs_plus: forbidden('Only Plus members can set a request to repost itself.'),

  plus_request_pending: stale('Your request for Plus is already with our staff.'),
  plus_request_granted: stale('This request for Plus has already been granted.'),
  plus_request_declined: stale('This request for Plus has already been declined.'),
  plus_request_withdrawn: stale('This request for Plus has been withdrawn.'),
  not_on_plus: stale('This account is not on Plus.'),
};
