import "../support/devices";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getItemAsync } from "expo-secure-store";
import { secretStore } from "@/services/secret-store";
import { restoreSession } from "@/services/session";
import { useSessionStore } from "@/stores/session";
import { useToastStore } from "@/stores/toast";

const user = { id: "kim", authSubject: "kim", displayName: "Kim", email: null, pushDeviceIds: [] };

beforeEach(async () => {
  useToastStore.setState({ toast: null });
  await secretStore.setItem("session", JSON.stringify({ accessToken: "token", user }));
});

test("a new install starts signed out, though the keychain kept the old session", async () => {
  await AsyncStorage.clear();
  await restoreSession();
  expect(useSessionStore.getState().user).toBeNull();
  expect(useToastStore.getState().toast).toBeNull();
  expect(await getItemAsync("session")).toBeNull();
});

test("a keystore that fails leads to Sign-in, and the next start tries it again", async () => {
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  await restoreSession();
  expect(useSessionStore.getState().user).toBeNull();
  expect(useToastStore.getState().toast.message).toContain("Sign in again");
  expect(await secretStore.getItem("session")).toContain("token");
});
