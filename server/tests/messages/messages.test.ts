import { SECOND } from "@event-organizer/core";
import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { buyTickets, createEvent } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { TELEGRAM_ERRORS } from "../support/telegram-api";

const count = async ({ owner, path }, audience, channels = "email") =>
  (await bodyOf(owner.get(`${path}/messages/recipients?audience=${audience}&channels=${channels}`)))
    .recipientCount;

test("an audience is people with an open ticket and a contact, one for each address", async () => {
  const office = await openBoxOffice();
  const { server, event, mailbox } = office;
  const [came, , , , refunded, , exchanged] = await buyTickets(server, event, [
    { name: "Came", email: "Pair@example.com" },
    { name: "Shares an address", email: "pair@EXAMPLE.com" },
    { name: "Stayed home", email: "home@example.com" },
    { name: "No contact" },
    { name: "Refunded", email: "refunded@example.com" },
    { name: "Stayed home too", email: "home@example.com" },
    { name: "Gave it away", email: "gone@example.com" },
  ]);
  await office.scan(came);
  await office.scan(refunded);
  await bodyOf(office.refund(refunded, { confirmUsed: true }));
  await bodyOf(office.exchange(exchanged, { guest: { name: "A friend" } }));
  await buyTickets(server, await createEvent(office.owner), 2);

  const counts = await Promise.all(
    ["all", "came", "notCame"].map((audience) => count(office, audience))
  );
  expect(counts).toEqual([2, 1, 1]);
  expect(await office.send({ audience: "notCame" })).toMatchObject({
    status: 201,
    body: { recipientCount: 1, status: "sending" },
  });
  expect(await office.finished()).toMatchObject({ sentCount: 1, failedCount: 0 });
  const news = mailbox.mails.filter(({ subject }) => subject.includes("News"));
  expect(news).toEqual(mailbox.to("home@example.com"));
  expect(news).toHaveLength(1);
});

test("a message is sent once to the list as it stood, through retries and a restart", async () => {
  const { server, event, mailbox, send, finished, messages } = await openBoxOffice({ file: true });
  await buyTickets(server, event, 40);
  const replies = await Promise.all([send({ id: "news" }), send({ id: "news" })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  await buyTickets(server, event, [{ name: "Late", email: "late@example.com" }]);
  await server.restart();
  expect(await outcomeOf(send({ id: "news" }))).toBe(200);
  expect(await finished()).toMatchObject({ recipientCount: 40, sentCount: 40 });
  expect(await messages()).toHaveLength(1);
  expect([mailbox.mails.length, new Set(mailbox.attempts).size]).toEqual([40, 40]);
});

test("a refusal fails at once, a passing fault within a minute, and a retry sends only those", async () => {
  const { server, owner, event, path, mailbox, send, finished, messages } = await openBoxOffice();
  await buyTickets(server, event, 4);
  mailbox.refuse("guest1@example.com", 550);
  mailbox.refuse("guest2@example.com", 451);
  mailbox.refuse("guest3@example.com", 451, 1);
  const { id } = await bodyOf(send());
  await expect
    .poll(async () => (await messages())[0])
    .toMatchObject({ sentCount: 1, failedCount: 1 });

  const tries = (address) => mailbox.attempts.filter((tried) => tried === address).length;
  const unrecorded = server.context.db
    .selectFrom("deliveries")
    .select("id")
    .where("claim", "is not", null);
  for (const [index, seconds] of [1, 5, 20].entries()) {
    await expect.poll(() => unrecorded.execute()).toEqual([]);
    server.clock.advance(seconds * SECOND);
    await expect.poll(() => tries("guest2@example.com")).toBe(index + 2);
  }
  expect(await finished()).toMatchObject({ sentCount: 2, failedCount: 2 });
  expect(tries("guest1@example.com")).toBe(1);

  mailbox.accept("guest1@example.com");
  mailbox.accept("guest2@example.com");
  await Promise.all([1, 2].map(() => bodyOf(owner.post(`${path}/messages/${id}/retry`))));
  expect(await finished()).toMatchObject({ sentCount: 4, failedCount: 0 });
  expect(mailbox.mails).toHaveLength(4);
});

test("each mail is recorded before the next begins, so a crash can repeat only one", async () => {
  const { server, event, mailbox, send, finished, messages } = await openBoxOffice();
  await buyTickets(server, event, 8);
  const release = mailbox.hold("guest3@example.com");
  await bodyOf(send());
  await expect.poll(() => mailbox.attempts).toContain("guest3@example.com");
  const { sentCount } = (await messages())[0];
  expect([mailbox.mails.length, mailbox.attempts.length]).toEqual([sentCount, sentCount + 1]);
  release();
  expect(await finished()).toMatchObject({ sentCount: 8 });
  expect(mailbox.attempts).toHaveLength(8);
});

test("a person on both channels counts once, and as failed while one delivery is", async () => {
  const office = await openBoxOffice();
  const { owner, path, telegram, mailbox } = office;
  await office.inviteOnTelegram(1, { email: "both@example.com" });
  await office.inviteOnTelegram(2);
  await bodyOf(office.invite({ guest: { name: "Not linked", telegramHandle: "@someone" } }));
  const counts = ["email", "telegram", "email,telegram"].map((channels) =>
    count(office, "all", channels)
  );
  expect(await Promise.all(counts)).toEqual([1, 2, 2]);

  telegram.failNext(1, TELEGRAM_ERRORS.blocked);
  const { id } = await bodyOf(office.send({ channels: ["email", "telegram"] }));
  expect(await office.finished()).toMatchObject({
    recipientCount: 2,
    sentCount: 1,
    failedCount: 1,
  });
  await bodyOf(owner.post(`${path}/messages/${id}/retry`));
  expect(await office.finished()).toMatchObject({ sentCount: 2, failedCount: 0 });
  expect(mailbox.mails.filter(({ subject }) => subject === "News")).toHaveLength(1);
  expect([telegram.to(1).length, telegram.to(2).length]).toEqual([2, 2]);
});

test("messages are listed newest first, and belong to their event", async () => {
  const { owner, send, messages } = await openBoxOffice();
  await bodyOf(send({ id: "z" }));
  await bodyOf(send({ id: "a" }));
  expect(await messages()).toMatchObject([
    { id: "a", recipientCount: 0, status: "done" },
    { id: "z" },
  ]);
  const other = `/events/${(await createEvent(owner)).id}/messages`;
  expect(await outcomeOf(owner.post(`${other}/a/retry`))).toBe("not_found");
  expect(await outcomeOf(owner.post(other, (await messages())[0]))).toBe("conflict");
  expect(await bodyOf(owner.get(other))).toEqual({
    messages: [],
    channels: ["email", "telegram"],
    paused: [],
  });
});
