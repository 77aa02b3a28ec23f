import { type Event, membershipListSchema } from "@event-organizer/core";
import { afterAll, expect, test } from "vitest";
import { addMember, createEvent } from "../support/builders";
import { bodyOf, type Caller, outcomeOf } from "../support/caller";
import { startServer } from "../support/server";

const server = await startServer();
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

const team = (event: Event) => `/events/${event.id}/memberships`;
const invite = (event: Event, email: string, role = "door") =>
  owner.post(team(event), { email, role });
const list = async (event: Event) =>
  membershipListSchema.parse(await bodyOf(owner.get(team(event)))).memberships;

async function roleOf(user: Caller, event: Event) {
  const { body } = await user.get(`/events/${event.id}`);
  return body.role ?? body.error.code;
}

test("a known, verified address is on the team at once, in any letter case", async () => {
  const [event, user] = [await createEvent(owner), await server.signIn("known@example.com")];
  const { status, body } = await invite(event, " Known@Example.COM ", "editor");
  expect([status, body]).toMatchObject([201, { status: "active", userId: user.user.id }]);
  expect((await bodyOf(user.get("/events"))).events).toMatchObject([
    { id: event.id, role: "editor" },
  ]);
});

test("an invitation waits for a sign-in with that address verified", async () => {
  const event = await createEvent(owner);
  const email = "later@example.com";
  const unverified = await server.signIn(email, {
    claims: { sub: "claims it", email_verified: false },
  });
  expect(await bodyOf(invite(event, email))).toMatchObject({ status: "pending", userId: null });
  const saysFalse = await server.signIn(email, {
    provider: "apple",
    claims: { sub: "too", email_verified: "false" },
  });
  const saysTrue = await server.signIn(email, { provider: "apple" });
  const roles = await Promise.all(
    [unverified, saysFalse, saysTrue].map((user) => roleOf(user, event))
  );
  expect(roles).toEqual(["not_member", "not_member", "door"]);
});

test("a withdrawn invitation lets no one in", async () => {
  const event = await createEvent(owner);
  const { id } = await bodyOf(invite(event, "withdrawn@example.com"));
  await bodyOf(owner.delete(`${team(event)}/${id}`));
  expect(await roleOf(await server.signIn("withdrawn@example.com"), event)).toBe("not_member");
});

test("no one is invited twice, and the owner stays the owner", async () => {
  const event = await createEvent(owner);
  await bodyOf(invite(event, "twice@example.com"));
  const own = `${team(event)}/${(await list(event))[0]!.id}`;
  const calls = [
    invite(event, "twice@example.com"),
    invite(event, "owner@example.com"),
    owner.patch(own, { role: "door" }),
    owner.delete(own),
  ];
  expect(await Promise.all(calls.map(outcomeOf))).toEqual(Array(4).fill("conflict"));
  expect(await outcomeOf(invite(event, "new@example.com", "owner"))).toBe("invalid");
  expect(await list(event)).toMatchObject([{ role: "owner" }, { status: "pending" }]);
});

test("a change of role, a removal and a return each hold from the next call", async () => {
  const event = await createEvent(owner);
  const member = await addMember(server, owner, event, "door", "back@example.com");
  const path = `${team(event)}/${member.membershipId}`;
  await bodyOf(owner.patch(path, { role: "editor" }));
  expect(await roleOf(member, event)).toBe("editor");
  await bodyOf(owner.delete(path));
  expect(await roleOf(await server.signIn("back@example.com"), event)).toBe("not_member");
  expect(await bodyOf(member.get("/events"))).toEqual({ events: [] });
  expect(await list(event)).toHaveLength(1);
  expect(await outcomeOf(owner.patch(path, { role: "door" }))).toBe("not_found");
  await bodyOf(invite(event, "back@example.com"));
  expect(await roleOf(member, event)).toBe("door");
});

test("another event's membership is not found", async () => {
  const [one, other] = [await createEvent(owner), await createEvent(owner)];
  const { membershipId } = await addMember(server, owner, one, "door");
  expect(await outcomeOf(owner.delete(`${team(other)}/${membershipId}`))).toBe("not_found");
});
