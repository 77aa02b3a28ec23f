import type { Direction } from "@event-organizer/core";
import { Custody } from "../custody";
import { expectedVerdict } from "../model";
import { FESTIVAL } from "../occasions";
import type { Knowledge, Phone } from "../phone";
import { anyType, type Banner, type Venue } from "../venue";

export type Happening = (venue: Venue, phone: Phone) => unknown;

// What happens on a phone is not awaited: its app may die half-way, and the night goes on.

function standingGreens({ banners, undos }: Venue, phone: Phone): Banner[] {
  return banners.filter(
    (banner) => banner.phone === phone && banner.shown === "ok" && !undos.tried.has(banner.scanId)
  );
}

function checkVerdict(venue: Venue, banner: Banner, knew: Knowledge): void {
  const { ticket, entries, ticketTypes, entrance } = knew;
  const { phone, code, shown, scannedAt, direction } = banner;
  const isSecondGreen =
    shown === "ok" && standingGreens(venue, phone).some((green) => green.code === code);
  if (isSecondGreen && venue.occasion !== FESTIVAL)
    venue.problems.push(`Two standing greens for ${code}`);
  if (ticket === "unsure") return;
  const one = ticket && { ticket, entries, rules: { days: venue.occasion.days, ticketTypes } };
  const expected = expectedVerdict(one, scannedAt, direction, entrance);
  if (shown !== expected)
    venue.problems.push(`Scan ${banner.scanId} showed ${shown}, not ${expected}`);
}

export function present(
  venue: Venue,
  phone: Phone,
  code: string,
  direction: Direction = "in"
): void {
  const { chance, event, banners } = venue;
  const userId = phone.user.user.id;
  phone.shownCodes.add(code);
  void phone.door
    ?.scan(event.id, code, { manual: chance.happens(0.1), direction })
    .then((outcome) => {
      phone.shownCodes.delete(code);
      if (outcome.kind !== "verdict") return;
      const { scanId, result: shown, scannedAt } = outcome;
      const banner = { phone, userId, scanId, code, direction, shown, scannedAt };
      const knew = phone.knew.get(scanId + code);
      if (knew) checkVerdict(venue, banner, knew);
      banners.push(banner);
      venue.custody.add(scanId, phone);
      if (shown === "unknown") phone.door?.recheck(event.id, code).catch(() => {});
    });
}

export const scan: Happening = (venue, phone) => {
  const { chance, tickets } = venue;
  present(venue, phone, chance.happens(0.05) ? chance.hex(8) : chance.pick(tickets).code);
};

/** A guest who has just got in, at any door, goes out or hands the ticket back over the fence. */
export const showAgain: Happening = (venue, phone) => {
  const { chance, banners, occasion } = venue;
  const green = chance.pick(banners.filter(({ shown }) => shown === "ok").slice(-6));
  const direction = occasion === FESTIVAL && chance.happens(0.45) ? "out" : "in";
  if (green) present(venue, phone, green.code, direction);
};

export const lookForUnused: Happening = (venue, phone) => {
  if (venue.occasion === FESTIVAL) return;
  const admitted = new Set(standingGreens(venue, phone).map(({ code }) => code));
  const search = { query: "", filter: "notCheckedIn", limit: 1000 } as const;
  phone.door?.searchGuests(venue.event.id, search).then(
    ({ guests }) => {
      const erased = guests
        .flatMap(({ tickets }) => tickets)
        .find(({ code, status }) => admitted.has(code) && status === "valid");
      if (erased) venue.problems.push(`A phone forgot its own check-in of ${erased.code}`);
    },
    () => {}
  );
};

export const undo: Happening = ({ chance, banners, event, undos, custody }, phone) => {
  const green = chance.pick(banners.filter(({ shown }) => shown === "ok").slice(-8));
  if (!green || !phone.door) return;
  const { code, scanId } = green;
  // It may stand although the app died before it said so. Only a refusal rules it out.
  const wasTried = undos.tried.has(scanId);
  undos.tried.add(scanId);
  phone.door.undo({ eventId: event.id, code }, { id: scanId }).then(
    () => {
      if (wasTried) return;
      undos.confirmed.add(scanId);
      custody.add(Custody.undoOf(scanId), phone);
    },
    () => wasTried || undos.tried.delete(scanId)
  );
};

/** Whoever leaves may never sign in again. */
export const changeUser: Happening = ({ chance, owner, staff }, phone) => {
  const next = chance.pick([owner, ...staff]);
  phone.fuse = null;
  return phone.door?.signOut().then(() => phone.signIn(next));
};

export const limitEntrance: Happening = (venue, phone) => {
  const types = venue.chance.happens(0.5) ? [anyType(venue), anyType(venue)] : null;
  phone.door?.limitEntrance(venue.event.id, types).catch(() => {});
};

export const lightFuse =
  (effect: "kill" | "diskError"): Happening =>
  (venue, phone) => {
    phone.fuse = { statements: venue.chance.between(0, 40), effect };
    return scan(venue, phone);
  };
