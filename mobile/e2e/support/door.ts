import type { Event, Ticket } from "@event-organizer/core";
import type { Caller } from "../../../server/tests/support/caller";
import { bodyOf, expect, type Phone } from "./fixtures";

const GROUNDS = {
  green: "rgb(34, 197, 94)",
  yellow: "rgb(250, 204, 21)",
  red: "rgb(200, 30, 30)",
  out: "rgb(109, 40, 217)",
  none: "rgb(51, 65, 85)",
  unlit: "rgb(11, 13, 16)",
};

/** The banner has that colour and says all of that. */
export async function expectBanner(
  phone: Phone,
  signal: keyof typeof GROUNDS,
  ...words: (string | RegExp)[]
) {
  const banner = words.reduce((found, hasText) => found.filter({ hasText }), phone.verdict);
  await expect(banner).toHaveCSS("background-color", GROUNDS[signal]);
}

export function expectArrived(phone: Phone, figure: string) {
  return expect(phone.page.getByTestId("arrived")).toHaveText(figure);
}

export function expectPending(phone: Phone, count: number) {
  return expect(phone.page.getByTestId("pending")).toHaveText(
    count > 0 ? [`${count} pending`] : []
  );
}

export async function ticketsOnServer(caller: Caller, event: Event): Promise<Ticket[]> {
  return (await bodyOf(caller.get(`/events/${event.id}/tickets`))).tickets;
}

export async function usedOnServer(caller: Caller, event: Event): Promise<number> {
  return (await ticketsOnServer(caller, event)).filter(({ status }) => status === "used").length;
}

export async function nameDoor(phone: Phone, name: string) {
  await phone.button("Doors").click();
  await expect(phone.page.getByText(/see this phone as Phone [0-9A-F]{4}\./)).toBeVisible();
  await phone.page.getByLabel("This phone's name").fill(name);
  await phone.button("Save name").click();
  await expect(phone.page.getByTestId("door-row").first()).toContainText(name);
  await phone.button("Back").click();
}
