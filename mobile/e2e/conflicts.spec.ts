import { expectArrived, expectBanner, expectPending, nameDoor, usedOnServer } from "./support/door";
import { addMember, buyTickets, createEvent, expect, test, underWay } from "./support/fixtures";

for (const order of ["earlier", "later"]) {
  test(`two offline doors admit one ticket and agree when the ${order} one reconnects first`, async ({
    server,
    owner,
    newPhone,
  }) => {
    const event = await createEvent(owner, underWay());
    const [ticket] = await buyTickets(server, event, 2);
    const north = await newPhone({ as: owner });
    const south = await newPhone({ as: await addMember(server, owner, event, "door") });
    for (const [phone, name] of [
      [north, "North gate"],
      [south, "South gate"],
    ] as const) {
      await phone.openScanner(event);
      await nameDoor(phone, name);
      await phone.goOffline();
      await phone.holdUp(ticket.code);
      await expectBanner(phone, "green");
      await phone.holdUp(null);
    }

    for (const phone of order === "earlier" ? [north, south] : [south, north]) {
      await phone.goOnline();
      await expectPending(phone, 0);
    }

    const told = [];
    for (const phone of [north, south]) {
      await expectArrived(phone, "1/2");
      await phone.button("Conflicts, 1 new").click();
      const conflict = phone.page.getByTestId("conflict");
      await expect(conflict).toContainText("Admitted twice");
      await expect(conflict.getByTestId("admission")).toHaveText([
        /North gate/,
        /South gate.*admitted again/,
      ]);
      told.push(
        String(await conflict.getByTestId("admission").allInnerTexts()).match(/\d\d:\d\d:\d\d/g)
      );
      await phone.button("Back").click();
      await expect(phone.button("Conflicts, 1")).toBeVisible();
    }
    expect(told[0]).toHaveLength(2);
    expect(told[1]).toEqual(told[0]);

    await south.button("History").click();
    await expect(south.page.getByTestId("history-row")).toContainText(
      /entered first at .*North gate.*Already used/
    );
  });
}

test("a removed member loses the event, their scans arrive, and the owner undoes them", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const tickets = await buyTickets(server, event, 2);
  const staff = await addMember(server, owner, event, "door");
  const removed = await newPhone({ as: staff });
  await removed.openScanner(event);
  await removed.goOffline();
  for (const { code } of tickets) await removed.typeCode(code);
  await expectPending(removed, 2);

  await owner.delete(`/events/${event.id}/memberships/${staff.membershipId}`);
  await removed.goOnline();
  await expect(removed.page.getByTestId("toast")).toContainText("no longer shared with you");
  await expect(removed.page.getByText("No events yet")).toBeVisible();
  await expect.poll(() => usedOnServer(owner, event)).toBe(2);

  const phone = await newPhone({ as: owner });
  await phone.openScanner(event);
  await phone.button("Conflicts, 2 new").click();
  await expect(phone.page.getByTestId("conflict")).toHaveText([
    /Sent after removal/,
    /Sent after removal/,
  ]);
  await phone.button("Undo them all").click();
  await phone.button("Undo 2 check-ins").click();
  await expect(phone.page.getByText("No conflicts")).toBeVisible();
  await expect.poll(() => usedOnServer(owner, event)).toBe(0);
});
