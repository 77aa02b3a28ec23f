import type { ErrorCode } from "@event-organizer/core";

/** A refusal that the caller should hear about. Anything else that is thrown is a fault of ours. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function notFound(thing: string): ApiError {
  return new ApiError("not_found", `There is no such ${thing}`);
}
