import { type Gate, type Ticket, verdictFor } from "@event-organizer/core";
import type { ScanOutcome } from "@event-organizer/door";
import { type Banner, bannerFor } from "./banner";
import { type Scene, typeName } from "./door-words";
import { type Moment, visitToday } from "./presence";
import { formatCount, joinParts } from "./words";

export type DoorGate = Required<Gate>;

export interface OrderSplit {
  /** The tickets that a scan at this gate would let through now. */
  next: Ticket[];
  inside: number;
  /** Those that came today or could come in here now. The others bring no one. */
  total: number;
}

export function splitOrder(tickets: readonly Ticket[], moment: Moment, gate: DoorGate): OrderSplit {
  const isLeaving = gate.direction === "out";
  const way = { entrance: isLeaving ? null : gate.entrance };
  const counted = tickets.flatMap((ticket) => {
    const result = verdictFor(ticket, moment.event, moment.now, way);
    const visit = result === "used" ? visitToday(ticket, moment) : undefined;
    const place = result === "ok" ? "waiting" : visit?.last.direction;
    return place ? [{ ticket, place }] : [];
  });
  const at = (wanted: string): Ticket[] =>
    counted.filter(({ place }) => place === wanted).map(({ ticket }) => ticket);
  return { next: at(isLeaving ? "in" : "waiting"), inside: at("in").length, total: counted.length };
}

export function ticketsByType(tickets: readonly Ticket[]): [Ticket, ...Ticket[]][] {
  const byType = new Map<string, [Ticket, ...Ticket[]]>();
  for (const ticket of tickets) {
    const others = byType.get(ticket.ticketTypeId);
    if (others) others.push(ticket);
    else byType.set(ticket.ticketTypeId, [ticket]);
  }
  return [...byType.values()];
}

function typeCounts({ event }: Moment, tickets: readonly Ticket[]): string {
  const types = ticketsByType(tickets);
  const count = (ofType: Ticket[]): string => (types.length > 1 ? `${ofType.length} × ` : "");
  return types.map((ofType) => count(ofType) + typeName(event, ofType[0])).join(", ");
}

/** One banner for tickets that were checked together. One refusal among them decides it. */
export function bannerForAll(outcomes: [ScanOutcome, ...ScanOutcome[]], scene: Scene): Banner {
  const admitted = outcomes.flatMap((outcome) =>
    outcome.kind === "verdict" && outcome.result === "ok" ? (outcome.ticket ?? []) : []
  );
  const refused = outcomes.find((outcome) => outcome.kind !== "verdict" || outcome.result !== "ok");
  const banner = bannerFor(refused ?? outcomes[0], scene);
  if (outcomes.length === 1) return banner;
  const count = formatCount(admitted.length);
  if (!refused) {
    const word = `${count} ${banner.signal === "out" ? "out" : "valid"}`;
    // What holds for only some of them is said if it is a warning, and not if it is a greeting.
    const details = new Set(outcomes.map((outcome) => bannerFor(outcome, scene).detail));
    const mixed = banner.signal === "out" ? "No re-entry for some" : "";
    const detail = details.size === 1 ? banner.detail : mixed;
    return { ...banner, word, type: typeCounts(scene, admitted), detail };
  }
  const part = `${count} of these ${formatCount(outcomes.length)} went through`;
  return { ...banner, detail: joinParts(part, banner.detail) };
}
