// SEAM
import type { Route } from '../http/route';

export const membershipRoutes: Route[] = [];
