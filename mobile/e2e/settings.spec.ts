import {
  addMember,
  bodyOf,
  buyTickets,
  createEvent,
  expect,
  test,
  underWay,
} from "./support/fixtures";
import { answer, eventsOnServer, expectToast, field, group } from "./support/organizer";

test("a draft is published, cancelled and deleted", async ({ owner, newPhone }) => {
  const event = await createEvent(owner, { ...underWay(), status: "draft" });
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/settings`);
  await phone.button("Publish").click();
  await expectToast(phone, "Event published");
  await phone.button("Cancel event").click();
  await answer(phone, "Cancel event");
  await expect(page.getByText("This event is cancelled").filter({ visible: true })).toBeVisible();
  expect(await eventsOnServer(owner)).toMatchObject([{ status: "cancelled" }]);

  await phone.button("Delete event").click();
  await answer(phone, "Delete event");
  await expect(page.getByText("No events yet")).toBeVisible();
  await expectToast(phone, "Event deleted");
});

test("the owner invites, changes a role and removes, but not offline", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const known = await server.signIn("known@example.com");
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await page.goto(`/events/${event.id}/settings`);
  await phone.button(/^Team/).click();
  async function invite(email: string) {
    await field(page, "Email").fill(email);
    await phone.button("Invite").click();
  }

  await invite("nonsense");
  await expect(page.getByRole("alert")).toContainText("Enter an email address");
  await invite("new@example.com");
  await expect(group(page, "new@example.com")).toContainText("Waiting for them to sign in");
  await invite(" Known@Example.com ");
  const member = group(page, known.user.displayName);
  await member.getByRole("radio", { name: "Editor" }).click();
  await expectToast(phone, "Role changed");
  expect(await eventsOnServer(known)).toMatchObject([{ role: "editor" }]);

  await member.getByRole("button", { name: "Remove" }).click();
  await answer(phone, "Remove");
  await expect(member).toBeHidden();
  expect(await eventsOnServer(known)).toEqual([]);

  await phone.goOffline();
  await expect(phone.button("Invite")).toBeDisabled();
  await expect(phone.button("Remove new@example.com")).toBeDisabled();
});

test("an editor sees the team, and can neither change it nor delete the event", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: await addMember(server, owner, event, "editor") });
  await phone.page.goto(`/events/${event.id}/settings`);
  await expect(phone.button("Cancel event")).toBeVisible();
  await expect(phone.button("Delete event")).toBeHidden();
  await phone.button(/^Team/).click();
  await expect(phone.page.getByRole("group")).toHaveText([/Owner/, /\(you\).*Editor/]);
  await expect(phone.button(/^(Invite|Remove)/)).toHaveCount(0);
});

test("the live display starts at the first scan, follows the count and stays stopped", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const tickets = await buyTickets(server, event, 3);
  const phone = await newPhone({ as: owner });
  const strip = phone.page.getByTestId("live-strip");
  await phone.openScanner(event);
  await phone.tab("Guests").click();
  await expect(strip).toBeHidden();
  await phone.tab("Scan").click();
  await phone.typeCode(tickets[0].code);
  await expect(phone.page.getByTestId("arrived")).toHaveText("1/3");
  await phone.tab("Guests").click();
  await expect(strip).toHaveText(/Club night.*1\/3/);
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: tickets[2].id }));
  await expect(strip).toContainText("1/2");

  await phone.tab("Settings").click();
  await phone.button("Stop live display").click();
  await phone.openScanner(event);
  await phone.typeCode(tickets[1].code);
  await expect(phone.page.getByTestId("arrived")).toHaveText("2/2");
  await phone.tab("Settings").click();
  await expect(strip).toBeHidden();
  await phone.button("Start live display").click();
  await expect(strip).toContainText("2/2");
});
