import { type Action, idField, type Role } from "@event-organizer/core";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Context } from "../context";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, a signed-in user. */
    caller?: "anyone" | "platform";
    /** What the user's role must allow in the event `:id`. Checked before the body is read. */
    action?: Action;
  }

  interface FastifyRequest {
    userId: string;
    /** Both are set on routes that name an `action`. */
    role: Role;
    membershipId: string;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Background work. It starts once the server listens, and stops before the database closes. */
export interface Worker {
  start(): void | Promise<void>;
  stop(): void | Promise<void>;
}

/** Adds a feature's routes, and returns its background work if it has any. */
export type Routes = (api: Api, context: Context) => Worker | void;

export const idParams = z.object({ id: idField });
export const noContent = { 204: z.undefined().describe("Done") };
