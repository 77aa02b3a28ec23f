import { DAY, sessionSchema } from "@event-organizer/core";
import { generateKeyPair, SignJWT, decodeJwt, decodeProtectedHeader, UnsecuredJWT } from "jose";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { bodyOf, outcomeOf } from "../support/caller";
import { startServer } from "../support/server";

const server = await startServer({ now: "2027-06-01T12:00:00Z" });
afterAll(server.close);
const open = (body: unknown) => server.anonymous.post("/auth/session", body);

test("an ID token opens one session, and only a hash of the session's token is stored", async () => {
  const credentials = await server.credentials("Ana@Example.com", { name: "Ana Vega" });
  const { accessToken, user } = sessionSchema.parse(await bodyOf(open(credentials)));
  expect(user).toMatchObject({ displayName: "Ana Vega", email: "ana@example.com" });
  expect(await outcomeOf(open(credentials))).toBe("unauthorized");
  const stored = await server.context.db.selectFrom("sessions").selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(accessToken);
});

test.each([
  ["another audience", { aud: "another-app" }],
  ["another issuer", { iss: "https://issuer.example.com" }],
  ["an expiry in the past", { exp: 1 }],
  ["no expiry", { exp: undefined }],
  ["another nonce", { nonce: "0".repeat(64) }],
  ["no nonce", { nonce: undefined }],
  ["no subject", { sub: undefined }],
])("a token with %s is refused", async (_, claims) => {
  expect(await outcomeOf(open(await server.credentials("a@example.com", { claims })))).toBe(
    "unauthorized"
  );
});

test("a token that the provider did not sign is refused", async () => {
  const good = await server.credentials("a@example.com");
  const claims = decodeJwt(good.idToken);
  const { privateKey } = await generateKeyPair("RS256");
  const { kid } = decodeProtectedHeader(good.idToken);
  const forgeries = [
    await new SignJWT(claims).setProtectedHeader({ alg: "RS256", kid }).sign(privateKey),
    await new SignJWT(claims).setProtectedHeader({ alg: "RS256", kid: "new" }).sign(privateKey),
    await new SignJWT(claims).setProtectedHeader({ alg: "HS256", kid }).sign(new Uint8Array(32)),
    new UnsecuredJWT(claims).encode(),
    "not a token",
  ];
  for (const idToken of forgeries)
    expect(await outcomeOf(open({ ...good, idToken }))).toBe("unauthorized");
  expect(await outcomeOf(open({ ...good, provider: "apple" }))).toBe("unauthorized");
  expect(await outcomeOf(open(good))).toBe(200);
});

test("a user is a provider and a subject, never an email address", async () => {
  const first = await server.signIn("one@example.com", { claims: { sub: "same" } });
  const moved = await server.signIn("two@example.com", { claims: { sub: "same" } });
  const namesake = await server.signIn("two@example.com", { claims: { sub: "other" } });
  const atApple = await server.signIn("two@example.com", {
    provider: "apple",
    claims: { sub: "same" },
  });
  expect(moved.user).toMatchObject({ id: first.user.id, email: "two@example.com" });
  expect(new Set([first, namesake, atApple].map(({ user }) => user.id)).size).toBe(3);
});

test("the name that Apple gives once is kept", async () => {
  const apple = () => server.credentials("once@example.com", { provider: "apple" });
  await bodyOf(open({ ...(await apple()), displayName: "Özge Müller" }));
  expect((await bodyOf(open(await apple()))).user.displayName).toBe("Özge Müller");
});

test("signing out ends that session alone", async () => {
  const [phone, tablet] = [
    await server.signIn("b@example.com"),
    await server.signIn("b@example.com"),
  ];
  expect(await outcomeOf(phone.delete("/auth/session"))).toBe(204);
  expect(await outcomeOf(phone.get("/events"))).toBe("unauthorized");
  expect(await outcomeOf(tablet.get("/events"))).toBe(200);
});

test("a session lasts 90 days from its last use", async () => {
  const user = await server.signIn("c@example.com");
  for (const [days, outcome] of [
    [89, 200],
    [89, 200],
    [91, "unauthorized"],
  ] as const) {
    server.clock.advance(days * DAY);
    expect(await outcomeOf(user.get("/events"))).toBe(outcome);
  }
});

test("a push device is remembered once", async () => {
  const user = await server.signIn("d@example.com");
  await bodyOf(user.post("/me/devices", { deviceId: "phone" }));
  await bodyOf(user.post("/me/devices", { deviceId: "phone" }));
  expect((await server.signIn("d@example.com")).user.pushDeviceIds).toEqual(["phone"]);
});

test("a provider that is down or not set up is no reason to doubt the user", async () => {
  const partial = await startServer({
    env: { APPLE_CLIENT_IDS: "", GOOGLE_ISSUER: `${server.url}/api/nothing` },
  });
  onTestFinished(partial.close);
  for (const provider of ["google", "apple"] as const) {
    const credentials = await partial.credentials("a@example.com", { provider });
    expect(await outcomeOf(partial.anonymous.post("/auth/session", credentials))).toBe(
      "not_configured"
    );
  }
});
