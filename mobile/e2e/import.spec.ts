import { readQr } from "../../server/tests/support/read-qr";
import { audit } from "./support/audit";
import { expectBanner, ticketsOnServer } from "./support/door";
import { createEvent, expect, test, underWay } from "./support/fixtures";
import { answer, choose, expectToast, field, group } from "./support/organizer";

const FOREIGN_CODE = "https://tickets.example/t/007?Key=aB+c";
const EXPORT = [
  "Attendees of Club night",
  "Barcode;First name;Last name;Ticket type;Price;Status",
  `${FOREIGN_CODE};Zoë;Brandt;Early bird;12,50;paid`,
  "0042-B;Kai;Lund;Early bird;12,50;refunded",
].join("\r\n");

test("an imported ticket's own QR scans green and then yellow offline", async ({
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner });
  const { page, button } = phone;
  await page.goto(`/events/${event.id}/guests`);
  await button("Import a list").click();

  const choosing = page.waitForEvent("filechooser");
  await button("Choose a file").click();
  const file = { name: "export.csv", mimeType: "text/csv", buffer: Buffer.from(EXPORT) };
  await (await choosing).setFiles(file);
  await expect(button("Continue")).toBeDisabled();
  await choose(phone, "Entry");
  await button("Continue").click();
  await expect(group(page, "Summary")).toContainText(/To add1 ticket.*Left out1 row/);
  await expect(group(page, "Rows to check")).toContainText(
    'Row 4: Left out. It has the status "ref'
  );
  await audit(page, "Import");
  expect(await ticketsOnServer(owner, event)).toEqual([]);
  await button("Import").click();
  await button("Done").click();
  await expect(page.getByTestId("guest-row")).toContainText(/12\.50.*Zoë Brandt/);

  await phone.tab("Scan").click();
  await expect(phone.verdict).toContainText("Ready to scan");
  await phone.goOffline();
  await phone.holdUp(FOREIGN_CODE);
  await expectBanner(phone, "green", "Zoë Brandt");
  await phone.holdUp(FOREIGN_CODE.toLowerCase());
  await expectBanner(phone, "red");
  await page.clock.setSystemTime(Date.now() + 10_000);
  await phone.holdUp(FOREIGN_CODE);
  await expectBanner(phone, "yellow", "Zoë Brandt");
});

test("a pasted guest is corrected, shown a QR code, and loses a plus-one", async ({
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const phone = await newPhone({ as: owner });
  const { page, button } = phone;
  await page.goto(`/events/${event.id}/import`);
  await field(page, "Or paste names, one a line").fill("Anna Vega +1");
  await button("Preview").click();
  await button("Import").click();
  await button("Done").click();

  await page.getByTestId("guest-row").click();
  await button("Edit guest").click();
  await field(page, "Name").fill("Ana Vega");
  await field(page, "Email (optional)").fill("ana@");
  await field(page, "Note for the door (optional)").fill("Backstage");
  await button("Save").click();
  await expect(page.getByRole("alert")).toContainText("Enter an email address");
  await field(page, "Email (optional)").fill("ana@example.com");
  await button("Save").click();
  await expect(page.getByRole("heading", { name: "Ana Vega" })).toBeVisible();
  await expect(page.getByText("Backstage")).toBeVisible();

  const [own, plusOne] = await ticketsOnServer(owner, event);
  await button("Show QR").first().click();
  const picture = page.getByRole("img", { name: "The ticket's QR code" });
  expect(await readQr(await picture.screenshot())).toBe(own.code);
  await answer(phone, "Done");

  await button("Cancel ticket").last().click();
  await answer(phone, "Cancel ticket");
  await expectToast(phone, "Cancelled");
  await expect(page.getByTestId("ticket-status")).toHaveText(["Not checked in", "Cancelled"]);
  await phone.openScanner(event);
  await phone.typeCode(plusOne.code);
  await expectBanner(phone, "red", "Cancelled");
  await phone.typeCode(own.code);
  await expectBanner(phone, "green", "Ana Vega", "Backstage");
});
