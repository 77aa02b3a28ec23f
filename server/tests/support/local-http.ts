import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

type Handler = (request: IncomingMessage, body: Buffer, response: ServerResponse) => unknown;

/** An HTTP server on a free loopback port, for stand-ins. */
export async function serveLocally(handle: Handler) {
  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (body) await handle(request, body, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
