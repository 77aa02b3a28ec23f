import {
  notificationPageSchema,
  notificationQuerySchema,
  statsQuerySchema,
  statsSchema,
  takingsQuerySchema,
  takingsSchema,
} from "@event-organizer/core";
import { idParams, type Routes } from "../http/api";
import { exportTickets } from "./export";
import { readNotifications } from "./notifications";
import { readStats } from "./stats";
import { readTakings } from "./takings";

export const salesRoutes: Routes = (api, context) => {
  api.get(
    "/events/:id/stats",
    {
      config: { action: "seeFigures" },
      schema: {
        summary: "Sales over the last 7 or 30 days",
        params: idParams,
        querystring: statsQuerySchema,
        response: { 200: statsSchema },
      },
    },
    ({ params, query }) => readStats(context, params.id, query.days)
  );

  api.get(
    "/events/:id/takings",
    {
      config: { action: "sellForCash" },
      schema: {
        summary: "Cash by seller, and revenue by channel and ticket type",
        params: idParams,
        querystring: takingsQuerySchema,
        response: { 200: takingsSchema },
      },
    },
    ({ params, userId, role, query }) => readTakings(context, params.id, { userId, role, ...query })
  );

  api.get(
    "/events/:id/export",
    {
      config: { action: "seeFigures" },
      schema: { summary: "Every ticket, as text/csv", params: idParams },
    },
    async ({ params }, reply) => {
      const rows = await exportTickets(context, params.id);
      return reply
        .type("text/csv; charset=utf-8")
        .header("Content-Disposition", 'attachment; filename="tickets.csv"')
        .send(rows);
    }
  );

  api.get(
    "/me/notifications",
    {
      schema: {
        summary: "Tickets sold since the cursor, by long poll",
        querystring: notificationQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    ({ userId, query }) => readNotifications(context, userId, query)
  );
};
