import {
  buyTickets,
  createEvent,
  expect,
  type Phone,
  scanOf,
  test as withoutServices,
  underWay,
} from "./support/fixtures";
import { answer, choose, expectToast, field, group, loseNextReply } from "./support/organizer";
import { test } from "./support/services";

async function write({ page }: Phone, subject: string) {
  await field(page, "Subject").fill(subject);
  await field(page, "Message").fill("See you next time.");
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
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/messages`);
  await expect(page.getByText("5 recipients")).toBeVisible();

  await write(phone, "We missed you");
  await choose(phone, "Didn't come");
  await expect(page.getByText("3 recipients")).toBeVisible();
  await expect(page.getByText("North gate: 4 scans pending")).toBeVisible();
  await send(phone);
  await expect(group(page, "We missed you")).toContainText(/Done.*Sent to 3 of 3/);
  expect(mailbox.mails.flatMap((mail) => mail.recipients).sort()).toEqual([
    "guest3@example.com",
    "guest4@example.com",
    "guest5@example.com",
  ]);
});

test("a lost reply and a retry of failures mail no one twice", async ({
  server,
  services: { mailbox },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, 2);
  mailbox.refuse("guest2@example.com", 550, 1);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/messages`);
  await write(phone, "Reminder");
  await loseNextReply(phone, "POST", "/events/*/messages");
  await send(phone);
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await field(page, "Subject").fill("Reminder, edited");
  await send(phone);
  await expectToast(phone, "The edited text was not sent");

  await expect(group(page, "Reminder")).toContainText(/Done.*1 failed.*Sent to 1 of 2/);
  await phone.button("Retry the failed ones").click();
  await expect(group(page, "Reminder")).toContainText("Sent to 2 of 2");
  expect(mailbox.mails).toHaveLength(2);

  await choose(phone, "Write");
  await phone.goOffline();
  await expect(page.getByText("Sending needs a connection")).toBeVisible();
  await expect(phone.button("Send")).toBeDisabled();
  await expect(field(page, "Subject")).toHaveValue("Reminder, edited");
});

withoutServices("a channel that is not set up says so", async ({ owner, newPhone }) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner });
  await phone.page.goto(`/events/${event.id}/messages`);
  await expect(phone.page.getByText("Email is not set up on this server")).toBeVisible();
  await expect(phone.page.getByRole("checkbox", { name: "Telegram" })).toBeDisabled();
  await expect(phone.button("Send")).toBeDisabled();
});
