import {
  emailField,
  HOUR,
  optionalText,
  type Provider,
  requiredText,
  SECOND,
  text,
} from "@event-organizer/core";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { sha256 } from "../ids";
import { GOOGLE_ISSUER, type ProviderSettings } from "../settings";

const DISCOVERY_TIMEOUT_MS = 5 * SECOND;
const PROVIDER_NAMES: Record<Provider, string> = { google: "Google", apple: "Apple" };

const discoverySchema = z.object({ jwks_uri: z.url(), authorization_endpoint: z.url().optional() });

const claimsSchema = z.object({
  sub: requiredText(255, "The subject is empty"),
  exp: z.number(),
  nonce: z.string(),
  name: optionalText(text(120)).catch(null),
  email: optionalText(emailField).catch(null),
  // Apple sends its booleans as booleans or as strings.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});
export type Claims = z.output<typeof claimsSchema>;

interface Discovered {
  keys: JWTVerifyGetKey;
  authorizationEndpoint: string | undefined;
}

const refused = (reason: string): ApiError =>
  new ApiError("unauthorized", `The ID token was refused: ${reason}`);

/** One OpenID provider, known by its discovery document. */
export class IdentityProvider {
  #discovery: { found: Promise<Discovered>; until: number } | undefined;

  constructor(
    private readonly context: Context,
    readonly settings: ProviderSettings
  ) {}

  discover(): Promise<Discovered> {
    const now = this.context.clock.now();
    if (!this.#discovery || this.#discovery.until < now) {
      const found = this.#fetchDiscovery().catch((error: unknown) => {
        this.#discovery = undefined;
        throw this.#unreachable(error);
      });
      this.#discovery = { found, until: now + HOUR };
    }
    return this.#discovery.found;
  }

  async verify(idToken: string, nonce: string): Promise<Claims> {
    const { issuer, clientIds } = this.settings;
    const { keys } = await this.discover();
    const { payload } = await jwtVerify(idToken, keys, {
      issuer: issuer === GOOGLE_ISSUER ? [issuer, new URL(issuer).host] : issuer,
      audience: clientIds,
      currentDate: new Date(this.context.clock.now()),
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? refused(error.message) : error;
    });
    const { data: claims, error } = claimsSchema.safeParse(payload);
    if (error) throw refused(`its "${error.issues[0]?.path.join()}" claim is missing or malformed`);
    if (claims.nonce !== sha256(nonce)) throw refused("it was issued for another nonce");
    return claims;
  }

  async #fetchDiscovery(): Promise<Discovered> {
    const url = `${this.settings.issuer.replace(/\/$/, "")}/.well-known/openid-configuration`;
    const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    const document = discoverySchema.parse(await response.json());
    const keySet = createRemoteJWKSet(new URL(document.jwks_uri), { cooldownDuration: SECOND });
    return {
      authorizationEndpoint: document.authorization_endpoint,
      keys: (header, token) =>
        keySet(header, token).catch((error: unknown) => {
          const isTokenAtFault = [
            errors.JWKSNoMatchingKey,
            errors.JWKSMultipleMatchingKeys,
            errors.JOSENotSupported,
          ].some((kind) => error instanceof kind);
          throw isTokenAtFault ? error : this.#unreachable(error);
        }),
    };
  }

  #unreachable(err: unknown): ApiError {
    const message = `The server cannot reach ${PROVIDER_NAMES[this.settings.provider]}`;
    this.context.log.warn({ err }, message);
    return new ApiError("not_configured", `${message}. Try again`);
  }
}
