import { describe, expect, onTestFinished, test } from "vitest";
import { serve } from "../../src/app";
import { readSettings } from "../../src/settings";
import { openBoxOffice } from "../support/box-office";
import { buyTickets } from "../support/builders";
import { bodyOf, callerOf, outcomeOf } from "../support/caller";
import { POSTGRES_URL } from "../support/database";

async function twoServers() {
  const office = await openBoxOffice();
  const { env, clock } = office.server;
  const second = await serve(readSettings({ ...env, LOG_LEVEL: "error" }), { clock });
  onTestFinished(() => second.close());
  return { ...office, ownerAtSecond: callerOf(second.url, office.owner.token) };
}

describe.runIf(POSTGRES_URL)("two servers on one PostgreSQL database", () => {
  test("deliver each mail once, and one of them polls Telegram", async () => {
    const office = await twoServers();
    const { server, event, mailbox, telegram } = office;
    await office.inviteOnTelegram(1, { email: "both@example.com" });
    await buyTickets(server, event, 200);
    await bodyOf(office.send({ channels: ["email", "telegram"] }));
    expect(await office.finished()).toMatchObject({ recipientCount: 201, sentCount: 201 });
    const news = mailbox.mails.filter(({ subject }) => subject === "News");
    expect([news.length, new Set(news.flatMap(({ recipients }) => recipients)).size]).toEqual([
      201, 201,
    ]);
    expect(telegram.sent).toHaveLength(2);
    expect(telegram.counts.pollConflicts).toBe(0);
  });

  test("hand Telegram over when one stops", async () => {
    const { server, inviteOnTelegram, invite, telegram } = await twoServers();
    await inviteOnTelegram(1);
    const { telegramLink } = await bodyOf(invite());
    await server.restart(async () => {
      telegram.pressStart(telegramLink, 2);
      await expect.poll(() => telegram.to(2)).toHaveLength(1);
    });
  });

  test("pay one refund, and announce each other's sales", async () => {
    const { server, owner, event, ownerAtSecond, payments, refund, sell } = await twoServers();
    const [sold] = await buyTickets(server, event, 1);
    const refunds = [owner, ownerAtSecond].map((caller) => outcomeOf(refund(sold, {}, caller)));
    expect(await Promise.all(refunds)).toEqual([200, 200]);
    expect(payments.calls).toHaveLength(1);

    const { cursor } = await bodyOf(owner.get("/me/notifications"));
    const waiting = bodyOf(ownerAtSecond.get(`/me/notifications?since=${cursor}&wait=12`));
    await bodyOf(sell());
    expect((await waiting).notifications).toHaveLength(1);
  });
});
