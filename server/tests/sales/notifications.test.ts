import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { addMember, buyTickets, createEvent } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

const read = (caller, query = "") => bodyOf(caller.get(`/me/notifications?${query}`));

test("there is one for each online or cash ticket, from the present on", async () => {
  const { server, owner, event, place, order, sell, invite, exchange } = await openBoxOffice();
  await bodyOf(sell());
  const start = await read(owner);
  expect(start.notifications).toEqual([]);

  const [one] = order().tickets;
  const pair = order({ tickets: [one, { ...one, amountPaidMinor: 950 }] });
  await place([pair]);
  await place([pair]);
  await bodyOf(invite());
  await bodyOf(exchange((await buyTickets(server, event, 1))[0]));
  await bodyOf(sell({ id: "sale" }));
  await bodyOf(sell({ id: "sale" }));

  const { notifications, cursor } = await read(owner, `since=${start.cursor}`);
  const about = {
    eventId: event.id,
    eventTitle: event.title,
    currency: "EUR",
    id: expect.any(String),
    tickets: 1,
  };
  expect(notifications).toEqual(
    [2000, 950, 2000].map((amountMinor) => ({ ...about, amountMinor }))
  );
  expect((await read(owner, `since=${cursor}`)).notifications).toEqual([]);
});

test("a waiting editor hears, and door staff, strangers and the removed do not", async () => {
  const { server, owner, event, path, sell } = await openBoxOffice();
  const editor = await addMember(server, owner, event, "editor");
  const removed = await addMember(server, owner, event, "editor");
  const door = await addMember(server, owner, event, "door");
  const stranger = await server.signIn("stranger@example.com");
  const since = `since=${(await read(editor)).cursor}`;
  const heard = read(editor, `${since}&wait=12`);
  const unheard = [removed, door, stranger].map((caller) => read(caller, `${since}&wait=1`));
  await bodyOf(owner.delete(`${path}/memberships/${removed.membershipId}`));
  await bodyOf(sell());
  expect((await heard).notifications).toHaveLength(1);
  for (const page of await Promise.all(unheard)) expect(page.notifications).toEqual([]);
  expect((await read(removed, since)).notifications).toEqual([]);
});

test("the cursor skips and repeats nothing while several events sell at once", async () => {
  const { owner, place, order } = await openBoxOffice({ bare: true });
  const events = await Promise.all([1, 2, 3, 4].map(() => createEvent(owner)));
  let { cursor } = await read(owner);
  const selling = events.map(async ({ id: eventId, ticketTypes }, index) => {
    const sold = [];
    for (let round = 0; round < 12; round++) {
      const orders = Array.from({ length: 1 + index * 12 }, () =>
        order({}, { ticketTypeId: ticketTypes[0].id })
      );
      sold.push(...(await place(orders, { eventId })).map(({ tickets }) => tickets[0].id));
    }
    return sold;
  });
  let isSelling = true;
  const allSold = Promise.all(selling).finally(() => (isSelling = false));

  const heard = [];
  for (let more = true; more;) {
    const wasSelling = isSelling;
    const page = await read(owner, `since=${cursor}`);
    expect(page.notifications.length).toBeLessThanOrEqual(100);
    heard.push(...page.notifications.map(({ id }) => id));
    cursor = page.cursor;
    more = wasSelling || page.notifications.length > 0;
  }
  expect(heard.sort()).toEqual((await allSold).flat().sort());
});

test("a cursor from beyond a restore comes back to the present, and a made-up one is refused", async () => {
  const { owner, sell } = await openBoxOffice();
  const { cursor } = await read(owner, "since=5000");
  await bodyOf(sell());
  expect((await read(owner, `since=${cursor}`)).notifications).toHaveLength(1);
  expect(await outcomeOf(owner.get("/me/notifications?since=soon"))).toBe("invalid");
});

test("grouped, any number of sales is one sum for each event", async () => {
  const { owner, event, place, order } = await openBoxOffice({ bare: true, file: true });
  const other = await createEvent(owner);
  const start = await read(owner);
  await place(Array.from({ length: 160 }, () => order()));
  await place([order({}, { ticketTypeId: other.ticketTypes[0].id })], { eventId: other.id });
  const { notifications, cursor } = await read(owner, `grouped=true&since=${start.cursor}`);
  expect(notifications.sort((a, b) => b.tickets - a.tickets)).toMatchObject([
    { eventId: event.id, tickets: 160, amountMinor: 320_000 },
    { eventId: other.id, tickets: 1, amountMinor: 2000 },
  ]);
  expect((await read(owner, `grouped=true&since=${cursor}`)).notifications).toEqual([]);
});
