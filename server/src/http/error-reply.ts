import { describeIssues, ERROR_STATUS, type ErrorReply } from "@event-organizer/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DatabaseError } from "pg";
import { ZodError } from "zod";
import { causeOfFailure } from "../db/failures";
import { ApiError } from "../errors";

/** On PostgreSQL, writes to two events can both find a client-made id free. The later one fails. */
const CLIENT_ID_KEYS = new Set<string | undefined>([
  "tickets_pkey",
  "guests_pkey",
  "messages_pkey",
]);

function toApiError(error: Error & Partial<FastifyError>, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError("invalid", describeIssues(error));
  if (error instanceof DatabaseError && CLIENT_ID_KEYS.has(error.constraint)) {
    return new ApiError("conflict", "That id is taken in another event");
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError("too_large", `Send at most ${request.routeOptions.bodyLimit} bytes a call`);
  }
  if (statusCode === 404) return new ApiError("not_found", message);
  if (statusCode < 500) return new ApiError("invalid", message);
  return new ApiError("internal", `${causeOfFailure(error) ?? "The server failed"}. Try again`);
}

/** The one place where an error becomes a reply. */
export function replyWithError(err: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = toApiError(err, request);
  if (code === "internal") request.log.error({ err, req: request }, "A request failed");
  // Fastify would hang up on a caller that is still sending, who then sees a reset and no reason.
  if (code === "too_large") reply.removeHeader("connection");
  if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
  const body: ErrorReply = { error: { code, message } };
  reply.code(ERROR_STATUS[code]).type("application/json").send(body);
}
