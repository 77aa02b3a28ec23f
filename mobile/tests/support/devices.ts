// The phone's native modules, as far as the app uses them. SQLite is the real one.

import "./android-pickers";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@/api/server-url", () => ({ SERVER_URL: "https://tickets.invalid" }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-camera", () => ({ CameraView: "CameraView", useCameraPermissions: jest.fn() }));
jest.mock("expo-audio", () => ({
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
  setAudioModeAsync: jest.fn(),
}));
export const mockOpenStatements = new Set();
jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const database = new (require("better-sqlite3"))(":memory:");
    return {
      execAsync: async (text) => void database.exec(text),
      async prepareAsync(text) {
        const statement = database.prepare(text);
        mockOpenStatements.add(statement);
        return {
          async executeAsync(params) {
            const rows = statement.reader ? statement.all(params) : (statement.run(params), []);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => void mockOpenStatements.delete(statement),
        };
      },
    };
  },
}));

require("react-native-gesture-handler/jestSetup");
