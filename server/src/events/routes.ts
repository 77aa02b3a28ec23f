import {
  deletionSchema,
  eventInputSchema,
  eventListSchema,
  eventPatchSchema,
  eventSchema,
} from "@event-organizer/core";
import { z } from "zod";
import type { Context } from "../context";
import { readSnapshot } from "../db/open";
import { type Api, idParams, noContent, type Routes } from "../http/api";
import { createEvent } from "./create";
import { listEvents } from "./list";
import { acceptPosters } from "./multipart";
import { preparePoster, readPosterFile } from "./posters";
import { deleteEvent, isDeletable, updateEvent } from "./update";
import { readEvent } from "./view";

const description = "Send JSON, or multipart with the parts `event` (this JSON) and `poster`.";

async function addEditing(api: Api, context: Context): Promise<void> {
  await acceptPosters(api);

  api.post(
    "/events",
    {
      schema: {
        description,
        body: eventInputSchema,
        response: { 200: eventSchema, 201: eventSchema },
      },
    },
    async ({ userId, body, posterFile }, reply) => {
      const poster = posterFile && (await preparePoster(posterFile));
      const { event, isNew } = await createEvent(context, userId, body, poster);
      return reply.code(isNew ? 201 : 200).send(event);
    }
  );

  api.patch(
    "/events/:id",
    {
      config: { action: "editEvent" },
      schema: {
        description,
        params: idParams,
        body: eventPatchSchema,
        response: { 200: eventSchema },
      },
    },
    async ({ params, role, membershipId, body, posterFile }) => {
      const poster = posterFile && (await preparePoster(posterFile));
      return { ...(await updateEvent(context, params.id, role, body, poster)), membershipId };
    }
  );
}

export const eventRoutes: Routes = (api, context) => {
  const { db, reader, clock } = context;
  api.register((scope: Api) => addEditing(scope, context));

  api.get("/events", { schema: { response: { 200: eventListSchema } } }, async ({ userId }) => ({
    events: await readSnapshot(reader, (snapshot) => listEvents(snapshot, userId, clock.now())),
  }));

  api.get(
    "/events/:id",
    {
      config: { action: "viewEvent" },
      schema: { params: idParams, response: { 200: eventSchema } },
    },
    async ({ params, role, membershipId }) => ({
      ...(await readSnapshot(db, (snapshot) => readEvent(snapshot, params.id, role, clock.now()))),
      membershipId,
    })
  );

  api.get(
    "/events/:id/deletion",
    {
      config: { action: "deleteEvent" },
      schema: { params: idParams, response: { 200: deletionSchema } },
    },
    async ({ params }) => ({ allowed: await isDeletable(db, params.id) })
  );

  api.delete(
    "/events/:id",
    { config: { action: "deleteEvent" }, schema: { params: idParams, response: noContent } },
    async ({ params }, reply) => {
      await deleteEvent(context, params.id);
      return reply.code(204).send();
    }
  );

  api.get(
    "/posters/:id/:size",
    {
      config: { caller: "anyone" },
      schema: { params: idParams.extend({ size: z.enum(["image", "thumbnail"]) }) },
    },
    async ({ params }, reply) => {
      const file = await readPosterFile(db, params.id, params.size);
      return reply
        .type("image/webp")
        .header("cache-control", "public, max-age=31536000, immutable")
        .header("cross-origin-resource-policy", "cross-origin")
        .send(file);
    }
  );
};
