import { isClosed, NAME_LENGTH } from "@event-organizer/core";
import type { ImportKeyRow } from "../db/tables";
import { newId } from "../ids";
import { CONTACT_FIELDS, type GuestChange, asSupplied, type NewGuest } from "../store/guests";
import type { Revision } from "../store/revisions";
import type { NewTicket } from "../store/tickets";
import type { Held, HeldGuest, HeldTicket } from "./held";
import type { KeyedEntry, Party } from "./parties";
import type { Problems } from "./problems";

const NAMELESS = "No name";

/** One of a row's tickets, as the file has it. */
interface Wanted {
  entry: KeyedEntry;
  place: number;
  ticketTypeId: string;
  /** Null where the file does not say. */
  amountMinor: number | null;
  source: "import" | "invitation";
}

type Person = Pick<KeyedEntry, (typeof CONTACT_FIELDS)[number]>;

function wantedAt(entry: KeyedEntry, place: number): Wanted {
  const { amountMinor: total, bought, code, isPriced, typeId } = entry;
  const isBought = place < bought;
  const share = total && Math.floor(total / bought) + Number(place < total % bought);
  return {
    entry,
    place,
    ticketTypeId: typeId ?? "",
    amountMinor: isBought ? share : 0,
    source: isBought && (code !== null || isPriced) ? "import" : "invitation",
  };
}

/** What the file says anew. It neither erases a contact nor undoes a correction that was made here. */
function newsAbout(guest: HeldGuest, person: Person): GuestChange["set"] | null {
  const before = asSupplied(guest);
  const fields = CONTACT_FIELDS.filter((field) => person[field] && person[field] !== before[field]);
  if (fields.length === 0) return null;
  const news = Object.fromEntries(fields.map((field) => [field, person[field]]));
  return { ...news, uncorrected: guest.uncorrected && JSON.stringify({ ...before, ...news }) };
}

/** What a slice of a file changes in its event. A preview counts it, and an import then stores it. */
export class Changes {
  readonly newGuests: NewGuest[] = [];
  readonly newTickets: NewTicket[] = [];
  readonly newKeys: Omit<ImportKeyRow, "eventId">[] = [];
  readonly guestChanges: GuestChange[] = [];
  readonly revisions: Revision[] = [];
  readonly closings: { ticket: HeldTicket; as: "refunded" | "cancelled" }[] = [];
  unchanged = 0;

  constructor(
    private readonly held: Held,
    private readonly problems: Problems,
    parties: Party[]
  ) {
    for (const party of parties) this.#compare(party);
  }

  /** The row's tickets by their places, or null if its code is not an import's to touch. */
  #ticketsOf({ row, code, key }: KeyedEntry): (HeldTicket | undefined)[] | null {
    const tickets = (key && this.held.byKey.get(key)) || [];
    const coded = code ? this.held.byCode.get(code) : undefined;
    if (!coded) return tickets;
    if (coded.source === "import") return [coded, ...tickets.slice(1)];
    this.problems.leaveOut(row, "Its code belongs to a ticket that was sold or issued here");
    return null;
  }

  /** The ticket itself, or the last of those that it was exchanged for. */
  #latest(ticket: HeldTicket): HeldTicket {
    const next = this.held.replacements.get(ticket.id);
    return next ? this.#latest(next) : ticket;
  }

  #refuse({ row, standing, says }: KeyedEntry, tickets: HeldTicket[]): void {
    if (tickets.length === 0) return this.problems.passOver(row, says);
    const open = tickets.map((each) => this.#latest(each)).filter((t) => !isClosed(t.status));
    if (standing === "refunded" || standing === "cancelled") {
      this.closings.push(...open.map((ticket) => ({ ticket, as: standing })));
      this.unchanged += tickets.length - open.length;
      return;
    }
    this.unchanged += tickets.length;
    if (open.length === 0) return;
    this.problems.note(row, `It has ${says}, but its ticket stays valid until you cancel it`);
  }

  #compare(party: Party): void {
    const missing: Wanted[] = [];
    const kept: [HeldTicket, Wanted][] = [];
    for (const entry of party) {
      const tickets = this.#ticketsOf(entry);
      if (!tickets) continue;
      if (entry.standing !== "admits") {
        const existing = tickets.filter((ticket) => ticket !== undefined);
        this.#refuse(entry, existing);
        continue;
      }
      for (let place = 0; place < entry.count; place++) {
        const ticket = tickets[place];
        if (!ticket) missing.push(wantedAt(entry, place));
        else if (!isClosed(ticket.status)) kept.push([ticket, wantedAt(entry, place)]);
        else this.unchanged++;
      }
      this.#noteLeftovers(entry, tickets);
    }
    if (missing.length + kept.length > 0) this.#seat(party, missing, kept);
  }

  #noteLeftovers({ row, count }: KeyedEntry, tickets: (HeldTicket | undefined)[]): void {
    const isOpen = tickets.map((ticket) => ticket && !isClosed(this.#latest(ticket).status));
    if (isOpen.slice(0, count).includes(false)) {
      this.problems.note(row, "Its ticket was cancelled or refunded, and is not reopened");
    }
    if (isOpen.slice(count).includes(true)) {
      this.problems.note(
        row,
        "An earlier import gave it more tickets. Cancel those to remove them"
      );
    }
  }

  /**
   * Gives the party's tickets their guest. A guest whose details have changed is rewritten only if
   * all their tickets are in this party. Otherwise a ticket has passed to someone else, and moves.
   */
  #seat(party: Party, missing: Wanted[], kept: [HeldTicket, Wanted][]): void {
    const first = (field: keyof Person): string | null =>
      party.find((entry) => entry[field])?.[field] ?? null;
    const person = { name: first("name"), email: first("email"), phone: first("phone") };
    const staying = new Set<string>();
    const rewritten = new Set<string>();

    for (const guestId of new Set(kept.map(([ticket]) => ticket.guestId))) {
      const guest = this.held.guests.get(guestId);
      if (!guest) throw new Error("A ticket's guest is missing");
      const set = newsAbout(guest, person);
      const here = kept.filter(([ticket]) => ticket.guestId === guestId).length;
      if (set && here < guest.tickets) {
        guest.tickets -= here;
        continue;
      }
      staying.add(guestId);
      if (!set) continue;
      rewritten.add(guestId);
      this.guestChanges.push({ guest, set });
    }

    const [home = newId()] = staying;
    if (staying.size === 0) {
      const name = person.name ?? person.email?.slice(0, NAME_LENGTH) ?? NAMELESS;
      this.newGuests.push({ ...person, id: home, name, telegramHandle: null });
    }
    for (const wanted of missing) this.#add(wanted, home);
    for (const [ticket, wanted] of kept) {
      const guestId = staying.has(ticket.guestId) ? ticket.guestId : home;
      this.#revise(ticket, wanted, guestId, rewritten.has(guestId));
    }
  }

  #add({ entry, place, ticketTypeId, amountMinor, source }: Wanted, guestId: string): void {
    const id = newId();
    const code = place === 0 ? entry.code : null;
    const amountPaidMinor = amountMinor ?? 0;
    this.newTickets.push({ id, code, ticketTypeId, guestId, source, amountPaidMinor });
    if (code === null && entry.key) this.newKeys.push({ key: entry.key, place, ticketId: id });
  }

  #revise(ticket: HeldTicket, wanted: Wanted, guestId: string, isRewritten: boolean): void {
    const { ticketTypeId, amountMinor } = wanted;
    const amountPaidMinor = amountMinor ?? ticket.amountPaidMinor;
    const source = amountPaidMinor > 0 ? "import" : ticket.source;
    const isSame =
      ticket.guestId === guestId &&
      ticket.ticketTypeId === ticketTypeId &&
      ticket.amountPaidMinor === amountPaidMinor;
    if (isSame && !isRewritten) this.unchanged++;
    else this.revisions.push({ ticket, set: { guestId, ticketTypeId, amountPaidMinor, source } });
  }

  /** How many more places of each type are taken afterwards. */
  get placesTaken(): Map<string, number> {
    const taken = new Map<string, number>();
    const add = (id: string, places: number): unknown =>
      taken.set(id, (taken.get(id) ?? 0) + places);
    for (const { ticketTypeId } of this.newTickets) add(ticketTypeId, 1);
    for (const { ticket } of [...this.closings, ...this.revisions]) add(ticket.ticketTypeId, -1);
    for (const { set } of this.revisions) add(set.ticketTypeId, 1);
    return taken;
  }
}
