import { describeIssues, ERROR_STATUS, type ErrorReply } from "@event-organizer/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";
import { ApiError } from "../errors";

const BATCHES = new Set<PropertyKey | undefined>(["scans", "undos", "orders"]);

function fromZod(error: ZodError): ApiError {
  const overlong = error.issues.find(
    ({ code, path }) => code === "too_big" && path.length === 1 && BATCHES.has(path[0])
  );
  return overlong?.code === "too_big"
    ? new ApiError("too_large", `Send at most ${overlong.maximum} ${overlong.path.join()} a call`)
    : new ApiError("invalid", describeIssues(error));
}

function toApiError(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return fromZod(error);
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError("too_large", message);
  if (statusCode === 404) return new ApiError("not_found", message);
  if (statusCode < 500) return new ApiError("invalid", message);
  return new ApiError("internal", "The server failed. Try again");
}

/** The one place where an error becomes a reply. */
export function replyWithError(err: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds } = toApiError(err);
  if (code === "internal") request.log.error({ err, req: request }, "A request failed");
  if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
  const body: ErrorReply = { error: { code, message } };
  reply.code(ERROR_STATUS[code]).type("application/json").send(body);
}
