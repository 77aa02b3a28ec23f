import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { bodyOf, outcomeOf } from "../support/caller";

const email = "kim@example.com";
const invite = ({ owner, path }, address = email) =>
  bodyOf(owner.post(`${path}/memberships`, { email: address, role: "door" }));

test("an invitation is mailed with the app's address, where mail is set up and within its limit", async () => {
  const env = { PUBLIC_URL: "https://tickets.example.com", MAIL_DAILY_LIMIT: "1" };
  const office = await openBoxOffice({ env });
  expect(await invite(office)).toMatchObject({ status: "pending", mailed: true });
  await expect.poll(() => office.mailbox.to(email)).toHaveLength(1);
  const [{ subject, text, html }] = office.mailbox.mails;
  expect(subject).toBe("Join the team of Club night");
  for (const part of ["Door staff", email, env.PUBLIC_URL]) expect(text).toContain(part);
  expect(html).toContain(`href="${env.PUBLIC_URL}"`);
  const kept = office.server.context.db.selectFrom("deliveries").select("address");
  await expect.poll(() => kept.execute()).toEqual([]);

  expect(await invite(office, "next@example.com")).toMatchObject({ mailed: false });
  expect(await invite(await openBoxOffice({ bare: true }))).toMatchObject({ mailed: false });
});

test.each([0, 1, 2])(
  "both accounts of an address get the event, as one member, with %i of them made before",
  async (made) => {
    const office = await openBoxOffice({ bare: true });
    const { server, owner, path } = office;
    const accounts = [];
    for (const [index, provider] of ["google", "apple", null].entries()) {
      if (index === made) await invite(office);
      if (provider) accounts.push(await server.signIn(email, { provider }));
    }
    const each = () =>
      Promise.all(accounts.map(async (account) => (await account.get(path)).body.role ?? "none"));
    expect(await each()).toEqual(["door", "door"]);
    const newHolder = await server.signIn(email, { claims: { sub: "another Google account" } });
    expect(await outcomeOf(newHolder.get(path))).toBe("not_member");

    const { memberships } = await bodyOf(owner.get(`${path}/memberships`));
    expect(memberships).toMatchObject([{ role: "owner" }, { invitedEmail: email }]);
    const member = `${path}/memberships/${memberships[1].id}`;
    await bodyOf(owner.patch(member, { role: "editor" }));
    expect(await each()).toEqual(["editor", "editor"]);
    await bodyOf(owner.delete(member));
    await server.signIn(email, { provider: "apple" });
    expect(await each()).toEqual(["none", "none"]);
  }
);
