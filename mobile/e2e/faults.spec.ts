import { expectArrived, expectBanner, expectPending, usedOnServer } from "./support/door";
import { buyTickets, createEvent, expect, test, underWay } from "./support/fixtures";

test("half a list gives no red, and its greens outlast a kill in mid-download", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const tickets = await buyTickets(server, event, 6000);
  const phone = await newPhone({ as: owner });
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await phone.page.route("**/tickets?*since=*", (route) => released.then(() => route.continue()));
  const firstPage = phone.page.waitForResponse("**/tickets?*");
  await phone.page.goto(`/events/${event.id}/scan`);
  const sent = await (await firstPage).text();
  const arrived = tickets.filter(({ code }) => sent.includes(code));
  await expect(phone.page.getByTestId("sync-state")).toContainText(/Downloading [1-9].* of 6,000/);

  await phone.typeCode(tickets.find(({ code }) => !sent.includes(code))!.code);
  await expectBanner(phone, "none", "List still loading", "of 6,000");
  await expectPending(phone, 0);

  await phone.page.route("**/scans", (route) => route.abort());
  release();
  for (const { code } of arrived.slice(0, 3)) await phone.typeCode(code);
  await expectBanner(phone, "green", `EntryGuest ${tickets.indexOf(arrived[2]) + 1}`);
  await phone.restart(`/events/${event.id}/scan`);
  await expect(phone.verdict).toContainText("Ready to scan", { timeout: 90_000 });
  await expectArrived(phone, "3/6,000");
  await expect.poll(() => usedOnServer(owner, event)).toBe(3);
});

test("a scan that cannot be saved is never green, and is green once it can", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [ticket] = await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  await phone.openScanner(event);
  await phone.goOffline();

  const database = phone.page.workers().find((worker) => worker.url().includes("/worker-"))!;
  await database.evaluate(() => {
    const handles = FileSystemSyncAccessHandle.prototype;
    const { write } = handles;
    handles.write = () => {
      throw new DOMException("No space available", "QuotaExceededError");
    };
    Object.assign(self, { freeSpace: () => void (handles.write = write) });
  });
  await phone.typeCode(ticket.code);
  await expectBanner(phone, "none", "Scan not saved");
  await expectArrived(phone, "0/1");

  await database.evaluate("freeSpace()");
  await phone.typeCode(ticket.code);
  await expectBanner(phone, "green");
  await phone.restart(`/events/${event.id}/scan`);
  await expectArrived(phone, "1/1");
  await expectPending(phone, 1);
  await phone.goOnline();
  await expect.poll(() => usedOnServer(owner, event)).toBe(1);
  // SQLite's worker also leaves the failed write uncaught, as it tidies up.
  expect(phone.faults.splice(0).filter((fault) => !fault.includes("No space available"))).toEqual(
    []
  );
});
