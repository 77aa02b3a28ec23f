import { randomBytes, randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { euros, NIGHT, openBoxOffice } from "../support/box-office";
import { addMember, buyTickets, scanOf } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

const ticketTypes = [
  { name: "Entry", capacity: 10, waves: [euros(2000)] },
  { name: "Guest list", capacity: 10, waves: [euros(0)] },
];

async function openTill() {
  const office = await openBoxOffice({ event: { ticketTypes } });
  const { server, owner, event, path } = office;
  const door = await addMember(server, owner, event, "door");
  const sale = (changes = {}) => ({
    id: randomUUID(),
    code: randomBytes(16).toString("hex"),
    ticketTypeId: event.ticketTypes[0].id,
    priceMinor: 2000,
    soldAt: NIGHT,
    ...changes,
  });
  const upload = (sales, scans = []) =>
    bodyOf(door.post(`${path}/scans`, { deviceId: "till", sales, scans }));
  return { ...office, door, sale, upload };
}

test("sales go in before scans, once each, and only a malformed one or a taken code is refused", async () => {
  const { server, event, sale, upload, tickets, mailbox } = await openTill();
  const [online] = await buyTickets(server, event, 1);
  const good = sale({ guest: { email: "walk@example.com" } });
  const bad = [
    sale({ code: online.code }),
    sale({ id: online.id }),
    sale({ priceMinor: -1 }),
    sale({ ticketTypeId: "never" }),
  ];
  for (let round = 0; round < 2; round++) {
    const receipt = await upload([good, ...bad, good], [scanOf(good, NIGHT, { id: "in" })]);
    const taken = { id: good.id, ticketId: good.id, rejected: null };
    const refused = bad.map(({ id }) => ({ id, ticketId: null, rejected: "invalid" }));
    expect(receipt).toMatchObject({ sales: [taken, ...refused, taken], scans: [{ result: "ok" }] });
  }
  expect(await tickets()).toMatchObject([
    { id: online.id },
    { id: good.id, source: "cash", status: "used", guestName: "Walk-up", saleConflict: null },
  ]);
  await expect.poll(() => mailbox.to("walk@example.com")).toHaveLength(1);
});

test("a cash sale takes the phone's code and no guest, and door staff sell only door types", async () => {
  const { event, door, sell, sale, upload, tickets } = await openTill();
  const { id, code } = sale();
  const { ticket } = await bodyOf(sell({ id, code, guest: undefined }, door));
  expect(ticket).toMatchObject({ id, code, guestName: "Walk-up" });
  expect((await upload([sale({ id, code })])).sales).toMatchObject([{ ticketId: id }]);
  expect(await outcomeOf(sell({ code }))).toBe("conflict");

  const ticketTypeId = event.ticketTypes[1].id;
  expect(await outcomeOf(sell({ ticketTypeId }, door))).toBe("forbidden");
  await upload([sale({ ticketTypeId, priceMinor: 0 })]);
  expect((await tickets()).map(({ saleConflict }) => saleConflict?.kinds)).toEqual([
    undefined,
    ["soldWithoutPermission"],
  ]);
});

test("a removed type returns for its sale, a forged seller is the sender, and a cancelled event mails no one", async () => {
  const { owner, event, path, door, sale, upload, read, ticket } = await openTill();
  await bodyOf(owner.patch(path, { ticketTypes: event.ticketTypes.slice(1), status: "cancelled" }));
  const forged = { userId: owner.user.id, signature: "0", guest: { email: "a@example.com" } };
  const sent = sale(forged);
  await upload([sent, sale({ ticketTypeId: "lost", typeName: "Late entry" })]);
  expect((await read()).ticketTypes).toMatchObject([
    { name: "Guest list" },
    { id: event.ticketTypes[0].id, name: "Entry", capacity: 1, sold: 1 },
    { id: "lost", name: "Late entry", capacity: 1, sold: 1 },
  ]);
  expect((await ticket(sent)).saleConflict).toEqual({
    sellerId: door.user.id,
    kinds: ["soldWithoutPermission", "sellerUnverified"],
  });
  expect((await ticket(sent)).deliveries).toEqual([]);
  expect(await outcomeOf(owner.patch(path, { title: "Still editable" }))).toBe(200);
});
