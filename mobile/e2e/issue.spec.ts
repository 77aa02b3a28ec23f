import { readQr } from "../../server/tests/support/read-qr";
import { expectBanner, ticketsOnServer } from "./support/door";
import { addMember, buyTickets, createEvent, expect, underWay } from "./support/fixtures";
import { answer, choose, expectToast, field, loseNextReply, openGuest } from "./support/organizer";
import { test } from "./support/services";

const wave = { priceMinor: 2000, currency: "EUR" };
const ONE_PLACE = { ticketTypes: [{ name: "Entry", capacity: 1, waves: [wave] }] };

test("door staff sell for cash and check in, once despite a double tap and a lost reply", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: await addMember(server, owner, event, "door") });
  const { page } = phone;
  await page.goto(`/events/${event.id}/guests`);
  await phone.button("Issue ticket").click();
  await field(page, "Guest's name").fill("Özge Müller");
  await expect(page.getByRole("radio")).toHaveText([/Entry.*€20\.00/]);
  await field(page, "Cash received (EUR)").fill("15");
  await phone.button("Sell and check in").click();
  await expect(page.getByRole("alert")).toHaveText("That is €5.00 short");
  await field(page, "Cash received (EUR)").fill("50,00");
  await expect(page.getByTestId("change")).toContainText("€30.00");

  await loseNextReply(phone, "POST", "/tickets");
  await phone.button("Sell and check in").dblclick();
  await expect(page.getByText("Sold and checked in")).toBeVisible();
  await expect(page.getByTestId("change-due")).toContainText("€30.00");
  const code = await readQr(await page.getByRole("img", { name: "Ticket QR code" }).screenshot());
  await expect
    .poll(() => ticketsOnServer(owner, event))
    .toMatchObject([{ code, source: "cash", amountPaidMinor: 2000, status: "used" }]);

  await phone.button("Issue another").click();
  await expect(field(page, "Guest's name")).toHaveValue("");
  phone.link.set("hanging");
  await phone.button("Sell only").click();
  await expect(page.getByText("Saved on this phone. Other doors")).toBeVisible();
});

test("Back during a slow invitation never says that it was not issued, and the app finds out", async ({
  owner,
  newPhone,
}) => {
  const ticketTypes = ["Entry", "Balcony"].map((name) => ({ name, capacity: 1, waves: [wave] }));
  const event = await createEvent(owner, { ...underWay(), ticketTypes });
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/guests`);
  await phone.button("Issue ticket").click();
  await choose(phone, "Invitation");
  await field(page, "Guest's name").fill("Ada");
  await field(page, "Phone (optional)").fill("abc");
  await phone.button("Issue invitation").click();
  await expect(page.getByRole("alert")).toContainText("Enter a phone number");
  await field(page, "Phone (optional)").clear();

  // The server's refusal goes with the choice that it was about.
  const error = { code: "conflict", message: "Refused for Entry" };
  await page.route("**/api/tickets", (route) => route.fulfill({ status: 409, json: { error } }), {
    times: 1,
  });
  await phone.button("Issue invitation").click();
  await expect(page.getByRole("alert")).toContainText(error.message);
  await choose(phone, /Balcony/);
  await expect(page.getByRole("alert")).toHaveCount(0);

  let isDeaf = true;
  await page.route("**/api/tickets", async (route) => {
    if (!isDeaf) return route.continue();
    await owner.post("/tickets", route.request().postDataJSON());
    await route.abort();
  });
  await phone.button("Issue invitation").click();
  await expect(page.getByTestId("outcome")).toContainText("No answer yet about the ticket for Ada");
  await phone.button("Stop asking").click();
  await phone.button("Try again").click();
  await phone.button("Back").click();
  await expect(page.getByTestId("guest-row")).toContainText("Ada");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  isDeaf = false;
  await expectToast(phone, "Invitation issued: Ada");
  await expect(page.getByTestId("outcome")).toBeHidden();
  expect(await ticketsOnServer(owner, event)).toHaveLength(1);
});

test("a sale at a price that has moved on is refused, until the seller has seen the new one", async ({
  server,
  owner,
  newPhone,
}) => {
  const waves = [
    { ...wave, quantityLimit: 1 },
    { ...wave, priceMinor: 2500 },
  ];
  const ticketTypes = [{ name: "Entry", capacity: 9, waves }];
  const event = await createEvent(owner, { ...underWay(), ticketTypes });
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/issue`);
  await field(page, "Guest's name").fill("Second in line");
  const buyFirst = () => buyTickets(server, event, 1);
  await page.route("**/api/tickets", (route) => buyFirst().then(() => route.continue()), {
    times: 1,
  });
  await phone.button("Sell only").click();
  await expect(page.getByText("The price is now €25.00")).toBeVisible();
  await expect(phone.button("Sell only")).toBeDisabled();
  await expect(page.getByRole("progressbar", { includeHidden: true })).toHaveCount(0);

  await phone.button("Got it").click();
  await phone.button("Sell only").click();
  await expect(page.getByText("Ticket sold", { exact: true })).toBeVisible();
  const cash = (await ticketsOnServer(owner, event)).filter(({ source }) => source === "cash");
  expect(cash).toMatchObject([{ amountPaidMinor: 2500, status: "valid" }]);
});

test("the owner confirms an invitation past capacity, and it is mailed", async ({
  server,
  services: { mailbox },
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, { ...underWay(), ...ONE_PLACE });
  await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/issue`);
  await expect(page.getByText("Entry is sold out")).toBeVisible();
  await choose(phone, "Invitation");
  await field(page, "Guest's name").fill("Иван Петров");
  await field(page, "Email (optional)").fill(" Ivan@Example.com");
  await phone.button("Issue invitation").click();
  await answer(phone, "Invite anyway");
  await expect(page.getByText("Invitation issued")).toBeVisible();
  await expect(page.getByText("Email sent")).toBeVisible();
  await expect.poll(() => mailbox.to("ivan@example.com")).toHaveLength(1);

  await choose(phone, "Telegram link");
  const link = await readQr(await page.getByRole("img", { name: /Telegram link/ }).screenshot());
  expect(link).toMatch(/^https:\/\/t\.me\/\w+\?start=/);
});

test("a sold-out ticket is exchanged to a friend: the old code is red and the new one green", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, { ...underWay(), ...ONE_PLACE });
  const [old] = await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await openGuest(phone, event, "Guest 1");
  await phone.button("Exchange").click();
  await phone.button("Change").click();
  await field(page, "Ticket to replace").fill("guest1@");
  await phone.button(/^Guest 1/).click();
  await choose(phone, "Someone else");
  await field(page, "Guest's name").fill("A friend");
  await phone.button("Exchange ticket").click();
  const code = await page.getByTestId("ticket-code").innerText();
  await phone.button("Done").click();
  await expect(page.getByTestId("ticket-status")).toHaveText("Replaced");

  await phone.openScanner(event);
  await phone.typeCode(old.code);
  await expectBanner(phone, "red", "Replaced");
  await phone.typeCode(code);
  await expectBanner(phone, "green", "A friend");
});
