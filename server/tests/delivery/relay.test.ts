import { HOUR, MINUTE, SECOND } from "@event-organizer/core";
import { expect, onTestFinished, test } from "vitest";
import { smtpMailer } from "../../src/outside/mail";
import { smtpFailure } from "../../src/outside/smtp-failure";
import { type BoxOffice, openBoxOffice } from "../support/box-office";
import { buyTickets, createEvent } from "../support/builders";
import { bodyOf } from "../support/caller";
import { startMailbox } from "../support/mailbox";

const guest = { name: "Ada Guest", email: "ada@example.com" };

const pauses = async ({ owner, path }: BoxOffice) =>
  (await bodyOf(owner.get(`${path}/messages`))).paused;

const expectDelivery = (office, ticket, delivery) =>
  expect.poll(async () => (await office.ticket(ticket)).deliveries).toMatchObject([delivery]);

/** Moves the clock once the last try is recorded, and has the worker look. */
async function waitOut({ server }: BoxOffice, ms: number) {
  const { db, wakeups } = server.context;
  const claimed = db.selectFrom("deliveries").select("id").where("claim", "is not", null);
  await expect.poll(() => claimed.execute()).toEqual([]);
  server.clock.advance(ms);
  wakeups.wake("outbox");
}

async function impatientOffice() {
  const office = await openBoxOffice();
  const { SMTP_URL, MAIL_FROM } = office.mailbox.env;
  Object.assign(office.server.context.outside.email, smtpMailer(SMTP_URL, MAIL_FROM, 500));
  return office;
}

/** 0.0.0.0 reaches this machine, and the server takes it for a distant host. */
async function officeWithLogin(login: string, { trusted = true, disabledCommands = [] } = {}) {
  const state = { password: "p@ss word", logins: 0 };
  const relay = await startMailbox({
    authOptional: false,
    allowInsecureAuth: true,
    disabledCommands,
    onAuth({ username, password }, _session, done) {
      state.logins++;
      done(password === state.password ? null : new Error("Bad password"), { user: username });
    },
  });
  onTestFinished(relay.close);
  const options = trusted ? "?tls.rejectUnauthorized=false" : "";
  const SMTP_URL = `smtp://${login}@0.0.0.0:${relay.port}${options}`;
  return { ...(await openBoxOffice({ file: true, env: { SMTP_URL } })), relay, state };
}

test("a distant relay gets STARTTLS and the login", async () => {
  const office = await officeWithLogin("tickets:p%40ss%20word");
  await expectDelivery(office, (await bodyOf(office.sell({ guest }))).ticket, { status: "sent" });
  expect(office.relay.mails).toMatchObject([{ isEncrypted: true }]);
});

test.each([{ trusted: false }, { disabledCommands: ["STARTTLS"] }])(
  "a distant relay gets no password and no mail with %o",
  async (flaw) => {
    const office = await officeWithLogin("tickets:p%40ss%20word", flaw);
    await bodyOf(office.sell({ guest }));
    await expect.poll(() => pauses(office)).toHaveLength(1);
    expect([office.state.logins, office.relay.mails]).toEqual([0, []]);
  }
);

test("a wrong password pauses mail, costs a login per try, and a restart tries at once", async () => {
  const office = await officeWithLogin("tickets:stale");
  const { server, event, state } = office;
  await buyTickets(server, event, 20);
  await bodyOf(office.send());
  const reason = "The mail server refused the login: 535 Bad password";
  await expect.poll(() => pauses(office)).toEqual([{ channel: "email", reason }]);
  for (let tries = 2; tries <= 12; tries++) {
    await waitOut(office, 5 * MINUTE);
    await expect.poll(() => state.logins).toBe(tries);
  }
  const { ticket } = await bodyOf(office.sell({ guest }));
  await expectDelivery(office, ticket, { status: "queued", error: reason });
  await office.resend(ticket, "email");
  expect(await office.messages()).toMatchObject([{ status: "sending", failedCount: 0 }]);
  expect(state.logins).toBe(12);

  await server.restart(() => (state.password = "stale"));
  expect(await office.finished()).toMatchObject({ sentCount: 20 });
  expect([office.relay.to(guest.email).length, await pauses(office)]).toEqual([1, []]);
});

test.each(["550 5.4.5 Daily user sending limit exceeded", "554 5.7.1 <ada@example.com>: Denied"])(
  "%s pauses mail, names no guest, and fails no ticket",
  async (reply) => {
    const office = await openBoxOffice();
    office.mailbox.refuse("*", reply);
    const { ticket } = await bodyOf(office.sell({ guest }));
    for (let tries = 1; tries <= 5; tries++) {
      await expect.poll(() => office.mailbox.attempts).toHaveLength(tries);
      if (tries < 5) await waitOut(office, 5 * MINUTE);
    }
    const [{ reason }] = await pauses(office);
    expect(reason).toContain(reply.slice(0, 9));
    expect(reason).not.toContain(guest.email);
    office.mailbox.accept("*");
    await waitOut(office, 5 * MINUTE);
    await expectDelivery(office, ticket, { status: "sent", error: null });
  }
);

test("an address that is refused by policy while others get through fails alone", async () => {
  const office = await openBoxOffice();
  office.mailbox.refuse(guest.email, "554 5.7.1 Suppressed");
  const { ticket } = await bodyOf(office.sell({ guest }));
  for (const tries of [1, 2]) {
    await expect.poll(() => office.mailbox.attempts).toHaveLength(tries);
    await waitOut(office, SECOND);
  }
  await bodyOf(office.sell({ guest: { name: "Next", email: "next@example.com" } }));
  await expect.poll(() => office.mailbox.attempts).toHaveLength(4);

  await waitOut(office, SECOND);
  await bodyOf(office.sell({ guest: { name: "Last", email: "last@example.com" } }));
  await expect
    .poll(async () => {
      await waitOut(office, SECOND);
      return (await office.ticket(ticket)).deliveries;
    })
    .toMatchObject([{ status: "failed", error: expect.stringContaining("554") }]);
  expect(office.mailbox.mails).toHaveLength(2);
});

test.each([
  ["RCPT TO", "550 5.1.1 No such user", "recipient"],
  ["RCPT TO", "550 Unknown user", "recipient"],
  ["RCPT TO", "552 5.2.2 Mailbox over quota", "recipient"],
  ["RCPT TO", "452-4.2.2 The account is over quota", "recipientForNow"],
  ["RCPT TO", "553 5.1.8 Sender address rejected", "either"],
  ["RCPT TO", "451 4.3.0 Temporary lookup failure", "either"],
  ["RCPT TO", "550 Relaying denied", "channel"],
  [
    "RCPT TO",
    "554 5.7.1 <a@b.c>: Recipient address rejected: You have exceeded your quota",
    "channel",
  ],
  ["RCPT TO", "450 4.2.1 Peak SMTP relay limit exceeded for customer", "channel"],
  ["RCPT TO", "421 4.7.0 Try again later", "channel"],
  ["MAIL FROM", "550 5.1.0 Sender unknown", "channel"],
  ["DATA", "554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException", "channel"],
  ["DATA", "554 5.7.1 Rejected as spam", "either"],
])("%s answered with %s is held against: %s", (command, response, blame) => {
  const error = Object.assign(new Error(), { command, response, responseCode: parseInt(response) });
  expect(smtpFailure(error, false).blame).toBe(blame);
});

test("a relay that confirms late shows as the reason, and gets one copy", async () => {
  const office = await impatientOffice();
  const confirm = office.mailbox.holdConfirmations();
  const { ticket } = await bodyOf(office.sell({ guest }));
  const error = "The mail server is not confirming mail";
  // On a busy machine the first try may run out of patience before it has handed the mail over.
  await expect
    .poll(async () => {
      office.server.clock.advance(MINUTE);
      return (await office.ticket(ticket)).deliveries;
    })
    .toEqual([{ channel: "email", status: "queued", error }]);
  confirm();
  await expectDelivery(office, ticket, { status: "sent" });
  expect([office.mailbox.mails.length, await pauses(office)]).toEqual([1, []]);
});

test("a relay that hangs shows as the reason, and the message can be stopped and retried", async () => {
  const office = await impatientOffice();
  const { owner, path, mailbox } = office;
  await buyTickets(office.server, office.event, 3);
  const release = mailbox.hold();
  const { id } = await bodyOf(office.send());
  const reason = "The mail server cannot be reached: it does not answer";
  await expect.poll(() => pauses(office)).toEqual([{ channel: "email", reason }]);
  expect(await bodyOf(owner.post(`${path}/messages/${id}/stop`))).toMatchObject({
    status: "done",
    failedCount: 3,
    stoppedAt: expect.any(String),
  });
  release();
  await waitOut(office, MINUTE);
  await expect.poll(() => pauses(office)).toEqual([]);
  expect(mailbox.mails).toEqual([]);

  const { SMTP_URL, MAIL_FROM } = mailbox.env;
  Object.assign(office.server.context.outside.email, smtpMailer(SMTP_URL, MAIL_FROM));
  await bodyOf(owner.post(`${path}/messages/${id}/retry`));
  expect(await office.finished()).toMatchObject({ sentCount: 3, failedCount: 0, stoppedAt: null });
});

test("a mail that is never confirmed goes once more, as the same mail, and may have arrived", async () => {
  const office = await openBoxOffice();
  const { mailbox } = office;
  mailbox.holdConfirmations();
  const { ticket } = await bodyOf(office.sell({ guest }));
  for (const copies of [1, 2]) {
    await expect.poll(() => mailbox.mails).toHaveLength(copies);
    mailbox.hangUp();
    await waitOut(office, MINUTE);
  }
  const error = expect.stringContaining("may have arrived");
  await expectDelivery(office, ticket, { status: "failed", error });
  expect(mailbox.mails.map(({ messageId }) => messageId)).toEqual(
    Array(2).fill(mailbox.mails[0].messageId)
  );
});

test("a stop ends the wait for a confirmation", async () => {
  const office = await openBoxOffice();
  await buyTickets(office.server, office.event, 2);
  office.mailbox.holdConfirmations();
  const { id } = await bodyOf(office.send());
  await expect.poll(() => office.mailbox.mails).toHaveLength(1);
  await bodyOf(office.owner.post(`${office.path}/messages/${id}/stop`));
  await office.finished();
  const { unreached } = await bodyOf(office.owner.get(`${office.path}/messages/${id}/unreached`));
  expect(unreached.map(({ reason }) => reason).sort()).toEqual([
    expect.stringContaining("may have arrived"),
    "The sending was stopped",
  ]);
});

test("what was queued, put off or paused while the clock was an hour ahead still goes", async () => {
  const office = await openBoxOffice();
  const { server, mailbox } = office;
  await buyTickets(server, office.event, 5);
  server.clock.advance(HOUR);
  mailbox.refuse(guest.email, 450, 1);
  const { ticket } = await bodyOf(office.sell({ guest }));
  await expectDelivery(office, ticket, { error: expect.stringContaining("450") });
  mailbox.refuse("*", "451 4.7.0 Rate limit reached", 1);
  await bodyOf(office.send());
  await expect.poll(() => pauses(office)).toHaveLength(1);
  await waitOut(office, -HOUR);
  mailbox.accept("*");
  expect(await office.finished()).toMatchObject({ sentCount: 6 });
  await expectDelivery(office, ticket, { status: "sent" });
});

test("events take turns", async () => {
  const { server, owner, event, mailbox, send, finished } = await openBoxOffice();
  const other = await createEvent(owner);
  await buyTickets(server, event, 30);
  await buyTickets(server, other, [guest]);
  const release = mailbox.hold();
  await bodyOf(send());
  server.clock.advance(SECOND);
  const message = { subject: "Hello", body: "Hello", channels: ["email"], audience: "all" };
  await bodyOf(owner.post(`/events/${other.id}/messages`, message));
  release();
  await finished();
  expect(mailbox.attempts.slice(0, 2)).toContain(guest.email);
});
