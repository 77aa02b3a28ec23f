import { APP_SCHEME, returnAddressOf, SIGNED_IN_PATH } from "@event-organizer/core";
import { z } from "zod";
import { ApiError } from "../errors";
import type { Settings } from "../settings";

export const providerReplySchema = z.object({
  state: z.string("The provider sent none").max(2048),
  id_token: z.string().max(8192).optional(),
  code: z.string().max(2048).optional(),
  error: z.string().max(256).optional(),
  user: z.string().max(2048).optional(),
});

/** Expo Go and development servers. Anyone can listen at these, so only demo tokens go there. */
const DEVELOPMENT_ADDRESSES = [
  new RegExp(`^exps?://[\\w.:[\\]-]+/--/${SIGNED_IN_PATH}$`),
  new RegExp(`^http://(?:localhost|127\\.0\\.0\\.1|\\[::1\\])(?::\\d+)?/${SIGNED_IN_PATH}$`),
];

/** The app's address with the provider's reply in its fragment, which no server or log sees. */
export function handOnAddress(
  settings: Settings,
  origin: string,
  reply: z.output<typeof providerReplySchema>
): string {
  const address = returnAddressOf(reply.state);
  const own = [`${APP_SCHEME}:/`, origin, ...settings.webOrigins].map(
    (start) => `${start}/${SIGNED_IN_PATH}`
  );
  const isDevelopment = DEVELOPMENT_ADDRESSES.some((pattern) => pattern.test(address));
  if (!own.includes(address) && !(settings.demo && isDevelopment)) {
    throw new ApiError("invalid", "state: This sign-in was not started by the app");
  }
  return `${address}#${new URLSearchParams(reply)}`;
}
