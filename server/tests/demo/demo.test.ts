import { readdirSync } from "node:fs";
import { DAY, dateIn, HOUR, instantAt, toInstant, verdictFor } from "@event-organizer/core";
import { expect, onTestFinished, test } from "vitest";
import { DEMO_ZONE, PARTY_ID } from "../../src/demo/events";
import { DEMO_ACCOUNTS } from "../../src/demo/issuer-accounts";
import { bodyOf, outcomeOf } from "../support/caller";
import { readQr } from "../support/read-qr";
import { startServer } from "../support/server";

const PARTY = `/events/${PARTY_ID}`;
const CARD = /data-verdict="(\w+)" data-code="(\w+)"[^]*?base64,([^"]+)/g;

async function openDemo(time = "15:00") {
  const server = await startServer({ demo: true, now: instantAt(`2027-03-27T${time}`, DEMO_ZONE) });
  onTestFinished(() => server.close());
  const owner = await server.signIn(DEMO_ACCOUNTS.owner.email);
  const page = async () => (await fetch(`${server.url}/demo`)).text();

  async function expectTrueCards() {
    const cards = [...(await page()).matchAll(CARD)];
    const { tickets, event } = await bodyOf(owner.get(`${PARTY}/tickets`));
    expect(dateIn(event.startsAt, DEMO_ZONE)).toBe(dateIn(server.clock.now(), DEMO_ZONE));
    expect(cards.map(([, label]) => label)).toEqual([
      ...Array(6).fill("ok"),
      "used",
      "wrongDay",
      "refunded",
    ]);
    for (const [, label, code, png] of cards) {
      expect(await readQr(Buffer.from(png, "base64"))).toBe(code);
      const ticket = tickets.find((candidate) => candidate.code === code);
      expect(verdictFor(ticket, event, toInstant(server.clock.now()))).toBe(label);
    }
  }
  return { server, owner, page, expectTrueCards };
}

test("three accounts share a party and a past event, one has none, and the file is its own", async () => {
  const { server, owner } = await openDemo();
  for (const [role, { email }] of Object.entries(DEMO_ACCOUNTS)) {
    const { events } = await bodyOf((await server.signIn(email)).get("/events"));
    const seen = events.map((event) => `${event.role} ${event.status}`).sort();
    expect(seen).toEqual(role === "newcomer" ? [] : [`${role} ended`, `${role} published`]);
  }
  const { posterUrl, ticketTypes } = await bodyOf(owner.get(PARTY));
  expect(ticketTypes.at(-1)).toMatchObject({ name: "Both nights", admits: "daily", reentry: true });
  expect((await fetch(server.url + posterUrl)).status).toBe(200);
  const { orders, days } = await bodyOf(owner.get(`${PARTY}/stats?days=30`));
  expect(orders).toBeGreaterThan(24);
  expect(days.filter(({ pageVisits }) => pageVisits > 0)).toHaveLength(30);
  expect(readdirSync(server.env.DATA_DIR).every((name) => name.startsWith("demo."))).toBe(true);
});

test.each(["00:00", "05:59", "23:59"])("at %s each code scans as its card says", async (time) => {
  await (await openDemo(time)).expectTrueCards();
});

test("the party is tonight when left running, and when started again weeks later", async () => {
  const { server, owner, expectTrueCards } = await openDemo("23:30");
  const { sold } = await bodyOf(owner.get(PARTY));
  await server.restart();
  expect((await bodyOf(owner.get(PARTY))).sold).toBe(sold);

  server.clock.advance(HOUR);
  await expect.poll(async () => (await bodyOf(owner.get(PARTY))).days[0].date).toBe("2027-03-28");
  await expectTrueCards();

  await bodyOf(owner.patch(PARTY, { status: "cancelled" }));
  await server.restart(() => server.clock.advance(40 * DAY));
  expect((await bodyOf(owner.get(`${PARTY}/stats`))).ticketsSold).toBeGreaterThan(7);
  expect((await bodyOf(owner.get("/events"))).events).toHaveLength(2);
  await expectTrueCards();
});

test("the button buys a ticket, which notifies, shows its mail and can be refunded", async () => {
  const { server, owner } = await openDemo();
  const { cursor } = await bodyOf(owner.get("/me/notifications"));
  const page = await (await fetch(`${server.url}/demo/buy`, { method: "POST", body: "" })).text();
  const { notifications } = await bodyOf(owner.get(`/me/notifications?since=${cursor}`));
  expect(notifications).toMatchObject([{ eventId: PARTY_ID, amountMinor: 2000 }]);
  const { ticket } = await bodyOf(owner.post(`/tickets/${notifications[0].id}/refund`));
  expect(ticket).toMatchObject({ source: "online", status: "refunded" });
  expect(page).toContain(`Code: ${ticket.code}`);
});

test("what users type stays text on the page", async () => {
  const { owner, page } = await openDemo();
  const markup = "<script>alert(1)</script>";
  await bodyOf(owner.patch(PARTY, { title: markup }));
  const message = { subject: markup, body: markup, channels: ["email"], audience: "came" };
  await bodyOf(owner.post(`${PARTY}/messages`, message));
  await expect.poll(page).toContain("<h3>&#60;script&#62;");
  expect(await page()).not.toContain("<script");
});

test("none of it exists once a sign-in provider is set", async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  expect(await (await fetch(`${server.url}/demo`)).text()).not.toContain("Demo tickets");
  expect((await fetch(`${server.url}/demo/buy`, { method: "POST" })).status).toBe(404);
  const owner = await server.signIn(DEMO_ACCOUNTS.owner.email);
  expect(await outcomeOf(owner.get(PARTY))).toBe("not_found");
});
