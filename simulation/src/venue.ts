import { join } from "node:path";
import { DAY, type Event, SECOND } from "@event-organizer/core";
import { addMember, buyTickets, createEvent } from "../../server/tests/support/builders";
import { entriesOn } from "../../server/tests/support/door";
import type { SignedIn } from "../../server/tests/support/issuer";
import { startServer, type TestServer } from "../../server/tests/support/server";
import { Backend } from "./backend";
import { Chance } from "./chance";
import { Custody } from "./custody";
import { Network } from "./network";
import { CLUB_NIGHT, FESTIVAL, type Occasion, WALK_UP_TYPE } from "./occasions";
import { Phone } from "./phone";
import { Time } from "./time";

export interface Banner {
  phone: Phone;
  userId: string;
  scanId: string;
  code: string;
  direction: string;
  shown: string;
  scannedAt: string;
}

export interface Venue {
  chance: Chance;
  time: Time;
  network: Network;
  server: TestServer;
  backend: Backend;
  owner: SignedIn;
  occasion: Occasion;
  event: Event;
  staff: (SignedIn & { membershipId: string })[];
  /** Whom the owner has removed, or given another role, at some time. A restore may take it back. */
  touched: { removed: Set<string>; demoted: Set<string> };
  /** Not those that are lost for good. */
  phones: Phone[];
  custody: Custody;
  tickets: { id: string; code: string }[];
  restore: (() => Promise<void>) | null;
  /** What the people at the doors saw and did, kept outside the phones. */
  banners: Banner[];
  sales: { id: string; code: string; priceMinor: number; userId: string }[];
  undos: { tried: Set<string>; confirmed: Set<string> };
  problems: string[];
}

const OWNER = "owner@example.com";

/** Of those that never sell out. */
export function anyType({ chance, event }: Venue): string {
  return chance.pick(event.ticketTypes.filter(({ id }) => id !== WALK_UP_TYPE)).id;
}

export async function sellTickets(venue: Venue, count: number): Promise<void> {
  const { server, event, chance, tickets } = venue;
  const buyers = Array.from({ length: count }, (_, index) => ({
    name: `Guest ${tickets.length + index}`,
    code: chance.hex(32),
    ticketTypeId: anyType(venue),
  }));
  tickets.push(...(await buyTickets(server, event, buyers)));
}

export async function addPhone(venue: Venue, user: SignedIn): Promise<void> {
  const { server, event, chance, time, network, phones, custody } = venue;
  const name = `phone-${phones.length + custody.lostPhones.size}.sqlite`;
  const file = join(server.env.DATA_DIR as string, name);
  const phone = new Phone(file, user, { eventId: event.id, chance, time, network });
  phone.skewMs = chance.pick([0, 0, 3 * SECOND, -40 * SECOND, DAY, -DAY]);
  await phone.launch();
  phones.push(phone);
}

export async function noteDelivered({ server, custody }: Venue): Promise<void> {
  const entries = await entriesOn(server);
  const tickets = await server.context.db.selectFrom("tickets").select("id").execute();
  custody.markDelivered([
    ...entries.map(({ id, undoes }) => (undoes ? Custody.undoOf(undoes) : id)),
    ...tickets.map(({ id }) => id),
  ]);
}

/** A club or a festival as its doors open, with 2 to 8 phones that have yet to download the list. */
export async function openVenue(seed: number): Promise<Venue> {
  const chance = new Chance(seed);
  const occasion = seed % 2 === 1 ? CLUB_NIGHT : FESTIVAL;
  const now = occasion.input.startsAt;
  const server = await startServer({ now, storage: "file", env: { ORGANIZERS: OWNER } });
  const time = new Time(server.clock.now(), server.clock.set);
  const backend = new Backend(server, time);
  const network = new Network(backend, time, chance);
  const owner = await server.signIn(OWNER);
  const event = await createEvent(owner, occasion.input);
  const venue: Venue = {
    chance,
    time,
    network,
    server,
    backend,
    owner,
    occasion,
    event,
    staff: [],
    touched: { removed: new Set(), demoted: new Set() },
    phones: [],
    custody: new Custody(),
    tickets: [],
    restore: null,
    banners: [],
    sales: [],
    undos: { tried: new Set(), confirmed: new Set() },
    problems: [],
  };
  await sellTickets(venue, occasion === FESTIVAL ? chance.between(10, 30) : chance.between(25, 60));

  const doors = chance.between(2, 8);
  for (let door = 0; door < doors; door++) {
    const role = chance.pick(["editor", "door"] as const);
    const member = door === 0 ? null : await addMember(server, owner, event, role);
    if (member) venue.staff.push(member);
    await addPhone(venue, member ?? owner);
  }
  return venue;
}
