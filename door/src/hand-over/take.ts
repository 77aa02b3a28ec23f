import { type Event, may, type SignedEntry, type Team, unpackFacts } from "@event-organizer/core";
import type { Engine } from "../engine";
import { PRIORITY, type Transaction } from "../store/database";
import { readCrew } from "../store/events";
import { countConflicts } from "../views/conflicts";
import { openFrame } from "./frame";
import { carryEntries, carrySales, hearEntries } from "./merge";
import type { Parcel } from "./parcel";
import type { FrameOutcome, TakenFrame } from "./types";

/** Only the server can check a signature. An author who joined after this phone's list is trusted. */
function isForbidden(signed: SignedEntry, members: Team["members"]): boolean {
  const { kind, userId } = unpackFacts(signed);
  if (kind !== "undo") return false;
  const role = members.find((member) => member.userId === userId)?.role;
  return signed[10] === null || role === null || (role !== undefined && !may(role, "undo"));
}

async function mergeItems(
  tx: Transaction,
  event: Event,
  items: Parcel["items"]
): Promise<Pick<TakenFrame, "took" | "ignored" | "newConflicts">> {
  const { members } = await readCrew(tx, event.id);
  const sales = items.flatMap((item) => (item?.[0] === "sale" ? [item[1]] : []));
  const confirmed = items.flatMap((item) => (item?.[0] === "confirmed" ? [item[1]] : []));
  const unsent = items.flatMap((item) =>
    item?.[0] === "unsent" && !isForbidden(item[1], members) ? [item[1]] : []
  );
  const before = await countConflicts(tx, event.id);
  const took = {
    sales: await carrySales(tx, event, sales),
    scans: await carryEntries(tx, event, unsent),
    confirmed: await hearEntries(tx, event, confirmed),
  };
  const after = await countConflicts(tx, event.id);
  return {
    took,
    ignored: items.length - sales.length - unsent.length - confirmed.length,
    newConflicts: Math.max(0, after.newConflicts - before.newConflicts),
  };
}

/** The whole frame is committed before this returns, or none of it. */
export async function takeFrame(
  { database, events }: Engine,
  eventId: string,
  text: string
): Promise<FrameOutcome> {
  async function openAndMerge(tx: Transaction): Promise<FrameOutcome> {
    const event = events.get(eventId);
    const teamKey = events.keysOf(eventId)?.team;
    if (!event || !teamKey) return { kind: "refused", problem: "noKey" };
    const frame = openFrame({ eventId, teamKey }, text);
    if (typeof frame === "string") return { kind: "refused", problem: frame };
    const { items, ...giver } = frame.parcel;
    return { kind: "taken", ...giver, ...frame.place, ...(await mergeItems(tx, event, items)) };
  }

  try {
    return await database.write(PRIORITY.screen, openAndMerge);
  } catch {
    return { kind: "refused", problem: "notSaved" };
  }
}
