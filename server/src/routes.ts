import { accountRoutes } from './accounts/accounts.routes';
import { authRoutes } from './auth/auth.routes';
import { brokerageRoutes } from './brokerage/brokerage.routes';
import { chatRoutes } from './chat/chat.routes';
import { communityRoutes } from './community/community.routes';
import { dealRoutes } from './deals/deals.routes';
import { healthRoutes } from './health/health.routes';
import type { Route } from './http/route';
import { mapRoutes } from './map/map.routes';
import { matchRoutes } from './matches/matches.routes';
import { membershipRoutes } from './membership/membership.routes';
import { moderationRoutes } from './moderation/moderation.routes';
import { notificationRoutes } from './notifications/notifications.routes';
import { offerRoutes } from './offers/offers.routes';
import { profileRoutes } from './profile/profile.routes';
import { requestRoutes } from './requests/requests.routes';
import { settingsRoutes } from './settings/settings.routes';
import { uploadRoutes } from './uploads/uploads.routes';
import { verificationRoutes } from './verification/verification.routes';

export const ROUTES: Route[] = [
  ...requestRoutes,
  ...offerRoutes,
  ...dealRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...brokerageRoutes,
  ...communityRoutes,
  ...mapRoutes,
  ...matchRoutes,
  ...membershipRoutes,
  ...moderationRoutes,
  ...profileRoutes,
  ...uploadRoutes,
  ...verificationRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...healthRoutes,
];
