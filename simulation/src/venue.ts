import { join } from "node:path";
import { DAY, type Event, SECOND } from "@event-organizer/core";
import { addMember, buyTickets, CLUB, createEvent } from "../../server/tests/support/builders";
import type { SignedIn } from "../../server/tests/support/issuer";
import { startServer, type TestServer } from "../../server/tests/support/server";
import { Chance } from "./chance";
import { Network } from "./network";
import { Phone } from "./phone";
import { Time } from "./time";

export interface Banner {
  phone: Phone;
  scanId: string;
  code: string;
  shown: string;
  scannedAt: string;
}

export interface Venue {
  chance: Chance;
  time: Time;
  network: Network;
  server: TestServer;
  owner: SignedIn;
  event: Event;
  staff: (SignedIn & { membershipId: string })[];
  phones: Phone[];
  tickets: { id: string; code: string }[];
  restore: (() => Promise<void>) | null;
  /** What the people at the doors saw and did, kept outside the phones. */
  banners: Banner[];
  undos: { tried: Set<string>; confirmed: Set<string> };
  problems: string[];
}

export async function sellTickets(venue: Venue, count: number): Promise<void> {
  const { server, event, chance, tickets } = venue;
  const buyers = Array.from({ length: count }, (_, index) => ({
    name: `Guest ${tickets.length + index}`,
    code: chance.hex(32),
  }));
  tickets.push(...(await buyTickets(server, event, buyers)));
}

/** The club as its doors open, with 2 to 8 phones that have yet to download the list. */
export async function openVenue(seed: number): Promise<Venue> {
  const chance = new Chance(seed);
  const server = await startServer({ now: CLUB.startsAt, storage: "file" });
  const time = new Time(server.clock.now(), server.clock.set);
  const network = new Network(server, time, chance);
  const owner = await server.signIn("owner@example.com");
  const event = await createEvent(owner);
  const venue: Venue = {
    chance,
    time,
    network,
    server,
    owner,
    event,
    staff: [],
    phones: [],
    tickets: [],
    restore: null,
    banners: [],
    undos: { tried: new Set(), confirmed: new Set() },
    problems: [],
  };
  await sellTickets(venue, chance.between(25, 60));

  const doors = chance.between(2, 8);
  for (let door = 0; door < doors; door++) {
    const role = chance.pick(["editor", "door"] as const);
    const member = door === 0 ? null : await addMember(server, owner, event, role);
    if (member) venue.staff.push(member);
    const file = join(server.env.DATA_DIR as string, `phone-${door}.sqlite`);
    const phone = new Phone(file, member ?? owner, { eventId: event.id, chance, time, network });
    phone.skewMs = chance.pick([0, 0, 3 * SECOND, -40 * SECOND, DAY, -DAY]);
    await phone.launch();
    venue.phones.push(phone);
  }
  return venue;
}
