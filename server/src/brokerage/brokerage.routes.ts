// SEAM
import type { Route } from '../http/route';

export const brokerageRoutes: Route[] = [];
