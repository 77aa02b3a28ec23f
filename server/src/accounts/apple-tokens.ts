import { createPrivateKey, type KeyObject } from "node:crypto";
import { readFileSync } from "node:fs";
import { SECOND } from "@event-organizer/core";
import { decodeJwt, SignJWT } from "jose";
import { z } from "zod";
import type { Context } from "../context";

const TIMEOUT_MS = 5 * SECOND;
const SECRET_LIFETIME_S = 300;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Neither call throws: Apple's trouble must not keep anyone from signing in or from leaving. */
export interface AppleTokens {
  /** Trades a sign-in's code for the refresh token, which is good only for `revoke`. */
  redeem(code: string, subject: string, redirectUri: string): Promise<string | null>;
  revoke(refreshToken: string): Promise<void>;
}

function readKey(file: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(file));
    if (key.asymmetricKeyType !== "ec") throw new Error("it is another kind of key");
    return key;
  } catch (error) {
    throw new Error(`APPLE_KEY_FILE: cannot read Apple's .p8 key: ${(error as Error).message}`);
  }
}

/** Null on a server without the key. */
export function appleTokens({ settings, clock, log }: Context): AppleTokens | null {
  const apple = settings.providers.find(({ provider }) => provider === "apple");
  if (!apple || !settings.appleKey) return null;
  const { teamId, keyId, file } = settings.appleKey;
  const key = readKey(file);
  const clientId = apple.clientIds[0] ?? "";
  const issuer = apple.issuer.replace(/\/$/, "");

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const iat = Math.floor(clock.now() / SECOND);
    const claims = { iss: teamId, sub: clientId, aud: issuer, iat, exp: iat + SECRET_LIFETIME_S };
    const secret = await new SignJWT(claims)
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .sign(key);
    const response = await fetch(issuer + path, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${response.status}: ${body.slice(0, 200)}`);
    return body;
  }

  return {
    async redeem(code, subject, redirectUri) {
      try {
        const fields = { grant_type: "authorization_code", code, redirect_uri: redirectUri };
        const grant = grantSchema.parse(JSON.parse(await post("/auth/token", fields)));
        if (decodeJwt(grant.id_token).sub !== subject) throw new Error("It is another user's code");
        return grant.refresh_token;
      } catch (err) {
        log.warn({ err }, "Could not get the token that revokes a sign-in with Apple");
        return null;
      }
    },
    async revoke(token) {
      await post("/auth/revoke", { token, token_type_hint: "refresh_token" }).catch(
        (err: unknown) =>
          log.warn({ err }, "Could not revoke a deleted account's sign-in with Apple")
      );
    },
  };
}
