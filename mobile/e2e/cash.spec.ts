import { expectBanner, ticketsOnServer } from "./support/door";
import { addMember, bodyOf, createEvent, expect, test, underWay } from "./support/fixtures";
import { choose, field } from "./support/organizer";

const type = (name: string, capacity: number, priceMinor: number) => ({
  name,
  capacity,
  waves: [{ priceMinor, currency: "EUR" }],
});

test("two offline doors sell the last place: both guests are in, and Conflicts says so", async ({
  server,
  owner,
  newPhone,
}) => {
  const ticketTypes = [type("Entry", 1, 2000), type("Balcony", 9, 1250), type("Crew", 9, 0)];
  const event = await createEvent(owner, { ...underWay(), ticketTypes });
  const seller = await addMember(server, owner, event, "door");
  const phones = [await newPhone({ as: owner }), await newPhone({ as: seller })];
  const [office, till] = phones;
  for (const phone of phones) {
    await phone.openScanner(event);
    await phone.goOffline();
    await phone.button("Sell ticket").click();
    await phone.button("Sell and check in").click();
    await expectBanner(phone, "green", "Sold for €20.00");
  }

  const { page } = till;
  await till.button("Sell ticket").click();
  await expect(page.getByRole("radio")).toHaveText([/Entry.*Sold out/, /Balcony/]);
  await expect(till.button("Sell and check in")).toBeDisabled();
  await choose(till, /Balcony/);
  await till.button("One more").click();
  await till.button("One more").click();
  await expect(page.getByTestId("total")).toContainText("€37.50");
  await field(page, "Cash received (EUR)").fill("50");
  await till.button("Sell and check in").click();
  await expectBanner(till, "green", "€12.50 change");
  await expect(till.verdict).toContainText("3 valid");
  await till.button("Sell ticket").click();
  await expect(page.getByRole("radio", { checked: true })).toContainText(/Balcony.*6 left/);
  await till.button("Back").click();
  await till.button("Doors").click();
  await expect(page.getByTestId("own-cash")).toContainText("on this phone4 tickets for €57.50");

  await office.goOnline();
  await expect.poll(() => ticketsOnServer(owner, event)).toHaveLength(1);
  await till.goOnline();
  await expect(page.getByTestId("own-cash")).toHaveText("Your cash4 tickets for €57.50€57.50");
  await expect
    .poll(() => ticketsOnServer(owner, event))
    .toMatchObject(Array(5).fill({ status: "used" }));
  expect((await bodyOf(owner.get(`/events/${event.id}/stats`))).revenueMinor).toBe(7750);

  await till.button("Back").click();
  for (const phone of phones) await phone.button(/^Conflicts/).click();
  const sold = `Sold by ${seller.user.displayName}`;
  await expect(office.page.getByTestId("conflict")).toContainText("Sold past capacity");
  await expect(office.page.getByTestId("conflict")).toContainText(`${sold} · €20.00`);
  await expect(page.getByTestId("conflict")).toContainText(sold);
  await expect(page.getByTestId("conflict")).not.toContainText("€");
});
