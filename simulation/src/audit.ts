import { isDeepStrictEqual } from "node:util";
import type { Feed, Ticket } from "@event-organizer/core";
import { bodyOf } from "../../server/tests/support/caller";
import { entriesOn } from "../../server/tests/support/door";
import { expectedResult, expectedTicket, type ModelScan, type ModelTicket } from "./model";
import type { Phone } from "./phone";
import type { Venue } from "./venue";

export interface Findings {
  lost: string[];
  diverged: string[];
}

const ALL = 10_000;

/** Checks a healed night against the model. */
export async function audit(venue: Venue): Promise<Findings> {
  const { server, event, owner, banners, undos, network, phones } = venue;
  const findings: Findings = { lost: [], diverged: [...venue.problems] };
  const check = (what: string, found: unknown, expected: unknown): void => {
    if (isDeepStrictEqual(found, expected)) return;
    findings.diverged.push(`${what}: ${JSON.stringify(found)}, not ${JSON.stringify(expected)}`);
  };

  const entries = await entriesOn(server);
  const scans: ModelScan[] = entries
    .filter(({ kind }) => kind !== "undo")
    .map(({ id, code, countsAt, madeAt, refusal }) => ({
      id,
      code,
      time: countsAt,
      madeAt,
      shown: refusal ?? "ok",
      undone: entries.some(({ undoes }) => undoes === id),
    }));
  const feed: Feed = await bodyOf(owner.get(`/events/${event.id}/tickets`));
  const sold: ModelTicket[] = feed.tickets.map(({ code, closedAt }) => ({ code, closedAt }));
  const expected = new Map(sold.map((ticket) => [ticket.code, expectedTicket(ticket, scans)]));
  const statuses = [...expected.values()].map(({ status }) => status);
  const counts = {
    arrived: statuses.filter((status) => status === "used").length,
    sold: statuses.filter((status) => status !== "refunded").length,
  };

  for (const { scanId, code, shown, scannedAt } of banners) {
    const stored = scans.filter((scan) => scan.id === scanId);
    // The server may only move a time back, from the future.
    const [scan] = stored;
    if (
      stored.length !== 1 ||
      scan?.code !== code ||
      scan.shown !== shown ||
      scan.time > scannedAt
    ) {
      findings.lost.push(`Scan ${scanId} is on the server as ${JSON.stringify(stored)}`);
    }
  }
  for (const { id, undone } of scans) {
    check(
      `Scan ${id} came from a phone`,
      phones.some(({ idsMade }) => idsMade.has(id)),
      true
    );
    if (undone) check(`Someone undid ${id}`, undos.tried.has(id), true);
    else if (undos.confirmed.has(id) && !network.refusedUndos.has(id)) {
      findings.lost.push(`The undo of ${id} is not on the server`);
    }
  }

  function checkCopy(who: string, tickets: Ticket[], count: typeof counts | null): void {
    check(`${who} tickets`, tickets.map(({ code }) => code).sort(), [...expected.keys()].sort());
    check(`${who} count`, { arrived: count?.arrived, sold: count?.sold }, counts);
    for (const { code, status, checkedInAt, admissions } of tickets) {
      const standing = admissions.filter(({ undoneAt }) => !undoneAt).map(({ id }) => id);
      const model = expected.get(code);
      check(
        `${who} ticket ${code}`,
        [status, checkedInAt, standing],
        [model?.status, model?.checkedInAt, model?.standing]
      );
    }
  }

  async function checkPhone({ door, user }: Phone, who: string): Promise<void> {
    if (!door) return check(`${who} runs`, false, true);
    const state = await door.settled();
    const { guests } = await door.searchGuests(event.id, { query: "", filter: "all", limit: ALL });
    const tickets = guests.flatMap((guest) => guest.tickets);
    check(`${who} queues`, state.queues, []);
    if ((await user.get(`/events/${event.id}`)).status === 403) {
      return check(`${who} after its removal`, [state.events, tickets], [[], []]);
    }

    checkCopy(who, tickets, state.open);
    const inOrder = (list: Ticket[]): unknown =>
      list
        .map(({ code, admissions }) => [code, admissions] as const)
        .sort(([a], [b]) => (a < b ? -1 : 1));
    check(`${who} admissions`, inOrder(tickets), inOrder(feed.tickets));

    const listed = (await door.conflicts(event.id))
      .flatMap(({ conflicts }) => conflicts.filter(({ kind }) => kind === "admittedTwice"))
      .map(({ passage }) => passage.id);
    const doubles = [...expected.values()].flatMap(({ admittedTwice }) => admittedTwice);
    check(`${who} conflicts`, listed.sort(), doubles.sort());

    for (const { id, result } of await door.history(event.id, { limit: ALL })) {
      const scan = scans.find((each) => each.id === id);
      check(`${who} result of ${id}`, result, scan && expectedResult(scan, sold, scans));
    }
  }

  checkCopy("The server's", feed.tickets, feed.event);
  for (const [index, phone] of phones.entries()) await checkPhone(phone, `Phone ${index}'s`);
  return findings;
}
