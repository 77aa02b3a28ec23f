import { startNight } from "./night";
import { LINKS } from "./phone";

/** A night whose phones have the list and then lose their signal. */
export async function startBasement(options = {}) {
  const night = await startNight(options);
  const { event } = night;
  const framesOf = async (phone) => (await phone.door.handOver(event.id)).frames;
  /** Returns the sums of what the phone took. */
  async function show(frames, to) {
    const sums = { scans: 0, sales: 0, confirmed: 0, ignored: 0, newConflicts: 0 };
    for (const frame of frames) {
      const { kind, problem, took, ...rest } = await to.door.takeFrame(event.id, frame);
      if (kind !== "taken") throw new Error(problem);
      for (const name in sums) sums[name] += took[name] ?? rest[name];
    }
    return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum > 0));
  }
  return {
    ...night,
    framesOf,
    show,
    hand: async (from, to) => show(await framesOf(from), to),
    async offline(user = night.owner, name = "") {
      const phone = await night.phone(user);
      if (name) await phone.door.nameDevice(name);
      phone.link = LINKS.down;
      return phone;
    },
  };
}

export function contentsOf({ sqlite }) {
  return ["entries", "sales", "tickets", "states", "counters"].map((table) =>
    sqlite.prepare(`SELECT * FROM ${table}`).all()
  );
}
