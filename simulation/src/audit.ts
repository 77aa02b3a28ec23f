import { isDeepStrictEqual } from "node:util";
import {
  type Entry,
  type Feed,
  isClosed,
  passagesOf,
  type Takings,
  type Ticket,
} from "@event-organizer/core";
import { bodyOf } from "../../server/tests/support/caller";
import { entriesOn } from "../../server/tests/support/door";
import { Custody } from "./custody";
import { type Case, expectedDay, expectedResult, expectedTicket, type ModelRules } from "./model";
import type { Phone } from "./phone";
import type { Venue } from "./venue";

export interface Findings {
  lost: string[];
  diverged: string[];
}

type Counts = Record<"arrived" | "sold", number>;

const ALL = 10_000;

/** A healed night: what the server holds, and what the model makes of it. */
class Audit {
  readonly findings: Findings;
  private readonly rules: ModelRules;
  private readonly cases: Map<string, Case>;

  constructor(
    private readonly venue: Venue,
    private readonly entries: Entry[],
    private readonly feed: Feed
  ) {
    this.findings = { lost: [], diverged: [...venue.problems] };
    this.rules = { days: venue.occasion.days, ticketTypes: feed.event.ticketTypes };
    this.cases = new Map(
      feed.tickets.map(({ code, ticketTypeId: typeId, status, closedAt }) => {
        const ticket = { code, typeId, closedAs: isClosed(status) ? status : null, closedAt };
        return [code, { ticket, entries, rules: this.rules }];
      })
    );
  }

  check(what: string, found: unknown, expected: unknown): void {
    if (isDeepStrictEqual(found, expected)) return;
    const [is, shouldBe] = [found, expected].map((value) => JSON.stringify(value));
    this.findings.diverged.push(`${what}: ${is}, not ${shouldBe}`);
  }

  private checkOrigin(id: string): void {
    const { phones, custody } = this.venue;
    const wasMade = [...phones, ...custody.lostPhones].some(({ idsMade }) => idsMade.has(id));
    this.check(`${id} came from a phone`, wasMade, true);
  }

  checkBanners(): void {
    const { banners, touched, custody } = this.venue;
    for (const { scanId, code, direction, shown, scannedAt, userId } of banners) {
      const stored = this.entries.filter(({ id }) => id === scanId);
      const [entry] = stored;
      if (!entry && !custody.mustArrive(scanId)) continue;
      const said = [1, code, direction, shown, scannedAt];
      const kept = [stored.length, entry?.code, entry?.kind, entry?.refusal ?? "ok", entry?.madeAt];
      if (!entry || !isDeepStrictEqual(kept, said)) {
        this.findings.lost.push(`Scan ${scanId} is on the server as ${JSON.stringify(stored)}`);
        continue;
      }
      this.check(`The author of ${scanId}`, [entry.userId, entry.unverified], [userId, false]);
      if (entry.afterRemoval)
        this.check(`${scanId} by a former member`, touched.removed.has(userId), true);
    }
  }

  checkUndos(): void {
    const { undos, network, touched, custody } = this.venue;
    for (const { id, undoes } of this.entries) {
      this.checkOrigin(id);
      if (undoes) this.check(`Someone undid ${undoes}`, undos.tried.has(undoes), true);
    }
    for (const scanId of undos.confirmed) {
      const hasScan = this.entries.some(({ id }) => id === scanId);
      if (!hasScan || !custody.mustArrive(Custody.undoOf(scanId))) continue;
      const refusal = network.refusedUndos.get(scanId);
      const hadLostRight = (id: string): boolean =>
        touched.removed.has(id) || touched.demoted.has(id);
      const wasRefused = refusal && (refusal.reason === "too_late" || hadLostRight(refusal.userId));
      if (!wasRefused && !this.entries.some(({ undoes }) => undoes === scanId)) {
        this.findings.lost.push(`The undo of ${scanId} is not on the server`);
      }
    }
  }

  /** A sale whose app died before it said so may be on the server too, and is then its seller's. */
  async checkSales(): Promise<void> {
    const { custody, owner, event, server } = this.venue;
    const stored = await server.context.db
      .selectFrom("tickets")
      .select(["id", "code", "amountPaidMinor as priceMinor", "issuedBy as userId"])
      .where("source", "=", "cash")
      .execute();
    const sales = this.venue.sales.filter(
      (sale) => custody.mustArrive(sale.id) || stored.some(({ id }) => id === sale.id)
    );
    for (const sale of sales) {
      const found = stored.filter(({ id, code }) => id === sale.id || code === sale.code);
      if (isDeepStrictEqual(found, [sale])) continue;
      this.findings.lost.push(
        `Sale ${JSON.stringify(sale)} is on the server as ${JSON.stringify(found)}`
      );
    }
    const unconfirmed = stored.filter(({ id }) => !sales.some((sale) => sale.id === id));
    for (const { id } of unconfirmed) this.checkOrigin(id);
    const taken = new Map<string | null, number>();
    for (const { userId, priceMinor } of [...sales, ...unconfirmed]) {
      taken.set(userId, (taken.get(userId) ?? 0) + priceMinor);
    }
    const { sellers }: Takings = await bodyOf(owner.get(`/events/${event.id}/takings`));
    const counted = sellers
      .filter(({ tickets }) => tickets > 0)
      .map((each) => [each.userId, each.soldMinor]);
    this.check("The takings", counted.sort(), [...taken].sort());
  }

  checkCopy(who: string, tickets: Ticket[], counts: Counts | null): void {
    const expected = new Map([...this.cases].map(([code, one]) => [code, expectedTicket(one)]));
    const statuses = [...expected.values()].map(({ status }) => status);
    const arrived = statuses.filter((status) => status === "used").length;
    const sold = arrived + statuses.filter((status) => status === "valid").length;
    this.check(
      `${who} tickets`,
      tickets.map(({ code }) => code).sort(),
      [...expected.keys()].sort()
    );
    this.check(`${who} count`, [counts?.arrived, counts?.sold], [arrived, sold]);
    for (const ticket of tickets) {
      const standing = passagesOf(ticket).filter(({ undoneAt }) => !undoneAt);
      const model = expected.get(ticket.code);
      this.check(
        `${who} ticket ${ticket.code}`,
        [ticket.status, ticket.checkedInAt, standing.map(({ id }) => id)],
        [model?.status, model?.checkedInAt, model?.standing]
      );
    }
  }

  async checkPhone({ door, user }: Phone, who: string): Promise<void> {
    const { event } = this.venue;
    if (!door) return this.check(`${who} app runs`, false, true);
    const { queues, events, open, link } = await door.settled();
    const { guests } = await door.searchGuests(event.id, { query: "", filter: "all", limit: ALL });
    const tickets = guests.flatMap((guest) => guest.tickets);
    this.check(`${who} queues`, queues, []);
    if ((await user.get(`/events/${event.id}`)).status === 403) {
      return this.check(`${who} copy after its removal`, [events, tickets], [[], []]);
    }

    this.check(`${who} sync`, [link, open?.freshness], ["online", "current"]);
    this.checkCopy(who, tickets, open);
    const byCode = (list: Ticket[]): unknown =>
      new Map(list.map((each) => [each.code, passagesOf(each)]));
    this.check(`${who} passages`, byCode(tickets), byCode(this.feed.tickets));
    const cases = [...this.cases.values()];
    const day = expectedDay(cases, this.rules, door.now());
    this.check(
      `${who} day`,
      open?.today && { ...open.today, inside: open.inside ?? day?.inside },
      day
    );

    const listed = (await door.conflicts(event.id))
      .flatMap(({ conflicts }) => conflicts.filter(({ kind }) => kind === "admittedTwice"))
      .map(({ passage }) => passage.id);
    const doubles = cases.flatMap((one) => expectedTicket(one).admittedTwice);
    this.check(`${who} conflicts`, listed.sort(), doubles.sort());

    for (const { id, code, result } of await door.history(event.id, { limit: ALL })) {
      const entry = this.entries.find((each) => each.id === id);
      this.check(
        `${who} result of ${id}`,
        result,
        entry && expectedResult(this.cases.get(code), entry)
      );
    }
  }
}

/** Checks a healed night against the model. */
export async function audit(venue: Venue): Promise<Findings> {
  const feed: Feed = await bodyOf(venue.owner.get(`/events/${venue.event.id}/tickets`));
  const night = new Audit(venue, await entriesOn(venue.server), feed);
  night.checkBanners();
  night.checkUndos();
  await night.checkSales();
  night.checkCopy("The server's", feed.tickets, feed.event);
  for (const [index, phone] of venue.phones.entries()) {
    await night.checkPhone(phone, `Phone ${index}'s`);
  }
  return night.findings;
}
