import { SECOND } from "@event-organizer/core";
import { createTransport } from "nodemailer";
import { SendFailure } from "./send-failure";

export const QR_CONTENT_ID = "ticket-qr";

export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  /** A PNG that the HTML shows as `cid:${QR_CONTENT_ID}`. */
  qr?: Buffer;
}

export interface Mailer {
  /** Rejects with a `SendFailure`. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/i;

function toFailure(error: Error & { code?: string; responseCode?: number }): SendFailure {
  const { code, responseCode, message } = error;
  // A 5xx to a login or to STARTTLS is about the server's settings, which can be put right.
  const isAboutThisMail = code === "EENVELOPE" || code === "EMESSAGE";
  const isMailFrom = "command" in error && error.command === "MAIL FROM";
  return new SendFailure(message, isAboutThisMail && !isMailFrom && (responseCode ?? 500) >= 500);
}

export function smtpMailer(url: string, from: string): Mailer {
  const isLocal = LOOPBACK.test(new URL(url).hostname);
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 1,
    // The outbox retries, and counts its tries.
    maxRequeues: 0,
    requireTLS: !isLocal,
    // A relay on the same machine usually offers a self-signed certificate.
    ignoreTLS: isLocal,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ qr, ...mail }) {
      const attachments = qr ? [{ filename: "ticket.png", content: qr, cid: QR_CONTENT_ID }] : [];
      await transport.sendMail({ ...mail, from, attachments }).catch((error: Error) => {
        throw toFailure(error);
      });
    },
    close: () => transport.close(),
  };
}
