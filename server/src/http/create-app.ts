import { constants } from "node:zlib";
import { LIMITS, MINUTE } from "@event-organizer/core";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify, { LogController } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import helmet from "helmet";
import { z } from "zod";
import type { Settings } from "../settings";
import type { Api } from "./api";
import { replyWithError } from "./error-reply";
import { shapeRefusal } from "./input";
import { loggerOptions, type LogStream } from "./logging";

// There is no form-action, since a sign-in's form post ends in a redirect to the app's scheme.
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", "blob:"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "blob:", "data:"],
  mediaSrc: ["'self'", "blob:", "data:"],
  fontSrc: ["'self'", "data:"],
  connectSrc: ["'self'", "blob:", "data:"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Each reply under way holds several times its window, and the default window is 4 MB. */
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 3, [constants.BROTLI_PARAM_LGWIN]: 18 },
};

/** Many clients name JSON as the type of every call, also of one that has no body. */
function readJsonBodies(app: Api): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      const refusal = shapeRefusal(body);
      if (refusal || body === "") return done(refusal, undefined);
      return parse(request, body, done);
    }
  );
}

/** Fastify with everything that all routes share, and no routes yet. */
export async function createApp(settings: Settings, logStream?: LogStream): Promise<Api> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line at most, so it needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 2 * MINUTE,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input);
      return error ? { error } : { value: data };
    };
  });
  // Reply schemas type the handlers and fill the OpenAPI document; running them costs too much.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(replyWithError);
  readJsonBodies(app);

  // Fastify's own plugin would build this anew for every request.
  const setSafeHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
    // These four speak to Internet Explorer, Flash or links to other sites, and cost every call.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook("onRequest", (request, reply, done) =>
    setSafeHeaders(request.raw, reply.raw, () => done())
  );
  if (settings.webOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.webOrigins,
      methods: ["GET", "POST", "PATCH", "DELETE"],
    });
  }
  await app.register(compress, {
    globalDecompression: false,
    threshold: 4096,
    // Up to this size, a trip through the thread pool takes longer than the work.
    syncThreshold: 64 * 1024,
    brotliOptions: BROTLI,
  });
  await app.register(rateLimit, { global: false });
  return app;
}
