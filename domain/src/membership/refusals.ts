import { forbidden } from '../api/refusalKinds';

export const membershipRefusals = {
  request_limit: forbidden('Close a request or upgrade membership.'),
  auto_repost_needs_plus: forbidden('Only Plus members can set a request to repost itself.'),
};
