import { MINUTE } from "@event-organizer/core";
import { doorOf } from "../../server/tests/support/door";
import { expectArrived, expectBanner, expectPending, nameDoor } from "./support/door";
import {
  addMember,
  buyTickets,
  createEvent,
  expect,
  scanOf,
  signInWith,
  test,
  underWay,
} from "./support/fixtures";

test("the Scanner claims no more than it knows", async ({ server, owner, newPhone }) => {
  const event = await createEvent(owner, underWay());
  const [ticket] = await buyTickets(server, event, 1);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  const state = page.getByTestId("sync-state");
  await phone.openScanner(event);
  await expect(state).toHaveText("Up to date");
  await phone.holdUp("a flyer");
  await expectBanner(phone, "red", "not a ticket for this event");

  // The feed hangs without a sign, while uploads get through.
  let release;
  const hung = new Promise((resolve) => (release = resolve));
  await page.route("**/tickets?*", (route) => hung.then(() => route.continue()).catch(() => {}));
  await phone.holdUp("another flyer");
  await expectBanner(phone, "red", /Not on the list from \d\d:\d\d/);
  const [sold] = await buyTickets(server, event, [{ name: "Late buyer" }]);
  await phone.holdUp(sold.code);
  await expectPending(phone, 0);
  await expect(state).toContainText("list from");
  await expectBanner(phone, "red", "Not on the list from");
  release();
  await expectBanner(phone, "none", "Ticket just in");
  await expect(state).toHaveText("Up to date");

  await owner.patch(`/events/${event.id}`, { status: "cancelled" });
  await expect(page.getByText("This event is cancelled")).toBeVisible();
  await phone.holdUp(ticket.code);
  await expectBanner(phone, "red", "Event cancelled", "Guest 1");
  await phone.holdUp(null);
  await phone.verdict.getByRole("button").click();
  await expect(page.getByText("Its tickets no longer admit.")).toBeVisible();
  await phone.button("Back").click();
  await expectArrived(phone, "0/2");

  await page.route("**/tickets?*", (route) =>
    route.continue({ url: route.request().url().replace("format=2", "format=1") })
  );
  await owner.patch(`/events/${event.id}`, { title: "Renamed" });
  await expect(state).toHaveText(/Update the app, list from/);
});

test("Doors tells a silent door from a level one, and either admission can be undone", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const [twice, single] = await buyTickets(server, event, 2);
  const [editor, staff] = [
    await addMember(server, owner, event, "editor"),
    await addMember(server, owner, event, "door", "staff@example.com"),
  ];
  server.clock.set(Date.now() - 5 * MINUTE);
  const scans = [scanOf(twice, Date.now() - 6 * MINUTE)];
  await doorOf(staff, event, "south").send({ deviceName: "South gate", scans, pending: 3 });
  server.clock.set(Date.now());
  await doorOf(owner, event, "side").send({
    deviceName: "Side door",
    scans: [scanOf(twice, Date.now())],
  });
  await doorOf(owner, event, "side").send({ deviceName: "Cloakroom" });

  const phone = await newPhone({ as: editor });
  const { page } = phone;
  await phone.openScanner(event);
  await nameDoor(phone, "North gate");
  await phone.button("Doors").click();
  await expect(page.getByTestId("door-row")).toHaveText([
    /North gate.*0 admitted\sUp to date/,
    /Cloakroom.*1 admitted\sConnected/,
    new RegExp(`South gate${staff.user.displayName} · 1 admitted\\sSilent since.*3 pending`),
  ]);
  await phone.button("Back").click();

  await phone.button("Conflicts, 1 new").click();
  await expect(page.getByTestId("admission")).toHaveText([/South gate/, /Side door/]);
  await expect(phone.button(/^Undo the .* check-in$/)).toHaveCount(2);
  await phone
    .button(/^Undo the .* check-in$/)
    .last()
    .click();
  await expect(page.getByText("No conflicts")).toBeVisible();
  await phone.button("Back").click();

  await phone.goOffline();
  await phone.typeCode(single.code);
  await expectBanner(phone, "green");
  await phone.verdict.getByRole("button").click();
  await phone.button("Undo check-in").click();
  await phone.button("Back").click();
  await expectBanner(phone, "none", "Undone");
  await owner.patch(`/events/${event.id}/memberships/${editor.membershipId}`, { role: "door" });
  await phone.goOnline();
  await expect(page.getByTestId("toast")).toContainText("An undo was refused");
  await expect(page.getByText("1 undo refused")).toBeVisible();
  await expectArrived(phone, "2/2");
  await expect(phone.verdict).toContainText("Valid");
  await phone.button("History").click();
  await expect(page.getByText("Your role does not allow it.")).toBeVisible();
});

test("a stranger does not learn whose scans wait, and a deleted event's can be discarded", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, { ...underWay(), title: "Private party" });
  const phone = await newPhone({ as: await server.signIn("owner@example.com") });
  await phone.openScanner(event);
  await phone.goOffline();
  await phone.typeCode("f".repeat(32));
  await expectPending(phone, 1);
  await phone.restart("/account");
  await phone.button("Sign out").click();
  await phone.button("Sign out anyway").click();
  await phone.goOnline();
  await signInWith(phone, "Google", "stranger@example.com");
  await expect(phone.page.getByText("Another event: 1 scan not sent")).toBeVisible();

  await owner.delete(`/events/${event.id}`);
  await phone.restart();
  await expect(phone.button("Discard")).toBeVisible();
  await phone.button("Discard").click();
  await phone.button("Discard for good").click();
  await expect(phone.page.getByText("not sent")).toHaveCount(0);
});
