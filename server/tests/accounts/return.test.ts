import { get } from "node:http";
import { json } from "node:stream/consumers";
import { type Provider, signInOptionsSchema, signInState } from "@event-organizer/core";
import { afterAll, describe, expect, test } from "vitest";
import { sha256 } from "../../src/ids";
import { bodyOf, outcomeOf } from "../support/caller";
import { startServer, type TestServer } from "../support/server";

const APP = "eventorganizer://signed-in";
const real = await startServer({ env: { WEB_ORIGINS: "http://localhost:8081" } });
const demo = await startServer({ demo: true });
afterAll(() => Promise.all([real.close(), demo.close()]));

const postForm = (url: string, fields: Record<string, string>) =>
  fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
const unescaped = (markup: string) =>
  markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

/** Does what the app and a browser do, up to the address that opens the app again. */
async function authorize(
  server: TestServer,
  provider: Provider,
  nonce: string,
  choice: Record<string, string>
) {
  const { providers } = signInOptionsSchema.parse(
    await bodyOf(server.anonymous.get("/auth/options"))
  );
  const options = providers.find((one) => one.provider === provider)!;
  const state = signInState("random", APP);
  const page = `${options.authorizationEndpoint}?${new URLSearchParams({
    client_id: options.clientId,
    redirect_uri: options.redirectUri,
    response_type: provider === "apple" ? "code id_token" : "id_token",
    response_mode: "form_post",
    scope: provider === "apple" ? "name email" : "openid email profile",
    state,
    nonce: sha256(nonce),
  })}`.replaceAll("+", "%20");
  expect(await (await fetch(page)).text()).toContain("Demo Owner");

  const form = await (await postForm(page, choice)).text();
  const fields = [...form.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [
    name,
    unescaped(value!),
  ]);
  const returned = await postForm(/action="([^"]+)"/.exec(form)![1]!, Object.fromEntries(fields));
  const [address, fragment] = returned.headers.get("location")!.split("#");
  const handed = Object.fromEntries(new URLSearchParams(fragment));
  expect([returned.status, address, handed.state]).toEqual([303, APP, state]);
  return handed;
}

describe.each([
  ["a configured server", real],
  ["the demo", demo],
] as const)("on %s", (_, server) => {
  test.each(["google", "apple"] as const)(
    "%s signs a user in from start to end",
    async (provider) => {
      const email = `${provider}@example.com`;
      const { id_token: idToken } = await authorize(server, provider, "secret", { email });
      const open = (nonce: string) =>
        server.anonymous.post("/auth/session", { provider, idToken, nonce });
      expect(await outcomeOf(open(sha256("secret")))).toBe("unauthorized");
      expect((await bodyOf(open("secret"))).user.email).toBe(email);
    }
  );
});

test("Apple's name is handed on, and comes the first time only", async () => {
  const choice = { email: "editor@example.com" };
  const { user } = await authorize(real, "apple", "one", choice);
  expect(JSON.parse(user!).name).toEqual({ firstName: "Demo", lastName: "Editor" });
  expect(await authorize(real, "apple", "two", choice)).not.toHaveProperty("user");
});

test("a cancelled sign-in returns to the app with the provider's error", async () => {
  expect((await authorize(real, "apple", "n", {})).error).toBe("user_cancelled_authorize");
  expect((await authorize(real, "google", "n", {})).error).toBe("access_denied");
});

function handOn(server: TestServer, address: string) {
  const query = new URLSearchParams({ state: signInState("r", address), id_token: "t" });
  return outcomeOf(server.anonymous.get(`/auth/return/google?${query}`));
}

test("a token is handed on to the app's own addresses only", async () => {
  for (const own of [APP, `${real.url}/signed-in`, "http://localhost:8081/signed-in"]) {
    expect(await handOn(real, own)).toBe(303);
  }
  for (const development of [
    "exp://192.168.1.5:8081/--/signed-in",
    "http://localhost:9/signed-in",
  ]) {
    expect([await handOn(real, development), await handOn(demo, development)]).toEqual([
      "invalid",
      303,
    ]);
  }
  for (const foreign of [
    "https://example.com/signed-in",
    `${real.url}.example.com/signed-in`,
    "http://localhost@example.com/signed-in",
    `${APP}?next=x`,
    "javascript:alert(1)",
    "",
  ]) {
    expect([await handOn(real, foreign), await handOn(demo, foreign)]).toEqual([
      "invalid",
      "invalid",
    ]);
  }
});

test("the demo gives its addresses by the host that a phone asked for", async () => {
  const headers = { host: "laptop.local:3000" };
  const options = await new Promise((resolve) =>
    get(`${demo.url}/api/auth/options`, { headers }, (reply) => resolve(json(reply)))
  );
  expect(signInOptionsSchema.parse(options).providers[0]).toMatchObject({
    authorizationEndpoint: "http://laptop.local:3000/demo/issuer/google/authorize",
    redirectUri: "http://laptop.local:3000/api/auth/return/google",
  });
});

test("a configured server has no demo issuer", async () => {
  expect((await fetch(`${real.url}/demo/issuer/google/keys`)).status).toBe(404);
});
