import { countsOf } from "@event-organizer/core";
import type { Sql } from "../ports";
import { runOverRows } from "./bulk";
import type { Transaction } from "./database";
import type { State, StoredVisit } from "./states";

type Counted = Pick<State, "ticketTypeId" | "status" | "visits">;

export interface Counter {
  typeId: string;
  /** `total`, `sold` or `arrived`; or of a day, `admitted`, `inside` or a door's. */
  name: string;
  count: number;
}

export const DOOR_COUNTER = "door ";

/** The counters that a ticket in this state adds one to, each with its day. */
function countersOf({ status, visits }: Counted): [day: string, name: string][] {
  const ofEvent = Object.entries(countsOf(status)).filter(([, count]) => count > 0);
  const counters = ofEvent.map(([name]): [string, string] => ["", name]);
  for (const [day, isInside, ...devices] of JSON.parse(visits) as StoredVisit[]) {
    counters.push([day, "admitted"]);
    if (isInside) counters.push([day, "inside"]);
    for (const deviceId of devices) counters.push([day, DOOR_COUNTER + deviceId]);
  }
  return counters;
}

/** Gathers changes to the counters. Equal states are summed first, as nearly all of a page's are. */
export class Tally {
  private readonly states = new Map<string, { listId: number; state: Counted; count: number }>();

  add(listId: number, state: Counted, count: number): void {
    const key = `${listId} ${state.status}${state.visits}${state.ticketTypeId}`;
    const alike = this.states.get(key);
    if (alike) alike.count += count;
    else this.states.set(key, { listId, state, count });
  }

  save(tx: Transaction): Promise<void> {
    const changes = [...this.states.values()]
      .filter(({ count }) => count !== 0)
      .flatMap(({ listId, state, count }) =>
        countersOf(state).map(([day, name]) => [listId, day, state.ticketTypeId, name, count])
      );
    return runOverRows(
      tx,
      (rows) => `INSERT INTO counters SELECT * FROM ${rows} WHERE true
        ON CONFLICT DO UPDATE SET count = count + excluded.count`,
      [],
      changes,
      (change) => change
    );
  }
}

/** The whole event's counters, with those of one day or, without a day, of all days together. */
export function readCounters(sql: Sql, listId: number, day: string | null): Promise<Counter[]> {
  const select = (where: string): string => `SELECT type_id AS typeId, name, sum(count) AS count
    FROM counters WHERE list_id = ? ${where} GROUP BY type_id, name`;
  return day
    ? sql.query(select("AND day IN ('', ?)"), [listId, day])
    : sql.query(select(""), [listId]);
}
