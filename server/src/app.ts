import { LIMITS } from "@event-organizer/core";
import rateLimit from "@fastify/rate-limit";
import Fastify, { LogController } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { z } from "zod";
import type { Clock, Context } from "./context";
import { openDatabase } from "./db/open";
import { DEMO_FEATURES, FEATURES } from "./features";
import type { Api, Routes, Worker } from "./http/api";
import { replyWithError } from "./http/error-reply";
import { guardRoutes } from "./http/guard";
import { loggerOptions, type LogStream } from "./http/logging";
import { connectOutside } from "./outside";
import type { Settings } from "./settings";

export interface ServerOptions {
  clock?: Clock;
  logStream?: LogStream;
}

export interface RunningServer {
  url: string;
  app: Api;
  context: Context;
  close(): Promise<void>;
}

function createApp(settings: Settings, logStream?: LogStream): Api {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Reply schemas type the handlers and fill the OpenAPI document; running them costs too much.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(replyWithError);
  return app;
}

export async function serve(
  settings: Settings,
  { clock = Date, logStream }: ServerOptions = {}
): Promise<RunningServer> {
  const app = createApp(settings, logStream);
  const { db, wakeups } = await openDatabase(settings.database, app.log);
  const outside = connectOutside(settings);
  const context: Context = { settings, db, wakeups, clock, outside, log: app.log };
  const workers: Worker[] = [];
  const add = (scope: Api, features: Routes[]): void => {
    workers.push(...features.flatMap((feature) => feature(scope, context) ?? []));
  };

  const close = async (): Promise<void> => {
    await Promise.all([app.close(), wakeups.close()]);
    await Promise.all(workers.map((worker) => worker.stop()));
    await db.destroy();
  };

  try {
    await app.register(rateLimit, { global: false });
    await app.register(
      async (api) => {
        guardRoutes(api, context);
        add(api, FEATURES);
      },
      { prefix: "/api" }
    );
    if (settings.demo) await app.register(async (root) => add(root, DEMO_FEATURES));
    const url = await app.listen({ port: settings.port, host: settings.host });
    for (const worker of workers) await worker.start();
    return { url, app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
