import { DAY, dateIn, type Event, toInstant } from "@event-organizer/core";
import type { TestServer } from "../../server/tests/support/server";
import { bodyOf, createEvent, expect, test, underWay } from "./support/fixtures";
import { choose, group } from "./support/organizer";

function buyOnline({ platform }: TestServer, event: Event, amountPaidMinor: number, daysAgo = 0) {
  const id = crypto.randomUUID();
  const order = {
    id,
    paymentRef: id,
    orderedAt: toInstant(Date.now() - daysAgo * DAY),
    guest: { name: "Online guest" },
    tickets: [{ ticketTypeId: event.ticketTypes[0].id, amountPaidMinor, currency: "EUR" }],
  };
  return bodyOf(platform.post("/platform/orders", { eventId: event.id, orders: [order] }));
}

test("acceptance 12: an online sale shows a notification with the event and the amount", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner, permissions: ["notifications"], camera: "denied" });
  const { page } = phone;
  const listening = page.waitForRequest(/me\/notifications\?.*since=/);
  const registered = page.waitForResponse("**/api/me/devices");
  await page.goto("/");
  await Promise.all([listening, phone.installed()]);
  expect((await registered).status()).toBe(204);

  await buyOnline(server, event, 2450);
  const shown = () =>
    page.evaluate(async () => {
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map(({ title, body }) => ({ title, body }));
    });
  await expect.poll(shown).toEqual([{ title: "Club night", body: "Ticket sold: €24.50" }]);
});

test("permission is asked after the first publish, and a refusal shows in Sales", async ({
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, { ...underWay(), status: "draft" });
  const phone = await newPhone({ as: owner });
  await phone.page.addInitScript(() => {
    let permission = "default";
    Object.defineProperty(Notification, "permission", { get: () => permission });
    Notification.requestPermission = async () => (permission = "denied");
  });
  const banner = phone.page.getByText("Allow them in your browser's settings");
  await phone.page.goto(`/events/${event.id}/sales`);
  await expect(group(phone.page, /^Revenue/)).toBeVisible();
  await expect(banner).toBeHidden();
  await phone.tab("Settings").click();
  await phone.button("Publish").click();
  await phone.tab("Sales").click();
  await expect(banner).toBeVisible();
});

test("the figures follow sales, and offline they are the stored ones with their time", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  await buyOnline(server, event, 1000, 10);
  const phone = await newPhone({ as: owner });
  const figure = (name: string) => group(phone.page, new RegExp(`^${name}`));
  await phone.page.goto(`/events/${event.id}/sales`);
  await expect(figure("Conversion: —")).toBeVisible();

  const date = dateIn(Date.now(), event.timezone);
  await server.platform.post("/platform/visits", { eventId: event.id, date, pageVisits: 8 });
  await buyOnline(server, event, 2000);
  await expect(figure("Revenue: €20.00")).toBeVisible();
  await expect(figure("Conversion: 12.5%")).toBeVisible();

  await phone.goOffline();
  await phone.restart(`/events/${event.id}/sales`);
  await expect(phone.page.getByText(/Figures from .*\d\d:\d\d/)).toBeVisible();
  await expect(figure("Tickets sold: 1,")).toBeVisible();
  await choose(phone, "30 days");
  await expect(figure("Revenue: €30.00")).toBeVisible();
  await expect(phone.page.getByRole("img", { name: /per day/ }).locator("circle")).toHaveCount(2);
});
