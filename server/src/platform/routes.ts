import {
  eventSchema,
  orderBatchSchema,
  orderResultsSchema,
  platformRefundSchema,
  visitsSchema,
} from "@event-organizer/core";
import { readSnapshot } from "../db/open";
import { readEvent } from "../events/view";
import { idParams, noContent, type Routes } from "../http/api";
import { takeOrders } from "./orders";
import { recordRefund, recordVisits } from "./reports";

export const platformRoutes: Routes = (api, context) => {
  const config = { caller: "platform" } as const;

  api.get(
    "/platform/events/:id",
    {
      config,
      schema: {
        summary: "An event with its current prices",
        params: idParams,
        response: { 200: eventSchema },
      },
    },
    ({ params }) =>
      readSnapshot(context.db, (db) => readEvent(db, params.id, "owner", context.clock.now()))
  );

  api.post(
    "/platform/orders",
    {
      config,
      schema: {
        summary: "Turn paid orders into tickets",
        body: orderBatchSchema,
        response: { 200: orderResultsSchema },
      },
    },
    ({ body }) => takeOrders(context, body)
  );

  api.post(
    "/platform/refunds",
    {
      config,
      schema: {
        summary: "Report a refund or chargeback",
        body: platformRefundSchema,
        response: noContent,
      },
    },
    async ({ body }, reply) => {
      await recordRefund(context, body.ticketId);
      reply.code(204);
    }
  );

  api.post(
    "/platform/visits",
    {
      config,
      schema: { summary: "Report a day's page visits", body: visitsSchema, response: noContent },
    },
    async ({ body }, reply) => {
      await recordVisits(context, body);
      reply.code(204);
    }
  );
};
