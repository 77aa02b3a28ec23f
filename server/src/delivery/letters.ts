import { type Role, ROLE_NAMES } from "@event-organizer/core";
import type { Closing } from "../db/delivery-tables";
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

/** What every letter says of its event. */
export interface Letterhead {
  title: string;
  organizer: string;
  /** Null when the organizer has no address that a guest could write to. */
  replyAddress: string | null;
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, " ");
}

export function withBreaks(lines: readonly string[]): Html[] {
  return lines.map((line) => html`${line}<br />`);
}

/** Both forms of a mail, each ending with the small print. */
export function mailBody(
  { organizer, replyAddress }: Letterhead,
  parts: { heading: string; text: string; content: Html; footnote?: string }
): Pick<Letter, "text" | "html"> {
  const replies = replyAddress && `Replies go to the organizer, ${oneLine(organizer)}.`;
  const smallPrint = [parts.footnote, replies].filter(Boolean).join(" ");
  return {
    text: `${parts.text}\n\n${smallPrint}`.trimEnd(),
    html: html`<div style="font: 16px/1.5 system-ui, sans-serif; max-width: 560px">
      <h1 style="font-size: 20px">${parts.heading}</h1>
      ${parts.content}
      <p style="font-size: 13px">${smallPrint}</p>
    </div>`.markup,
  };
}

function plainLetter(head: Letterhead, heading: string, text: string, footnote?: string): Letter {
  const subject = oneLine(heading);
  const content = html`<p>${withBreaks(text.split(/\r\n?|\n/))}</p>`;
  return {
    subject,
    ...mailBody(head, { heading: subject, text, content, footnote }),
    chat: `${subject}\n\n${text}`,
  };
}

export function messageLetter(
  head: Letterhead,
  message: Record<"subject" | "body", string>
): Letter {
  const title = oneLine(head.title);
  const reason = `You get this mail because you have a ticket for ${title}.`;
  const letter = plainLetter(head, message.subject, message.body, reason);
  return { ...letter, chat: `${title}\n${letter.chat}` };
}

/** Enough to tell a guest's tickets apart. */
export function codeEnding(code: string): string {
  return `code ending in ${code.slice(-4)}`;
}

const WHAT_HAPPENED: Record<Closing, string> = {
  refunded: "was refunded",
  replaced: "was exchanged for one in another name",
  cancelled: "was cancelled by the organizer",
};

/** `money` says where a refund goes. */
export function closingLetter(
  head: Letterhead,
  closing: Closing,
  ticket: Record<"typeName" | "guestName" | "code", string>,
  money: string | null
): Letter {
  const which = oneLine(`${ticket.guestName} · ${ticket.typeName}, ${codeEnding(ticket.code)}`);
  const lines = [which, `This ticket ${WHAT_HAPPENED[closing]}. Its code no longer works.`, money];
  const subject = `Your ticket for ${head.title} was ${closing}`;
  return plainLetter(head, subject, lines.filter(Boolean).join("\n"));
}

export function invitationLetter(
  head: Letterhead,
  { role, address, link }: { role: Role; address: string; link: string }
): Letter {
  const subject = oneLine(`Join the team of ${head.title}`);
  const invited = oneLine(
    `${head.organizer} has invited you to the team of ${head.title}. Your role: ${ROLE_NAMES[role]}.`
  );
  const how = `Open the app and sign in with the Apple or Google account of ${address}. With Apple, choose to share that address.`;
  const text = [invited, how, link].join("\n\n");
  const content = html`<p>${invited}</p>
    <p>${how}</p>
    <p><a href="${link}">${link}</a></p>`;
  return { subject, ...mailBody(head, { heading: subject, text, content }), chat: text };
}
