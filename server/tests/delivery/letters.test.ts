import { expect, test } from "vitest";
import { euros, openBoxOffice } from "../support/box-office";
import { FEST } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { readQr } from "../support/read-qr";

const guest = { name: "Ada Guest", email: "ada@example.com" };
const friend = { name: "Bo Friend", email: "bo@example.com" };

async function mailsTo({ mailbox }, { email }, count: number) {
  await expect.poll(() => mailbox.to(email)).toHaveLength(count);
  return mailbox.to(email);
}

test("an order's mails are numbered, each with a picture of its own, and replies reach the owner", async () => {
  const office = await openBoxOffice();
  const order = office.order({ guest });
  await office.place([{ ...order, tickets: Array(3).fill(order.tickets[0]) }]);
  const mails = await mailsTo(office, guest, 3);
  expect(mails.map(({ subject }) => subject).sort()).toEqual(
    [1, 2, 3].map((number) => `Your ticket ${number} of 3 for Club night`)
  );
  expect(new Set(mails.map(({ attachments }) => attachments[0].cid)).size).toBe(3);
  for (const { attachments, text } of mails) {
    expect(attachments[0].related).toBe(true);
    expect(text).toContain(await readQr(attachments[0].content));
  }

  await bodyOf(office.send());
  for (const { replyTo, text } of await mailsTo(office, guest, 4)) {
    expect(replyTo.value).toMatchObject([{ address: "owner@example.com" }]);
    expect(text).toContain("Replies go to the organizer");
  }
});

test("an owner's address at Apple's relay, which guests cannot write to, gets no replies", async () => {
  const office = await openBoxOffice();
  await office.server.context.db
    .updateTable("users")
    .set("email", "x1@privaterelay.appleid.com")
    .execute();
  await bodyOf(office.invite({ guest }));
  const [{ replyTo, text }] = await mailsTo(office, guest, 1);
  expect([replyTo, text.includes("Replies")]).toEqual([undefined, false]);
});

test("a ticket's mail gives its own day and what it allows", async () => {
  const starts = "The event starts on Friday 9 July 2027, 14:00";
  const weekend = ["2027-07-10", "2027-07-11"];
  const cases = [
    [{ validDates: ["2027-07-11"] }, "For Sunday 11 July 2027", "once, on Sun 11 Jul.\n"],
    [{ validDates: ["2027-07-09"], admits: "daily" }, starts, "once, on Fri 9 Jul.\n"],
    [{ validDates: weekend }, "From Saturday 10 July 2027", "once, on Sat 10 Jul or Sun 11 Jul."],
    [
      { validDates: weekend, admits: "daily" },
      "From Saturday",
      "once a day, on Sat 10 Jul and Sun",
    ],
    [{}, starts, "once, on any one day of the event."],
    [{ admits: "daily", reentry: true }, starts, "once on each day of the event. To come back in"],
  ] as const;
  const ticketTypes = cases.map(([type], n) => ({
    name: `Type ${n}`,
    capacity: 9,
    waves: [euros(0)],
    ...type,
  }));
  const office = await openBoxOffice({ event: { ...FEST, ticketTypes } });
  for (const [index, [, when, allowance]] of cases.entries()) {
    await bodyOf(office.invite({ guest, ticketTypeId: office.event.ticketTypes[index].id }));
    const { text } = (await mailsTo(office, guest, index + 1)).at(-1);
    expect(text).toContain(when);
    expect(text).toContain(`Admits one person, ${allowance}`);
    expect(text.includes("Friday")).toBe(when === starts);
  }
});

test("an exchange and a refund each say what happened, to whom it concerns", async () => {
  const office = await openBoxOffice();
  const [{ tickets }] = await office.place([office.order({ guest })]);
  await mailsTo(office, guest, 1);
  const { ticket: second } = await bodyOf(office.exchange(tickets[0]));
  expect((await mailsTo(office, guest, 2))[1]).toMatchObject({
    subject: "Your new ticket for Club night",
    text: expect.stringContaining(`${tickets[0].code.slice(-4)}, which no longer works`),
  });

  const { ticket: third } = await bodyOf(office.exchange(second, { guest: friend }));
  const passedOn = (await mailsTo(office, guest, 3))[2];
  expect(passedOn.text).toContain("exchanged for one in another name. Its code no longer works");
  expect([passedOn.text.includes(third.code), passedOn.attachments]).toEqual([false, []]);
  await mailsTo(office, friend, 1);

  await bodyOf(office.refund(third));
  const subject = "Your ticket for Club night was refunded";
  expect((await mailsTo(office, guest, 4))[3]).toMatchObject({
    subject,
    text: expect.stringMatching(/20\.00.* is paid back the way it was paid/),
  });
  expect((await mailsTo(office, friend, 2))[1]).toMatchObject({
    subject,
    text: expect.stringContaining("The money goes back to its buyer"),
  });
});

test("a cancelled event sends no ticket: not again, not one that waited, not on Telegram", async () => {
  const office = await openBoxOffice();
  const { mailbox, telegram } = office;
  mailbox.refuse(guest.email, 450, 1);
  const { ticket, telegramLink } = await bodyOf(office.invite({ guest }));
  const deliveries = expect.poll(async () => (await office.ticket(ticket)).deliveries);
  await deliveries.toMatchObject([{ error: expect.stringContaining("450") }]);
  await bodyOf(office.owner.patch(office.path, { status: "cancelled" }));

  expect(await outcomeOf(office.resend(ticket, "email"))).toBe("conflict");
  office.server.clock.advance(60_000);
  telegram.pressStart(telegramLink, 1);
  await deliveries.toMatchObject([{ status: "failed", error: "The event was cancelled first" }]);
  await expect.poll(() => telegram.sent).toMatchObject([{ photo: null }]);
  expect(mailbox.mails).toEqual([]);
});
