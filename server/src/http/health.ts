import { statfs } from "node:fs/promises";
import { setTimeout } from "node:timers/promises";
import { errorReplySchema, SECOND, toInstant } from "@event-organizer/core";
import { z } from "zod";
import type { Context } from "../context";
import { causeOfFailure, DISK_FULL, TOO_SLOW } from "../db/failures";
import { IN_MEMORY } from "../settings";
import type { Routes } from "./api";

const PATIENCE_MS = 3 * SECOND;
/** Anyone may ask, and each probe is a write to disk. */
const PROBE_EVERY_MS = SECOND;
/** A small write can still fit where a larger one has just failed. */
const FAILURE_COUNTS_MS = 30 * SECOND;
const LEAST_FREE_BYTES = 1024 * 1024;

type Problem = string | null;

async function isDiskFull({ settings: { database } }: Context): Promise<boolean> {
  if (database.kind !== "sqlite" || database.file === IN_MEMORY) return false;
  const { bavail, bsize } = await statfs(database.file);
  return bavail * bsize < LEAST_FREE_BYTES;
}

async function probe(context: Context): Promise<Problem> {
  const expiresAt = toInstant(context.clock.now());
  try {
    await context.db
      .insertInto("leases")
      .values({ name: "health", holder: "", expiresAt })
      .onConflict((conflict) => conflict.column("name").doUpdateSet({ expiresAt }))
      .execute();
    return (await isDiskFull(context)) ? DISK_FULL : null;
  } catch (err) {
    context.log.warn({ err }, "The health check failed");
    return causeOfFailure(err) ?? "The database cannot be reached";
  }
}

const healthySchema = z.object({ ok: z.literal(true) });
const unhealthySchema = errorReplySchema.extend({ ok: z.literal(false) });

/** Healthy means that a scan sent now would be saved. */
export const healthRoutes: Routes = (api, context) => {
  const { clock } = context;
  const isWithin = (ms: number, time: number): boolean => Math.abs(clock.now() - time) < ms;
  let writeFailedAt = -Infinity;
  let latest: { at: number; problem: Promise<Problem> } | undefined;

  api.addHook("onError", async (_request, _reply, error) => {
    if (causeOfFailure(error) === DISK_FULL) writeFailedAt = clock.now();
  });

  function findProblem(): Problem | Promise<Problem> {
    if (isWithin(FAILURE_COUNTS_MS, writeFailedAt)) return DISK_FULL;
    if (!latest || !isWithin(PROBE_EVERY_MS, latest.at)) {
      const tooSlow = setTimeout(PATIENCE_MS, TOO_SLOW, { ref: false });
      latest = { at: clock.now(), problem: Promise.race([probe(context), tooSlow]) };
    }
    return latest.problem;
  }

  api.get(
    "/health",
    {
      config: { caller: "anyone" },
      schema: { response: { 200: healthySchema, 503: unhealthySchema } },
    },
    async (_, reply) => {
      const message = await findProblem();
      if (message === null) return { ok: true } as const;
      return reply.code(503).send({ ok: false, error: { code: "internal", message } });
    }
  );
};
