import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export type ReceivedMail = ParsedMail & { recipients: string[] };

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const attempts: string[] = [];
  const refusals = new Map<string, { code: number; times: number }>();
  let gate = Promise.resolve();
  let held: string | undefined;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      attempts.push(address);
      const refusal = refusals.get(address);
      const turn = held === undefined || held === address ? gate : Promise.resolve();
      if (!refusal || refusal.times-- <= 0) return void turn.then(() => done());
      done(Object.assign(new Error("Mailbox unavailable"), { responseCode: refusal.code }));
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        mails.push(Object.assign(mail, { recipients }));
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connections.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.server.address() as AddressInfo;

  return {
    /** The server's settings for this mailbox. */
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Tickets <tickets@example.com>" },
    mails,
    /** Every address that was offered, taken or not. */
    attempts,
    to: (address: string) => mails.filter(({ recipients }) => recipients.includes(address)),
    /** Answers an address with an SMTP error code, the next `times` times. */
    refuse: (address: string, code: number, times = Infinity) =>
      void refusals.set(address, { code, times }),
    accept: (address: string) => void refusals.delete(address),
    /** Keeps mail to one address, or all, waiting until the returned function is called. */
    hold(address?: string) {
      held = address;
      let release = () => {};
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
