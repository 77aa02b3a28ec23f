import { unpackEntry, unpackTicket } from "@event-organizer/core";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { addMember, buyTickets, createEvent, scanOf } from "../support/builders";
import { bodyOf } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const NOW = "2027-06-11T22:00:00.000Z";
const server = await startServer({ now: NOW });
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

const byId = (tickets) => new Map(tickets.map((ticket) => [ticket.id, ticket]));

/** Keeps a copy in the app's format. `readPage` returns whether there is more. */
function followStreams(door, event) {
  const [rows, entries] = [new Map(), []];
  let since = "";
  return {
    copy: () =>
      byId(
        [...rows.values()].map((row) =>
          unpackTicket(
            row,
            event.id,
            entries.filter(({ code }) => code === row[1])
          )
        )
      ),
    async readPage(limit) {
      const page = await door.page({ since, limit });
      const count = page.tickets.length + page.entries.length;
      // Otherwise a steady line of guests could keep a reader from ever reaching a last page.
      expect(page.more ? count : Math.max(count, limit)).toBe(limit);
      if (!page.mayRepeat) expect(page.tickets.filter(([id]) => rows.has(id))).toEqual([]);
      for (const row of page.tickets) rows.set(row[0], row);
      entries.push(...page.entries.map(unpackEntry));
      since = page.cursor;
      return page.more;
    },
  };
}

function followWholeTickets(door) {
  const tickets = [];
  let since = "";
  return {
    copy: () => byId(tickets),
    async readPage(limit) {
      const page = await door.read({ since, limit });
      expect(byId(page.tickets).size).toBe(page.tickets.length);
      expect(page.tickets.length).toBeLessThanOrEqual(limit);
      tickets.push(...page.tickets);
      since = page.cursor;
      return page.more;
    },
  };
}

async function stage() {
  const event = await createEvent(owner);
  const tickets = await buyTickets(server, event, 3);
  const door = doorOf(owner, event);
  const scans = [];
  const changes = {
    sell: async () => tickets.push(...(await buyTickets(server, event, 1))),
    admit(ticket) {
      scans.push(scanOf(ticket, NOW));
      return door.results(scans.at(-1));
    },
    refuse: (ticket) => door.results(scanOf(ticket, NOW, { result: "used" })),
    undo: ({ code }) => door.undo(scans.findLast((s) => s.ticketCode === code)?.id ?? "none", NOW),
    refund: ({ id }) => bodyOf(server.platform.post("/platform/refunds", { ticketId: id })),
  };
  return {
    followers: [followStreams(door, event), followWholeTickets(door)],
    change: ({ kind, pick }) => changes[kind](tickets[pick % tickets.length]),
    async truth() {
      const { guests } = await bodyOf(owner.get(`/events/${event.id}/guests`));
      return byId(guests.flatMap((guest) => guest.tickets));
    },
  };
}

test("a copy is whole at every last page, whatever changed between its pages", async () => {
  const kind = fc.constantFrom("sell", "admit", "admit", "refuse", "undo", "refund");
  const changes = fc.array(fc.record({ kind, pick: fc.nat(9) }), { maxLength: 5 });
  const limits = fc.integer({ min: 1, max: 6 });
  const rounds = fc.array(fc.tuple(changes, limits), { minLength: 2, maxLength: 7 });
  const property = fc.asyncProperty(rounds, async (drawn) => {
    const { followers, change, truth } = await stage();
    for (const [made, limit] of drawn) {
      for (const one of made) await change(one);
      for (const { copy, readPage } of followers) {
        if (!(await readPage(limit))) expect(copy()).toEqual(await truth());
      }
    }
    for (const { copy, readPage } of followers) {
      while (await readPage(2));
      expect(copy()).toEqual(await truth());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("a new role or `relist` starts the list again, and the log goes on", async () => {
  const event = await createEvent(owner);
  const tickets = await buyTickets(server, event, 2);
  const editor = await addMember(server, owner, event, "editor");
  const door = doorOf(editor, event);
  await door.results(scanOf(tickets[0], NOW));
  const { cursor: since } = await door.page();
  await door.results(scanOf(tickets[1], NOW));
  const summary = (page) => [page.isNewList, page.reset, page.tickets.length, page.entries.length];
  expect(summary(await door.page({ since }))).toEqual([false, false, 0, 1]);
  expect(summary(await door.page({ since, relist: "true" }))).toEqual([true, false, 2, 1]);

  await bodyOf(
    owner.patch(`/events/${event.id}/memberships/${editor.membershipId}`, { role: "door" })
  );
  const page = await door.page({ since });
  expect(summary(page)).toEqual([true, false, 2, 1]);
  expect(JSON.stringify(page.tickets)).not.toMatch(/pay_|,2000[,\]]/);
});

test("a page may repeat a ticket only if one of its tickets changed after the list began", async () => {
  const event = await createEvent(owner);
  await buyTickets(server, event, 4);
  const door = doorOf(owner, event);
  const first = await door.page({ limit: 2 });
  const [[ticketId]] = first.tickets;
  await bodyOf(server.platform.post("/platform/refunds", { ticketId }));
  const second = await door.page({ since: first.cursor, limit: 2 });
  const third = await door.page({ since: second.cursor, limit: 2 });
  const afresh = await door.page({ since: third.cursor, relist: "true" });
  expect(third.tickets.map(([id]) => id)).toEqual([ticketId]);
  expect([first, second, third, afresh].map(({ mayRepeat }) => mayRepeat)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});
