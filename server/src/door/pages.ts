import { hash } from "node:crypto";
import {
  type EntryRow,
  type Feed,
  type FeedPage,
  type FeedQuery,
  may,
  type TicketRow,
  toInstant,
} from "@event-organizer/core";
import { isAmongInEvent } from "../db/bulk";
import { selectTickets, toTicket } from "../store/ticket-view";
import type { TeamMember } from "../team/memberships";
import { type Cursor, endOf, isAtEnd, START, writeCursor } from "./cursor";
import { withCaller } from "./doors";
import type { Snapshot } from "./snapshot";
import { DOOR_LOG, parseRows, ticketList } from "./streams";

export interface PageRequest {
  member: TeamMember;
  query: FeedQuery;
  /** Null without one, or with one that is not of the event's history. */
  cursor: Cursor | null;
}

/** Gives a reply's JSON. */
export type WritePage = (snapshot: Snapshot, request: PageRequest) => Promise<Buffer | string>;

const TAG_LENGTH = 12;

function progressTo(
  { row, total, now }: Snapshot,
  { query, cursor }: PageRequest,
  reached: Omit<Cursor, "head">
): Pick<Feed, "cursor" | "more" | "reset" | "total" | "serverTime"> {
  const next = { head: row, ...reached };
  return {
    cursor: writeCursor(next),
    more: !isAtEnd(next),
    reset: Boolean(query.since) && cursor === null,
    total,
    serverTime: toInstant(now),
  };
}

/** Those of the parts whose tag is not among the tags that the caller holds. */
function changedParts<Parts extends object>(
  parts: Parts,
  held = ""
): Partial<Parts> & { tags: string } {
  const tagged = Object.entries(parts).map((part) => ({
    part,
    tag: hash("sha256", JSON.stringify(part), "base64url").slice(0, TAG_LENGTH),
  }));
  const changed = tagged.filter(({ tag }) => !held.includes(tag)).map(({ part }) => part);
  return {
    ...(Object.fromEntries(changed) as Partial<Parts>),
    tags: tagged.map(({ tag }) => tag).join("."),
  };
}

/**
 * The app's format. The log goes first, so that no ticket reaches a phone ahead of its admissions.
 * A list that was made for another role starts again, and the log goes on from where it was.
 */
export const writeAppPage: WritePage = async (snapshot, request) => {
  const { member, query, cursor } = request;
  const withAmounts = may(member.role, "seeFigures");
  const isNewList = !cursor || query.relist === true || cursor.withAmounts !== withAmounts;
  const log = await snapshot.read(DOOR_LOG, cursor?.log ?? START, query.limit);
  const listFrom = isNewList ? START : cursor.list;
  const listBegan = isNewList ? snapshot.row.version : cursor.listBegan;
  const list = await snapshot.read(ticketList(withAmounts), listFrom, query.limit - log.count);

  const event = snapshot.eventFor(member);
  const team = {
    members: snapshot.team.map(({ userId, displayName, role, status }) => ({
      userId,
      displayName,
      role: status === "active" ? role : null,
    })),
    keys: { member: snapshot.keys.of(member.userId), team: snapshot.keys.team() },
  };
  // Arrivals go beside the event, or every scan would send all of it again.
  const parts = { event: { ...event, arrived: 0 }, team, doors: withCaller(snapshot, request) };
  const about: Omit<FeedPage, "entries" | "tickets"> = {
    ...progressTo(snapshot, request, { list: list.next, log: log.next, withAmounts, listBegan }),
    ...changedParts(parts, query.tags),
    isNewList,
    mayRepeat: list.latest > listBegan,
    arrived: event.arrived,
  };
  if (about.event) about.event = event;
  return Buffer.concat([
    Buffer.from('{"entries":['),
    log.rows,
    Buffer.from('],"tickets":['),
    list.rows,
    Buffer.from(`],${JSON.stringify(about).slice(1)}`),
  ]);
};

/**
 * The public format, of whole tickets: those that changed, and then those that new entries name.
 * A first reading skips the log, since each ticket comes with all its entries.
 */
export const writeWholeTickets: WritePage = async (snapshot, request) => {
  const { db, row } = snapshot;
  const { member, query, cursor } = request;
  const list = await snapshot.read(ticketList(false), cursor?.list ?? START, query.limit);
  const log = await snapshot.read(DOOR_LOG, cursor?.log ?? endOf(row), query.limit - list.count);
  const codes = new Set([
    ...parseRows<TicketRow>(list).map(([, code]) => code),
    ...parseRows<EntryRow>(log).map(([, , code]) => code),
  ]);
  const rows = await selectTickets(db)
    .where(isAmongInEvent(row.id, "tickets.code", [...codes]))
    .execute();
  const byCode = new Map(rows.map((ticket) => [ticket.code, toTicket(ticket, member.role)]));
  const withAmounts = may(member.role, "seeFigures");
  return JSON.stringify({
    tickets: [...codes].flatMap((code) => byCode.get(code) ?? []),
    ...progressTo(snapshot, request, { list: list.next, log: log.next, withAmounts, listBegan: 0 }),
    event: snapshot.eventFor(member),
    members: snapshot.team.map(({ userId, displayName }) => ({ userId, displayName })),
    doors: withCaller(snapshot, request),
  } satisfies Feed);
};
