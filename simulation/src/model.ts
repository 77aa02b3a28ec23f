// The rules once more, written apart from core and importing nothing from it, so that a fault
// there cannot hide here.

export interface ModelScan {
  id: string;
  code: string;
  time: string;
  madeAt: string;
  shown: string;
  undone: boolean;
}

export interface ModelTicket {
  code: string;
  closedAt: string | null;
}

export interface Expected {
  status: string;
  checkedInAt: string | null;
  /** Ids, earliest first. */
  standing: string[];
  admittedTwice: string[];
}

const rank = (scan: ModelScan): string => `${scan.time} ${scan.madeAt} ${scan.id}`;

function standingOn(code: string, scans: ModelScan[]): ModelScan[] {
  return scans
    .filter((scan) => scan.code === code && scan.shown === "ok" && !scan.undone)
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

export function expectedTicket({ code, closedAt }: ModelTicket, scans: ModelScan[]): Expected {
  const standing = standingOn(code, scans);
  const ids = standing.map(({ id }) => id);
  const whileOpen = standing.length > 0 ? "used" : "valid";
  return {
    status: closedAt ? "refunded" : whileOpen,
    checkedInAt: standing[0]?.time ?? null,
    standing: ids,
    admittedTwice: ids.slice(1),
  };
}

export function expectedResult(
  scan: ModelScan,
  tickets: ModelTicket[],
  scans: ModelScan[]
): string {
  if (scan.shown !== "ok") return scan.shown;
  const ticket = tickets.find(({ code }) => code === scan.code);
  if (!ticket) return "unknown";
  if (ticket.closedAt && ticket.closedAt <= scan.time) return "refunded";
  return standingOn(scan.code, scans).some((other) => rank(other) < rank(scan)) ? "used" : "ok";
}
