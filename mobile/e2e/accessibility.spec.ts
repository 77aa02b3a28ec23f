import { audit } from "./support/audit";
import { expectBanner } from "./support/door";
import { buyTickets, createEvent, expect, scanOf, underWay } from "./support/fixtures";
import { answer, choose, field, nextStep } from "./support/organizer";
import { test } from "./support/services";

test("every screen passes axe in light and dark, with named controls of 44 points", async ({
  server,
  owner,
  newPhone,
}) => {
  test.slow();
  const viewport = { width: 360, height: 640 };
  const event = await createEvent(owner, underWay());
  const [twice, fresh] = await buyTickets(server, event, 3);
  await owner.post(`/events/${event.id}/memberships`, { email: "new@example.com", role: "door" });
  for (const deviceId of ["north", "south"]) {
    await owner.post(`/events/${event.id}/scans`, { deviceId, scans: [scanOf(twice, Date.now())] });
  }

  const stranger = await newPhone({ viewport });
  await stranger.page.goto("/");
  await expect(stranger.button("Continue with Apple")).toBeVisible();
  await audit(stranger.page, "Sign-in");

  const phone = await newPhone({ as: owner, viewport });
  const { page } = phone;
  const press = (name: string | RegExp) => phone.button(name).click();
  async function check(screen: string, sign: string) {
    await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
    await audit(page, screen);
  }
  async function visit(screen: string, sign: string) {
    await press(new RegExp(`^${screen}`));
    await check(screen, sign);
    await press("Back");
  }

  await page.goto("/");
  await check("Events", "Club night");
  await visit("Account", "Sign out");
  await page.getByTestId("event-row").click();
  await check("Scan", "Ready to scan");
  for (const [code, signal] of [
    [fresh.code, "green"],
    [twice.code, "yellow"],
    ["0".repeat(32), "red"],
  ] as const) {
    await phone.typeCode(code);
    await expectBanner(phone, signal);
    await audit(page, `Scan, ${signal}`);
  }
  await page.keyboard.type("guest");
  await check("Scan, matches", "Check in");
  await phone.button("Clear search").click();
  await visit("History", "Unknown ticket");
  await visit("Conflicts", "Admitted twice");
  await visit("Doors", "Last contact");

  await phone.tab("Guests").click();
  await check("Guests", "Guest 3");
  await press(/Guest 3/);
  await check("Guest detail", "Not checked in");
  await press("Refund");
  await check("A question", "The money goes back");
  await answer(phone, "Cancel");
  await press("Back");
  await press("Issue ticket");
  await field(page, "Email (optional)").fill("guest4");
  await press("Sell only");
  await check("Issue ticket", "Enter an email address");
  await field(page, "Email (optional)").clear();
  await field(page, "Guest's name").fill("Guest 4");
  await press("Sell only");
  await check("Issued", "Ticket sold");
  await press("Done");

  await phone.tab("Sales").click();
  await check("Sales", "Revenue");
  await phone.tab("Messages").click();
  await check("Messages", "3 recipients");
  await choose(phone, "Sent");
  await check("Sent messages", "No messages yet");
  await phone.tab("Settings").click();
  await check("Settings", "Cancel event");
  await visit("Team", "Invite someone");

  await press(/^Copy/);
  await press(/^Starts:/);
  await check("Event details", "Time");
  await press("Cancel");
  await press(/^Edit event/);
  for (const step of ["Tickets", "Poster", "Review"] as const) {
    await nextStep(phone, step);
    await audit(page, step);
  }
});
