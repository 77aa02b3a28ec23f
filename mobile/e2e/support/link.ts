import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";

/** `hanging`: requests go nowhere. `deaf`: the server acts on them, and its replies are lost. */
export type LinkState = "up" | "cut" | "hanging" | "deaf";

/** A proxy that carries all of one phone's traffic, its service worker's too, to the given hosts. */
export async function startLink(hosts: string[]) {
  let state: LinkState = "up";
  let losing: RegExp | null = null;
  let lost = 0;
  let stalling: RegExp | null = null;
  const proxy = createServer((incoming, outgoing) => {
    const { url = "", method, headers } = incoming;
    if (state === "cut" || !hosts.includes(new URL(url).host)) return void outgoing.destroy();
    if (losing?.test(url)) {
      lost++;
      return void outgoing.destroy();
    }
    if (state === "hanging") return;
    const onward = request(url, { method, headers, agent: false }, (reply) => {
      if (state !== "up") return void outgoing.destroy();
      outgoing.writeHead(reply.statusCode!, reply.headers);
      if (stalling?.test(url)) reply.once("data", (start) => outgoing.write(start));
      else reply.pipe(outgoing);
    });
    onward.on("error", () => outgoing.destroy());
    outgoing.on("close", () => onward.destroy());
    incoming.pipe(onward);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    set(next: LinkState) {
      state = next;
      if (next !== "up") proxy.closeAllConnections();
    },
    /** Drops the requests for these addresses alone, and counts them anew in `lost`. */
    lose(addresses: RegExp | null) {
      [losing, lost] = [addresses, 0];
    },
    lost: () => lost,
    /** The replies for these addresses begin, and never end. */
    stall(addresses: RegExp | null) {
      stalling = addresses;
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
