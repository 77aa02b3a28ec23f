import { expect, test } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { backUp } from "./support/backup";
import { at, startNight } from "./support/night";
import { LINKS } from "./support/phone";

const euros = (priceMinor, limits = {}) => ({ priceMinor, currency: "EUR", ...limits });
const entry = (capacity, waves = [euros(2000)]) => ({
  ticketTypes: [{ name: "Entry", capacity, waves }],
});

async function startTill(options = {}) {
  const night = await startNight({ buyers: 0, ...options });
  const { event, owner, path } = night;
  const seller = await night.member("door");
  return {
    ...night,
    seller,
    till: await night.phone(seller),
    sell: ({ door }, prices = [2000], more = {}) =>
      door.sell(event.id, { ticketTypeId: event.ticketTypes[0].id, prices, ...more }),
    sellers: async () => (await bodyOf(owner.get(`${path}/takings`))).sellers,
    saleConflicts: async ({ door }) =>
      (await door.conflicts(event.id)).flatMap(({ ticket }) => ticket.saleConflict?.kinds ?? []),
  };
}

test("an offline sale admits at once, waits in the queue over a restart, and is one ticket", async () => {
  const { event, till, sell, seller, sellers, feed } = await startTill();
  till.link = LINKS.down;
  const { sold } = await sell(till, [2000, 2000], { guest: { name: " Ada\t", email: "no" } });
  expect(sold).toMatchObject(Array(2).fill({ isQueued: true, ticket: { amountPaidMinor: null } }));
  expect(await till.verdict(event, sold[0].ticket)).toBe("ok");
  await till.restart(event);
  expect([await till.pending(), await till.count()]).toEqual([3, "1/2"]);
  expect(await till.door.phoneCash(event.id)).toMatchObject({ pending: { soldMinor: 4000 } });

  // The feed may work while uploads do not, and must not take the sale for one that was lost.
  const asked = [];
  till.link = (config, send) => (asked.push(config.params), send(config));
  await till.door.download(event.id);
  expect(asked).toMatchObject([{ pending: 3 }]);

  till.link = LINKS.losingReplies;
  await expect(till.door.upload()).rejects.toThrow("cannot be reached");
  await till.sync(event);
  expect([await till.pending(), await till.count()]).toEqual([0, "1/2"]);
  expect((await feed()).tickets).toMatchObject(
    Array(2).fill({ guestName: "Ada", saleConflict: null })
  );
  expect(await sellers()).toMatchObject([{ userId: seller.user.id, tickets: 2, soldMinor: 4000 }]);
});

test("online the server decides, and a sale whose answer is lost is queued under its id", async () => {
  const { event, owner, till, sell, feed } = await startTill({ event: entry(3) });
  expect((await sell(till)).sold).toMatchObject([{ isQueued: false }]);
  expect(await till.pending()).toBe(0);
  till.link = LINKS.losingReplies;
  const [{ ticket, isQueued }] = (await sell(till)).sold;
  expect(isQueued).toBe(true);
  await till.sync(event);
  expect((await feed()).tickets.filter(({ code }) => code === ticket.code)).toHaveLength(1);

  const ticketTypeId = event.ticketTypes[0].id;
  await bodyOf(owner.post("/tickets", { eventId: event.id, ticketTypeId, mode: "cash" }));
  expect(await sell(till)).toEqual({ sold: [], refusal: "Entry is sold out" });
  expect((await feed()).tickets).toHaveLength(3);
});

test("a phone prices by the waves that it knows, and stops at its own count of the capacity", async () => {
  const waves = [
    euros(1000, { quantityLimit: 2 }),
    euros(1500, { endsAt: at("23:00") }),
    euros(2000),
  ];
  const { server, event, till, sell, saleConflicts } = await startTill({ event: entry(4, waves) });
  till.link = LINKS.down;
  await sell(till, [1000]);
  expect((await sell(till, [1000, 1000])).refusal).toMatch(/price is now .*15/);
  expect((await sell(till, [1000, 1500])).sold).toHaveLength(2);
  server.clock.set(at("23:30"));
  expect((await sell(till, [2000, 2000])).refusal).toBe("Entry has only 1 left");
  expect((await sell(till, [2000])).sold).toHaveLength(1);
  expect((await sell(till, [2000])).refusal).toBe("Entry is sold out");
  await till.sync(event);
  expect(await saleConflicts(till)).toEqual([]);
});

test("cash is never refused: what was wrong with a sale is a conflict, until it is refunded", async () => {
  const night = await startTill({ event: entry(1) });
  const { event, owner, path, till, seller, sell, saleConflicts } = night;
  const office = await night.phone();
  till.link = LINKS.down;
  const [{ ticket }] = (await sell(till)).sold;
  await sell(office);
  const ticketTypes = [{ ...event.ticketTypes[0], waves: [euros(2500)] }];
  await bodyOf(owner.patch(path, { ticketTypes }));
  await bodyOf(owner.delete(`${path}/memberships/${seller.membershipId}`));
  await till.sync(event);
  await office.sync(event);
  expect(await office.door.conflicts(event.id)).toMatchObject([
    {
      ticket: { id: ticket.id, amountPaidMinor: 2000, saleConflict: { sellerId: seller.user.id } },
    },
  ]);
  expect(await saleConflicts(office)).toEqual([
    "soldPastCapacity",
    "soldAtAnotherPrice",
    "soldWithoutPermission",
  ]);
  await bodyOf(owner.post(`/tickets/${ticket.id}/refund`));
  await office.sync(event);
  expect(await saleConflicts(office)).toEqual([]);
});

test("a phone sells nothing until the feed has given it the seller's key", async () => {
  const { event, till, sell, member } = await startTill();
  await till.signIn(await member("door"));
  await till.door.refreshEvents();
  till.link = LINKS.down;
  expect(await sell(till)).toEqual({ sold: [], refusal: expect.stringContaining("ticket list") });

  await till.sync(event);
  till.link = LINKS.down;
  expect((await sell(till)).sold).toHaveLength(1);
});

test("a sale stays its seller's through a change of user, and still admits", async () => {
  const { event, till, sell, seller, sellers, member } = await startTill();
  till.link = LINKS.down;
  const [{ ticket }] = (await sell(till)).sold;
  await till.door.signOut();
  expect((await till.state()).queues).toMatchObject([{ pending: 1, pendingSales: 1 }]);
  till.link = LINKS.up;
  await till.signIn(await member("door"));
  await till.open(event);
  expect(await till.verdict(event, ticket)).toBe("ok");
  expect((await till.door.phoneCash(event.id)).all.tickets).toBe(0);
  await till.sync(event);
  expect(await sellers()).toMatchObject([{ userId: seller.user.id, tickets: 1 }]);
});

test.each(["upload", "download"])(
  "online and offline sales come back after a restore that the phone's %s notices first",
  async (first) => {
    const { server, event, till, sell, sellers, feed } = await startTill({ storage: "file" });
    const restore = backUp(server);
    const [online] = (await sell(till)).sold;
    await till.verdict(event, online.ticket);
    till.link = LINKS.down;
    await sell(till);
    await till.sync(event);
    await restore();

    await till.door[first](event.id);
    expect(await till.count()).toBe("1/2");
    await till.sync(event);
    expect([await till.pending(), await till.count()]).toEqual([0, "1/2"]);
    expect((await feed()).event).toMatchObject({ sold: 2, arrived: 1 });
    expect(await sellers()).toMatchObject([{ tickets: 2, soldMinor: 4000 }]);
  }
);

test("a sale that a restore took before the feed brought it returns, and the feed does not fail", async () => {
  const { server, event, till, sell, sellers } = await startTill({ storage: "file" });
  const restore = backUp(server);
  await sell(till);
  await till.door.upload();
  await restore();

  await till.door.download(event.id);
  expect([await till.pending(), await till.count()]).toEqual([1, "0/1"]);
  await till.sync(event);
  expect(await sellers()).toMatchObject([{ tickets: 1, soldMinor: 2000 }]);
});

test("scans, undos and cash stay those of a member whose account a restore took", async () => {
  const { server, event, owner, path, phone, sell, sellers, feed } = await startTill({
    storage: "file",
  });
  await bodyOf(owner.post(`${path}/memberships`, { email: "new@example.com", role: "editor" }));
  const restore = backUp(server);
  const till = await phone(await server.signIn("new@example.com"));
  const { sold } = await sell(till, [2000, 2000]);
  await till.verdict(event, sold[0].ticket);
  const { ticket } = await till.door.scan(event.id, sold[1].ticket.code);
  await till.door.undo(ticket, ticket.admissions[0]);
  await till.sync(event);
  await restore();

  const member = await server.signIn("new@example.com");
  await till.signIn(member);
  await till.door.refreshEvents();
  await till.sync(event);
  expect((await feed()).tickets.flatMap(({ checkedInBy }) => checkedInBy ?? [])).toEqual([
    member.user.id,
  ]);
  expect(await sellers()).toMatchObject([{ userId: member.user.id, soldMinor: 4000 }]);
  expect(await till.door.conflicts(event.id)).toEqual([]);
});
