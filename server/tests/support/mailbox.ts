import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export type ReceivedMail = ParsedMail & { recipients: string[]; isEncrypted: boolean };

/** An SMTP reply: a bare code, or a whole line such as "550 5.4.5 Quota exceeded". */
type Reply = number | string;

function refusalOf(reply: Reply) {
  const [, code, text] = /^(\d+) ?(.*)/.exec(String(reply))!;
  return Object.assign(new Error(text || "Mailbox unavailable"), { responseCode: Number(code) });
}

/** Lets callers through, except from `close` until the function that it returns is called. */
function gate() {
  let opened = Promise.resolve();
  return {
    pass: () => opened,
    close() {
      let open = () => {};
      opened = new Promise((resolve) => (open = resolve));
      return open;
    },
  };
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(options: SMTPServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  const attempts: string[] = [];
  const refusals = new Map<string, { reply: Reply; times: number }>();
  const [recipientGate, confirmationGate] = [gate(), gate()];
  let held: string | undefined;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      attempts.push(address);
      const refusal = refusals.get(address) ?? refusals.get("*");
      const turn = (held ?? address) === address ? recipientGate.pass() : Promise.resolve();
      if (!refusal || refusal.times-- <= 0) return void turn.then(() => done());
      done(refusalOf(refusal.reply));
    },
    onData(stream, { envelope, secure }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(async (mail) => {
        mails.push(Object.assign(mail, { recipients, isEncrypted: secure }));
        await confirmationGate.pass();
        done();
      }, done);
    },
    ...options,
  });
  // A sender that is killed resets its connections.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.server.address() as AddressInfo;

  return {
    /** The server's settings for this mailbox. */
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Tickets <tickets@example.com>" },
    port,
    mails,
    /** Every address that was offered, taken or not. */
    attempts,
    to: (address: string) => mails.filter(({ recipients }) => recipients.includes(address)),
    /** Refuses an address, or with "*" every one, the next `times` times. */
    refuse: (address: string, reply: Reply, times = Infinity) =>
      void refusals.set(address, { reply, times }),
    accept: (address: string) => void refusals.delete(address),
    /** Keeps mail to one address, or all, waiting until the returned function is called. */
    hold(address?: string) {
      held = address;
      return recipientGate.close();
    },
    /** Takes mail, and confirms it only when the returned function is called. */
    holdConfirmations: confirmationGate.close,
    hangUp: () => server.connections.forEach((connection) => connection.close()),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
