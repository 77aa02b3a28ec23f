import { z } from "zod";
import { optionalText, requiredText, text } from "./fields";

export const providerSchema = z.enum(["google", "apple"]);
export type Provider = z.infer<typeof providerSchema>;

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  pushDeviceIds: z.array(z.string()),
});
export type User = z.infer<typeof userSchema>;

export const signInSchema = z.object({
  provider: providerSchema,
  idToken: z.string().min(1).max(16_384),
  nonce: z.string().min(1).max(512),
  displayName: optionalText(text(120)),
  /** Apple's, with which the server can revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(2048).optional(),
});
export type SignIn = z.input<typeof signInSchema>;

export const sessionSchema = z.object({ accessToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What the app needs to start a sign-in, so that one build works against any server. */
export const signInOptionsSchema = z.object({
  demo: z.boolean(),
  privacyUrl: z.string().nullish(),
  providers: z.array(
    z.object({
      provider: providerSchema,
      clientId: z.string(),
      authorizationEndpoint: z.string(),
      redirectUri: z.string(),
    })
  ),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const pushDeviceSchema = z.object({ deviceId: requiredText(512, "Name the device") });
