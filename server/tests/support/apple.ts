import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import formBody from "@fastify/formbody";
import Fastify from "fastify";
import { jwtVerify } from "jose";
import { addIssuer, issuerAddress } from "../../src/demo/issuer";
import type { Api } from "../../src/http/api";
import { CLIENT_ID, tokensOf } from "./issuer";

const TEAM_ID = "TEAM123456";
const KEY_ID = "KEY1234567";

/** Apple's issuer with its token and revocation calls, as its REST API's pages describe them. */
export async function startApple() {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const folder = mkdtempSync(join(tmpdir(), "apple-key-"));
  const keyFile = join(folder, "AuthKey.p8");
  writeFileSync(keyFile, privateKey.export({ type: "pkcs8", format: "pem" }));

  const codes = new Map<string, { idToken: string; redirectUri: string }>();
  const state = { isDown: false, revoked: [] as string[] };
  const app = Fastify({ forceCloseConnections: true });
  addIssuer(app as unknown as Api, { clock: Date, accounts: [] });
  app.register(
    async (scope) => {
      await scope.register(formBody);
      scope.addHook("preHandler", async ({ body }, reply) => {
        if (state.isDown) return reply.code(503).send();
        const expected = { issuer: TEAM_ID, subject: CLIENT_ID, audience: issuer };
        const secret = await jwtVerify(body.client_secret, publicKey, {
          ...expected,
          requiredClaims: ["iat", "exp"],
        }).catch(() => null);
        if (body.client_id !== CLIENT_ID || secret?.protectedHeader.kid !== KEY_ID) {
          return reply.code(400).send({ error: "invalid_client" });
        }
      });
      scope.post("/auth/token", ({ body }, reply) => {
        const grant = codes.get(body.code);
        codes.delete(body.code);
        if (body.grant_type !== "authorization_code" || grant?.redirectUri !== body.redirect_uri) {
          return reply.code(400).send({ error: "invalid_grant" });
        }
        return { refresh_token: `refresh-${body.code}`, id_token: grant.idToken };
      });
      scope.post("/auth/revoke", ({ body }, reply) => {
        if (body.token_type_hint === "refresh_token") state.revoked.push(body.token);
        return reply.send();
      });
    },
    { prefix: issuerAddress("", "apple") }
  );
  const origin = await app.listen({ port: 0, host: "127.0.0.1" });
  const issuer = issuerAddress(origin, "apple");

  return Object.assign(state, {
    env: {
      APPLE_ISSUER: issuer,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_KEY_FILE: keyFile,
    },
    /** What the app posts after a visit to Apple's page. */
    async authorize(serverUrl: string, email: string, authorizationCode: string) {
      const proof = await tokensOf(origin, Date).credentials(email, { provider: "apple" });
      const redirectUri = `${serverUrl}/api/auth/return/apple`;
      codes.set(authorizationCode, { idToken: proof.idToken, redirectUri });
      return { ...proof, authorizationCode };
    },
    async close() {
      await app.close();
      rmSync(folder, { recursive: true });
    },
  });
}
