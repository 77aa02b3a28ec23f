import {
  type DeletionPlan,
  deletionPlanSchema,
  type Session,
  sessionSchema,
  type SignIn,
  type SignInOptions,
  signInOptionsSchema,
} from "@event-organizer/core";
import { api } from "./client";

export function readSignInOptions(): Promise<SignInOptions> {
  return api().read(signInOptionsSchema, { url: "/auth/options" });
}

export function createSession(data: SignIn): Promise<Session> {
  return api().read(sessionSchema, { method: "POST", url: "/auth/session", data });
}

export function readDeletionPlan(): Promise<DeletionPlan> {
  return api().read(deletionPlanSchema, { url: "/me/deletion" });
}

export function deleteAccount(): Promise<void> {
  return api().send({ method: "DELETE", url: "/me" });
}

export function deleteSession(): Promise<void> {
  return api().send({ method: "DELETE", url: "/auth/session" });
}
