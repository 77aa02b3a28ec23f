import { LIMITS } from "@event-organizer/core";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createEvent, scanOf } from "../support/builders";
import { outcomeOf } from "../support/caller";
import { startServer, type TestServer } from "../support/server";

const server = await startServer();
const owner = await server.signIn("owner@example.com");
const event = await createEvent(owner);
afterAll(server.close);

const upload = (body: object) =>
  outcomeOf(owner.post(`/events/${event.id}/scans`, { deviceId: "a", scans: [], ...body }));

test("a batch holds 1,000 scans and 1,000 undos, and a call 5 MB", async () => {
  const scans = Array.from({ length: 1001 }, () => scanOf({ code: "x" }, Date.now()));
  const undos = scans.map(({ id, scannedAt }) => ({ scanId: id, undoneAt: scannedAt }));
  expect(await upload({ scans: scans.slice(1), undos: undos.slice(1) })).toBe(200);
  expect(await upload({ scans })).toBe("too_large");
  expect(await upload({ undos })).toBe("too_large");
  expect(await upload({ scans: Array(2_000_000).fill(0) })).toBe("too_large");
  expect(await upload({ padding: "x".repeat(LIMITS.jsonBytes) })).toBe("too_large");
});

test("a caller that is still sending too much hears why, and keeps its connection", async () => {
  const { body, headers } = await owner.post("/events", {
    title: "x".repeat(3 * LIMITS.jsonBytes),
  });
  expect(body.error).toEqual({ code: "too_large", message: "Send at most 5242880 bytes a call" });
  expect(headers.get("connection")).not.toBe("close");
});

test("lists of countless bad items are refused before they are read, wherever they are", async () => {
  const message = { channels: Array(2_000_000).fill(0) };
  expect(await outcomeOf(owner.post(`/events/${event.id}/messages`, message))).toBe("too_large");
  const orders = Array(101).fill({ tickets: Array(1000).fill({}) });
  const call = server.platform.post("/platform/orders", { eventId: event.id, orders });
  expect(await outcomeOf(call)).toBe("too_large");
});

test.each([
  `/events/${event.id}/tickets?since=&limit=&wait=&deviceId=`,
  `/events/${event.id}/guests?q=&filter=&limit=&after=`,
  `/events/${event.id}/stats?days=`,
  "/me/notifications?since=&wait=",
])("a blank parameter counts as left out (%#)", async (path) => {
  expect(await outcomeOf(owner.get(path))).toBe(200);
});

test.each([
  ["POST", "/events", "application/json", "{broken", "invalid"],
  ["POST", "/events", "application/json", "", "invalid"],
  ["POST", "/events", "application/json", "[".repeat(100_000) + "]".repeat(100_000), "invalid"],
  ["POST", "/events", "application/xml", "<event/>", "invalid"],
  ["POST", "/events", "multipart/form-data", "no boundary", "invalid"],
  ["POST", "/events", "multipart/form-data; boundary=b", "--b\r\ncut off", "invalid"],
  ["DELETE", "/events/none", "application/json", "", "not_found"],
  ["GET", "/events/%00", "", undefined, "not_found"],
  ["GET", "/events/%E0%A4%A", "", undefined, "invalid"],
  ["GET", `/events/${event.id}/tickets?limit=many`, "", undefined, "invalid"],
  ["GET", "/nothing", "", undefined, "not_found"],
])("%s %s as %s gets the usual error reply (%#)", async (method, path, type, body, code) => {
  const headers = { authorization: `Bearer ${owner.token}`, "content-type": type };
  const reply = await fetch(`${server.url}/api${path}`, { method, headers, body });
  expect(await reply.json()).toEqual({ error: { code, message: expect.any(String) } });
});

test("calls are counted for each user", async () => {
  const busy = await server.signIn("busy@example.com");
  // The count comes before the work, so a call that is refused for its query is the quickest.
  const call = () =>
    server.app.inject({
      url: "/api/me/notifications?wait=x",
      headers: { authorization: `Bearer ${busy.token}` },
    });
  let taken = 0;
  const callers = Array.from({ length: 10 }, async () => {
    while ((await call()).statusCode === 400) taken++;
  });
  await Promise.all(callers);
  expect(taken).toBeGreaterThanOrEqual(10_000);
  expect(await outcomeOf(busy.get("/events"))).toBe("rate_limited");
  expect(await outcomeOf(owner.get("/events"))).toBe(200);
}, 180_000);

function failSignIn({ url }: TestServer, from: string) {
  return fetch(`${url}/api/auth/session`, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": from },
    body: JSON.stringify({ provider: "google", idToken: "x", nonce: "x" }),
  });
}

test("failed sign-ins are counted for each address, as a trusted proxy alone may name it", async () => {
  const proxied = await startServer({ env: { TRUSTED_PROXIES: "127.0.0.1" } });
  onTestFinished(proxied.close);
  for (const [target, statusOfAnother] of [
    [server, 429],
    [proxied, 401],
  ] as const) {
    for (let count = 0; count < 100; count++)
      expect((await failSignIn(target, "192.0.2.1")).status).toBe(401);
    const refused = await failSignIn(target, "192.0.2.1");
    expect([refused.status, refused.headers.get("retry-after")]).toEqual([
      429,
      expect.stringMatching(/^\d+$/),
    ]);
    expect((await failSignIn(target, "192.0.2.2")).status).toBe(statusOfAnother);
  }
  expect((await server.signIn("neighbour@example.com")).token).toBeTruthy();
});
