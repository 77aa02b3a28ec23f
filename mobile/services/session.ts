import { type Session, sessionSchema } from "@event-organizer/core";
import { createDoorApi } from "@event-organizer/door";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteSession } from "@/api/accounts";
import { api, setCredentials } from "@/api/client";
import { queryClient } from "@/api/query-client";
import { getDoor } from "@/stores/door";
import { useSessionStore } from "@/stores/session";
import { showError, showToast } from "@/stores/toast";
import { secretStore } from "./secret-store";
import { wipeUserCache } from "./user-cache";

const SESSION_KEY = "session";
const LAST_USER_KEY = "last-user";
const DEMO_KEY = "demo";

async function leave(): Promise<void> {
  getDoor().suspend();
  setCredentials({});
  useSessionStore.setState({ user: null });
  queryClient.clear();
  await secretStore.removeItem(SESSION_KEY);
}

async function enter({ accessToken, user }: Session): Promise<void> {
  const client = setCredentials({
    accessToken,
    onUnauthorized() {
      // A late reply to an earlier session must not end the present one.
      if (api() !== client) return;
      showToast("Your session has ended. Sign in again: your scans are kept", "danger");
      leave().catch(showError);
    },
  });
  const door = getDoor();
  await door.signIn(user.id, createDoorApi(client));
  await door.settled();
  if (api() === client) useSessionStore.setState({ user });
}

/** Android's keystore can fail for good, and a new sign-in is the only way past that. */
async function readSession(): Promise<Session | null> {
  try {
    const stored = await secretStore.getItem(SESSION_KEY);
    return stored === null ? null : sessionSchema.parse(JSON.parse(stored));
  } catch {
    showToast("Your sign-in could not be read. Sign in again: your scans are kept", "danger");
    return null;
  }
}

/** Needs no network. */
export async function restoreSession(): Promise<void> {
  const [session, demo] = await Promise.all([readSession(), AsyncStorage.getItem(DEMO_KEY)]);
  useSessionStore.setState({ demo: demo === "true" });
  if (session) await enter(session);
}

export function rememberDemo(demo: boolean): Promise<void> {
  useSessionStore.setState({ demo });
  return AsyncStorage.setItem(DEMO_KEY, String(demo));
}

export async function beginSession(session: Session): Promise<void> {
  if ((await AsyncStorage.getItem(LAST_USER_KEY)) !== session.user.id) await wipeUserCache();
  await AsyncStorage.setItem(LAST_USER_KEY, session.user.id);
  await secretStore.setItem(SESSION_KEY, JSON.stringify(session));
  await enter(session);
}

export async function signOut(): Promise<void> {
  // Offline the token cannot be revoked, and is only forgotten.
  deleteSession().catch(() => {});
  await Promise.all([leave(), getDoor().signOut(), wipeUserCache()]);
}
