// The rules once more, written apart from core and importing nothing from it, so that a fault
// there cannot hide here.

export interface ModelEntry {
  id: string;
  kind: string;
  code: string;
  countsAt: string;
  madeAt: string;
  refusal: string | null;
  undoes: string | null;
}

export interface ModelTicket {
  code: string;
  typeId: string;
  closedAs: string | null;
  closedAt: string | null;
}

export interface ModelDay {
  date: string;
  closes: string;
}

export interface ModelRules {
  days: ModelDay[];
  ticketTypes: { id: string; validDates: string[]; admits: string; reentry: boolean }[];
}

/** A ticket with all that bears on it. */
export interface Case {
  ticket: ModelTicket;
  entries: ModelEntry[];
  rules: ModelRules;
}

/** Every night takes place in Berlin's summer. */
const OFFSET = "+02:00";
const OFFSET_MS = 2 * 3_600_000;

const rank = ({ countsAt, madeAt, id }: ModelEntry): string => `${countsAt} ${madeAt} ${id}`;

function typeOf({ ticket, rules }: Case): ModelRules["ticketTypes"][number] {
  const type = rules.ticketTypes.find(({ id }) => id === ticket.typeId);
  if (!type) throw new Error(`The event has no type ${ticket.typeId}`);
  return type;
}

function isOpen({ date, closes }: ModelDay, time: string): boolean {
  const at = Date.parse(time);
  return Date.parse(`${date}T00:00${OFFSET}`) <= at && at < Date.parse(closes + OFFSET);
}

function isValidOn(one: Case, date: string): boolean {
  const { validDates } = typeOf(one);
  return validDates.length === 0 || validDates.includes(date);
}

function openDay(one: Case, time: string): string | undefined {
  return one.rules.days.find((day) => isValidOn(one, day.date) && isOpen(day, time))?.date;
}

function dayOf(one: Case, time: string): string {
  return openDay(one, time) ?? new Date(Date.parse(time) + OFFSET_MS).toISOString().slice(0, 10);
}

/** Admissions and exits that no undo names, in order. */
export function standingOf({ ticket, entries }: Case): ModelEntry[] {
  return entries
    .filter(({ code, kind, refusal }) => code === ticket.code && kind !== "undo" && !refusal)
    .filter(({ id }) => !entries.some(({ undoes }) => undoes === id))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

/** Where the guest is on that day after these entries, going by the last admission of the day. */
function whereabouts(one: Case, entries: ModelEntry[], day: string): "absent" | "inside" | "left" {
  const last = entries.findLastIndex(
    ({ kind, countsAt }) => kind === "in" && dayOf(one, countsAt) === day
  );
  if (last < 0) return "absent";
  return entries[last + 1]?.kind === "out" ? "left" : "inside";
}

function allows(one: Case, before: ModelEntry[], time: string): boolean {
  const { admits, reentry } = typeOf(one);
  const day = dayOf(one, time);
  const first = before.find(({ kind }) => kind === "in");
  if (admits === "once" && first && dayOf(one, first.countsAt) !== day) return false;
  const place = whereabouts(one, before, day);
  return place === "absent" || (place === "left" && reentry);
}

function isRepeat(one: Case, entry: ModelEntry): boolean {
  const before = standingOf(one).filter((other) => rank(other) < rank(entry));
  return entry.kind === "in" && !allows(one, before, entry.countsAt);
}

export interface Expected {
  status: string;
  checkedInAt: string | null;
  /** Ids, earliest first. */
  standing: string[];
  admittedTwice: string[];
}

export function expectedTicket(one: Case): Expected {
  const standing = standingOf(one);
  const first = standing.find(({ kind }) => kind === "in");
  return {
    status: one.ticket.closedAs ?? (first ? "used" : "valid"),
    checkedInAt: first?.countsAt ?? null,
    standing: standing.map(({ id }) => id),
    admittedTwice: standing.filter((entry) => isRepeat(one, entry)).map(({ id }) => id),
  };
}

export function expectedResult(one: Case | undefined, entry: ModelEntry): string {
  if (entry.refusal) return entry.refusal;
  if (!one) return "unknown";
  if (one.ticket.closedAt && one.ticket.closedAt <= entry.countsAt) return "refunded";
  return isRepeat(one, entry) ? "used" : "ok";
}

export function expectedVerdict(
  one: Case | undefined,
  time: string,
  direction: string,
  entrance: string[] | null
): string {
  if (!one) return "unknown";
  if (one.ticket.closedAs) return "refunded";
  if (direction === "out") return "ok";
  if (!openDay(one, time)) return "wrongDay";
  if (entrance && !entrance.includes(one.ticket.typeId)) return "wrongDoor";
  return allows(one, standingOf(one), time) ? "ok" : "used";
}

/** The counter of a festival's day, or null when none is open. */
export function expectedDay(
  cases: Case[],
  { days }: ModelRules,
  time: string
): { date: string; admitted: number; valid: number; inside: number } | null {
  const date = days.length > 1 ? days.find((day) => isOpen(day, time))?.date : undefined;
  if (!date) return null;
  const counts = { date, admitted: 0, valid: 0, inside: 0 };
  for (const one of cases.filter(({ ticket }) => !ticket.closedAs)) {
    const standing = standingOf(one);
    const place = whereabouts(one, standing, date);
    if (place === "inside") counts.inside++;
    if (!isValidOn(one, date)) continue;
    const isSpent = typeOf(one).admits === "once" && standing.some(({ kind }) => kind === "in");
    if (place !== "absent") counts.admitted++;
    if (place !== "absent" || !isSpent) counts.valid++;
  }
  return counts;
}
