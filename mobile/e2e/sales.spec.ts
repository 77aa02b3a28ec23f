import { readFileSync } from "node:fs";
import { DAY, dateIn, type Event, toInstant } from "@event-organizer/core";
import type { TestServer } from "../../server/tests/support/server";
import { addMember, bodyOf, createEvent, expect, test, underWay } from "./support/fixtures";
import { choose, group } from "./support/organizer";

function buyOnline(
  { platform }: TestServer,
  event: Event,
  amountPaidMinor: number,
  { daysAgo = 0, count = 1 } = {}
) {
  const orders = Array.from({ length: count }, () => ({
    id: crypto.randomUUID(),
    paymentRef: "pay_1",
    orderedAt: toInstant(Date.now() - daysAgo * DAY),
    guest: { name: "Online guest" },
    tickets: [{ ticketTypeId: event.ticketTypes[0].id, amountPaidMinor, currency: "EUR" }],
  }));
  return bodyOf(platform.post("/platform/orders", { eventId: event.id, orders }));
}

test("acceptance 12: an online sale shows a notification with the event and the amount", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner, permissions: ["notifications"], camera: "denied" });
  const { page } = phone;
  // Chromium drops a notification if it is asked for the list while that one is being shown.
  await phone.context.addInitScript(() => {
    if (!isSecureContext) return;
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (...words) {
      await showNotification.apply(this, words);
      document.body.dataset.notified = "yes";
    };
  });
  const listening = page.waitForRequest(/me\/notifications\?.*since=/);
  const registered = page.waitForResponse("**/api/me/devices");
  await page.goto("/");
  await Promise.all([listening, phone.installed()]);
  expect((await registered).status()).toBe(204);

  await buyOnline(server, event, 2450);
  const shown = () =>
    phone.page.evaluate(async () => {
      if (!document.body.dataset.notified) return [];
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map(({ title, body }) => ({ title, body }));
    });
  await expect.poll(shown).toEqual([{ title: "Club night", body: "Ticket sold: €24.50" }]);

  // Sales while the app is closed are one summary on its return.
  await page.goto("about:blank");
  await buyOnline(server, event, 1000, { count: 60 });
  await buyOnline(server, event, 1000, { count: 60 });
  await phone.restart();
  const bodies = async () => (await shown()).map(({ body }) => body).sort();
  await expect.poll(bodies).toEqual(["120 tickets sold: €1,200.00", "Ticket sold: €24.50"]);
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
  await buyOnline(server, event, 1000, { daysAgo: 10 });
  const phone = await newPhone({ as: owner });
  const figure = (name: string) => group(phone.page, new RegExp(`^${name}`));
  await phone.page.goto(`/events/${event.id}/sales`);
  await expect(figure("Conversion: —")).toBeVisible();

  const date = dateIn(Date.now(), event.timezone);
  await server.platform.post("/platform/visits", { eventId: event.id, date, pageVisits: 2500 });
  await buyOnline(server, event, 2000);
  await expect(figure("Revenue: €20.00")).toBeVisible();
  await expect(figure("Conversion: 0.04%")).toBeVisible();

  await phone.installed();
  phone.link.set("hanging");
  await phone.restart(`/events/${event.id}/sales`);
  await expect(figure("Revenue: €20.00")).toBeVisible();
  expect(await phone.page.getByText(/Figures from .*\d\d:\d\d/).count()).toBe(1);

  await phone.goOffline();
  await phone.restart(`/events/${event.id}/sales`);
  await expect(phone.page.getByText(/Figures from .*\d\d:\d\d/)).toBeVisible();
  await expect(figure("Tickets sold: 1,")).toBeVisible();
  await choose(phone, "30 days");
  await expect(figure("Revenue: €30.00")).toBeVisible();
  await expect(phone.page.getByRole("img", { name: /per day/ }).locator("circle")).toHaveCount(2);
});

test("the takings count each seller's cash, name a door that is behind, and are exported", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const door = await addMember(server, owner, event, "door");
  const sale = { eventId: event.id, ticketTypeId: event.ticketTypes[0].id, mode: "cash" };
  const { ticket } = await bodyOf(door.post("/tickets", { ...sale, guest: { name: "=1+1" } }));
  await bodyOf(door.post("/tickets", { ...sale, guest: { name: "Özge Müller" } }));
  await bodyOf(owner.post(`/tickets/${ticket.id}/refund`));
  await buyOnline(server, event, 2450);
  const behind = { deviceId: "cellar", deviceName: "Cellar", scans: [], pending: 3 };
  await bodyOf(door.post(`/events/${event.id}/scans`, behind));
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/sales`);
  await choose(phone, "Takings");
  await expect(group(page, /^Revenue in all: €44.50/)).toBeVisible();
  await expect(page.getByTestId("amount-row")).toHaveText([
    "Online1 ticket€24.50",
    "Cash1 ticket€20.00",
    "Entry2 sold, 0 arrived€44.50",
    `${owner.user.displayName}€20.00 refunded-€20.00`,
    `${door.user.displayName}2 tickets for €40.00€40.00`,
  ]);
  await expect(page.getByText(/Cellar: 3/)).toBeVisible();

  const saving = page.waitForEvent("download");
  await phone.button("Export tickets (CSV)").click();
  const file = await saving;
  expect(file.suggestedFilename()).toMatch(/^Club night [\d-]+ tickets\.csv$/);
  const text = readFileSync(await file.path(), "utf8");
  expect(text).toMatch(/^\uFEFFGuest,/);
  expect(text).toContain("Özge Müller");
  expect(text).toContain(`"'=1+1"`);
});
