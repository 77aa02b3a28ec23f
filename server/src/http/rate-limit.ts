import { MINUTE } from "@event-organizer/core";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../errors";
import type { Api } from "./api";

interface Limit {
  perMinute: number;
  /** Plural, for the message. */
  what: string;
  /** The caller's address by default. */
  keyGenerator?: (request: FastifyRequest) => string;
}

/** Returns a function that counts a request, and throws once there were too many. */
export function rateLimit(
  api: Api,
  { perMinute, what, ...keying }: Limit
): (request: FastifyRequest) => Promise<void> {
  const count = api.createRateLimit({ max: perMinute, timeWindow: MINUTE, ...keying });
  return async (request) => {
    const state = await count(request);
    if (state.isAllowed || !state.isExceeded) return;
    const message = `More than ${perMinute} ${what} in a minute. Wait ${state.ttlInSeconds} s`;
    throw new ApiError("rate_limited", message, state.ttlInSeconds);
  };
}
