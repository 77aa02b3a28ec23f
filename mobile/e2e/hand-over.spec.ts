import { entriesOn } from "../../server/tests/support/door";
import { audit } from "./support/audit";
import { showPicture } from "./support/camera";
import { expectBanner, expectPending, nameDoor } from "./support/door";
import {
  addMember,
  bodyOf,
  buyTickets,
  createEvent,
  expect,
  test,
  underWay,
} from "./support/fixtures";

test("an offline phone hands over through the other's camera and is lost, and the server gets it all", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const tickets = await buyTickets(server, event, 10);
  const seller = await addMember(server, owner, event, "door");
  const [cellar, runner] = [await newPhone({ as: seller }), await newPhone({ as: owner })];
  for (const phone of [cellar, runner]) {
    await phone.openScanner(event);
    await phone.goOffline();
  }
  await nameDoor(cellar, "Cellar");
  for (const { code } of tickets.slice(0, 9)) await cellar.typeCode(code);
  await expectPending(cellar, 9);
  await cellar.button("Sell ticket").click();
  await cellar.button("Sell and check in").click();
  await expectBanner(cellar, "green", "Sold for");
  await runner.typeCode(tickets[0].code);
  await expectBanner(runner, "green");

  const taking = runner.page.getByTestId("hand-over");
  await runner.holdUp("HAND-OVER:2:OF A LATER VERSION");
  await expect(taking).toContainText("Update the app");
  await runner.holdUp(null);

  await cellar.button("Doors").click();
  await cellar.button(/Hand over/).click();
  await expect(cellar.page.getByTestId("holds")).toHaveText("10 unsent scans · 1 cash sale");
  const code = cellar.page.getByRole("img", { name: "Hand-over code" });
  await expect(async () => {
    await showPicture(runner.page, await code.screenshot());
    await expect(taking).toContainText("Hand-over complete", { timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await showPicture(runner.page, null);
  await cellar.context.close();
  await expect(taking).toContainText("From Cellar: 10 unsent scans · 1 cash sale");
  await expect(runner.button("1 new conflict")).toBeVisible();
  await audit(runner.page, "Hand-over");

  await runner.typeCode(tickets[1].code);
  await expectBanner(runner, "yellow", "Cellar");
  await expectPending(runner, 13);
  await runner.goOnline();
  await expectPending(runner, 0);
  const authors = (await entriesOn(server)).map(({ userId }) => userId);
  expect(authors.filter((id) => id === seller.user.id)).toHaveLength(10);
  expect(authors).toHaveLength(12);
  expect((await bodyOf(owner.get(`/events/${event.id}/takings`))).sellers).toMatchObject([
    { userId: seller.user.id, tickets: 1 },
  ]);
});
