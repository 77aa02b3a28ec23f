import type { Provider, Session, signInSchema, SignInOptions } from "@event-organizer/core";
import type { z } from "zod";
import type { Context } from "../context";
import { ApiError } from "../errors";
import type { AppleTokens } from "./apple-tokens";
import type { IdentityProvider } from "./providers";
import { openSession } from "./sessions";
import { spendNonce, welcomeUser } from "./users";

interface Issuers {
  providers: IdentityProvider[];
  apple: AppleTokens | null;
  /** This server's, to which they return. */
  origin: string;
}

function redirectUriOf(origin: string, provider: Provider): string {
  return `${origin}/api/auth/return/${provider}`;
}

export async function signIn(
  context: Context,
  { providers, apple, origin }: Issuers,
  { provider, idToken, nonce, displayName, authorizationCode }: z.output<typeof signInSchema>
): Promise<Session> {
  const issuer = providers.find(({ settings }) => settings.provider === provider);
  if (!issuer) throw new ApiError("not_configured", `Sign-in with ${provider} is not set up`);
  const claims = await issuer.verify(idToken, nonce);
  const user = await welcomeUser(context, {
    provider,
    subject: claims.sub,
    name: claims.name ?? displayName,
    email: claims.email,
    emailVerified: claims.email_verified,
  });
  await spendNonce(context, user.id, claims);
  if (provider === "apple" && authorizationCode) {
    const token = await apple?.redeem(
      authorizationCode,
      claims.sub,
      redirectUriOf(origin, provider)
    );
    if (token) {
      await context.db
        .updateTable("users")
        .set("appleToken", token)
        .where("id", "=", user.id)
        .execute();
    }
  }
  return { accessToken: await openSession(context, user.id), user };
}

/** A provider that cannot be reached is left out, so that the other still works. */
export async function signInOptions(
  { settings: { demo, privacyUrl } }: Context,
  providers: IdentityProvider[],
  origin: string
): Promise<SignInOptions> {
  const outcomes = await Promise.allSettled(
    providers.map(async (issuer) => {
      const { provider, clientIds } = issuer.settings;
      const endpoint = new URL((await issuer.discover()).authorizationEndpoint ?? "");
      return {
        provider,
        clientId: clientIds[0] ?? "",
        authorizationEndpoint: demo ? origin + endpoint.pathname : endpoint.href,
        redirectUri: redirectUriOf(origin, provider),
      };
    })
  );
  const options = outcomes.flatMap((outcome) =>
    outcome.status === "fulfilled" ? outcome.value : []
  );
  if (options.length === 0 && outcomes[0]?.status === "rejected") throw outcomes[0].reason;
  return { demo, privacyUrl, providers: options };
}
