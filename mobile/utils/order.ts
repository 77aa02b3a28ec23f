import { type Ticket, verdictFor } from "@event-organizer/core";
import type { ScanOutcome } from "@event-organizer/door";
import { type Banner, bannerFor } from "./banner";
import { type Scene, typeName } from "./door-words";
import { formatCount, joinParts } from "./words";

type Moment = Pick<Scene, "event" | "now">;

/** A guest's tickets that a scan would find green or yellow now. The others bring no one tonight. */
export function splitOrder(
  tickets: readonly Ticket[],
  { event, now }: Moment
): { waiting: Ticket[]; inside: Ticket[] } {
  const judged = (result: string): Ticket[] =>
    tickets.filter((ticket) => verdictFor(ticket, event, now) === result);
  return { waiting: judged("ok"), inside: judged("used") };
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

/** One banner for tickets that were checked in together. It is green only if each of them was. */
export function bannerForAll(outcomes: [ScanOutcome, ...ScanOutcome[]], scene: Scene): Banner {
  const admitted = outcomes.flatMap((outcome) =>
    outcome.kind === "verdict" && outcome.result === "ok" ? (outcome.ticket ?? []) : []
  );
  const refused = outcomes.find((outcome) => outcome.kind !== "verdict" || outcome.result !== "ok");
  const banner = bannerFor(refused ?? outcomes[0], scene);
  if (outcomes.length === 1) return banner;
  const count = formatCount(admitted.length);
  if (!refused) return { ...banner, word: `${count} valid`, type: typeCounts(scene, admitted) };
  const part = `${count} of these ${formatCount(outcomes.length)} admitted`;
  return { ...banner, detail: joinParts(part, banner.detail) };
}
