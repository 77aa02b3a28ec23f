import {
  idField,
  messageInputSchema,
  messageListSchema,
  messageSchema,
  recipientCountSchema,
  recipientQuerySchema,
} from "@event-organizer/core";
import { idParams, type Routes } from "../http/api";
import { countRecipients } from "./audience";
import { listMessages, retryMessage, sendMessage } from "./messages";

export const messageRoutes: Routes = (api, context) => {
  const config = { action: "message" } as const;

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
      recipientCount: await countRecipients(context.db, params.id, query.audience, query.channels),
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
      const { message, isNew } = await sendMessage(context, params.id, userId, body);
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
        params: idParams.extend({ messageId: idField }),
        response: { 200: messageSchema },
      },
    },
    ({ params }) => retryMessage(context, params.id, params.messageId)
  );
};
