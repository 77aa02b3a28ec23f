import { SECOND } from "@event-organizer/core";
import type { FastifyBaseLogger } from "fastify";

export const PAYMENT_TIMEOUT_MS = 10 * SECOND;

export interface RefundRequest {
  /** The ticket that the platform sold, even after exchanges. */
  ticketId: string;
  paymentRef: string | null;
  amountMinor: number;
  currency: string;
}

/** After `unknown` the money may or may not have gone back. */
export type RefundOutcome = "confirmed" | "declined" | "unknown";

export interface Payments {
  refund(request: RefundRequest): Promise<RefundOutcome>;
}

/** These turn away one call, and say nothing of an earlier one with the same key. */
const UNDECIDED = new Set([401, 403, 408, 409, 425, 429]);

export function paymentService(url: string, key: string, log: FastifyBaseLogger): Payments {
  return {
    async refund(request) {
      const response = await fetch(url, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          "Idempotency-Key": request.ticketId,
          Authorization: `Bearer ${key}`,
        },
        body: JSON.stringify(request),
        redirect: "manual",
        signal: AbortSignal.timeout(PAYMENT_TIMEOUT_MS),
      }).catch(() => null);
      if (!response?.ok) log.warn({ status: response?.status }, "A refund was not confirmed");
      if (!response) return "unknown";
      response.body?.cancel().catch(() => {});
      const { ok, status } = response;
      if (ok) return "confirmed";
      return status >= 400 && status < 500 && !UNDECIDED.has(status) ? "declined" : "unknown";
    },
  };
}
