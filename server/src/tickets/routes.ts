import {
  issuedSchema,
  issueSchema,
  refundedSchema,
  refundSchema,
  resendSchema,
} from "@event-organizer/core";
import { idParams, noContent, type Routes } from "../http/api";
import { cancelTicket } from "./cancel";
import { issueTicket } from "./issue";
import { refundTicket } from "./refund";
import { refundWorker } from "./refund-worker";
import { resendTicket } from "./resend";

export const ticketRoutes: Routes = (api, context) => {
  api.post(
    "/tickets",
    {
      schema: {
        summary: "Issue an invitation, an exchange or a cash ticket",
        body: issueSchema,
        response: { 200: issuedSchema, 201: issuedSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const { issued, isNew } = await issueTicket(context, userId, body);
      reply.code(isNew ? 201 : 200);
      return issued;
    }
  );

  api.post(
    "/tickets/:id/refund",
    {
      schema: {
        summary: "Refund a ticket",
        params: idParams,
        body: refundSchema.nullish(),
        response: { 200: refundedSchema },
      },
    },
    async ({ userId, params, body }) => ({
      ticket: await refundTicket(context, userId, params.id, body?.confirmUsed ?? false),
    })
  );

  api.post(
    "/tickets/:id/cancel",
    {
      schema: {
        summary: "Void an invitation, an imported ticket or a free cash sale",
        params: idParams,
        response: { 200: refundedSchema },
      },
    },
    async ({ userId, params }) => ({ ticket: await cancelTicket(context, userId, params.id) })
  );

  api.post(
    "/tickets/:id/resend",
    {
      schema: {
        summary: "Queue a ticket for its guest again",
        params: idParams,
        body: resendSchema,
        response: noContent,
      },
    },
    async ({ userId, params, body }, reply) => {
      await resendTicket(context, userId, params.id, body.channel);
      reply.code(204);
    }
  );

  return refundWorker(context);
};
