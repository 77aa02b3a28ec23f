import { HOUR } from "@event-organizer/core";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { startApple } from "../support/apple";
import { addMember, buyTickets, createEvent, scanOf, underWay } from "../support/builders";
import { bodyOf, type Caller, outcomeOf } from "../support/caller";
import { importList } from "../support/imports";
import { signedInAt } from "../support/issuer";
import { startMailbox } from "../support/mailbox";
import { startPaymentService } from "../support/payment-service";
import { startServer, type TestServer } from "../support/server";

async function serve(env = {}) {
  const server = await startServer({ now: "2027-06-11T21:00:00Z", env });
  onTestFinished(server.close);
  return { server, owner: await server.signIn("owner@example.com") };
}

async function everythingStored({ context: { db } }: TestServer) {
  const tables = await db.introspection.getTables();
  const read = ({ name }) => db.selectFrom(name).selectAll().execute();
  return JSON.stringify(await Promise.all(tables.map(read)));
}

const fatesOf = async (user: Caller) =>
  (await bodyOf(user.get("/me/deletion"))).events.map(({ title, fate }) => [title, fate]);

test("a member's name and address go, and the event keeps their check-in", async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const { server, owner } = await serve(mailbox.env);
  const event = await createEvent(owner);
  const [ticket] = await buyTickets(server, event, 1);
  const staff = await addMember(server, owner, event, "door", "zuleika@example.com");
  const otherPhone = await server.signIn("zuleika@example.com");
  await staff.post("/me/devices", { deviceId: "zuleika's phone" });
  const alerts = { userId: staff.user.id, chatId: "zuleika's chat", position: 0 };
  await server.context.db.insertInto("saleAlerts").values(alerts).execute();
  const scans = [scanOf(ticket, server.clock.now())];
  await bodyOf(staff.post(`/events/${event.id}/scans`, { deviceId: "north", scans }));
  const { cursor } = await bodyOf(owner.get(`/events/${event.id}/tickets`));

  expect(await outcomeOf(staff.delete("/me"))).toBe(204);

  expect(await everythingStored(server)).not.toMatch(RegExp(`zuleika|${staff.user.authSubject}`));
  expect(await outcomeOf(otherPhone.get("/events"))).toBe("unauthorized");
  const feed = await bodyOf(owner.get(`/events/${event.id}/tickets?since=${cursor}`));
  expect(feed.event.arrived).toBe(1);
  expect(feed.members).toContainEqual({ userId: staff.user.id, displayName: "Deleted account" });
  const { memberships } = await bodyOf(owner.get(`/events/${event.id}/memberships`));
  expect(memberships.map(({ role }) => role)).toEqual(["owner"]);

  const again = await server.signIn("zuleika@example.com");
  expect(again.user.id).not.toBe(staff.user.id);
  expect((await bodyOf(again.get("/events"))).events).toEqual([]);
});

test("an owner cannot leave guests who are expected, or owed a refund", async () => {
  const payments = await startPaymentService();
  onTestFinished(payments.close);
  const { server, owner } = await serve(payments.env);
  const empty = await createEvent(owner, { title: "Empty", ...underWay(server.clock.now()) });
  const event = await createEvent(owner, { startsAt: "2027-06-11T23:00:00+02:00" });
  const [ticket] = await buyTickets(server, event, 1);
  const refusal = async () => (await owner.delete("/me")).body.error.message;

  expect(await refusal()).toContain("Guests hold tickets for “Club night”");
  expect((await bodyOf(owner.get(`/events/${empty.id}`))).status).toBe("published");
  await bodyOf(owner.patch(`/events/${event.id}`, { status: "cancelled" }));
  expect(await refusal()).toContain("Guests of “Club night” have paid and are not refunded yet");
  await bodyOf(owner.post(`/tickets/${ticket.id}/refund`, {}));
  expect(await fatesOf(owner)).toEqual([
    ["Empty", "deleted"],
    ["Club night", "kept"],
  ]);
  expect(await outcomeOf(owner.delete("/me"))).toBe(204);
});

test("no refund is owed for another seller's ticket, also after an exchange", async () => {
  const { owner } = await serve();
  const event = await createEvent(owner);
  await importList(owner, event, "Barcode,Name,Price\n00Ab-1,Ana,20.00");
  const [{ id, ticketTypeId }] = (await bodyOf(owner.get(`/events/${event.id}/tickets`))).tickets;
  const exchange = { eventId: event.id, ticketTypeId, mode: "exchange", replacesTicketId: id };
  expect((await bodyOf(owner.post("/tickets", exchange))).ticket).toMatchObject({ paid: true });
  await bodyOf(owner.patch(`/events/${event.id}`, { status: "cancelled" }));
  expect(await fatesOf(owner)).toEqual([["Club night", "kept"]]);
});

test("an owner's events with tickets stay for their teams and sell no more; the others go", async () => {
  const { server, owner } = await serve();
  const tomorrow = underWay(server.clock.now() + 24 * HOUR);
  const past = await createEvent(owner);
  const empty = await createEvent(owner, tomorrow);
  const refunded = await createEvent(owner, tomorrow);
  await buyTickets(server, past, 2);
  const [ticket] = await buyTickets(server, refunded, 1);
  await server.platform.post("/platform/refunds", { ticketId: ticket.id });
  for (const event of [past, empty, refunded]) {
    await addMember(server, owner, event, "editor", "editor@example.com");
  }
  server.clock.advance(12 * HOUR);

  expect(await outcomeOf(owner.delete("/me"))).toBe(204);

  expect(await everythingStored(server)).not.toMatch(/owner@example|Demo Owner/);
  const editor = await server.signIn("editor@example.com");
  const read = async ({ id }) => (await editor.get(`/events/${id}`)).body;
  expect(await read(past)).toMatchObject({ status: "ended", sold: 2 });
  expect(await read(refunded)).toMatchObject({ status: "cancelled" });
  expect(await read(empty)).toMatchObject({ error: { code: "not_found" } });
});

describe("with Apple's key", async () => {
  const apple = await startApple();
  const server = await startServer({ env: apple.env });
  afterAll(() => Promise.all([server.close(), apple.close()]));
  const open = async (proof: object) =>
    signedInAt(server.url, await bodyOf(server.anonymous.post("/auth/session", proof)));

  test("the account's own token is revoked and forgotten", async () => {
    const ada = await open(await apple.authorize(server.url, "ada@example.com", "ada"));
    await apple.authorize(server.url, "bo@example.com", "bo");
    const proof = await apple.authorize(server.url, "ada@example.com", "unused");
    await open({ ...proof, authorizationCode: "bo" });

    await ada.delete("/me");
    expect(apple.revoked).toEqual(["refresh-ada"]);
    expect(await everythingStored(server)).not.toContain("refresh-");
  });

  test("signing in and deleting both work while Apple's token service is down", async () => {
    await open(await apple.authorize(server.url, "cy@example.com", "first"));
    apple.isDown = true;
    const cy = await open(await apple.authorize(server.url, "cy@example.com", "second"));
    expect(await outcomeOf(cy.delete("/me"))).toBe(204);
    expect(server.logs.join()).toContain("Could not revoke");
  });

  test("a key that cannot be read stops the start", async () => {
    const env = { ...apple.env, APPLE_KEY_FILE: import.meta.filename };
    await expect(startServer({ env, storage: "memory" })).rejects.toThrow("APPLE_KEY_FILE");
  });
});
