import { deliveryWorker } from "./delivery/worker";
import { demoRoutes } from "./demo/routes";
import { messageRoutes } from "./messages/routes";
import { platformRoutes } from "./platform/routes";
import { salesRoutes } from "./sales/routes";
import { ticketRoutes } from "./tickets/routes";
import type { Routes } from "./http/api";

/** Under `/api`, behind the guard. */
export const FEATURES: Routes[] = [
  ticketRoutes,
  messageRoutes,
  salesRoutes,
  platformRoutes,
  deliveryWorker,
];

/** At the root and open to anyone, in demo mode alone. */
export const DEMO_FEATURES: Routes[] = [demoRoutes];
