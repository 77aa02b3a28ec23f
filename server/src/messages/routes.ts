import {
  idField,
  messageInputSchema,
  messageListSchema,
  messageSchema,
  recipientCountSchema,
  recipientQuerySchema,
  unreachedPageSchema,
  unreachedQuerySchema,
} from "@event-organizer/core";
import { idParams, type Routes } from "../http/api";
import { countRecipients } from "./audience";
import { createLister } from "./listing";
import { sendMessage } from "./send";
import { retryMessage, stopMessage } from "./steering";
import { listMessages, listUnreached, readMessage } from "./view";

const messageParams = idParams.extend({ messageId: idField });

export const messageRoutes: Routes = (api, context) => {
  const config = { action: "message" } as const;
  const lister = createLister(context);

  api.get(
    "/events/:id/messages/recipients",
    {
      config,
      schema: {
        summary: "How many people a message would reach",
        params: idParams,
        querystring: recipientQuerySchema,
        response: { 200: recipientCountSchema },
      },
    },
    async ({ params, query }) => ({
      recipientCount: await countRecipients(context.reader, { ...query, eventId: params.id }),
    })
  );

  api.post(
    "/events/:id/messages",
    {
      config,
      schema: {
        summary: "Send a message to guests",
        params: idParams,
        body: messageInputSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ params, userId, body }, reply) => {
      const sender = { eventId: params.id, userId };
      const { message, isNew } = await sendMessage(context, lister, sender, body);
      reply.code(isNew ? 201 : 200);
      return message;
    }
  );

  api.get(
    "/events/:id/messages",
    {
      config,
      schema: {
        summary: "Messages and their progress, newest first",
        params: idParams,
        response: { 200: messageListSchema },
      },
    },
    ({ params }) => listMessages(context, params.id)
  );

  api.post(
    "/events/:id/messages/:messageId/retry",
    {
      config,
      schema: {
        summary: "Send a message's failed deliveries again",
        params: messageParams,
        response: { 200: messageSchema },
      },
    },
    ({ params }) => retryMessage(context, params.id, params.messageId)
  );

  api.post(
    "/events/:id/messages/:messageId/stop",
    {
      config,
      schema: {
        summary: "Fail what a message has not sent yet; a retry sends it after all",
        params: messageParams,
        response: { 200: messageSchema },
      },
    },
    ({ params }) => stopMessage(context, params.id, params.messageId)
  );

  api.get(
    "/events/:id/messages/:messageId/unreached",
    {
      config,
      schema: {
        summary: "Whom a message did not reach, and why",
        params: messageParams,
        querystring: unreachedQuerySchema,
        response: { 200: unreachedPageSchema },
      },
    },
    async ({ params, query }) => {
      const { id } = await readMessage(context.db, params.id, params.messageId);
      return listUnreached(context.db, id, query.after);
    }
  );

  return lister;
};
