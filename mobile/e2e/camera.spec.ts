import { HOUR, MINUTE } from "@event-organizer/core";
import { printOf } from "./support/barcodes";
import { qrPrint, show } from "./support/camera";
import { expectArrived, expectBanner } from "./support/door";
import { bodyOf, buyTickets, createEvent, expect, test, underWay } from "./support/fixtures";

/** Longer than a code must hold its place to count. */
const HELD_MS = 700;

test("only the code that is aimed at counts, and a small phone keeps its camera", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const tickets = await buyTickets(server, event, 5);
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: tickets[4].id }));
  const at = (guest: number, x: number, y = 0) => ({
    ...qrPrint(tickets[guest - 1].code, 100),
    x,
    y,
  });
  const phone = await newPhone({ as: owner, time: Date.now() - HOUR });
  const { page } = phone;
  await phone.openScanner(event);
  await expect(page.getByText(event.title).filter({ visible: true })).toHaveCount(1);

  await test.step("a sheet of three, and a code that the preview crops", async () => {
    await show(page, [at(1, -150), at(2, 0), at(3, 150)]);
    await expectBanner(phone, "green", "Guest 2");
    await page.waitForTimeout(HELD_MS);
    await show(page, [at(4, 0, 400)]);
    await page.waitForTimeout(HELD_MS);
    await expectArrived(phone, "1/4");
  });

  await test.step("a resting camera wakes, and a valid ticket does not hide a refusal", async () => {
    await page.waitForFunction(() => document.querySelector("video")!.paused);
    await show(page, [at(3, -140), at(5, 10)]);
    await expectBanner(phone, "red", "Refunded");
    await page.waitForTimeout(HELD_MS);
    await expectArrived(phone, "1/4");
    await show(page, [at(3, 0), at(5, 150)]);
    await expectBanner(phone, "green", "Guest 3");
  });

  await test.step("a warning leaves room to scan", async () => {
    await expect(page.getByText("Not ready for offline")).toBeHidden();
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(page.getByText("This phone's clock is 1 h slow")).toBeVisible();
    expect((await page.getByTestId("camera").boundingBox())!.height).toBeGreaterThan(130);
    await show(page, [at(1, 0)]);
    await expectBanner(phone, "green", "Guest 1");
  });
});

test("a first visit that loses the signal fetches the decoder and the offline copy again", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [x, y] = await buyTickets(server, event, 2);
  const phone = await newPhone({ as: owner });
  const notReady = phone.page.getByText("Not ready for offline");
  phone.link.lose(/zxing_reader/);
  await phone.page.goto(`/events/${event.id}/scan`);
  await expect(phone.page.getByTestId("sync-state")).toHaveText("Up to date");
  await expect.poll(phone.link.lost).toBeGreaterThan(0);
  await expect(phone.verdict).toContainText("Getting the code reader");
  await expect(notReady).toBeVisible();

  phone.link.lose(/icon-512/);
  await phone.holdUp(x.code);
  await expectBanner(phone, "green", "Guest 1");
  await expect.poll(phone.link.lost).toBeGreaterThan(0);
  await expect(notReady).toBeVisible();

  phone.link.lose(null);
  await expect(notReady).toBeHidden();
  await phone.goOffline();
  await phone.restart(`/events/${event.id}/scan`);
  await phone.holdUp(y.code);
  await expectBanner(phone, "green", "Guest 2");
});

test("a download of the decoder that stalls is begun again", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [x] = await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  await phone.page.clock.install();
  phone.link.stall(/zxing_reader/);
  const begun = phone.page.waitForResponse(/zxing_reader/);
  await phone.page.goto(`/events/${event.id}/scan`);
  await begun;
  await expect(phone.page.getByTestId("sync-state")).toHaveText("Up to date");
  await expect(phone.verdict).toContainText("Getting the code reader");

  phone.link.stall(null);
  await phone.page.clock.fastForward(MINUTE);
  await expect(phone.verdict).toContainText("Ready to scan");
  await phone.holdUp(x.code);
  await expectBanner(phone, "green", "Guest 1");
});

test("a browser with no frames of the camera's own reads other sellers' formats too", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const formats = ["Code128", "Aztec", "PDF417", "DataMatrix", "QRCode"] as const;
  const tickets = await buyTickets(server, event, formats.length);
  await server.context.db.updateTable("events").set({ hasSellerCodes: 1 }).execute();
  const phone = await newPhone({ as: owner });
  await phone.context.addInitScript("delete window.MediaStreamTrackProcessor");
  await phone.openScanner(event);
  for (const [at, format] of formats.entries()) {
    if (format === "QRCode") await phone.page.evaluate("delete window.VideoFrame");
    await show(phone.page, [await printOf(format, tickets[at].code)]);
    await expectBanner(phone, "green", `Guest ${at + 1}`);
  }
});
