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
import { openAuthSessionAsync } from "expo-web-browser";
import { z } from "zod";

export const PROVIDER_NAMES: Record<Provider, string> = { apple: "Apple", google: "Google" };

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

/** Runs the provider's own sign-in page. Null when the user closes it. */
export async function proveIdentity(
  options: SignInOptions,
  provider: Provider
): Promise<SignIn | null> {
  const name = PROVIDER_NAMES[provider];
  const offer = options.providers.find((candidate) => candidate.provider === provider);
  if (!offer) throw new Error(`This server has no ${name} sign-in`);

  const { responseType, scopes, extra } = REQUESTS[provider];
  const nonce = randomUUID();
  const returnAddress = makeRedirectUri({ scheme: APP_SCHEME, path: SIGNED_IN_PATH });
  const request = new AuthRequest({
    clientId: offer.clientId,
    redirectUri: offer.redirectUri,
    responseType,
    scopes,
    usePKCE: false,
    state: signInState(randomUUID(), returnAddress),
    extraParams: {
      ...extra,
      response_mode: "form_post",
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });

  // `promptAsync` would wait for the provider's redirect address, which here is the backend's.
  const visit = await openAuthSessionAsync(await request.makeAuthUrlAsync(offer), returnAddress);
  if (visit.type !== "success") return null;

  const reply = request.parseReturnUrl(visit.url);
  if (reply.type !== "success" || !reply.params.id_token) {
    throw new Error(`${name} did not sign you in. Try again`);
  }
  const { id_token: idToken, user } = reply.params;
  return { provider, idToken, nonce, displayName: nameFromApple(user) };
}
