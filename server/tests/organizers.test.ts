import { MINUTE } from "@event-organizer/core";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { addMember, buyTickets, CLUB, createEvent, scanOf } from "./support/builders";
import { bodyOf, outcomeOf } from "./support/caller";
import { doorOf } from "./support/door";
import { held } from "./support/holds";
import { startServer } from "./support/server";

async function stage(ORGANIZERS: string) {
  const server = await startServer({ env: { ORGANIZERS }, now: "2027-06-11T21:00:00Z" });
  onTestFinished(server.close);
  return { server, limits: server.context.settings.accountLimits };
}

test("only verified addresses that are named, or whose domain is, create events", async () => {
  const { server } = await stage("Ada@Example.com, @club.example");
  const attempts = [
    ["ada@example.com", true, 201],
    ["Sam@CLUB.example", true, 201],
    ["bob@example.com", true, "forbidden"],
    ["sam@notclub.example", true, "forbidden"],
    ["sam@sub.club.example", true, "forbidden"],
    ["unproven@club.example", false, "forbidden"],
  ] as const;
  for (const [email, email_verified, outcome] of attempts) {
    const user = await server.signIn(email, { claims: { email_verified } });
    expect(await outcomeOf(user.post("/events", CLUB)), email).toBe(outcome);
    expect((await bodyOf(user.get("/me/creation"))).refusal).toEqual(
      outcome === 201 ? null : expect.stringContaining("Only this server's organizers")
    );
  }
});

test("someone who is not named joins teams, and keeps the events that they own", async () => {
  const { server } = await stage("ada@example.com");
  const ada = await server.signIn("ada@example.com");
  const event = await createEvent(ada);
  const editor = await addMember(server, ada, event, "editor");
  const copy = { ...CLUB, copiedFromId: event.id };
  expect(await outcomeOf(editor.post("/events", copy))).toBe("forbidden");

  server.context.settings.organizers = ["@club.example"];
  for (const member of [ada, editor]) {
    expect(await outcomeOf(member.patch(`/events/${event.id}`, { title: "Kept" }))).toBe(200);
  }
  expect(await outcomeOf(ada.post("/events", CLUB))).toBe("forbidden");
});

test("on an open server an account's events are counted, unless it is named", async () => {
  const { server, limits } = await stage("*,ada@example.com");
  limits.events = 2;
  const [ada, bob] = [await server.signIn("ada@example.com"), await server.signIn("b@example.com")];
  for (const user of [ada, bob, ada]) await createEvent(user);
  const last = await createEvent(bob, { id: "last" });
  expect((await bob.post("/events", CLUB)).body.error).toEqual({
    code: "too_large",
    message: expect.stringContaining("can own 2 events"),
  });
  expect(await outcomeOf(bob.post("/events", { ...CLUB, id: "last" }))).toBe(200);
  await createEvent(ada);
  await bodyOf(bob.delete(`/events/${last.id}`));
  await createEvent(bob);
});

test("past its stored bytes an owner's events take nothing more, the doors last", async () => {
  const { server, limits } = await stage("*");
  const owner = await server.signIn("owner@example.com");
  const [event, spare] = [await createEvent(owner), await createEvent(owner)];
  const editor = await addMember(server, owner, event, "editor");
  const tickets = await buyTickets(server, event, 3);
  const noise = { type: "gaussian", sigma: 60 } as const;
  const picture = sharp({
    create: { width: 540, height: 540, channels: 3, background: "", noise },
  });
  const poster = new FormData();
  poster.set("event", "{}");
  poster.set("poster", new Blob([await picture.png().toBuffer()]), "poster.png");
  const { posterUrl } = await bodyOf(owner.patch(`/events/${spare.id}`, poster));
  limits.storedBytes = (await (await fetch(server.url + posterUrl)).blob()).size;
  server.clock.advance(MINUTE);

  const ticketTypeId = event.ticketTypes[0]!.id;
  const issue = { eventId: event.id, ticketTypeId, mode: "invitation", guest: { name: "Guest" } };
  for (const call of [
    editor.post("/tickets", issue),
    editor.patch(`/events/${event.id}`, poster),
    owner.post(`/events/${event.id}/memberships`, { email: "a@example.com", role: "door" }),
    owner.post("/events", CLUB),
  ]) {
    expect((await call).body.error.message).toMatch(/the 0\.\d+ MB that an account can store/);
  }
  const scan = (index: number) =>
    doorOf(editor, event).results(scanOf(tickets[index]!, CLUB.startsAt));
  expect(await scan(0)).toEqual(["ok"]);
  await createEvent(editor);
  await bodyOf(owner.patch(`/events/${event.id}`, { title: "Still editable" }));
  limits.storedBytes = 50_000;
  await expect(scan(1)).rejects.toThrow("too_large");

  await bodyOf(owner.delete(`/events/${spare.id}`));
  server.clock.advance(MINUTE);
  await bodyOf(editor.post("/tickets", issue));
  await buyTickets(server, event, 100);
  server.clock.advance(MINUTE);
  expect(await outcomeOf(editor.post("/tickets", issue))).toBe("too_large");
});

test("an account holds only so many polls, on any server", async () => {
  const { server, limits } = await stage("ada@example.com");
  limits.heldPolls = 1;
  const ada = await server.signIn("ada@example.com");
  const event = await createEvent(ada);
  const staff = await addMember(server, ada, event, "door");
  const polls = [];
  for (const member of [staff, ada, ada]) {
    const since = (await doorOf(member, event).read()).cursor;
    polls.push(await held(server, () => doorOf(member, event).read({ since, wait: 12 })));
  }
  const refused = await staff.get("/me/notifications?wait=12");
  expect([refused.body.error, refused.headers.get("retry-after")]).toEqual([
    { code: "rate_limited", message: "An account can hold 1 polls open at once" },
    "12",
  ]);
  await buyTickets(server, event, 1);
  await Promise.all(polls.map(({ reply }) => reply));
  expect((await doorOf(staff, event).read({ wait: 12 })).total).toBe(1);
});
