export { obstacleToSale } from "./actions/sell";
export * from "./api/client";
export * from "./api/door-api";
export * from "./api/failure";
export * from "./door";
export * from "./ports";
export * from "./sightings";
export type * from "./till-types";
export type * from "./types";
