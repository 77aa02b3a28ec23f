import {
  deletionPlanSchema,
  providerSchema,
  pushDeviceSchema,
  sessionSchema,
  signInOptionsSchema,
  signInSchema,
} from "@event-organizer/core";
import formBody from "@fastify/formbody";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { demoProviders } from "../demo/issuer-mount";
import { ApiError } from "../errors";
import { type Api, noContent, type Routes } from "../http/api";
import { bearerToken } from "../http/guard";
import { publicOrigin } from "../http/origins";
import { rateLimit } from "../http/rate-limit";
import { appleTokens } from "./apple-tokens";
import { deleteAccount } from "./delete-account";
import { handOnAddress, providerReplySchema } from "./hand-on";
import { planDeletion } from "./owned-events";
import { IdentityProvider } from "./providers";
import { closeSession } from "./sessions";
import { signIn, signInOptions } from "./sign-in";
import { addPushDevice } from "./users";

const open = { config: { caller: "anyone" }, bodyLimit: 64 * 1024 } as const;

export const accountRoutes: Routes = (api, context) => {
  const { settings } = context;
  const apple = appleTokens(context);
  const countFailure = rateLimit(api, { perMinute: 100, what: "failed sign-ins" });
  // The demo's issuer has no address until the server listens.
  let known: IdentityProvider[] | undefined;
  const providers = (): IdentityProvider[] =>
    (known ??= (settings.demo ? demoProviders(api) : settings.providers).map(
      (provider) => new IdentityProvider(context, provider)
    ));

  api.get(
    "/auth/options",
    { config: open.config, schema: { response: { 200: signInOptionsSchema } } },
    (request) => signInOptions(context, providers(), publicOrigin(settings, request))
  );

  api.post(
    "/auth/session",
    { ...open, schema: { body: signInSchema, response: { 200: sessionSchema } } },
    (request) =>
      signIn(
        context,
        { providers: providers(), apple, origin: publicOrigin(settings, request) },
        request.body
      ).catch(async (error: unknown) => {
        if (error instanceof ApiError && error.code === "unauthorized") await countFailure(request);
        throw error;
      })
  );

  api.delete("/auth/session", { schema: { response: noContent } }, async (request, reply) => {
    await closeSession(context, bearerToken(request));
    return reply.code(204).send();
  });

  api.get("/me/deletion", { schema: { response: { 200: deletionPlanSchema } } }, (request) =>
    planDeletion(context, request.userId)
  );

  api.delete("/me", { schema: { response: noContent } }, async (request, reply) => {
    await deleteAccount(context, apple, request.userId);
    return reply.code(204).send();
  });

  api.post(
    "/me/devices",
    { schema: { body: pushDeviceSchema, response: noContent } },
    async (request, reply) => {
      await addPushDevice(context, request.userId, request.body.deviceId);
      return reply.code(204).send();
    }
  );

  api.register(async (forms: Api) => {
    await forms.register(formBody);
    const params = z.object({ provider: providerSchema });
    const handOn = (
      request: FastifyRequest,
      reply: FastifyReply,
      sent: z.output<typeof providerReplySchema>
    ): FastifyReply =>
      reply.redirect(handOnAddress(settings, publicOrigin(settings, request), sent), 303);

    forms.get(
      "/auth/return/:provider",
      { config: open.config, schema: { params, querystring: providerReplySchema } },
      (request, reply) => handOn(request, reply, request.query)
    );
    forms.post(
      "/auth/return/:provider",
      { ...open, schema: { params, body: providerReplySchema } },
      (request, reply) => handOn(request, reply, request.body)
    );
  });
};
