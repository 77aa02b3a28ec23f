import { expectBanner } from "./support/door";
import {
  addMember,
  bodyOf,
  buyTickets,
  createEvent,
  expect,
  scanOf,
  underWay,
} from "./support/fixtures";
import { answer, choose, expectToast, loseNextReply, openGuest } from "./support/organizer";
import { test } from "./support/services";

test("acceptance 9: a refunded ticket is paid back, and scans red", async ({
  server,
  services: { payments },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [ticket] = await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  await openGuest(phone, event, "Guest 1");
  await phone.button("Refund").click();
  await answer(phone, "Refund €20.00");
  await expect(phone.page.getByTestId("ticket-status")).toHaveText("Refunded");
  expect(payments.calls).toMatchObject([{ ticketId: ticket.id, amountMinor: 2000 }]);

  await phone.button("Back").click();
  await phone.tab("Scan").click();
  await phone.holdUp(ticket.code);
  await expectBanner(phone, "red", "Refunded");
  await openGuest(phone, event, "Guest 1");
  await expect(phone.page.getByText("Turned away: refunded")).toBeVisible();
});

test("a used ticket asks twice, and an unconfirmed refund settles by itself", async ({
  server,
  services: { payments },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [ticket] = await buyTickets(server, event, 1);
  const scans = [scanOf(ticket, Date.now())];
  await owner.post(`/events/${event.id}/scans`, { deviceId: "north", scans });
  const phone = await newPhone({ as: owner });
  const status = phone.page.getByTestId("ticket-status");

  await openGuest(phone, event, "Guest 1");
  await expect(phone.button("Undo check-in")).toBeVisible();
  payments.answerNext("payThenDrop");
  // The server's next try waits for its clock.
  server.clock.set(Date.now());
  await phone.button("Refund").click();
  await answer(phone, "Refund €20.00");
  await answer(phone, "Refund anyway");
  await expect(phone.page.getByText("Refund pending")).toBeVisible();
  await expect(status).toHaveText("Checked in");

  await phone.goOffline();
  await expect(phone.button("Retry refund")).toBeDisabled();
  server.clock.advance(3000);
  await phone.goOnline();
  await expect(status).toHaveText("Refunded");
  await expect(phone.button("Undo check-in")).toHaveCount(0);
  expect(payments.payments.size).toBe(1);
});

test("a passed-on ticket is refunded to its buyer, despite a lost reply", async ({
  server,
  services: { payments },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const eventId = event.id;
  const ticketTypeId = event.ticketTypes[0].id;
  const tickets = Array(3).fill({ ticketTypeId, amountPaidMinor: 2000, currency: "EUR" });
  const guest = { name: "Sam Buyer", email: "sam@example,test" };
  const orders = [{ id: "1", paymentRef: "pay_1", guest, tickets }];
  const placed = await bodyOf(server.platform.post("/platform/orders", { eventId, orders }));
  const [passedOn, used, returned] = placed.orders[0].tickets;
  const exchange = { mode: "exchange", replacesTicketId: passedOn.id, guest: { name: "A friend" } };
  await bodyOf(owner.post("/tickets", { eventId, ticketTypeId, ...exchange }));
  await owner.post(`/events/${eventId}/scans`, {
    deviceId: "n",
    scans: [scanOf(used, Date.now())],
  });
  await server.platform.post("/platform/refunds", { ticketId: returned.id });
  const phone = await newPhone({ as: owner });
  const { page } = phone;

  await openGuest(phone, event, "A friend");
  payments.answerNext(422);
  await phone.button("Refund").click();
  await expect(page.getByRole("dialog")).toContainText("Refund €20.00 to Sam Buyer?");
  await answer(phone, "Refund €20.00");
  await expect(page.getByTestId("ticket")).toContainText("Refund declined");
  await loseNextReply(phone, "POST", "/tickets/*/refund");
  await phone.button("Refund").click();
  await answer(phone, "Refund €20.00");
  await expectToast(phone, "Refunded €20.00 to Sam Buyer");
  expect(payments.payments.size).toBe(1);

  await phone.button("Back").click();
  await choose(phone, "Refunded");
  const row = page.getByTestId("guest-row").filter({ hasText: "Sam Buyer" });
  await expect(row).toContainText(/Refunded$/);
  await row.click();
  await expect(page.getByText("“sam@example,test”. The ticket was not mailed")).toBeVisible();
});

test("acceptance 11: door staff have Guests and Scan, and no Refund", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, 1);
  const phone = await newPhone({ as: await addMember(server, owner, event, "door") });
  const { page } = phone;
  await page.goto("/");
  await page.getByTestId("event-row").click();
  await expect(page.getByRole("tab")).toHaveText([/Guests/, /Scan/]);
  await phone.tab("Guests").click();
  await page.getByTestId("guest-row").click();
  await expect(phone.button("Check in")).toBeVisible();
  await expect(phone.button(/Refund|Resend|Exchange/)).toHaveCount(0);
  await expect(page.getByText("€")).toHaveCount(0);
});

test("a ticket is resent by email, and by Telegram once it is linked", async ({
  server,
  services: { mailbox, telegram },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [ticket] = await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await openGuest(phone, event, "Guest 1");
  await phone.button("Resend").click();
  await expect(phone.button(/Telegram not linked/)).toBeDisabled();
  const link = await page.getByText("https://t.me/").innerText();
  mailbox.refuse("guest1@example.com", 550, 1);
  await answer(phone, /^By email/);
  await expect(page.getByTestId("ticket")).toContainText(/Email could not be delivered.*550/);
  await phone.button("Resend").click();
  await answer(phone, /^By email/);
  await expect(page.getByText("Email sent")).toBeVisible();
  expect(mailbox.to("guest1@example.com")[0].text).toContain(ticket.code);

  telegram.pressStart(link, 7);
  await expect.poll(() => telegram.to(7)).toHaveLength(1);
  await phone.button("Resend").click();
  await answer(phone, /^By Telegram/);
  await expect.poll(() => telegram.to(7)).toHaveLength(2);
});
