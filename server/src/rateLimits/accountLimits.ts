import { HOUR } from '@naranhi/domain/common/time';

import type { RateLimit } from './rateLimits.actions';

/** For calls that put something in front of strangers or staff. No person gets near them. */
export const ACCOUNT_LIMITS = {
  requests: { name: 'requests by account', calls: 300, per: HOUR },
  posts: { name: 'posts by account', calls: 150, per: HOUR },
  comments: { name: 'comments by account', calls: 600, per: HOUR },
  reports: { name: 'reports by account', calls: 150, per: HOUR },
  caseMessages: { name: 'case messages by account', calls: 600, per: HOUR },
  uploads: { name: 'uploads by account', calls: 100, per: HOUR },
} satisfies Record<string, RateLimit>;
