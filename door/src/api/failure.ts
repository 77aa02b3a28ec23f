import type { ErrorCode } from "@event-organizer/core";

/**
 * `unreachable`, `timeout` and `unreadable` (a captive portal, a proxy's error page) leave the
 * outcome unknown. Any other reason is the server's own refusal.
 */
export type FailureReason = ErrorCode | "unreachable" | "timeout" | "unreadable";

export class ApiFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string
  ) {
    super(message);
    this.name = "ApiFailure";
  }
}

export function failedWith(error: unknown, ...reasons: FailureReason[]): error is ApiFailure {
  return error instanceof ApiFailure && reasons.includes(error.reason);
}

export function isOutOfReach(error: unknown): boolean {
  return failedWith(error, "unreachable", "timeout", "unreadable");
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
