import { type Admits, calendar, dateIn, wallClock } from "@event-organizer/core";
import { html } from "./html";
import { codeEnding, type Letter, type Letterhead, mailBody, oneLine, withBreaks } from "./letters";

export interface TicketFacts {
  code: string;
  guestName: string;
  typeName: string;
  admits: Admits;
  reentry: boolean;
  /** Empty for every day of the event. */
  validDates: readonly string[];
  eventDayCount: number;
  venue: string;
  startsAt: string;
  timezone: string;
  /** Its place among the tickets that the guest got together. */
  place: { number: number; of: number };
  /** The code of the ticket that it replaces. */
  replacedCode: string | null;
}

// More would overrun the 1,024 characters of a Telegram caption.
const DATES_LISTED = 10;
const LONG_DATE = "dddd D MMMM YYYY";

/** The event's start, unless the ticket is only for later days. */
function when({ validDates, startsAt, timezone }: TicketFacts): string {
  const [first, second] = validDates;
  if (first === undefined || first === dateIn(startsAt, timezone)) {
    const start = wallClock(startsAt, timezone).format(`${LONG_DATE}, HH:mm`);
    return `The event starts on ${start} (${timezone})`;
  }
  return `${second ? "From" : "For"} ${calendar(first).format(LONG_DATE)}`;
}

function listDates(dates: readonly string[], conjunction: string): string {
  const listed = dates.slice(0, DATES_LISTED).map((date) => calendar(date).format("ddd D MMM"));
  const rest = dates.length - listed.length;
  return (rest ? [...listed, `${rest} more`] : listed).join(` ${conjunction} `);
}

function entries({ admits, validDates, eventDayCount }: TicketFacts): string {
  const isPass = admits === "daily" && (validDates.length || eventDayCount) > 1;
  if (validDates.length > 0) {
    return isPass
      ? `once a day, on ${listDates(validDates, "and")}`
      : `once, on ${listDates(validDates, "or")}`;
  }
  if (eventDayCount === 1) return "once";
  return isPass ? "once on each day of the event" : "once, on any one day of the event";
}

function allowance(ticket: TicketFacts): string {
  const reentry = " To come back in that day, have it scanned on your way out.";
  return `Admits one person, ${entries(ticket)}.${ticket.reentry ? reentry : ""}`;
}

export function ticketLetter(
  head: Letterhead,
  ticket: TicketFacts,
  links: { qrContentId: string; telegram: string | null }
): Letter {
  const { code, place, replacedCode } = ticket;
  const title = oneLine(head.title);
  const numbered = place.of > 1 ? ` ${place.number} of ${place.of}` : "";
  const facts = [
    `${ticket.guestName} · ${ticket.typeName}${numbered && ` · Ticket${numbered}`}`,
    when(ticket),
    ticket.venue,
    allowance(ticket),
    replacedCode
      ? `It replaces the ticket with the ${codeEnding(replacedCode)}, which no longer works.`
      : "",
  ]
    .filter(Boolean)
    .map(oneLine);
  const chat = [title, ...facts, `Code: ${code}`].join("\n");
  const offer = "Get this ticket and news of the event on Telegram";
  const text = [chat, "Show the attached QR code at the door."];
  if (links.telegram) text.push(`${offer}: ${links.telegram}`);
  const content = html`<p>${withBreaks(facts)}</p>
    <p>Show this at the door:</p>
    <img src="cid:${links.qrContentId}" alt="The ticket's QR code" width="264" height="264" />
    <p style="font-family: monospace">${code}</p>
    ${links.telegram ? html`<p><a href="${links.telegram}">${offer}</a></p>` : null}`;
  return {
    subject: `Your ${replacedCode ? "new " : ""}ticket${numbered} for ${title}`,
    ...mailBody(head, { heading: title, text: text.join("\n\n"), content }),
    chat,
    code,
  };
}
