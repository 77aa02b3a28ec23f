import { MINUTE } from "@event-organizer/core";
import { expect, test } from "vitest";
import { type BoxOffice, openBoxOffice } from "../support/box-office";
import { addMember } from "../support/builders";
import { bodyOf, type Caller, outcomeOf } from "../support/caller";
import { TELEGRAM_ERRORS } from "../support/telegram-api";

async function link({ telegram }: BoxOffice, user: Caller, chatId: number): Promise<string> {
  const { link } = await bodyOf(user.post("/me/telegram", {}));
  telegram.pressStart(link, chatId);
  await expect.poll(() => telegram.to(chatId)[0]?.text).toContain("Linked");
  return link;
}

const news = ({ telegram }: BoxOffice, chatId: number) =>
  telegram
    .to(chatId)
    .slice(1)
    .map(({ text }) => text);

test("a linked owner hears of a sale at once, and of those that follow fast together", async () => {
  const office = await openBoxOffice({ file: true });
  const { owner, server, telegram } = office;
  await bodyOf(office.sell());
  telegram.pressStart(await link(office, owner, 1), 2);
  expect(await bodyOf(owner.get("/me/telegram"))).toEqual({ available: true, linked: true });
  await bodyOf(office.sell());
  await expect.poll(() => news(office, 1)).toEqual(["Club night: 1 ticket sold, €20.00"]);

  await office.place(Array.from({ length: 60 }, () => office.order({ guest: { name: "Web" } })));
  await bodyOf(office.sell());
  telegram.failNext(1, TELEGRAM_ERRORS.badGateway);
  server.clock.advance(MINUTE);
  await expect.poll(() => server.logs.join()).toContain("Bad Gateway");
  await server.restart();
  await expect.poll(() => news(office, 1)[1]).toBe("Club night: 61 tickets sold, €1,220.00");
  expect(news(office, 1)).toHaveLength(2);
  expect(telegram.to(2)).toMatchObject([{ text: expect.stringContaining("only once") }]);
});

test("the news stops with the role, the link, the account, or a blocked bot", async () => {
  const office = await openBoxOffice();
  const { owner, server, event, path, telegram } = office;
  const editors = [];
  for (const chatId of [1, 2, 3, 4, 5]) {
    editors.push(await addMember(server, owner, event, "editor"));
    await link(office, editors.at(-1), chatId);
  }
  await link(office, owner, 6);
  const [demoted, removed, unlinked, deleted, blocking] = editors;
  await bodyOf(owner.patch(`${path}/memberships/${demoted.membershipId}`, { role: "door" }));
  await bodyOf(owner.delete(`${path}/memberships/${removed.membershipId}`));
  await bodyOf(unlinked.delete("/me/telegram"));
  await bodyOf(deleted.delete("/me"));
  telegram.failNext(5, TELEGRAM_ERRORS.blocked);
  await bodyOf(office.sell());
  await expect.poll(() => news(office, 6)).toHaveLength(1);
  await expect.poll(async () => (await bodyOf(blocking.get("/me/telegram"))).linked).toBe(false);
  expect([1, 2, 3, 4, 5].flatMap((chatId) => news(office, chatId))).toEqual([]);
  const kept = await server.context.db.selectFrom("saleAlerts").select("chatId").execute();
  expect(kept.map(({ chatId }) => chatId).sort()).toEqual(["1", "2", "6"]);
});

test("a server with no bot says so", async () => {
  const { owner } = await openBoxOffice({ bare: true });
  expect(await bodyOf(owner.get("/me/telegram"))).toEqual({ available: false, linked: false });
  expect(await outcomeOf(owner.post("/me/telegram", {}))).toBe("not_configured");
});
