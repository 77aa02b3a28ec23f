import { packTicket, rowFeedSchema, type TicketRow } from "@event-organizer/core";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { buyTickets, createEvent, scanOf } from "../support/builders";
import { bodyOf } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const NOW = "2027-06-11T22:00:00.000Z";
const server = await startServer({ now: NOW });
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

/** A client that keeps a copy of the list. `readPage` returns the ids that the page named. */
function follower(event, format) {
  const copy = new Map<string, TicketRow>();
  let since = "";
  async function readPage(limit) {
    const query = new URLSearchParams({ since, limit, format });
    const reply = await bodyOf(owner.get(`/events/${event.id}/tickets?${query}`));
    const { tickets, checkIns } =
      format === "compact"
        ? rowFeedSchema.parse(reply)
        : { tickets: reply.tickets.map(packTicket), checkIns: [] };
    for (const row of tickets) copy.set(row[0], row);
    for (const [id, admissions] of checkIns) copy.get(id)![16] = admissions;
    const ids = [...tickets, ...checkIns].map(([id]) => id);
    // Otherwise a steady line of guests could keep a reader from ever reaching a last page.
    if (reply.more) expect(ids.length).toBe(limit);
    else expect(ids.length).toBeLessThanOrEqual(limit);
    expect(new Set(ids).size).toBe(ids.length);
    since = reply.cursor;
    return { ids, more: reply.more };
  }
  async function catchUp(limit) {
    const { ids, more } = await readPage(limit);
    return more ? [...ids, ...(await catchUp(limit))] : ids;
  }
  return { copy, readPage, catchUp };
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
    undo: ({ code }) => door.undo(scans.findLast((s) => s.ticketCode === code)?.id ?? "none", NOW),
    refund: ({ id }) => bodyOf(server.platform.post("/platform/refunds", { ticketId: id })),
  };
  return {
    followers: [follower(event, "compact"), follower(event, "objects")],
    change: ({ kind, pick }) => changes[kind](tickets[pick % tickets.length]),
    async truth() {
      const { guests } = await bodyOf(owner.get(`/events/${event.id}/guests`));
      const rows = guests.flatMap((guest) => guest.tickets.map(packTicket));
      return new Map<string, TicketRow>(rows.map((row) => [row[0], row]));
    },
  };
}

const limits = fc.integer({ min: 1, max: 6 });
const changes = fc.array(
  fc.record({ kind: fc.constantFrom("sell", "admit", "admit", "undo", "refund"), pick: fc.nat(9) }),
  { maxLength: 5 }
);
const rounds = fc.array(fc.tuple(changes, limits), { minLength: 2, maxLength: 7 });

test("a copy is whole at every last page, whatever changed between its pages", async () => {
  const property = fc.asyncProperty(rounds, async (drawn) => {
    const { followers, change, truth } = await stage();
    for (const [made, limit] of drawn) {
      for (const one of made) await change(one);
      const now = await truth();
      for (const { copy, readPage } of followers) {
        const { ids, more } = await readPage(limit);
        expect(ids.map((id) => copy.get(id)![16])).toEqual(ids.map((id) => now.get(id)![16]));
        if (!more) expect(copy).toEqual(now);
      }
    }
    for (const { copy, catchUp } of followers) {
      await catchUp(2);
      expect(copy).toEqual(await truth());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("catching up names each changed ticket once, and no other", async () => {
  const property = fc.asyncProperty(rounds, async (drawn) => {
    const { followers, change, truth } = await stage();
    let before = new Map();
    for (const [made, limit] of drawn) {
      for (const one of made) await change(one);
      const now = await truth();
      const changed = [...now.keys()].filter(
        (id) => JSON.stringify(now.get(id)) !== JSON.stringify(before.get(id))
      );
      for (const { catchUp } of followers) {
        expect((await catchUp(limit)).sort()).toEqual(changed.sort());
      }
      before = now;
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
