import {
  notificationPageSchema,
  notificationQuerySchema,
  statsQuerySchema,
  statsSchema,
} from "@event-organizer/core";
import { idParams, type Routes } from "../http/api";
import { readNotifications } from "./notifications";
import { readStats } from "./stats";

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
