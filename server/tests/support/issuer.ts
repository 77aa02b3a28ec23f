import { randomUUID } from "node:crypto";
import type { Provider, Session } from "@event-organizer/core";
import Fastify from "fastify";
import type { JWTPayload } from "jose";
import type { Clock } from "../../src/context";
import { addIssuer, issuerAddress } from "../../src/demo/issuer";
import { DEMO_ACCOUNTS } from "../../src/demo/issuer-accounts";
import { accountFor, claimsOf, signIdToken } from "../../src/demo/issuer-tokens";
import type { Api } from "../../src/http/api";
import { replyWithError } from "../../src/http/error-reply";
import { sha256 } from "../../src/ids";
import { bodyOf, callerOf } from "./caller";

export const CLIENT_ID = "demo";

export interface SignInOptions {
  provider?: Provider;
  name?: string;
  /** Replaces claims of the ID token. */
  claims?: JWTPayload;
}

export type SignedIn = ReturnType<typeof signedInAt>;

/** The same session, for calls to any server on the same database. */
export function signedInAt(serverUrl: string, { accessToken, user }: Session) {
  return { ...callerOf(serverUrl, accessToken), token: accessToken, accessToken, user };
}

/** Makes tokens for the issuer at `origin`, which must run in this process. */
export function tokensOf(origin: string, clock: Clock) {
  async function credentials(email: string, options: SignInOptions = {}) {
    const { provider = "google", name, claims } = options;
    const nonce = randomUUID();
    const known = Object.values(DEMO_ACCOUNTS).find((account) => account.email === email);
    const usual = claimsOf({
      provider,
      issuer: issuerAddress(origin, provider),
      clientId: CLIENT_ID,
      account: name ? { email, name } : (known ?? accountFor(email)),
      nonce: sha256(nonce),
      now: clock.now(),
    });
    return { provider, nonce, idToken: await signIdToken({ ...usual, ...claims }) };
  }

  async function signIn(serverUrl: string, email: string, options?: SignInOptions) {
    const body = await credentials(email, options);
    return signedInAt(serverUrl, await bodyOf(callerOf(serverUrl).post("/auth/session", body)));
  }
  return { credentials, signIn };
}

/** Spread `env` into the settings of a server, in this process or another. */
export async function startIssuer(clock: Clock = Date) {
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(replyWithError);
  addIssuer(app as unknown as Api, { clock, accounts: Object.values(DEMO_ACCOUNTS) });
  const origin = await app.listen({ port: 0, host: "127.0.0.1" });
  return {
    ...tokensOf(origin, clock),
    env: {
      ORGANIZERS: "*",
      GOOGLE_CLIENT_IDS: CLIENT_ID,
      GOOGLE_ISSUER: issuerAddress(origin, "google"),
      APPLE_CLIENT_IDS: CLIENT_ID,
      APPLE_ISSUER: issuerAddress(origin, "apple"),
    },
    close: () => app.close(),
  };
}
