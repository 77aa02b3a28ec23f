import {
  guestDetailQuerySchema,
  guestDetailSchema,
  guestPageSchema,
  guestPatchSchema,
  guestQuerySchema,
  guestSchema,
  idField,
} from "@event-organizer/core";
import { idParams, type Routes } from "../http/api";
import { correctGuest } from "./correct";
import { readGuestDetail } from "./detail";
import { searchGuests } from "./search";

export const guestRoutes: Routes = (api, context) => {
  const config = { action: "searchGuests" } as const;

  api.get(
    "/events/:id/guests",
    {
      config,
      schema: {
        params: idParams,
        querystring: guestQuerySchema,
        response: { 200: guestPageSchema },
      },
    },
    ({ params, role, query }) => searchGuests(context.reader, params.id, role, query)
  );

  api.get(
    "/events/:id/guests/:guestId",
    {
      config,
      schema: {
        params: idParams.extend({ guestId: idField }),
        querystring: guestDetailQuerySchema,
        response: { 200: guestDetailSchema },
      },
    },
    ({ params: { id: eventId, guestId }, role, query }) =>
      readGuestDetail(context, { eventId, guestId, role, ...query })
  );

  api.patch(
    "/events/:id/guests/:guestId",
    {
      config: { action: "correctGuest" },
      schema: {
        params: idParams.extend({ guestId: idField }),
        body: guestPatchSchema,
        response: { 200: guestSchema },
      },
    },
    ({ params, body }) => correctGuest(context, params.id, params.guestId, body)
  );
};
