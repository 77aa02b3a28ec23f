import { countedDay, type Event, rulesOf } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql } from "../ports";
import { type Counter, DOOR_COUNTER, readCounters } from "../store/counters";
import { readCrew } from "../store/events";
import { listsOf } from "../store/lists";
import type { DayCounts, Freshness, OpenEvent } from "../types";
import { countConflicts } from "./conflicts";
import { countNewRejectedUndos } from "./history";

function sumOf(counters: readonly Counter[], name: string): number {
  return counters.reduce((sum, counter) => sum + (counter.name === name ? counter.count : 0), 0);
}

function countDay(event: Event, counters: readonly Counter[], date: string): DayCounts {
  const rules = ({ typeId }: Counter): ReturnType<typeof rulesOf> => rulesOf(event, typeId);
  const validToday = counters.filter((counter) =>
    rules(counter).days.some((day) => day.date === date)
  );
  const single = validToday.filter((counter) => rules(counter).admits !== "daily");
  const usedEarlier = sumOf(single, "arrived") - sumOf(single, "admitted");
  return {
    date,
    admitted: sumOf(validToday, "admitted"),
    valid: sumOf(validToday, "sold") - usedEarlier,
  };
}

function countByDevice(counters: readonly Counter[]): Record<string, number> {
  const byDevice = new Map<string, number>();
  for (const { name, count } of counters) {
    if (!name.startsWith(DOOR_COUNTER)) continue;
    const deviceId = name.slice(DOOR_COUNTER.length);
    byDevice.set(deviceId, (byDevice.get(deviceId) ?? 0) + count);
  }
  return Object.fromEntries(byDevice);
}

export async function readOpenEvent(
  { phone, entrances }: Engine,
  sql: Sql,
  event: Event,
  freshness: Freshness
): Promise<OpenEvent> {
  const lists = await listsOf(sql, event.id);
  const [answering, newest] = [lists[0], lists.at(-1)];
  const day = countedDay(event, phone.now());
  const counters = answering ? await readCounters(sql, answering.id, day) : [];
  const isShort = newest && (newest.state === "loading" || newest.total < newest.expected);
  return {
    eventId: event.id,
    ready: answering?.state === "live",
    freshness,
    download: isShort ? { loaded: newest.total, total: newest.expected } : null,
    listTime: answering?.caughtUpAt ?? null,
    sold: sumOf(counters, "sold"),
    arrived: sumOf(counters, "arrived"),
    today: day ? countDay(event, counters, day) : null,
    inside: event.ticketTypes.some(({ reentry }) => reentry) ? sumOf(counters, "inside") : null,
    admittedByDevice: countByDevice(counters),
    entrance: entrances.get(event.id),
    ...(await countConflicts(sql, event.id)),
    newRejectedUndos: await countNewRejectedUndos(sql, event.id),
    ...(await readCrew(sql, event.id)),
  };
}
