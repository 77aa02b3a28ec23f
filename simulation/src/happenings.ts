import { HOUR, MINUTE, SECOND } from "@event-organizer/core";
import { backUp } from "../../door/tests/support/backup";
import type { Phone } from "./phone";
import { type Banner, sellTickets, type Venue } from "./venue";

type Happening = (venue: Venue, phone: Phone) => unknown;

// What happens on a phone is not awaited: its app may die half-way, and the night goes on.

function standingGreens({ banners, undos }: Venue, phone: Phone): Banner[] {
  return banners.filter(
    (banner) => banner.phone === phone && banner.shown === "ok" && !undos.tried.has(banner.scanId)
  );
}

function present(venue: Venue, phone: Phone, code: string): void {
  const { chance, event, banners, problems } = venue;
  void phone.door?.scan(event.id, code, { manual: chance.happens(0.1) }).then((outcome) => {
    if (outcome.kind !== "verdict") return;
    const { scanId, result: shown, scannedAt } = outcome;
    if (shown === "ok" && standingGreens(venue, phone).some((green) => green.code === code)) {
      problems.push(`Two standing greens for ${code}`);
    }
    banners.push({ phone, scanId, code, shown, scannedAt });
  });
}

const scan: Happening = (venue, phone) => {
  const { chance, tickets } = venue;
  present(venue, phone, chance.happens(0.05) ? chance.hex(8) : chance.pick(tickets).code);
};

/** A guest who got in hands the ticket back over the fence. */
const passBack: Happening = (venue, phone) => {
  const green = venue.chance.pick(standingGreens(venue, phone).slice(-4));
  if (green) present(venue, phone, green.code);
};

const lookForUnused: Happening = (venue, phone) => {
  const admitted = new Set(standingGreens(venue, phone).map(({ code }) => code));
  const search = { query: "", filter: "notCheckedIn", limit: 1000 } as const;
  phone.door?.searchGuests(venue.event.id, search).then(
    ({ guests }) => {
      const erased = guests
        .flatMap(({ tickets }) => tickets)
        .find(({ code }) => admitted.has(code));
      if (erased) venue.problems.push(`A phone forgot its own check-in of ${erased.code}`);
    },
    () => {}
  );
};

const undo: Happening = ({ chance, banners, event, undos }, phone) => {
  const green = chance.pick(banners.filter(({ shown }) => shown === "ok").slice(-8));
  if (!green || !phone.door) return;
  const { code, scanId } = green;
  // It may stand although the app died before it said so. Only a refusal rules it out.
  const wasTried = undos.tried.has(scanId);
  undos.tried.add(scanId);
  phone.door.undo({ eventId: event.id, code }, { id: scanId }).then(
    () => wasTried || undos.confirmed.add(scanId),
    () => wasTried || undos.tried.delete(scanId)
  );
};

const changeUser: Happening = ({ chance, owner, staff }, phone) => {
  const next = chance.pick([owner, ...staff]);
  phone.fuse = null;
  return phone.door?.signOut().then(() => phone.signIn(next));
};

const lightFuse =
  (effect: "kill" | "diskError"): Happening =>
  (venue, phone) => {
    phone.fuse = { statements: venue.chance.between(0, 30), effect };
    return scan(venue, phone);
  };

/** The server refuses some of these, such as a refund of a ticket that a restore has lost. */
const onServer =
  (change: (venue: Venue) => Promise<unknown>): Happening =>
  async (venue) => {
    await change(venue);
    venue.network.writes++;
  };

function anyMembership({ chance, event, staff }: Venue): string {
  return `/events/${event.id}/memberships/${chance.pick(staff).membershipId}`;
}

/** With how often each comes up. */
export const HAPPENINGS: [weight: number, Happening][] = [
  [100, scan],
  [20, undo],
  [15, passBack],
  [30, lookForUnused],
  [6, ({ chance }, phone) => (phone.canUpload = chance.happens(0.5))],
  [8, (_, phone) => (phone.hasSignal = false)],
  [20, (_, phone) => (phone.hasSignal = true)],
  [3, (_, phone) => phone.door?.syncNow()],
  [6, (_, phone) => phone.refreshEvents()],
  [6, lightFuse("kill")],
  [3, lightFuse("diskError")],
  [1, changeUser],
  [2, ({ chance }, phone) => (phone.skewMs += chance.pick([SECOND, -MINUTE, 20 * MINUTE, -HOUR]))],
  [2, ({ chance, time }) => time.pass(chance.between(1, 12) * MINUTE)],
  [3, onServer((venue) => sellTickets(venue, 2))],
  [
    3,
    onServer(({ server, chance, tickets }) =>
      server.platform.post("/platform/refunds", { ticketId: chance.pick(tickets).id })
    ),
  ],
  [0.7, onServer((venue) => venue.owner.delete(anyMembership(venue)))],
  [
    1,
    onServer((venue) =>
      venue.owner.patch(anyMembership(venue), { role: venue.chance.pick(["editor", "door"]) })
    ),
  ],
  [0.5, onServer(({ server }) => server.restart(() => new Promise(setImmediate)))],
  [2, (venue) => (venue.restore = backUp(venue.server))],
  [1, onServer(async ({ restore }) => restore?.())],
];
