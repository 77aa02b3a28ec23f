import {
  feedPageSchema,
  feedQuerySchema,
  feedSchema,
  receiptSchema,
  uploadSchema,
} from "@event-organizer/core";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { idParams, type Routes } from "../http/api";
import { FeedService } from "./feed";
import { createIntake } from "./intake";

// Neither route names an action: both check membership beside the data they read or write.
export const doorRoutes: Routes = (api, context) => {
  const feed = new FeedService(context);
  const takeUpload = createIntake(context);

  api.get(
    "/events/:id/tickets",
    {
      schema: {
        params: idParams,
        querystring: feedQuerySchema,
        response: { 200: z.union([feedSchema, feedPageSchema]) },
      },
    },
    async ({ params, userId, query }, reply) => {
      const json = await feed.read(params.id, userId, query);
      return (reply as FastifyReply).type("application/json; charset=utf-8").send(json);
    }
  );

  api.post(
    "/events/:id/scans",
    { schema: { params: idParams, body: uploadSchema, response: { 200: receiptSchema } } },
    ({ params, userId, body }) => takeUpload(params.id, { userId, upload: body })
  );
};
