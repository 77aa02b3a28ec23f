import {
  idField,
  invitationSchema,
  invitedSchema,
  membershipListSchema,
  membershipSchema,
  roleChangeSchema,
} from "@event-organizer/core";
import { idParams, noContent, type Routes } from "../http/api";
import { publicOrigin } from "../http/origins";
import { requireRole } from "./access";
import { changeRole, inviteMember, listMemberships, removeMember } from "./memberships";

const memberParams = idParams.extend({ membershipId: idField });

export const teamRoutes: Routes = (api, context) => {
  api.get(
    "/events/:id/memberships",
    {
      config: { action: "listTeam" },
      schema: { params: idParams, response: { 200: membershipListSchema } },
    },
    async ({ params }) => ({ memberships: await listMemberships(context.db, params.id) })
  );

  api.post(
    "/events/:id/memberships",
    {
      config: { action: "manageTeam" },
      schema: { params: idParams, body: invitationSchema, response: { 201: invitedSchema } },
    },
    async (request, reply) => {
      const appAddress = publicOrigin(context.settings, request);
      return reply
        .code(201)
        .send(await inviteMember(context, request.params.id, request.body, appAddress));
    }
  );

  api.patch(
    "/events/:id/memberships/:membershipId",
    {
      config: { action: "manageTeam" },
      schema: { params: memberParams, body: roleChangeSchema, response: { 200: membershipSchema } },
    },
    ({ params, body }) => changeRole(context, params.id, params.membershipId, body.role)
  );

  api.delete(
    "/events/:id/memberships/:membershipId",
    { config: { action: "viewEvent" }, schema: { params: memberParams, response: noContent } },
    async ({ params, role, membershipId }, reply) => {
      const isLeaving = params.membershipId === membershipId;
      if (!isLeaving) requireRole(role, "manageTeam");
      await removeMember(context, params.id, params.membershipId);
      return reply.code(204).send();
    }
  );
};
