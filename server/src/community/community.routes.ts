// SEAM
import type { Route } from '../http/route';

export const communityRoutes: Route[] = [];
