import sharp from "sharp";
import { bodyOf, expect, type Phone, test } from "./fixtures";
import { field, nextStep } from "./organizer";
import type { Caller } from "../../../server/tests/support/caller";

export function startingAt(now: string) {
  test.use({ serverOptions: { now } });
  return now;
}

export async function fillRequired(phone: Phone) {
  const { page } = phone;
  await page.goto("/");
  await phone.button("New event").click();
  await field(page, "Title").fill("First title");
  await nextStep(phone, "Tickets");
  await field(page, "Name").fill("Entry");
  await field(page, "Capacity").fill("10");
  await field(page, "Price (EUR)").fill("0");
  await nextStep(phone, "Poster");
}

export async function pickFile(phone: Phone, name: string, mimeType: string, buffer: Buffer) {
  const choosing = phone.page.waitForEvent("filechooser");
  await phone.button(/^Choose (from library|another)$/).click();
  await (await choosing).setFiles({ name, mimeType, buffer });
}

export function picture(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "#d9480f" } });
}

export function expectPosterAspect({ page }: Phone, aspect: number) {
  return expect(async () => {
    const box = await page.getByRole("img", { name: "Poster" }).boundingBox();
    expect(box!.width / box!.height).toBeCloseTo(aspect, 1);
  }).toPass();
}

export async function addPoster(owner: Caller, event: { id: string }) {
  const form = new FormData();
  form.set("event", "{}");
  form.set("poster", new Blob([await picture(800, 400).png().toBuffer()]), "poster.png");
  await owner.patch(`/events/${event.id}`, form);
}

/** Of the first ticket type, as the web platform reads it before a sale. */
export async function priceInShop({ platform }: { platform: Caller }, event: { id: string }) {
  const { ticketTypes } = await bodyOf(platform.get(`/platform/events/${event.id}`));
  return ticketTypes[0].currentWave?.priceMinor;
}
