import type { DoorStatus, Event } from "@event-organizer/core";
import type { Db, EventRow } from "../db/tables";
import { readStock, sumOf, toEvent } from "../events/view";
import type { TeamMember } from "../team/memberships";
import type { Position } from "./cursor";
import { listDoors } from "./doors";
import { type EventKeys, readKeys } from "./keys";
import { readStream, type Stream, type StreamPage } from "./streams";

/** An event at one moment, from which any number of the feed's replies are made. */
export interface Snapshot {
  db: Db;
  now: number;
  row: EventRow;
  team: TeamMember[];
  doors: DoorStatus[];
  keys: EventKeys;
  total: number;
  eventFor(member: TeamMember): Event;
  read(stream: Stream, from: Position, limit: number): Promise<StreamPage>;
}

export async function takeSnapshot(
  db: Db,
  row: EventRow,
  team: TeamMember[],
  now: number
): Promise<Snapshot> {
  const stock = await readStock(db, row.id);
  const lastPages = new Map<string, StreamPage>();
  return {
    db,
    now,
    row,
    team,
    doors: await listDoors(db, row.id),
    keys: await readKeys(db, row.id),
    total: sumOf(stock, "total"),
    eventFor: ({ role, membershipId }) => ({ ...toEvent(row, stock, role, now), membershipId }),
    // Each phone has its own limit, but all those that a last page fits can share it.
    async read(stream, from, limit) {
      const key = JSON.stringify([stream, from]);
      const shared = lastPages.get(key);
      if (shared && shared.count <= limit) return shared;
      const page = await readStream(db, row, stream, from, limit);
      if (page.count < limit) lastPages.set(key, page);
      return page;
    },
  };
}
