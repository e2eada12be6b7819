import { accountRoutes } from './features/account/routes.ts';
import { agendaRoutes } from './features/agenda/routes.ts';
import { alertRoutes } from './features/alerts/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { availabilityRoutes } from './features/availability/routes.ts';
import { bookingRoutes } from './features/bookings/routes.ts';
import { broadcastRoutes } from './features/broadcasts/routes.ts';
import { businessRoutes } from './features/businesses/routes.ts';
import { catalogRoutes } from './features/catalog/routes.ts';
import { customerRoutes } from './features/customers/routes.ts';
import { discoverRoutes } from './features/discover/routes.ts';
import { eventRoutes } from './features/events/routes.ts';
import { exportRoutes } from './features/exports/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { hoursRoutes } from './features/hours/routes.ts';
import { memberRoutes } from './features/members/routes.ts';
import { noticeRoutes } from './features/notices/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { seriesRoutes } from './features/series/routes.ts';
import type { Route } from './http/define-route.ts';

export const routes: Route[] = [
  ...accountRoutes,
  ...agendaRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...broadcastRoutes,
  ...businessRoutes,
  ...catalogRoutes,
  ...customerRoutes,
  ...discoverRoutes,
  ...eventRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...hoursRoutes,
  ...memberRoutes,
  ...noticeRoutes,
  ...reportRoutes,
  ...seriesRoutes,
];
