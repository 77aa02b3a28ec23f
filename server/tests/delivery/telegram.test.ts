import { SECOND } from "@event-organizer/core";
import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { bodyOf, outcomeOf } from "../support/caller";
import { readQr } from "../support/read-qr";
import { BOT_USERNAME, TELEGRAM_ERRORS } from "../support/telegram-api";

/** Chat ids take up to 52 bits. */
const CHAT = 2 ** 52 - 1;

test("pressing Start links the guest and brings the ticket, and the link works once", async () => {
  const office = await openBoxOffice({ file: true });
  const { ticket, guest, telegramLink } = await office.inviteOnTelegram(CHAT);
  expect(telegramLink).toMatch(
    new RegExp(`^https://t\\.me/${BOT_USERNAME}\\?start=[\\w-]{22,64}$`)
  );
  const [{ photo, text }] = office.telegram.sent;
  expect(text).toContain(ticket.code);
  expect(await readQr(photo)).toBe(ticket.code);
  expect(await office.detail(guest.id)).toMatchObject({
    telegramChatId: String(CHAT),
    telegramLink: null,
    tickets: [{ telegramLinked: true }],
  });

  await office.server.restart();
  office.telegram.pressStart(telegramLink, 2);
  await office.inviteOnTelegram(3);
  expect(office.telegram.to(2)).toMatchObject([
    { photo: null, text: expect.stringContaining("works only once") },
  ]);
  const tickets = office.telegram.sent.filter(({ photo }) => photo);
  expect(tickets.map(({ chatId }) => chatId)).toEqual([CHAT, 3]);
});

test("a linked guest gets a resend and an exchange in the chat", async () => {
  const { inviteOnTelegram, resend, exchange, telegram } = await openBoxOffice();
  const { ticket } = await inviteOnTelegram(CHAT);
  expect(await outcomeOf(resend(ticket, "telegram"))).toBe(204);
  await expect.poll(() => telegram.sent).toHaveLength(2);
  const { ticket: newer } = await bodyOf(exchange(ticket));
  await expect.poll(() => telegram.sent[2]?.text).toContain(newer.code);
});

test("the longest texts fit, and markup stays text", async () => {
  const markup = "<b>*x*</b> _y_ [z](a), ";
  const long = (length) => markup.padEnd(length, "w");
  const validDates = Array.from({ length: 19 }, (_, index) => `2027-06-${11 + index}`);
  const type = {
    name: long(120),
    capacity: 1,
    validDates,
    waves: [{ priceMinor: 0, currency: "EUR" }],
  };
  const { inviteOnTelegram, send, finished, telegram } = await openBoxOffice({
    event: {
      title: long(120),
      venue: long(200),
      endsAt: "2027-07-01T00:00:00Z",
      ticketTypes: [type],
    },
  });
  await inviteOnTelegram(CHAT, { name: long(200) });
  const body = `${long(3690)}\nEnd`;
  await bodyOf(send({ subject: long(200), body, channels: ["telegram"] }));
  expect(await finished()).toMatchObject({ sentCount: 1 });
  expect(telegram.sent).toMatchObject([
    { parseMode: null, text: expect.stringContaining(long(200)) },
    { parseMode: null, text: expect.stringContaining(body) },
  ]);
});

test.each([TELEGRAM_ERRORS.tooManyRequests, TELEGRAM_ERRORS.badGateway])(
  "after a $error_code the ticket waits, and then arrives",
  async (error) => {
    const office = await openBoxOffice();
    const { ticket, telegramLink } = await bodyOf(office.invite());
    office.telegram.failNext(CHAT, error);
    office.telegram.pressStart(telegramLink, CHAT);
    const deliveries = expect.poll(async () => (await office.ticket(ticket)).deliveries);
    await deliveries.toEqual([
      { channel: "telegram", status: "queued", error: `Telegram answered: ${error.description}` },
    ]);
    office.server.clock.advance(SECOND);
    await expect.poll(() => office.telegram.to(CHAT)).toHaveLength(1);
  }
);

test("a bot that Telegram refuses stops no sale or mail, and its token is never logged", async () => {
  const token = "654321:revoked";
  const { server, sell, mailbox, telegram } = await openBoxOffice({
    env: { TELEGRAM_BOT_TOKEN: token },
  });
  const sale = await bodyOf(sell({ guest: { name: "Ada Guest", email: "ada@example.com" } }));
  expect(sale.telegramLink).toBeNull();
  await expect.poll(() => mailbox.mails).toHaveLength(1);
  expect(telegram.counts.nameRequests).toBe(1);
  await expect.poll(() => server.logs.join()).toContain("Unauthorized");
  expect(server.logs.join()).not.toContain(token);
});
