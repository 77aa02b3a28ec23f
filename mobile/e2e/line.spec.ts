import type { Page } from "@playwright/test";
import { isCameraOn } from "./support/camera";
import { expectArrived, expectBanner, ticketsOnServer } from "./support/door";
import { bodyOf, buyTickets, CLUB, createEvent, expect, test, underWay } from "./support/fixtures";

const fieldOf = (page: Page) => page.getByLabel("Name, phone or ticket code");

test("a group of four takes one scan and one tap, and a guest with no phone two taps", async ({
  server,
  owner,
  newPhone,
}) => {
  const ticketTypes = [{ ...CLUB.ticketTypes[0], name: "VIP" }];
  const event = await createEvent(owner, { ...underWay(), ticketTypes });
  const ticket = { ticketTypeId: event.ticketTypes[0].id, amountPaidMinor: 2000, currency: "EUR" };
  const guest = { name: "Özge Müller" };
  const { orders } = await bodyOf(
    server.platform.post("/platform/orders", {
      eventId: event.id,
      deliver: false,
      orders: [{ id: "o", paymentRef: "p", guest, tickets: Array(5).fill(ticket) }],
    })
  );
  const [refunded, shown] = orders[0].tickets;
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: refunded.id }));
  const [next] = await buyTickets(server, event, [
    { name: "Next in line" },
    { name: "Sean O'Neill" },
    { name: "Ana Philips", email: "ana@example.com" },
    { name: "Ana Philips", email: "philips@example.com" },
  ]);
  const { guestId } = (await ticketsOnServer(owner, event)).find(({ id }) => id === shown.id)!;
  await bodyOf(owner.patch(`/events/${event.id}/guests/${guestId}`, { note: "Table 4" }));
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await phone.openScanner(event);
  await phone.goOffline();
  await expect(page.getByRole("radio", { name: "Out" })).toBeHidden();

  await phone.holdUp(shown.code);
  await expectBanner(phone, "green", "Özge Müller", "VIP", "Table 4", "1 of 4 in");
  await phone.button("Admit the other 3").click();
  await expectBanner(phone, "green", "3 valid", "4 of 4 in");
  await expectArrived(phone, "4/8");
  await phone.holdUp(null);

  await fieldOf(page).click();
  await page.keyboard.type("onei");
  await phone.button(/^Check in Sean O'Neill/).click();
  await expectBanner(phone, "green", "Valid", "Sean O'Neill");
  await expect(fieldOf(page)).toHaveValue("");
  await expect(page.getByTestId("matches")).toBeHidden();
  expect(await isCameraOn(page)).toBe(true);
  await phone.holdUp(next.code);
  await expectBanner(phone, "green", "Next in line");
  await phone.holdUp(null);

  await test.step("namesakes differ, and a slow double tap on one checks no one in", async () => {
    await fieldOf(page).fill("phillips");
    await expect(page.getByText("No exact match")).toBeVisible();
    const rows = page.getByTestId("match");
    await expect(rows).toHaveText([/Code ….{6} · \w+@/, /Code ….{6} · \w+@/]);
    // Both taps are timed in the page, so that a busy machine cannot stretch the gap.
    await rows
      .first()
      .getByRole("button")
      .first()
      .evaluate(async (row: HTMLElement) => {
        row.click();
        await new Promise((resolve) => setTimeout(resolve, 450));
        const box = document.querySelector("[aria-label='Check in']")?.getBoundingClientRect();
        if (box) (document.elementFromPoint(box.x + 20, box.y + 20) as HTMLElement).click();
      });
    await expect(page.getByTestId("ticket-status")).toHaveText("Not checked in");
    await phone.button("Back").click();
  });

  await phone.goOnline();
  const byHand = async () =>
    (await ticketsOnServer(owner, event)).flatMap(({ admissions }) =>
      admissions.map(({ manual }) => manual)
    );
  await expect
    .poll(async () => (await byHand()).sort())
    .toEqual([false, false, true, true, true, true]);
});

test("scanners that type work beside names, whatever they end with and on any layout", async ({
  server,
  owner,
  newPhone,
}) => {
  const event = await createEvent(owner, underWay());
  const codes = (await buyTickets(server, event, 6)).map(({ code }) => code);
  const phone = await newPhone({ as: owner });
  const { page } = phone;
  await phone.openScanner(event);
  const keys = await phone.context.newCDPSession(page);
  /** All at once, since a busy machine would make a scanner of the test as slow as a person. */
  const scan = (text: string, layout = (key: string) => key) =>
    Promise.all(
      Array.from(text, (key) =>
        keys.send(
          "Input.dispatchKeyEvent",
          key === "\t"
            ? { type: "rawKeyDown", key: "Tab", code: "Tab", windowsVirtualKeyCode: 9 }
            : {
                type: "keyDown",
                key: layout(key),
                text: layout(key),
                code: /\d/.test(key) ? `Digit${key}` : `Key${key.toUpperCase()}`,
              }
        )
      )
    );

  await scan(`${codes[0]}\t`);
  await expectBanner(phone, "green", "Guest 1");
  await expect(fieldOf(page)).toBeFocused();

  await page.keyboard.type("gues\n");
  await expect(page.getByTestId("match")).toHaveCount(6);
  await expect(phone.verdict).toBeHidden();
  await scan(codes[1]);
  await expectBanner(phone, "green", "Guest 2");

  await scan(codes[2], (key) => (key === "a" ? "q" : ("à&é\"'(-è_ç"[Number(key)] ?? key)));
  await expectBanner(phone, "green", "Guest 3");
  await scan(codes[3], (key) => "фисвуа"["abcdef".indexOf(key)] ?? key);
  await expectBanner(phone, "green", "Guest 4");

  await fieldOf(page).fill(codes[4].toUpperCase().replace(/.{4}/g, "$& "));
  await expectBanner(phone, "green", "Guest 5");
  await fieldOf(page).fill(codes[5].slice(1));
  await page.keyboard.press("Enter");
  await expect(page.getByText("That is 31 characters, and a code has 32.")).toBeVisible();
  await page.keyboard.press("Home");
  await page.keyboard.type(codes[5][0]);
  await expectBanner(phone, "green", "Guest 6");

  await phone.button("History").click();
  await expect(page.getByTestId("history-row")).toHaveText(Array(6).fill(/Valid/));
});
