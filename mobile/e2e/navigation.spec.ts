import { addMember, buyTickets, createEvent, expect, test, underWay } from "./support/fixtures";
import { choose } from "./support/organizer";

test("a double tap on a guest's row checks no one in", async ({ server, owner, newPhone }) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, 6);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/guests`);
  const row = page.getByTestId("guest-row").first();
  await expect(row).toBeVisible();
  // With time standing still, the second tap follows the first at once on any machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await row.dispatchEvent("click");
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await phone.button("Check in").isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
  await phone.button("Check in").click({ force: true });
  await page.clock.resume();
  await phone.button("Back").click();
  await phone.tab("Scan").click();
  await phone.button("History").click();
  await expect(page.getByText("No scans yet")).toBeVisible();
});

test("after a reload, Back leads to the tab that the screen belongs to", async ({
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner });
  for (const [screen, tab] of [
    ["history", "Scan"],
    ["issue", "Guests"],
    ["team", "Settings"],
  ]) {
    await phone.page.goto(`/events/${event.id}/${screen}`);
    await phone.button("Back").click();
    await expect(phone.tab(tab)).toHaveAttribute("aria-selected", "true");
  }
  await phone.button("Back").click();
  await expect(phone.page.getByTestId("event-row")).toBeVisible();
});

test("an open screen follows a change of role", async ({ server, owner, newPhone }) => {
  const event = await createEvent(owner, underWay());
  const member = await addMember(server, owner, event, "editor");
  const makeRole = (role: string) =>
    owner.patch(`/events/${event.id}/memberships/${member.membershipId}`, { role });
  const phone = await newPhone({ as: member });
  const { page } = phone;
  await page.goto(`/events/${event.id}/issue`);
  await choose(phone, "Invitation");
  await makeRole("door");
  await expect(phone.button("Sell and check in")).toBeVisible();

  for (const screen of [/^Team/, /^Edit event/]) {
    await makeRole("editor");
    await phone.button("Back").click();
    await phone.tab("Settings").click();
    await phone.button(screen).click();
    await makeRole("door");
    await expect(page.getByText("Not open to your role")).toBeVisible();
  }
});

test("the live strip stays off the Scanner, which has the count already", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [ticket] = await buyTickets(server, event, 2);
  const phone = await newPhone({ as: owner });
  const strip = phone.page.getByTestId("live-strip");
  await phone.openScanner(event);
  await phone.typeCode(ticket.code);
  await phone.tab("Guests").click();
  await expect(strip).toContainText("1/2");
  await phone.tab("Scan").click();
  await expect(strip).toBeHidden();
});
