import type { Questions } from "../questions";
import type { Columns } from "./columns";
import { listed, plainWords, quoted, remembered } from "./words";

/** From the best to the worst. A seller's own check-in says only that the ticket was good. */
const STATUS_WORDS = {
  admits: `valid, active, paid, completed, complete, confirmed, approved, accepted, attending, going,
    yes, true, ok, issued, sold, free order, used, scanned, not scanned, checked in, not checked in,
    checked out, attended, gültig, bezahlt, bestätigt, eingecheckt, ja, valide, payé, scanné,
    confirmé, oui, válido, pagado, confirmado, sí, pagato, betaald, geldig`,
  waiting: `pending, awaiting payment, pending payment, unpaid, not paid, reserved, waitlist,
    waitlisted, waiting list, pending approval, invited, maybe, ausstehend, offen, unbezahlt,
    Warteliste, en attente, pendiente`,
  cancelled: `cancelled, canceled, void, voided, declined, rejected, expired, deleted, invalid,
    not attending, not going, no, false, storniert, abgelaufen, abgelehnt, ungültig, nein, annulé,
    refusé, expiré, non, cancelado, annullato, geannuleerd, nee`,
  refunded: `refunded, fully refunded, chargeback, charged back, erstattet, zurückerstattet,
    remboursé, reembolsado, rimborsato, terugbetaald`,
};

export type Standing = keyof typeof STATUS_WORDS;

const RANKED = Object.keys(STATUS_WORDS) as Standing[];
const STANDINGS = new Map(
  RANKED.flatMap((standing) =>
    listed(STATUS_WORDS[standing]).map((word) => [plainWords(word), standing] as const)
  )
);
const DENIALS = new Set(["", "0", "0 00", "no", "false", "n a", "nein", "non", "nee"]);

const REFUSALS = RANKED.slice(1)
  .flatMap((standing) => listed(STATUS_WORDS[standing]))
  .filter((word) => !DENIALS.has(word) && word !== "maybe");
/** A word that gives a status column away, whatever its heading. */
export const REFUSAL = new RegExp(`^ ?(?:${REFUSALS.join("|").replaceAll(" ", "[ _]")}) ?$`, "i");

const OPTIONS: { value: Standing; label: string }[] = [
  { value: "admits", label: "Admit" },
  { value: "waiting", label: "Leave out" },
  { value: "refunded", label: "Refunded" },
];

export interface Status {
  /** Null until the question about it is answered. */
  standing: Standing | null;
  /** What the row says, for a message. */
  says: string;
}

const ADMITS: Status = { standing: "admits", says: "" };
const rankOf = ({ standing }: Status): number => RANKED.indexOf(standing ?? "admits");

/** A row admits only if each of its status columns says so, or the user has said that it does. */
export function statusReader(columns: Columns, questions: Questions): (cells: string[]) => Status {
  const ask = (word: string, says: string): Status => {
    const text = `What about rows with ${says}?`;
    const standing = questions.ask({
      id: `status:${word}`,
      kind: "status",
      text,
      options: OPTIONS,
    });
    return { standing, says };
  };
  const readWord = remembered((cell): Status | null => {
    const word = plainWords(cell);
    const says = `the status ${quoted(cell)}`;
    const standing = STANDINGS.get(word);
    return standing ? { standing, says } : cell.trim() ? ask(word || cell.trim(), says) : null;
  });
  const isDenial = remembered((cell) => DENIALS.has(plainWords(cell)));
  const askBlank = remembered(() => ask("", "no status"));
  const askObjection = remembered((heading) =>
    ask(`column ${plainWords(heading)}`, `an entry under ${quoted(heading)}`)
  );
  const { status = [], objection = [] } = columns.fields;

  return (cells) => {
    let worst: Status | null = null;
    for (const index of status) {
      const found = readWord(cells[index] ?? "");
      if (found?.standing === null) return found;
      if (found && (!worst || rankOf(found) > rankOf(worst))) worst = found;
    }
    if (worst && worst.standing !== "admits") return worst;
    const raised = objection.find((index) => !isDenial(cells[index] ?? ""));
    if (raised !== undefined) return askObjection(columns.headings[raised] ?? "");
    return worst ?? (status.length > 0 ? askBlank("") : ADMITS);
  };
}
