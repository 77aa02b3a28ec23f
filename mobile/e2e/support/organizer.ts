import { calendar, type Event } from "@event-organizer/core";
import type { Locator, Page } from "@playwright/test";
import type { Caller } from "../../../server/tests/support/caller";
import { bodyOf, expect, type Phone } from "./fixtures";

export function field(within: Page | Locator, name: string) {
  return within.getByRole("textbox", { name, exact: true });
}

export function group(within: Page | Locator, name: string | RegExp) {
  return within.getByRole("group", { name, exact: true });
}

export function choose({ page }: Phone, name: string | RegExp) {
  return page.getByRole("radio", { name, exact: true }).click();
}

/** Presses a button of the sheet that is open. */
export function answer({ page }: Phone, name: string | RegExp) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

export function expectToast({ page }: Phone, text: string | RegExp) {
  return expect(page.getByTestId("toast")).toContainText(text);
}

export async function nextStep(phone: Phone, ...steps: ("Tickets" | "Poster" | "Review")[]) {
  for (const step of steps) {
    await phone.button("Next").click();
    await expect(phone.page.getByText(`of 4: ${step}`)).toBeVisible();
  }
}

/** Pages through the inline calendar to a date, as a person does. */
export async function pickDate(within: Page | Locator, label: string, date: string, time?: string) {
  await within.getByRole("button", { name: `${label}:` }).click();
  const day = within.getByRole("radio", { name: calendar(date).format("dddd D MMMM YYYY") });
  await expect(within.getByRole("radiogroup", { name: "Day" })).toBeVisible();
  while (!(await day.isVisible())) await within.getByRole("button", { name: "Next month" }).click();
  await day.click();
  if (time) await within.getByLabel(`${label}, time`).fill(time);
  await within.getByRole("button", { name: "Done" }).click();
}

export async function eventsOnServer(caller: Caller): Promise<Event[]> {
  return (await bodyOf(caller.get("/events"))).events;
}

export async function openGuest(phone: Phone, event: Event, name: string) {
  await phone.page.goto(`/events/${event.id}/guests`);
  await phone.page.getByTestId("guest-row").filter({ hasText: name }).click();
  await expect(phone.page.getByTestId("ticket").first()).toBeVisible();
}

/** The server carries out the next such call, and the phone never hears the answer. */
export async function loseNextReply({ page }: Phone, method: string, path: string) {
  let isLost = false;
  await page.route(`**/api${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    const request = route.request();
    await fetch(request.url(), { method, headers: request.headers(), body: request.postData() });
    await route.abort();
  });
}
