import { SECOND, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import { pause } from "../delivery/pause";
import type { Worker } from "../http/api";
import { callExpiry, LONGEST_RETRY_MS, pursueRefund } from "./refund";

const LOOK_EVERY_MS = SECOND;
const AT_ONCE = 10;

async function retryDueRefunds(context: Context): Promise<void> {
  const now = context.clock.now();
  const due = await context.db
    .selectFrom("refunds")
    .selectAll()
    .where("retryAt", "is not", null)
    // One that is booked too far ahead was booked before the clock was set back.
    .where((eb) =>
      eb("retryAt", "<=", toInstant(now)).or("retryAt", ">", toInstant(now + 2 * LONGEST_RETRY_MS))
    )
    .orderBy("retryAt")
    .limit(AT_ONCE)
    .execute();
  const idle = due.filter((refund) => callExpiry(refund) <= Date.now());
  const tries = await Promise.allSettled(idle.map((refund) => pursueRefund(context, refund, null)));
  const failed = tries.find((tried) => tried.status === "rejected");
  if (failed) throw failed.reason;
}

/** Asks the payment service about each pending refund, under its first key, until it answers. */
export function refundWorker(context: Context): Worker {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running: Promise<void> | undefined;

  async function run(): Promise<void> {
    while (!signal.aborted) {
      await retryDueRefunds(context).catch((error: unknown) =>
        context.log.warn({ err: error }, "A pending refund could not be tried again")
      );
      await pause(LOOK_EVERY_MS, signal);
    }
  }

  return {
    start() {
      if (context.outside.payments) running = run();
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
