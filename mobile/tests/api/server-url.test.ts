import { SERVER_URL } from "@/api/server-url";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.168.1.20:8081" } }));

test("in Expo Go the server is on the computer that serves the bundle", () => {
  expect(SERVER_URL).toBe("http://192.168.1.20:3000");
});
