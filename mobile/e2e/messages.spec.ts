import { HOUR } from "@event-organizer/core";
import {
  bodyOf,
  buyTickets,
  createEvent,
  expect,
  type Phone,
  scanOf,
  test as withoutServices,
  underWay,
} from "./support/fixtures";
import { answer, choose, field, group, loseNextReply } from "./support/organizer";
import { test } from "./support/services";

async function write({ page }: Phone, subject: string, body = "See you next time.") {
  await field(page, "Subject").fill(subject);
  await field(page, "Message").fill(body);
}

async function send(phone: Phone) {
  await phone.button("Send").click();
  await answer(phone, "Send now");
}

test("acceptance 10: a message to those who didn't come reaches three of five", async ({
  server,
  services: { mailbox },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const tickets = await buyTickets(server, event, 5);
  const scans = tickets.slice(0, 2).map((ticket) => scanOf(ticket, Date.now()));
  const door = { deviceId: "north", deviceName: "North gate" };
  await owner.post(`/events/${event.id}/scans`, { ...door, scans, pending: 4 });
  await owner.post(`/events/${event.id}/scans`, { deviceId: "5c-ea72", scans: [], pending: 1 });
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/messages`);
  await expect(page.getByText("5 recipients")).toBeVisible();

  await write(phone, "We missed you");
  await choose(phone, "Didn't come");
  await expect(page.getByText("3 recipients")).toBeVisible();
  await expect(page.getByText("North gate: 4 pending")).toBeVisible();
  await expect(page.getByText(`Phone EA72 · ${owner.user.displayName}: 1 pending`)).toBeVisible();
  await send(phone);
  await expect(group(page, "We missed you")).toContainText(/Done.*Sent to 3 of 3/);
  expect(mailbox.mails.flatMap((mail) => mail.recipients).sort()).toEqual([
    "guest3@example.com",
    "guest4@example.com",
    "guest5@example.com",
  ]);
});

test("a draft outlasts a restart and a lost reply, and its card tells what became of it", async ({
  server,
  services: { mailbox },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, 2);
  const path = `/events/${event.id}/messages`;
  const phone = await newPhone({ as: owner });
  await phone.page.goto(path);
  const body = "One\nTwo\nThree\nFour\nFive\nSix";
  await write(phone, "Reminder", body);
  await phone.restart(path);
  const { page } = phone;
  await expect(field(page, "Message")).toHaveValue(body);

  mailbox.refuse("*", "550 5.4.5 Daily sending quota exceeded");
  await loseNextReply(phone, "POST", "/events/*/messages");
  await send(phone);
  const card = group(page, "Reminder");
  await expect(card).toContainText(/Waiting.*Sent to 0 of 2/);
  await expect(page.getByText("Email is paused")).toBeVisible();
  await expect(page.getByText("550 5.4.5 Daily sending quota exceeded")).toBeVisible();
  const text = card.getByText("Six");
  expect(await text.evaluate((node) => node.scrollHeight - node.clientHeight)).toBeLessThan(2);

  await phone.button("Stop sending").click();
  await answer(phone, "Stop sending");
  await expect(card).toContainText(/Stopped.*2 not reached/);
  mailbox.accept("*");
  mailbox.refuse("guest2@example.com", "550 5.1.1 No such user", 1);
  await phone.button("Send to the rest").click();
  await expect(card).toContainText(/Done.*1 failed.*Sent to 1 of 2/, { timeout: 30_000 });
  await phone.button("Show who was not reached").click();
  await expect(card).toContainText(/Guest 2 · guest2@example.com.*No such user/);
  await phone.button("Retry the failed ones").click();
  await expect(card).toContainText("Sent to 2 of 2");
  expect(mailbox.mails).toHaveLength(2);

  await choose(phone, "Write");
  await expect(field(page, "Subject")).toHaveValue("");
  await write(phone, "Later");
  await phone.goOffline();
  await expect(page.getByText("Sending needs a connection")).toBeVisible();
  await expect(phone.button("Send")).toBeDisabled();
  await expect(field(page, "Subject")).toHaveValue("Later");
});

test("the offered message follows the event, and typed text is replaced only after asking", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner);
  await buyTickets(server, event, 1);
  const change = (changes: object) => bodyOf(owner.patch(`/events/${event.id}`, changes));
  const postpone = (hours: number) =>
    change({ startsAt: new Date(Date.parse(event.startsAt) + hours * HOUR).toISOString() });
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/messages`);
  const message = field(page, "Message");

  await write(phone, "Mine", "Doors at ten");
  await postpone(0.5);
  await answer(phone, "Keep my text");
  await expect(message).toHaveValue("Doors at ten");
  await postpone(1);
  await answer(phone, "Replace it");
  await expect(message).toHaveValue(/23:00 to .* Your ticket stays valid/);
  await postpone(1.5);
  await expect(message).toHaveValue(/23:30 to/);

  await phone.tab("Settings").click();
  await phone.button(/^Cancel event/).click();
  await answer(phone, "Cancel event");
  await expect(field(page, "Subject")).toHaveValue("Club night is cancelled");
  await expect(message).not.toHaveValue(/stays valid/);
});

test("an owner links their Telegram under Account and hears of a sale", async ({
  services: { telegram },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/sales`);
  await expect(page.getByText(/closed app gets no.*link Telegram under Account/)).toBeVisible();

  await page.goto("/account");
  await page.evaluate(() => (window.open = (link) => void (document.body.dataset.opened = link)));
  await phone.button("Link Telegram").click();
  await phone.button("Open Telegram").click();
  telegram.pressStart(await page.locator("body").getAttribute("data-opened"), 7);
  await expect(group(page, "Sales on Telegram")).toContainText("Linked.");
  const sale = { eventId: event.id, ticketTypeId: event.ticketTypes[0].id, mode: "cash" };
  await bodyOf(
    owner.post("/tickets", { ...sale, guest: { name: "Ada" }, cashReceivedMinor: 2000 })
  );
  await expect.poll(() => telegram.to(7)[1]?.text).toContain("1 ticket sold");
  await phone.button("Unlink Telegram").click();
  await expect(phone.button("Link Telegram")).toBeVisible();
});

withoutServices("a channel that is not set up says so", async ({ owner, newPhone }) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner });
  await phone.page.goto(`/events/${event.id}/messages`);
  await expect(phone.page.getByText("Email is not set up on this server")).toBeVisible();
  await expect(phone.page.getByRole("checkbox", { name: "Telegram" })).toBeDisabled();
  await expect(phone.button("Send")).toBeDisabled();

  const answered = phone.page.waitForResponse("**/me/telegram");
  await phone.page.goto(`/events/${event.id}/issue`);
  await answered;
  await expect(field(phone.page, "Email (optional)")).toBeVisible();
  await expect(field(phone.page, "Telegram (optional)")).toHaveCount(0);
});
