import type { AddressInfo } from "node:net";
import type { FastifyRequest } from "fastify";
import type { Settings } from "../settings";
import type { Api } from "./api";

/** How the caller reaches this server. A demo answers to any host, so a phone nearby can try it. */
export function publicOrigin({ demo, publicUrl }: Settings, request: FastifyRequest): string {
  const isPublic = publicUrl !== null && (!demo || new URL(publicUrl).host === request.host);
  return isPublic ? publicUrl : `${request.protocol}://${request.host}`;
}

const LOOPBACK_FOR: Record<string, string> = { "0.0.0.0": "127.0.0.1", "::": "::1" };

/** How this machine reaches the server, once it listens. */
export function localOrigin(app: Api): string {
  const { address, family, port } = app.server.address() as AddressInfo;
  const host = LOOPBACK_FOR[address] ?? address;
  return `http://${family === "IPv6" ? `[${host}]` : host}:${port}`;
}
