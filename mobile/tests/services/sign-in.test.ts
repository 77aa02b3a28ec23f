import { createHash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { readProof, startAttempt } from "@/services/sign-in/attempt";
import { visitProvider } from "@/services/sign-in/provider-page";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  makeRedirectUri: ({ scheme, path }) => `${scheme}://${path}`,
}));
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (name, text) => createHash(name).update(text).digest("hex"),
  };
});

const APP = "eventorganizer://signed-in";
const apple = {
  provider: "apple",
  clientId: "app.tickets.web",
  authorizationEndpoint: "https://apple.invalid/auth/authorize",
  redirectUri: "https://tickets.invalid/api/auth/return/apple",
};

async function visitApple(reply: (state: string) => Record<string, string>) {
  const { attempt, url } = await startAttempt({ providers: [apple] }, "apple");
  const fragment = new URLSearchParams(reply(new URL(url).searchParams.get("state")));
  openAuthSessionAsync.mockResolvedValue({ type: "success", url: `${APP}#${fragment}` });
  return { url, visit: await visitProvider(attempt, url) };
}

test("a phone asks Apple in a private session, and hands on its token, code and name", async () => {
  const user = JSON.stringify({ name: { firstName: "Anne Marie", lastName: "Öz" } });
  const { url, visit } = await visitApple((state) => ({ state, id_token: "t", code: "c", user }));
  expect(url).toContain("&scope=name%20email");
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(url, APP, { preferEphemeralSession: true });

  const proof = readProof(visit);
  expect(proof).toMatchObject({
    idToken: "t",
    authorizationCode: "c",
    displayName: "Anne Marie Öz",
  });
  expect(url).toContain(`nonce=${createHash("sha256").update(proof.nonce).digest("hex")}`);
});

test("a reply to another attempt is refused", async () => {
  const { visit } = await visitApple(() => ({ state: `other~${APP}`, id_token: "t" }));
  expect(() => readProof(visit)).toThrow("Apple did not sign you in");
});
