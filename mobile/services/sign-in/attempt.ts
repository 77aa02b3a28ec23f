import {
  APP_SCHEME,
  type Provider,
  SIGNED_IN_PATH,
  type SignIn,
  type SignInOptions,
  signInState,
} from "@event-organizer/core";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { z } from "zod";

export const PROVIDER_NAMES: Record<Provider, string> = { apple: "Apple", google: "Google" };

/** What the app keeps to itself while the provider's page is open. */
export interface Attempt {
  provider: Provider;
  nonce: string;
  state: string;
}

export interface Visit {
  attempt: Attempt;
  /** The app's own address, with the provider's reply in its fragment. */
  url: string;
}

const REQUESTS = {
  apple: { responseType: "code id_token", scopes: ["name", "email"], extra: {} },
  google: {
    responseType: "id_token",
    scopes: ["openid", "email", "profile"],
    // A door phone is passed from hand to hand.
    extra: { prompt: "select_account" },
  },
};

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }),
});

/** Apple sends the name once, beside the token. Without it the sign-in still stands. */
function nameFromApple(user = ""): string | undefined {
  try {
    const { firstName, lastName } = appleUserSchema.parse(JSON.parse(user)).name;
    return [firstName, lastName].filter(Boolean).join(" ").slice(0, 120);
  } catch {
    return undefined;
  }
}

/** A new attempt, and the address of the provider's page for it. */
export async function startAttempt(
  options: SignInOptions,
  provider: Provider
): Promise<{ attempt: Attempt; url: string }> {
  const offer = options.providers.find((candidate) => candidate.provider === provider);
  if (!offer) throw new Error(`This server has no ${PROVIDER_NAMES[provider]} sign-in`);

  const { responseType, scopes, extra } = REQUESTS[provider];
  const nonce = randomUUID();
  const returnAddress = makeRedirectUri({ scheme: APP_SCHEME, path: SIGNED_IN_PATH });
  const state = signInState(randomUUID(), returnAddress);
  const url = await new AuthRequest({
    clientId: offer.clientId,
    redirectUri: offer.redirectUri,
    responseType,
    scopes,
    usePKCE: false,
    state,
    extraParams: {
      ...extra,
      response_mode: "form_post",
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  }).makeAuthUrlAsync(offer);
  // Apple drops the name and the address when a "+" stands between the scopes.
  return { attempt: { provider, nonce, state }, url: url.replaceAll("+", "%20") };
}

/** What the server needs, from the address at which the provider's page ended. */
export function readProof({ attempt: { provider, nonce, state }, url }: Visit): SignIn {
  const reply = Object.fromEntries(new URLSearchParams(url.split("#")[1]));
  if (reply.state !== state || !reply.id_token) {
    throw new Error(`${PROVIDER_NAMES[provider]} did not sign you in. Try again`);
  }
  return {
    provider,
    nonce,
    idToken: reply.id_token,
    authorizationCode: reply.code,
    displayName: nameFromApple(reply.user),
  };
}
