import { expectArrived, expectBanner, expectPending, nameDoor } from "./support/door";
import {
  addMember,
  buyTickets,
  CLUB,
  createEvent,
  expect,
  type Phone,
  test,
} from "./support/fixtures";

const [ENTRY] = CLUB.ticketTypes;
/** Berlin's clocks go back at 03:00 on the Sunday. */
const AUTUMN_FESTIVAL = {
  startsAt: "2027-10-29T14:00:00+02:00",
  endsAt: "2027-10-31T23:00:00+01:00",
  ticketTypes: [
    { ...ENTRY, name: "Weekend", admits: "daily" as const, reentry: true },
    { ...ENTRY, name: "Sunday", validDates: ["2027-10-31"] },
  ],
};

test("a pass goes through three days offline, and two doors on one day are one conflict", async ({
  server,
  newPhone,
}) => {
  const friday = "2027-10-29T20:14:00+02:00";
  server.clock.set(friday);
  const owner = await server.signIn("owner@example.com");
  const event = await createEvent(owner, AUTUMN_FESTIVAL);
  const [pass, sunday] = await buyTickets(server, event, [
    { name: "Özge Müller" },
    { name: "Sunday guest", ticketTypeId: event.ticketTypes[1].id },
  ]);
  const north = await newPhone({ as: owner, time: friday });
  const south = await newPhone({ as: await addMember(server, owner, event, "door"), time: friday });
  for (const phone of [north, south]) {
    await phone.openScanner(event);
    await phone.goOffline();
  }
  await nameDoor(north, "North gate");
  const { page } = north;
  const turn = (name: string) => page.getByRole("radio", { name, exact: true }).click();
  async function scanAt(time: string, phone: Phone = north) {
    await phone.context.clock.setSystemTime(`2027-10-${time}`);
    await phone.typeCode(pass.code);
  }

  await north.typeCode(pass.code);
  await expectBanner(north, "green", "Weekend");
  await expect(page.getByTestId("inside")).toHaveText("1 inside");
  await scanAt("30T01:30:00+02:00");
  await expectBanner(north, "yellow", /Came in today at 20:1\d, North gate/);

  await turn("Out");
  await expect(page.getByTestId("gate")).toContainText("Scanning guests OUT");
  await north.typeCode(pass.code);
  await expectBanner(north, "out", "Out", "Can come back in");
  await expect(page.getByTestId("inside")).toHaveText("0 inside");
  await turn("In");
  await scanAt("30T05:55:00+02:00");
  await expectBanner(north, "green", "Welcome back");

  await test.step("at 06:00 Saturday's count starts, and the pass can be checked in", async () => {
    await north.context.clock.setSystemTime("2027-10-30T06:05:00+02:00");
    await expectArrived(north, "0/1");
    await north.tab("Guests").click();
    await page.getByTestId("guest-row").first().click();
    await expect(page.getByTestId("ticket-status")).toHaveText("Not checked in today");
    await north.button("Check in").click();
    await expect(page.getByTestId("passage-day")).toHaveText(["Fri 29 Oct", "Sat 30 Oct"]);
    await north.button("Back").click();
    await north.tab("Scan").click();
    await expectArrived(north, "1/1");
  });

  await scanAt("31T05:55:00+01:00");
  await expectBanner(north, "yellow", /Came in today at 06:0\d/);
  await scanAt("31T06:05:00+01:00");
  await expectBanner(north, "green", "Last here Sat 30 Oct");
  await expectArrived(north, "1/2");

  await test.step("an entrance turns other types away, and leaves them valid", async () => {
    await south.button("Doors").click();
    await south.page.getByRole("checkbox", { name: "Weekend" }).click();
    await south.button("Back").click();
    await expect(south.page.getByTestId("gate")).toContainText("Only Weekend at this door");
    await scanAt("31T12:05:00+01:00", south);
    await expectBanner(south, "green");
    await south.typeCode(sunday.code);
    await expectBanner(south, "red", "Wrong entrance", "Sunday ticket");
    await north.context.clock.setSystemTime("2027-10-31T12:10:00+01:00");
    await north.typeCode(sunday.code);
    await expectBanner(north, "green", "Sunday guest");
  });

  server.clock.set("2027-10-31T12:30:00+01:00");
  for (const phone of [north, south]) await phone.goOnline();
  for (const phone of [north, south]) {
    await expectPending(phone, 0);
    await expectArrived(phone, "2/2");
    await phone.button("Conflicts, 1 new").click();
    const conflict = phone.page.getByTestId("conflict");
    await expect(conflict).toContainText(/Weekend · Sun 31 Oct.*Admitted twice/);
    await expect(conflict.getByTestId("admission")).toHaveText([/06:0\d/, /12:0\d.*again/]);
  }
});
