import { SECOND } from "@event-organizer/core";
import { audit, type Findings } from "./audit";
import { HAPPENINGS } from "./happenings";
import { letPhonesRun } from "./time";
import { openVenue, type Venue } from "./venue";

export interface Night extends Findings {
  /** What each banner showed, in order. A replay gives the same. */
  verdicts: string[];
}

const FEWEST_SCANS = 50;
/** A night that shows too few banners by then has a stalled door. */
const MOST_STEPS = 5000;
const QUIET_STEPS = 40;

async function runDoors(venue: Venue): Promise<void> {
  const { chance, phones, time, network, banners } = venue;
  const wanted = chance.between(FEWEST_SCANS, FEWEST_SCANS + 30);
  for (let step = 0; banners.length < wanted; step++) {
    if (step === MOST_STEPS) return void venue.problems.push("The doors stalled");
    const phone = chance.pick(phones);
    if (!phone.door) await phone.launch();
    await chance.weighted(HAPPENINGS)(venue, phone);
    await letPhonesRun();
    await network.step();
    await time.pass(chance.pick([0, 50, 400, SECOND, 3 * SECOND]));
  }
}

/** The network comes back and time passes. No one presses "Sync now". */
async function heal({ phones, network, time }: Venue): Promise<void> {
  const wait = async (): Promise<void> => {
    for (let step = 0; step < QUIET_STEPS; step++) {
      await network.step();
      await network.step();
      await time.pass(2.5 * SECOND);
    }
  };
  network.isFaulty = false;
  for (const phone of phones) {
    phone.hasSignal = phone.canUpload = true;
    phone.fuse = null;
    if (!phone.door) await phone.launch();
    phone.refreshEvents();
  }
  await wait();

  // An undo waits for its author, so each one signs in once more.
  for (const phone of phones.filter(({ users }) => users.size > 1)) {
    for (const user of phone.users) {
      await phone.signIn(user);
      await wait();
    }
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
