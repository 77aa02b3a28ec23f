import { MINUTE } from "@event-organizer/core";
import { ticketsOnServer, usedOnServer } from "./support/door";
import {
  addMember,
  buyTickets,
  createEvent,
  expect,
  scanOf,
  test,
  underWay,
} from "./support/fixtures";

test(
  "acceptance 8: part of a phone number finds its guest, offline too",
  { tag: "@smoke" },
  async ({ server, owner, newPhone }) => {
    const event = await createEvent(owner, underWay());
    const others = Array.from({ length: 18 }, (_, n) => ({
      name: `Guest ${n}`,
      phone: `+49 30 5550${n}`,
    }));
    await buyTickets(server, event, [
      ...others,
      { name: "Ana de la Vega", phone: "+44 7700 900-123", amountPaidMinor: 1250 },
      { name: "Иван Петров", phone: "+44 7700 900-456" },
    ]);
    const phone = await newPhone({ as: owner });
    const rows = phone.page.getByTestId("guest-row");
    const search = phone.page.getByLabel("Search guests");
    await phone.page.goto(`/events/${event.id}/guests`);
    await search.fill("900123");
    await expect(rows).toHaveText([/^€12\.50Ana de la VegaEntry/]);

    await phone.goOffline();
    await search.fill("900 45");
    await expect(rows).toHaveText([/^€20\.00Иван Петров/]);
    await search.fill("%");
    await expect(phone.page.getByText("No guests found")).toBeVisible();
  }
);

test("a check-in by hand and its undo work offline, and both reach the server", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, 2);
  const phone = await newPhone({ as: owner });
  const rows = phone.page.getByTestId("guest-row");
  const status = phone.page.getByTestId("ticket-status");
  await phone.page.goto(`/events/${event.id}/guests`);
  await expect(rows).toHaveCount(2);
  await phone.goOffline();

  await rows.first().click();
  await phone.button("Check in").click();
  await expect(status).toHaveText("Checked in");
  await phone.button("Back").click();
  await phone.page.getByRole("radio", { name: "Checked in", exact: true }).click();
  await expect(rows).toHaveText([/Guest 1/]);

  await rows.click();
  await phone.button("Undo check-in").click();
  await expect(status).toHaveText("Not checked in");
  await expect(phone.page.getByTestId("admission")).toContainText(
    /by hand by Demo Owner.*undone at/
  );

  await phone.goOnline();
  const admissions = async () =>
    (await ticketsOnServer(owner, event)).flatMap((ticket) => ticket.admissions);
  await expect.poll(admissions).toMatchObject([{ manual: true, undoneAt: expect.any(String) }]);
  expect(await usedOnServer(owner, event)).toBe(0);
});

test("Undo is not offered after ten minutes, nor to door staff, who see no amounts", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [early] = await buyTickets(server, event, [
    { name: "Early" },
    { name: "Late", amountPaidMinor: 0 },
  ]);
  await owner.post(`/events/${event.id}/scans`, {
    deviceId: "gate",
    scans: [scanOf(early, Date.now() - 11 * MINUTE)],
  });

  const phone = await newPhone({ as: owner });
  await phone.page.goto(`/events/${event.id}/guests`);
  await phone.page.getByText("Early").click();
  await expect(phone.page.getByTestId("admission")).toBeVisible();
  await expect(phone.button("Undo check-in")).toBeHidden();

  const door = await newPhone({ as: await addMember(server, owner, event, "door") });
  await door.page.goto(`/events/${event.id}/guests`);
  await expect(door.page.getByTestId("guest-row")).toHaveText([/^PaidEarly/, /^FreeLate/]);
  await door.page.getByText("Late").click();
  await door.button("Check in").click();
  await expect(door.page.getByTestId("admission")).toBeVisible();
  await expect(door.button("Undo check-in")).toBeHidden();
});

test("a long list loads page after page as it scrolls, and a search starts at its top", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, [
    ...Array.from({ length: 150 }, (_, n) => ({ name: `Guest ${n}` })),
    { name: "Zoe" },
  ]);
  const phone = await newPhone({ as: owner });
  await phone.page.goto(`/events/${event.id}/guests`);
  await phone.page.getByTestId("guest-row").first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    await expect(phone.page.getByText("Zoe")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await phone.page.getByTestId("guest-row").count()).toBeLessThan(150);

  const search = phone.page.getByLabel("Search guests");
  const first = phone.page.getByTestId("guest-row").first();
  await search.fill("guest");
  await expect(first).toContainText("Guest 0");
  await expect(first).toBeInViewport();
  await search.fill("guest 77");
  await first.filter({ hasText: "Guest 77" }).click();
  await expect(phone.page.getByTestId("ticket-status")).toBeVisible();
  await expect(phone.page.getByText("Guest 77").last()).toBeVisible();
});

test("a search draws about a screenful, also where namesakes make some rows taller", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const initials = "AAAAAAAABC".padEnd(40, "D");
  const guests = Array.from(initials, (last, n) => [{ name: `Ana ${n}` }, { name: `Zoe ${last}` }]);
  await buyTickets(server, event, [{ name: "Aaron" }, ...guests.flat()]);
  const { page } = await newPhone({ as: owner });
  await page.goto(`/events/${event.id}/guests`);
  const rows = page.getByTestId("guest-row");
  await expect(rows.first()).toContainText("Aaron");
  await page.getByLabel("Search guests").fill("ana");
  await expect(rows.first()).toContainText("Ana");
  await rows.nth(11).waitFor({ state: "attached" });
  await page.getByLabel("Search guests").fill("zoe");
  await expect(rows.first()).toContainText("Code …");
  // The list adds rows in batches, 50 ms apart.
  await page.waitForTimeout(500);
  expect(await rows.count()).toBeLessThan(20);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await rows.count()).toBeGreaterThan(20);
  }).toPass({ intervals: [50] });
});

test("a window that is taller than a page of guests gets the next page", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyTickets(server, event, 50);
  const { page } = await newPhone({ as: owner, viewport: { width: 390, height: 3840 } });
  await page.goto(`/events/${event.id}/guests`);
  await expect(page.getByTestId("guest-row")).toHaveCount(50);
});
