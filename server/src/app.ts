import { SECOND } from "@event-organizer/core";
import type { Clock, Context } from "./context";
import { closeDatabase, openDatabase } from "./db/open";
import { Turns } from "./db/turns";
import { DEMO_FEATURES, FEATURES } from "./features";
import type { Api, Routes, Worker } from "./http/api";
import { createApp } from "./http/create-app";
import { guardRoutes } from "./http/guard";
import { screenInput } from "./http/input";
import type { LogStream } from "./http/logging";
import { localOrigin } from "./http/origins";
import { describeRoutes } from "./http/service-routes";
import { serveWebApp } from "./http/web-app";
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

const GRACE_MS = 5 * SECOND;
const SWEEP_MS = 20;

/** Lets calls finish. A kept-alive connection would otherwise stay open after its last reply. */
async function stopListening(app: Api): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

export async function serve(
  settings: Settings,
  { clock = Date, logStream }: ServerOptions = {}
): Promise<RunningServer> {
  const app = await createApp(settings, logStream);
  const store = await openDatabase(settings.database, app.log);
  const outside = connectOutside(settings, app.log);
  const context: Context = { ...store, settings, clock, turns: new Turns(), outside, log: app.log };
  const workers: Worker[] = [];
  const add = (scope: Api, features: Routes[]): void => {
    workers.push(...features.flatMap((feature) => feature(scope, context) ?? []));
  };

  const close = async (): Promise<void> => {
    await Promise.all([stopListening(app), store.wakeups.close()]);
    await Promise.all(workers.map((worker) => worker.stop()));
    await closeDatabase(store);
  };

  try {
    await serveWebApp(app, settings.webDir);
    await app.register(
      async (api) => {
        await describeRoutes(api);
        guardRoutes(api, context);
        screenInput(api);
        add(api, FEATURES);
      },
      { prefix: "/api" }
    );
    if (settings.demo) await app.register(async (root) => add(root, DEMO_FEATURES));
    await app.listen({ port: settings.port, host: settings.host });
    for (const worker of workers) await worker.start();
    return { url: localOrigin(app), app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
