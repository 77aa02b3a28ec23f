import type { FastifyRequest } from "fastify";
import { userOfSession } from "../accounts/sessions";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { isSameSecret, sha256 } from "../ids";
import { requireStanding } from "../team/access";
import type { Api } from "./api";
import { rateLimit } from "./rate-limit";

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new ApiError("unauthorized", "Send a token as Authorization: Bearer");
  return token;
}

function requirePlatformKey(given: string, key: string | null): void {
  if (!key || !isSameSecret(sha256(given), sha256(key))) {
    throw new ApiError("unauthorized", "That is not this server's platform key");
  }
}

/** Closes every route of the API to all but the callers that its `config` names. */
export function guardRoutes(api: Api, context: Context): void {
  const countCall = rateLimit(api, {
    perMinute: 10_000,
    what: "calls",
    keyGenerator: (request) => request.userId,
  });
  api.decorateRequest("userId", "");
  api.decorateRequest("role");
  api.decorateRequest("membershipId", "");
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    const { caller, action } = request.routeOptions.config;
    if (caller === "anyone") return;
    const token = bearerToken(request);
    if (caller === "platform") return requirePlatformKey(token, context.settings.platformKey);
    request.userId = await userOfSession(context, token);
    await countCall(request);
    if (action) {
      const { id } = request.params as { id: string };
      Object.assign(request, await requireStanding(context.db, id, request.userId, action));
    }
  });
}
