import { lazy } from "react";
import { keepTrying } from "@/services/keep-trying";

/** Its gesture and animation libraries are a quarter of the web app, and the door needs none. */
export const SheetPanel = lazy(async () => ({
  default: (await keepTrying(() => import("./SheetPanel"))).SheetPanel,
}));
