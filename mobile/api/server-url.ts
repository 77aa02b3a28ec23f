import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_PORT = 3000;

function findServer(): string {
  const onWeb = Platform.OS === "web";
  if (onWeb && !__DEV__) return location.origin;
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  if (configured) return configured.replace(/\/+$/, "");
  // In development the server runs on the computer that serves the bundle.
  const host = onWeb ? location.host : Constants.expoConfig?.hostUri;
  return host ? `http://${new URL(`http://${host}`).hostname}:${DEVELOPMENT_PORT}` : "";
}

/** Empty in a phone build that was made without `EXPO_PUBLIC_SERVER_URL`. */
export const SERVER_URL = findServer();

/** The full address of a path that the server sent, such as a poster's. */
export function onServer(path: string): string {
  return `${SERVER_URL}${path}`;
}
