import { DAY, HOUR, MINUTE } from "@event-organizer/core";
import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { buyTickets, createEvent } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { readQr } from "../support/read-qr";

const ADDRESS = "ada@example.com";
const guest = { name: "Ada Guest", email: ADDRESS };

const expectDelivery = (office, ticket, delivery) =>
  expect.poll(async () => (await office.ticket(ticket)).deliveries).toMatchObject([delivery]);

test("the QR code in a ticket's mail scans ok", async () => {
  const office = await openBoxOffice();
  const { ticket, telegramLink } = await bodyOf(office.invite({ guest }));
  await expectDelivery(office, ticket, { channel: "email", status: "sent", error: null });
  const [{ text, html, attachments }] = office.mailbox.to(ADDRESS);
  for (const part of [ticket.code, telegramLink, "Friday 11 June 2027, 22:00"]) {
    expect(text).toContain(part);
    expect(html).toContain(part);
  }
  expect(attachments).toMatchObject([{ contentType: "image/png", related: true }]);
  expect(await office.scan({ code: await readQr(attachments[0].content) })).toBe("ok");
});

test("markup, line breaks and commas stay text in mail and its headers", async () => {
  const hostile = '<b>Ö</b>, "x" <x@example.org>\r\nBcc: y@example.org';
  const flat = hostile.replace("\r\n", " ");
  const { invite, send, mailbox } = await openBoxOffice({
    event: { title: hostile, venue: hostile },
  });
  await bodyOf(invite({ guest: { ...guest, name: hostile } }));
  await bodyOf(send({ subject: hostile, body: `${hostile}\n.\nEnd` }));
  await expect.poll(() => mailbox.mails).toHaveLength(2);

  expect(mailbox.attempts).toEqual([ADDRESS, ADDRESS]);
  expect(mailbox.mails.map(({ subject }) => subject).sort()).toEqual([
    flat,
    `Your ticket for ${flat}`,
  ]);
  for (const mail of mailbox.mails) {
    expect(mail.to).toMatchObject({ value: [{ address: ADDRESS, name: flat }] });
    expect(mail.bcc).toBeUndefined();
    expect(mail.html).not.toMatch(/<b>|<x@/);
    expect(mail.text).toContain("<b>Ö</b>");
  }
  expect(mailbox.mails.find(({ subject }) => subject === flat).text).toContain("\n.\nEnd");
});

test("a ticket's mail outlasts a failing mail server and a restart, and arrives once", async () => {
  const office = await openBoxOffice({ file: true });
  office.mailbox.refuse(ADDRESS, 421);
  const { ticket } = await bodyOf(office.sell({ guest }));
  await expectDelivery(office, ticket, { status: "queued", error: expect.stringContaining("421") });
  await office.server.restart(() => office.mailbox.accept(ADDRESS));
  office.server.clock.advance(MINUTE);
  await expectDelivery(office, ticket, { status: "sent", error: null });
  expect(office.mailbox.mails).toHaveLength(1);
});

test("a mail that a dead process had claimed is sent when the claim runs out", async () => {
  const office = await openBoxOffice();
  office.mailbox.refuse(ADDRESS, 451, 1);
  const { ticket } = await bodyOf(office.sell({ guest }));
  await expectDelivery(office, ticket, { error: expect.stringContaining("451") });
  await office.server.context.db.updateTable("deliveries").set("claim", "dead").execute();
  office.server.clock.advance(MINUTE);
  await expectDelivery(office, ticket, { status: "sent" });
});

test("tries end with the event, with a refusal, or when the ticket is closed", async () => {
  const office = await openBoxOffice();
  const sell = async (email, code) => {
    office.mailbox.refuse(email, code);
    const { ticket } = await bodyOf(office.sell({ guest: { ...guest, email } }));
    await expectDelivery(office, ticket, { error: expect.stringContaining(String(code)) });
    return ticket;
  };
  await expectDelivery(office, await sell("none@example.com", 550), { status: "failed" });
  const full = await sell("full@example.com", 452);
  const refunded = await sell(ADDRESS, 451);
  await bodyOf(office.refund(refunded));
  office.mailbox.accept(ADDRESS);
  office.server.clock.advance(9 * HOUR);
  await expectDelivery(office, full, { status: "failed" });
  await expectDelivery(office, refunded, { status: "failed" });
  expect(office.mailbox.mails.filter(({ subject }) => !/refund/i.test(subject))).toEqual([]);
});

test("a ticket goes out ahead of a message that is under way", async () => {
  const { server, event, mailbox, send, sell, finished } = await openBoxOffice();
  await buyTickets(server, event, 30);
  const release = mailbox.hold();
  await bodyOf(send());
  await bodyOf(sell({ guest }));
  release();
  await finished();
  expect(mailbox.attempts.slice(0, 2)).toContain(ADDRESS);
});

test("a resend mails again, and needs a contact and an open ticket", async () => {
  const office = await openBoxOffice();
  const { resend, mailbox } = office;
  mailbox.refuse(ADDRESS, 451, 1);
  const { ticket } = await bodyOf(office.sell({ guest }));
  await expectDelivery(office, ticket, { error: expect.stringContaining("451") });
  for (const mails of [1, 2]) {
    expect(await outcomeOf(resend(ticket, "email"))).toBe(204);
    await expectDelivery(office, ticket, { status: "sent" });
    expect(mailbox.mails).toHaveLength(mails);
  }
  expect(await outcomeOf(resend(ticket, "telegram"))).toBe("no_contact");
  expect(await outcomeOf(resend((await bodyOf(office.sell())).ticket, "email"))).toBe("no_contact");
  await bodyOf(office.refund(ticket));
  expect(await outcomeOf(resend(ticket, "email"))).toBe("conflict");
});

test("a channel that is not set up says so, and reports nothing as sent", async () => {
  const office = await openBoxOffice({ bare: true });
  const { ticket, telegramLink } = await bodyOf(office.invite({ guest }));
  expect(telegramLink).toBeNull();
  await expectDelivery(office, ticket, {
    status: "failed",
    error: expect.stringContaining("not set up"),
  });
  for (const channel of ["email", "telegram"]) {
    expect(await outcomeOf(office.resend(ticket, channel))).toBe("not_configured");
    expect(await outcomeOf(office.send({ channels: [channel] }))).toBe("not_configured");
  }
  expect(await bodyOf(office.owner.get(`${office.path}/messages`))).toEqual({
    messages: [],
    channels: [],
    paused: [],
  });
});

test("the daily limit spans an owner's events, and spares online buyers and cash sales", async () => {
  const office = await openBoxOffice({ env: { MAIL_DAILY_LIMIT: "2" } });
  const { server, owner, event, invite, resend, send } = office;
  const [online] = await buyTickets(server, event, 5);
  expect(await outcomeOf(send())).toBe(201);
  const other = await createEvent(owner);
  await bodyOf(invite({ guest, eventId: other.id, ticketTypeId: other.ticketTypes[0].id }));
  const { ticket } = await bodyOf(invite({ guest }));

  const refused = await invite({ guest });
  expect([refused.body.error.code, refused.headers.get("retry-after")]).toEqual([
    "rate_limited",
    "10800",
  ]);
  expect(await outcomeOf(resend(ticket, "email"))).toBe("rate_limited");
  expect(await outcomeOf(send())).toBe("rate_limited");
  expect([(await office.read()).sold, (await office.messages()).length]).toEqual([6, 1]);
  expect(await outcomeOf(resend(online, "email"))).toBe(204);
  const { ticket: cash } = await bodyOf(office.sell({ guest }));
  await expectDelivery(office, cash, { status: "failed", error: expect.stringContaining("limit") });

  server.clock.advance(DAY);
  expect(await outcomeOf(send())).toBe(201);
});
