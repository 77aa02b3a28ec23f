import { domainToASCII } from "node:url";
import { MINUTE, SECOND } from "@event-organizer/core";
import { createTransport } from "nodemailer";
import type { Watch } from "./send-failure";
import { type SmtpError, smtpFailure } from "./smtp-failure";

export const MAIL_CONNECTIONS = 5;

interface Address {
  name: string;
  address: string;
}

export interface Mail {
  /** The same for every try, so that a mail app can drop a second copy. */
  id: string;
  to: Address;
  replyTo?: Address;
  subject: string;
  text: string;
  html: string;
  /** A PNG that the HTML shows as `cid:${qrContentId(id)}`. */
  qr?: Buffer;
}

export interface Mailer {
  /** Rejects with a `SendFailure`. */
  send(mail: Mail, watch: Watch): Promise<void>;
  close(): void;
}

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/i;

/** Some mail apps keep pictures by this id, and would show one ticket's code in another's mail. */
export function qrContentId(mailId: string): string {
  return `qr-${mailId}@ticket`;
}

function connect(url: string) {
  const isLocal = LOOPBACK.test(new URL(url).hostname);
  return createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    // Only a mail of which nothing was sent, on a connection that the relay had dropped meanwhile.
    maxRequeues: 1,
    requireTLS: !isLocal,
    // A relay on the same machine usually offers a self-signed certificate.
    ignoreTLS: isLocal,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 5 * MINUTE,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}

/**
 * A relay that is silent for `patienceMs` before it has the mail is given up on, which is safe.
 * Once it has the mail, hanging up and trying again would deliver a second copy, so the watcher is
 * told and the wait goes on until the socket's own time-out.
 */
export function smtpMailer(url: string, from: string, patienceMs = 30 * SECOND): Mailer {
  const transport = connect(url);
  const domain = domainToASCII(/@([^@>\s]+)[^@]*$/.exec(from)?.[1] ?? "");
  const handedOver = new WeakSet<AbortSignal>();
  // nodemailer reads a mail's stream only after the relay has said that it wants the content.
  transport.use("stream", ({ data: { signal }, message }, done) => {
    message.processFunc((content) => content.once("end", () => signal && handedOver.add(signal)));
    done();
  });

  return {
    async send({ id, qr, ...mail }, watch) {
      const givingUp = new AbortController();
      const signal = AbortSignal.any([watch.signal, givingUp.signal]);
      const patience = setTimeout(() => {
        if (handedOver.has(signal)) watch.onOverdue("The mail server is not confirming mail");
        else givingUp.abort();
      }, patienceMs);
      const attachments = qr ? [{ filename: "ticket.png", content: qr, cid: qrContentId(id) }] : [];
      try {
        const messageId = `<${id}@${domain}>`;
        await transport.sendMail({ ...mail, from, messageId, attachments, signal });
      } catch (error) {
        throw smtpFailure(error as SmtpError, handedOver.has(signal));
      } finally {
        clearTimeout(patience);
      }
    },
    close: () => transport.close(),
  };
}
