import { type Blame, SendFailure } from "./send-failure";

/** What nodemailer rejects with. */
export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const CLOSING = 421;
/** RFC 3463: a bad address (1.7 and 1.8 are the sender's), a mailbox's state, or a non-ASCII name. */
const ABOUT_THE_MAILBOX = /^(?:1\.(?![78]$)\d+|2\.[0-4]|6\.7)$/;
/** RFC 5321's replies about a mailbox, for relays that give no enhanced status. */
const PLAIN_MAILBOX_CODES = [450, 451, 452, 501, 550, 551, 552, 553];
const ABOUT_THE_SENDER =
  /\b(?:sending|daily|hourly|relay|rate) (?:quota|limit|rate)|exceeded your|QuotaExceeded|too (?:many|much)|throttl|authenticat|relay(?:ing)? (?:access )?(?:denied|not)/i;

function blameFor(command: string | undefined, code: number, response: string): Blame {
  const isAboutAMail = command === "RCPT TO" || command === "DATA";
  const status = /^\d{3}[ -][45]\.(\d+\.\d+)/.exec(response)?.[1];
  if (!isAboutAMail || code === CLOSING || status === "4.5" || ABOUT_THE_SENDER.test(response)) {
    return "channel";
  }
  const isMailbox = status ? ABOUT_THE_MAILBOX.test(status) : PLAIN_MAILBOX_CODES.includes(code);
  if (!isMailbox || command === "DATA") return "either";
  return code >= 500 ? "recipient" : "recipientForNow";
}

export function smtpFailure(error: SmtpError, wasHandedOver: boolean): SendFailure {
  const { code, command, message, response, responseCode } = error;
  if (response && responseCode) {
    const what = code === "EAUTH" ? "refused the login" : "answered";
    const blame = blameFor(command, responseCode, response);
    return new SendFailure(`The mail server ${what}: ${response}`, blame);
  }
  if (wasHandedOver) {
    const reason = "The mail server took a mail and never confirmed it. It may have arrived";
    return new SendFailure(reason, "unconfirmed");
  }
  // nodemailer itself refuses a malformed address.
  if (code === "EENVELOPE" && /recipient/i.test(message)) {
    return new SendFailure(message, "recipient");
  }
  const cause = error.name === "AbortError" ? "it does not answer" : message;
  return new SendFailure(`The mail server cannot be reached: ${cause}`, "channel");
}
