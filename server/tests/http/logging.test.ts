import { expect, onTestFinished, test, vi } from "vitest";
import { buyTickets, createEvent, scanOf } from "../support/builders";
import { doorOf } from "../support/door";
import { PLATFORM_KEY, startServer } from "../support/server";

test("logs tell of a failure, and hold no token, ticket code or query", async () => {
  const server = await startServer({ env: { LOG_LEVEL: "debug" } });
  onTestFinished(server.close);
  vi.spyOn(process.stderr, "write").mockReturnValueOnce(true);
  const owner = await server.signIn("owner@example.com");
  const event = await createEvent(owner);
  const [ticket] = await buyTickets(server, event, 1);
  await doorOf(owner, event).results(scanOf(ticket!, Date.now()));
  await server.anonymous.get("/auth/return/google?id_token=in-a-query&state=x");
  await owner.get("/nothing?q=in-a-query");

  // PostgreSQL's error for a broken constraint quotes the row's values.
  const { schema } = server.context.db;
  await schema.createIndex("fault").on("entries").column("code").unique().execute();
  const upload = { deviceId: "a", scans: [scanOf(ticket!, Date.now())] };
  const { status, body } = await owner.post(`/events/${event.id}/scans?q=in-a-query`, upload);
  expect([status, body.error]).toEqual([
    500,
    { code: "internal", message: "The server failed. Try again" },
  ]);

  const log = server.logs.join("");
  expect(log).toMatch(/unique constraint.*"\/api\/events\/:id\/scans"/i);
  for (const secret of [owner.token, PLATFORM_KEY, ticket!.code, "in-a-query"])
    expect(log).not.toContain(secret);
});
