import { accountRoutes } from './accounts/accounts.routes';
import { authRoutes } from './auth/auth.routes';
import { chatRoutes } from './chat/chat.routes';
import { dealRoutes } from './deals/deals.routes';
import { healthRoutes } from './health/health.routes';
import type { Route } from './http/route';
import { notificationRoutes } from './notifications/notifications.routes';
import { offerRoutes } from './offers/offers.routes';
import { requestRoutes } from './requests/requests.routes';
import { settingsRoutes } from './settings/settings.routes';

export const ROUTES: Route[] = [
  ...requestRoutes,
  ...offerRoutes,
  ...dealRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...healthRoutes,
];
