import { SECOND } from "@event-organizer/core";
import { audit, type Findings } from "./audit";
import { checkClaim } from "./claims";
import { HAPPENINGS } from "./happenings";
import { openVenue, type Venue } from "./venue";

export interface Night extends Findings {
  /** What each banner showed, in order. A replay gives the same. */
  verdicts: string[];
}

const FEWEST_SCANS = 50;
/** A night that shows too few banners by then has a stalled door. */
const MOST_STEPS = 5000;
const QUIET_STEPS = 122;

async function runDoors(venue: Venue): Promise<void> {
  const { chance, phones, time, network, backend, banners } = venue;
  const wanted = chance.between(FEWEST_SCANS, FEWEST_SCANS + 30);
  for (let step = 0; banners.length < wanted; step++) {
    if (step === MOST_STEPS) return void venue.problems.push("The doors stalled");
    const phone = chance.pick(phones);
    if (!phone.door) await phone.launch();
    await chance.weighted(HAPPENINGS)(venue, phone);
    await backend.idle();
    await network.step();
    await time.pass(chance.pick([0, 50, 400, SECOND, 3 * SECOND]));
    await backend.idle();
    for (const each of phones) checkClaim(venue, each);
  }
}

/** The network comes back and time passes. No one presses "Sync now", and no one signs in. */
async function heal({ phones, network, time }: Venue): Promise<void> {
  network.isFaulty = false;
  for (const phone of phones) {
    phone.hasSignal = phone.canUpload = phone.canDownload = true;
    phone.fuse = null;
    if (!phone.door) await phone.launch();
    phone.refreshEvents();
  }
  for (let step = 1; step <= QUIET_STEPS; step++) {
    await network.step();
    if (step % 3 === 0) await time.pass(2.5 * SECOND);
  }
}

export async function simulateNight(seed: number): Promise<Night> {
  const venue = await openVenue(seed);
  try {
    await runDoors(venue);
    await heal(venue);
    const verdicts = venue.banners.map(({ scanId, shown }) => `${scanId} ${shown}`);
    return { verdicts, ...(await audit(venue)) };
  } finally {
    for (const phone of venue.phones) phone.kill();
    await venue.server.close();
  }
}
