import { errorReplySchema } from "@event-organizer/core";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Api, Routes } from "./api";

/** Call it before the routes that it should describe are added. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Event Organizer", version: "1" },
      components: {
        securitySchemes: {
          user: { type: "http", scheme: "bearer", description: "A session's access token" },
          platform: { type: "http", scheme: "bearer", description: "PLATFORM_API_KEY" },
        },
      },
    },
    transform: (documented) => {
      const caller = documented.route.config?.caller ?? "user";
      const schema = {
        ...documented.schema,
        security: caller === "anyone" ? [] : [{ [caller]: [] }],
        response: { ...(documented.schema?.response as object), default: errorReplySchema },
      };
      return jsonSchemaTransform({ ...documented, schema });
    },
  });
}

export const serviceRoutes: Routes = (api) => {
  api.get("/openapi.json", { config: { caller: "anyone" } }, () => api.swagger());
};
