import sharp from "sharp";
import { expectBanner } from "./support/door";
import {
  addPoster,
  expectPosterAspect,
  fillRequired,
  pickFile,
  picture,
  priceInShop,
  startingAt,
} from "./support/event-form";
import { buyTickets, createEvent, expect, FEST, test } from "./support/fixtures";
import {
  answer,
  eventsOnServer,
  expectToast,
  field,
  group,
  nextStep,
  pickDate,
} from "./support/organizer";

test.describe("in June 2027", () => {
  const time = startingAt("2027-06-01T10:00:00Z");

  test("acceptance 2: four steps publish an event with two types and two waves", async ({
    owner,
    newPhone,
  }) => {
    const phone = await newPhone({ as: owner, time });
    const { page } = phone;
    await page.goto("/");
    await phone.button("Create").click();
    await expect(phone.button("Starts: Tue 1 Jun 2027, 19:00")).toBeVisible();
    await field(page, "Title").fill("  Night at the docks ");
    await field(page, "Venue").fill("Pier 9");
    await pickDate(page, "Starts", "2027-07-02", "22:00");
    await pickDate(page, "Ends", "2027-07-03", "05:00");
    await phone.button("Time zone: Europe/Berlin").click();
    await field(page, "Search time zones").fill("new york");
    await phone.button(/^America\/New York/).click();
    await nextStep(phone, "Tickets");

    const first = group(page, "Ticket type 1");
    await field(first, "Name").fill("Standard");
    await field(first, "Capacity").fill("100");
    await field(first, "Price (EUR)").fill("8,50");
    await pickDate(first, "Wave ends", "2027-07-01", "12:00");
    await first.getByRole("button", { name: "Add price wave" }).click();
    await field(group(first, "Price wave 2"), "Price (EUR)").fill("19.99");
    await phone.button("Add ticket type").click();
    await field(group(page, "Ticket type 2"), "Price (EUR)").fill("1");
    await phone.button("Add ticket type").click();
    await phone.button("Remove ticket type 2").click();
    const second = group(page, "Ticket type 2");
    await expect(field(second, "Price (EUR)")).toHaveValue("");
    await field(second, "Name").fill("Table");
    await field(second, "Capacity").fill("20");
    await field(second, "Price (EUR)").fill("2,500.00");
    await nextStep(phone, "Poster", "Review");
    await phone.button("Publish").click();

    await expect(page.getByTestId("event-row")).toHaveText([/Night at the docks.*0\/120 sold/]);
    const published = {
      title: "Night at the docks",
      status: "published",
      timezone: "America/New_York",
      startsAt: "2027-07-03T02:00:00.000Z",
      endsAt: "2027-07-03T09:00:00.000Z",
      ticketTypes: [
        { waves: [{ priceMinor: 850, endsAt: "2027-07-01T16:00:00.000Z" }, { priceMinor: 1999 }] },
        { waves: [{ priceMinor: 250000 }] },
      ],
    };
    expect(await eventsOnServer(owner)).toMatchObject([published]);

    await page.getByTestId("event-row").click();
    await phone.tab("Settings").click();
    await phone.button(/^Edit event/).click();
    await nextStep(phone, "Tickets");
    await expect(field(second, "Price (EUR)")).toHaveValue("2500.00");
    await field(second, "Name").fill("Booth");
    await nextStep(phone, "Poster", "Review");
    await phone.button("Save changes").click();
    await expectToast(phone, "Changes saved");
    expect(await eventsOnServer(owner)).toMatchObject([published]);
  });

  test("each field says what is wrong, and leaving asks first", async ({ owner, newPhone }) => {
    const phone = await newPhone({ as: owner, time });
    const { page } = phone;
    const alerts = page.getByRole("alert");
    await page.goto("/");
    await phone.button("New event").click();
    await pickDate(page, "Ends", "2027-06-01", "18:00");
    await phone.button("Next").click();
    await expect(alerts).toHaveText(["Enter a title", "The end must be after the start"]);
    await field(page, "Title").fill("Kept");
    await pickDate(page, "Starts", "2027-06-01", "12:00");
    await expect(alerts).toHaveCount(0);

    await nextStep(phone, "Tickets");
    await field(page, "Capacity").fill("0");
    await field(page, "Price (EUR)").fill("2,500");
    await phone.button("Next").click();
    await expect(alerts).toHaveText(["Name this ticket type", "Enter 1 or more", /two ways/]);

    await page.goBack();
    await answer(phone, "Stay");
    await phone.button("Back").click();
    await expect(field(page, "Title")).toHaveValue("Kept");
    await nextStep(phone, "Tickets");
    await expect(field(page, "Price (EUR)")).toHaveValue("2,500");
    await phone.button("Cancel").click();
    await answer(phone, "Discard");
    await expect(page.getByText("No events yet")).toBeVisible();
  });

  test("a retry after a lost reply makes one event, with the later edits", async ({
    owner,
    newPhone,
  }) => {
    const phone = await newPhone({ as: owner, time });
    await fillRequired(phone);
    await nextStep(phone, "Review");
    phone.link.set("deaf");
    await phone.button("Save draft").click();
    await phone.button("Stop asking").click();
    await expect(phone.page.getByText("It may have been saved")).toBeVisible();
    expect(await eventsOnServer(owner)).toMatchObject([{ title: "First title" }]);
    phone.link.set("up");
    await phone.button("Change details").click();
    await field(phone.page, "Title").fill("Second title");
    await nextStep(phone, "Tickets", "Poster", "Review");
    await expect(phone.page.getByText("It may have been saved")).toBeHidden();
    await phone.button("Publish").click();
    await expectToast(phone, "Event published");
    expect(await eventsOnServer(owner)).toMatchObject([
      { title: "Second title", status: "published", capacity: 10 },
    ]);
  });

  test("posters show whole and can be removed, and a file that is no image is refused", async ({
    owner,
    newPhone,
  }) => {
    const phone = await newPhone({ as: owner, time });
    const { page } = phone;
    await fillRequired(phone);
    await pickFile(phone, "notes.txt", "text/plain", Buffer.from("Not a picture"));
    await expect(page.getByRole("alert")).toContainText("not a JPEG, PNG or WebP");

    // A phone's portrait photo: stored on its side, with a mark to turn it.
    const photo = await picture(900, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    await pickFile(phone, "photo.jpg", "image/jpeg", photo);
    await expectPosterAspect(phone, 2 / 3);
    await pickFile(phone, "renamed.png", "image/png", Buffer.from("Not a picture"));
    await expect(page.getByRole("alert")).toContainText("not a JPEG, PNG or WebP");
    await expectPosterAspect(phone, 2 / 3);

    await pickFile(phone, "huge.png", "image/png", await picture(8200, 8000).png().toBuffer());
    await expect(page.getByRole("alert")).toContainText("at most 65 megapixels");

    const clear = await picture(1500, 500).ensureAlpha(0).png().toBuffer();
    await pickFile(phone, "wide.png", "image/png", clear);
    await expectPosterAspect(phone, 3);
    await page.emulateMedia({ colorScheme: "dark" });
    // The last poster stays until this one has loaded.
    await expect(async () => {
      const shown = await page.getByRole("img", { name: "Poster" }).screenshot();
      const { channels } = await sharp(shown).stats();
      expect(channels.slice(0, 3).map(({ mean }) => Math.round(mean / 10))).toEqual([15, 15, 15]);
    }).toPass({ timeout: 20_000 });
    await nextStep(phone, "Review");
    await phone.button("Save draft").click();

    await page.getByTestId("event-row").click();
    await phone.tab("Settings").click();
    await expectPosterAspect(phone, 3);
    expect(await eventsOnServer(owner)).toMatchObject([{ status: "draft", posterAspect: 3 }]);

    await phone.button(/^Edit event/).click();
    await nextStep(phone, "Tickets", "Poster");
    await phone.button("Remove").click();
    await nextStep(phone, "Review");
    await phone.button("Save draft").click();
    await expectToast(phone, "Changes saved");
    expect(await eventsOnServer(owner)).toMatchObject([{ posterUrl: null }]);
  });
});

test.describe("on the festival's Friday a year later", () => {
  const time = startingAt("2028-07-07T16:00:00Z");

  test("acceptance 3: a copy is filled in, and none of the old dates survives", async ({
    server,
    owner,
    newPhone,
  }) => {
    const [friday, ...others] = FEST.ticketTypes;
    const waves = [{ priceMinor: 2000, currency: "EUR", endsAt: "2027-07-09T12:00:00Z" }];
    const past = await createEvent(owner, {
      ...FEST,
      ticketTypes: [{ ...friday, waves }, ...others],
    });
    await addPoster(owner, past);

    const phone = await newPhone({ as: owner, time });
    const { page } = phone;
    await page.goto("/");
    await phone.button("New event").click();
    await phone.button("Copy from past event").click();
    await answer(phone, /^Summer festival/);
    await expect(field(page, "Title")).toHaveValue("Summer festival");
    await expect(field(page, "Venue")).toHaveValue("The cellar");
    await expect(phone.button(/^(Starts|Ends): Choose a date$/)).toHaveCount(2);

    await pickDate(page, "Starts", "2028-07-07", "14:00");
    await pickDate(page, "Ends", "2028-07-10", "02:00");
    await nextStep(phone, "Tickets");
    await expect(field(group(page, "Ticket type 1"), "Price (EUR)")).toHaveValue("20.00");
    await expect(phone.button("Wave ends: No end")).toHaveCount(4);
    await nextStep(phone, "Poster");
    await expectPosterAspect(phone, 2);
    await nextStep(phone, "Review");
    await phone.button("Publish").click();
    await expect(page.getByTestId("event-row")).toHaveCount(2);

    const copy = (await eventsOnServer(owner)).find(({ id }) => id !== past.id)!;
    expect(copy).toMatchObject({ copiedFromId: past.id, posterAspect: 2, capacity: 4000 });
    expect(JSON.stringify(copy)).not.toContain("2027-");
    expect(await priceInShop(server, copy)).toBe(2000);
    const [ticket] = await buyTickets(server, copy, 1);
    await phone.openScanner(copy);
    await phone.holdUp(ticket.code);
    await expectBanner(phone, "green", "Friday");
  });
});
