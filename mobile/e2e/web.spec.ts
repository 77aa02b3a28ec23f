import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expectBanner } from "./support/door";
import { buyTickets, createEvent, expect, test, underWay } from "./support/fixtures";

test("over plain HTTP the page says what it needs", async ({ server, page }) => {
  await page.route("**/*", async (route) => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto("http://door.invalid/");
  await expect(page.getByText("Open this page over HTTPS")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("Safari's tabs: a private one is named, and a normal one is offered the Home Screen", async ({
  owner,
  newPhone,
}) => {
  const { page } = await newPhone({ as: owner });
  await page.addInitScript(() => {
    const kind = new URLSearchParams(location.search).get("as");
    Object.assign(navigator, { standalone: kind === "installed" });
    navigator.storage.persist = async () => false;
    if (kind === "private") navigator.storage.getDirectory = () => Promise.reject(new Error());
  });
  const offer = page.getByText("Add this app to your Home Screen");
  await page.goto("/?as=private");
  await expect(page.getByText("A private tab has no storage")).toBeVisible();
  await page.goto("/?as=tab");
  await expect(offer).toBeVisible();
  await page.goto("/?as=installed");
  await expect(page.getByText("No events yet")).toBeVisible();
  await expect(offer).toBeHidden();
});

test("a wake lock that was refused is asked for at the next tap, and let go with the Scanner", async ({
  owner,
  newPhone,
}) => {
  const phone = await newPhone({ as: owner });
  await phone.page.addInitScript(() => {
    const lock = { held: 0, isTouched: false };
    Object.assign(window, { lock });
    addEventListener("pointerdown", () => (lock.isTouched = true));
    navigator.wakeLock.request = async () => {
      if (!lock.isTouched) throw new DOMException("Permission was denied", "NotAllowedError");
      lock.held++;
      return { released: false, release: async () => lock.held-- };
    };
  });
  const held = () => phone.page.evaluate("lock.held");
  await phone.openScanner(await createEvent(owner, underWay()));
  expect(await held()).toBe(0);
  await phone.verdict.dblclick();
  await expect.poll(held).toBe(1);
  await phone.tab("Guests").click();
  await expect.poll(held).toBe(0);
});

const withOwnBuild = test.extend({
  // oxlint-disable-next-line no-empty-pattern
  async serverOptions({}, provide, { outputDir }) {
    const WEB_DIR = join(outputDir, "web");
    await cp(process.env.WEB_DIR!, WEB_DIR, { recursive: true });
    await provide({ env: { WEB_DIR } });
    await rm(WEB_DIR, { recursive: true });
  },
});

withOwnBuild(
  "a new release leaves an open door alone, and takes over at the next start",
  async ({ server, owner, newPhone }) => {
    const event = await createEvent(owner, underWay());
    const [ticket] = await buyTickets(server, event, 1);
    const phone = await newPhone({ as: owner });
    await phone.openScanner(event);
    await phone.installed();

    const edit = async (name: string, from: RegExp, to: string) => {
      const path = join(server.context.settings.webDir, name);
      await writeFile(path, (await readFile(path, "utf8")).replace(from, to));
    };
    await edit("index.html", /<title>/, "<title>Next ");
    await edit("service-worker.js", /(?<=url:"index.html",revision:")/, "next");
    const isWaiting = () =>
      phone.page.evaluate(
        async () => !!(await (await navigator.serviceWorker.ready).update()).waiting
      );
    await expect.poll(isWaiting).toBe(true);
    await phone.goOffline();
    await phone.holdUp(ticket.code);
    await expectBanner(phone, "green");
    await expect(phone.page).toHaveTitle("Event Organizer");

    await phone.page.reload({ waitUntil: "commit" });
    await expect(phone.page).toHaveTitle("Next Event Organizer");
    await expect(phone.page.getByTestId("pending")).toHaveText("1 pending");
  }
);
