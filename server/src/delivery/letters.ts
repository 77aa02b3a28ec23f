import { calendar, wallClock } from "@event-organizer/core";
import { QR_CONTENT_ID } from "../outside/mail";
import { html, type Html } from "./html";

/** What a guest reads. Telegram gets `chat`, which has no subject line to lean on. */
export interface Letter {
  subject: string;
  text: string;
  html: string;
  chat: string;
  /** To be shown as a QR code. */
  code?: string;
}

export interface TicketFacts {
  code: string;
  guestName: string;
  typeName: string;
  validDates: readonly string[];
  title: string;
  venue: string;
  startsAt: string;
  timezone: string;
}

// More would overrun the 1,024 characters of a Telegram caption.
const DATES_LISTED = 14;

export function oneLine(text: string): string {
  return text.replace(/\s+/g, " ");
}

function validity(dates: readonly string[]): string {
  if (dates.length === 0) return "Admits one person, once.";
  const listed = dates.slice(0, DATES_LISTED).map((date) => calendar(date).format("ddd D MMM"));
  const rest = dates.length - listed.length;
  return `Admits one person, once, on ${listed.join(" or ")}${rest ? ` or ${rest} later days` : ""}.`;
}

function page(heading: string, content: Html): string {
  return html`<div style="font: 16px/1.5 system-ui, sans-serif; max-width: 560px">
    <h1 style="font-size: 20px">${heading}</h1>
    ${content}
  </div>`.markup;
}

function withBreaks(lines: readonly string[]): Html[] {
  return lines.map((line) => html`${line}<br />`);
}

export function ticketLetter(ticket: TicketFacts, telegramLink: string | null): Letter {
  const { code, title, timezone } = ticket;
  const start = wallClock(ticket.startsAt, timezone).format("dddd D MMMM YYYY, HH:mm");
  const facts = [
    `${ticket.guestName} · ${ticket.typeName}`,
    `The event starts on ${start} (${timezone})`,
    ticket.venue,
    validity(ticket.validDates),
  ]
    .filter(Boolean)
    .map(oneLine);
  const chat = [oneLine(title), ...facts, `Code: ${code}`].join("\n");
  const invitation = "Get this ticket and news of the event on Telegram";
  return {
    subject: `Your ticket for ${oneLine(title)}`,
    text: `${chat}\n\nShow the attached QR code at the door.${telegramLink ? `\n\n${invitation}: ${telegramLink}` : ""}`,
    html: page(
      title,
      html`<p>${withBreaks(facts)}</p>
        <p>Show this at the door:</p>
        <img src="cid:${QR_CONTENT_ID}" alt="The ticket's QR code" width="264" height="264" />
        <p style="font-family: monospace">${code}</p>
        ${telegramLink ? html`<p><a href="${telegramLink}">${invitation}</a></p>` : null}`
    ),
    chat,
    code,
  };
}

export function messageLetter(message: { title: string; subject: string; body: string }): Letter {
  const { title, body } = message;
  const subject = oneLine(message.subject);
  const reason = `You get this mail because you have a ticket for ${oneLine(title)}.`;
  return {
    subject,
    text: `${body}\n\n${reason}`,
    html: page(
      subject,
      html`<p>${withBreaks(body.split(/\r\n?|\n/))}</p>
        <p style="font-size: 13px">${reason}</p>`
    ),
    chat: `${oneLine(title)}\n${subject}\n\n${body}`,
  };
}
