import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import staticFiles from "@fastify/static";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../errors";
import type { Api } from "./api";

const SERVER_PATHS = /^\/(?:api|demo)(?:[/?]|$)/;
/** Expo puts a hash of the content into the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}(?:@\dx)?\.\w+(?:\.br)?$/;

function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  if (!["GET", "HEAD"].includes(method) || SERVER_PATHS.test(url)) return false;
  return headers.accept?.includes("text/html") || extname(url.split("?")[0] ?? "") === "";
}

/** Serves the web build, if there is one, and its first page at each of the app's own addresses. */
export async function serveWebApp(app: Api, root: string): Promise<void> {
  const isBuilt = existsSync(join(root, "index.html"));
  if (isBuilt) {
    await app.register(staticFiles, {
      root,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, path) =>
        reply.header(
          "cache-control",
          HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache"
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!asksForScreen(request)) throw new ApiError("not_found", "There is no such address");
    if (!isBuilt) throw new ApiError("not_found", "This server has no web app. Its API is at /api");
    return reply.sendFile("index.html");
  });
}
