import { accountRoutes } from "./accounts/routes";
import { deliveryWorker } from "./delivery/worker";
import { demoIssuer } from "./demo/issuer-mount";
import { demoRoutes } from "./demo/routes";
import { doorRoutes } from "./door/routes";
import { eventRoutes } from "./events/routes";
import { eventSweeper } from "./events/sweep";
import { guestRoutes } from "./guests/routes";
import type { Routes } from "./http/api";
import { healthRoutes } from "./http/health";
import { serviceRoutes } from "./http/service-routes";
import { importRoutes } from "./imports/routes";
import { messageRoutes } from "./messages/routes";
import { organizerLimits } from "./organizers/limits";
import { platformRoutes } from "./platform/routes";
import { saleAlertRoutes } from "./sale-alerts/routes";
import { salesRoutes } from "./sales/routes";
import { teamRoutes } from "./team/routes";
import { ticketRoutes } from "./tickets/routes";

/** Under `/api`, behind the guard. */
export const FEATURES: Routes[] = [
  serviceRoutes,
  healthRoutes,
  organizerLimits,
  accountRoutes,
  eventRoutes,
  eventSweeper,
  teamRoutes,
  doorRoutes,
  guestRoutes,
  importRoutes,
  ticketRoutes,
  messageRoutes,
  salesRoutes,
  saleAlertRoutes,
  platformRoutes,
  deliveryWorker,
];

/** At the root and open to anyone, in demo mode alone. */
export const DEMO_FEATURES: Routes[] = [demoIssuer, demoRoutes];
