import { expect, test } from "vitest";
import { SLICE_ROWS } from "../../src/db/slices";
import { type BoxOffice, openBoxOffice } from "../support/box-office";
import { buyTickets } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

async function unreached({ owner, path }: BoxOffice, id: string) {
  const all = [];
  for (let after = ""; after !== null;) {
    const query = new URLSearchParams({ after });
    const page = await bodyOf(owner.get(`${path}/messages/${id}/unreached?${query}`));
    all.push(...page.unreached);
    after = page.next;
  }
  return all;
}

test("failed mail does not count toward the daily limit, and a retry leaves out a refunded guest", async () => {
  const office = await openBoxOffice({ env: { MAIL_DAILY_LIMIT: "6" } });
  const { owner, path, mailbox } = office;
  const sold = [];
  mailbox.refuse("*", "550 5.1.1 No such user");
  for (const name of ["a", "b", "c", "d"]) {
    sold.push(
      (await bodyOf(office.sell({ guest: { name, email: `${name}@example.com` } }))).ticket
    );
  }
  const waiting = office.server.context.db
    .selectFrom("deliveries")
    .select("id")
    .where("status", "=", "queued");
  await expect.poll(() => waiting.execute()).toEqual([]);
  const { id } = await bodyOf(office.send());
  expect(await office.finished()).toMatchObject({ failedCount: 4 });
  expect((await unreached(office, id))[0]).toEqual({
    name: "a",
    channel: "email",
    address: "a@example.com",
    reason: "The mail server answered: 550 5.1.1 No such user",
  });

  mailbox.accept("*");
  await bodyOf(office.refund(sold[1]));
  await bodyOf(owner.post(`${path}/messages/${id}/retry`));
  expect(await office.finished()).toMatchObject({ sentCount: 3, failedCount: 1 });
  expect(await unreached(office, id)).toMatchObject([
    { name: "b", reason: "No longer has a ticket" },
  ]);
  expect(mailbox.to("b@example.com").map(({ subject }) => subject)).not.toContain("News");
  expect(await outcomeOf(office.send())).toBe("rate_limited");
});

test("guests who linked one chat get one copy there", async () => {
  const office = await openBoxOffice();
  const { telegram } = office;
  for (const contact of [{ email: "a@example.com" }, { email: "b@example.com" }, {}]) {
    const { telegramLink } = await bodyOf(office.invite({ guest: { name: "Ada", ...contact } }));
    telegram.pressStart(telegramLink, 1);
  }
  await expect.poll(() => telegram.sent).toHaveLength(3);
  const recipients = office.owner.get(
    `${office.path}/messages/recipients?audience=all&channels=telegram`
  );
  expect(await bodyOf(recipients)).toEqual({ recipientCount: 1 });
  await bodyOf(office.send({ channels: ["email", "telegram"] }));
  expect(await office.finished()).toMatchObject({ recipientCount: 2, sentCount: 2 });
  expect(telegram.sent).toHaveLength(4);
});

test("a long list enters the outbox in slices, whole across a restart, and can be stopped", async () => {
  const office = await openBoxOffice({ file: true });
  const { server, owner, path, mailbox } = office;
  const people = 2 * SLICE_ROWS + 7;
  await buyTickets(server, office.event, people);
  mailbox.refuse("*", "550 5.4.5 Daily sending quota exceeded");
  const { id, recipientCount } = await bodyOf(office.send());
  expect(recipientCount).toBe(people);
  const listed = () =>
    server.context.db.selectFrom("deliveries").select("person").orderBy("person").execute();
  await expect.poll(listed).toHaveLength(people);

  // As a crash after the first slice leaves it.
  const listedTo = (await listed())[SLICE_ROWS - 1].person;
  await server.context.db.deleteFrom("deliveries").where("person", ">", listedTo).execute();
  await server.context.db
    .updateTable("messages")
    .set({ listedTo, listedCount: SLICE_ROWS })
    .execute();
  await server.restart();
  await bodyOf(owner.post(`${path}/messages/${id}/stop`));
  expect(await office.finished()).toMatchObject({ recipientCount: people, failedCount: people });
  const addresses = (await unreached(office, id)).map(({ address }) => address);
  expect([addresses.length, new Set(addresses).size]).toEqual([people, people]);

  const retried = await bodyOf(owner.post(`${path}/messages/${id}/retry`));
  expect(retried).toMatchObject({ status: "sending", sentCount: 0, failedCount: 0 });
});
