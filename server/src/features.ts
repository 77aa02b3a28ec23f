import type { Routes } from "./http/api";

/** Under `/api`, behind the guard. */
export const FEATURES: Routes[] = [];

/** At the root and open to anyone, in demo mode alone. */
export const DEMO_FEATURES: Routes[] = [];
