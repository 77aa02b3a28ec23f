import { parsePrice } from "@event-organizer/core";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { writeEvent } from "../../src/events/write";
import { insertGuests } from "../../src/store/guests";
import { insertTickets } from "../../src/store/tickets";
import { euros, openBoxOffice } from "../support/box-office";
import { addMember, buyTickets, scanOf } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

const ticketTypes = [
  { name: "Entry", capacity: 5000, waves: [euros(2000)] },
  { name: "Café VIP", capacity: 10, waves: [euros(3550)] },
];

/** Every way in which money comes and goes. 120.55 stays: 40 online, 55.50 cash, 25.05 imported. */
async function closeTheNight() {
  const office = await openBoxOffice({ file: true, event: { ticketTypes } });
  const { server, owner, event, path, sell, refund, exchange } = office;
  const [entry, vip] = event.ticketTypes.map(({ id }) => id);
  const door = await addMember(server, owner, event, "door", "dora@example.com");
  const editor = await addMember(server, owner, event, "editor", "ed@example.com");
  const ticketOf = async (call) => (await bodyOf(call)).ticket;

  const [arrived, refunded, passedOn] = await buyTickets(server, event, 3);
  await bodyOf(refund(refunded));
  await bodyOf(exchange(passedOn, { ticketTypeId: vip, guest: { name: "A friend" } }));
  await bodyOf(sell({ ticketTypeId: vip, guest: { name: "Özge Müller" } }, door));
  const returned = await ticketOf(exchange(await ticketOf(sell({}, door))));
  await bodyOf(refund(returned, {}, editor));
  await bodyOf(sell());
  await bodyOf(office.invite());
  const [imported] = await writeEvent(server.context, event.id, async (write) => {
    const [guest] = await insertGuests(write, [{ name: "Imported", email: null, phone: null }]);
    const ticket = { ticketTypeId: entry, source: "import", amountPaidMinor: 2505 };
    return insertTickets(write, [{ ...ticket, guestId: guest.id }]);
  });
  await bodyOf(exchange(imported));
  const scans = [scanOf(arrived, "2027-06-11T20:30:05Z")];
  await bodyOf(door.post(`${path}/scans`, { deviceId: "n", deviceName: "North gate", scans }));
  return { ...office, door, editor };
}

async function exportOf({ owner, path }) {
  const { data, errors } = Papa.parse(await bodyOf(owner.get(`${path}/export`)), {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

test("takings and the export add up to the Sales figure, with imports outside the chart", async () => {
  const night = await closeTheNight();
  const { owner, door, editor, path } = night;
  expect(await night.stats()).toMatchObject({
    revenueMinor: 9550,
    orders: 3,
    allTime: { ticketsSold: 6, revenueMinor: 12_055 },
  });

  const { sellers, totals } = await bodyOf(owner.get(`${path}/takings`));
  expect(totals).toMatchObject({
    revenueMinor: 12_055,
    channels: [
      { channel: "online", tickets: 2, revenueMinor: 4000 },
      { channel: "cash", tickets: 2, revenueMinor: 5550 },
      { channel: "import", tickets: 1, revenueMinor: 2505 },
      { channel: "invitation", tickets: 1, revenueMinor: 0 },
    ],
    ticketTypes: [
      { name: "Entry", sold: 4, arrived: 1, revenueMinor: 6505 },
      { name: "Café VIP", sold: 2, arrived: 0, revenueMinor: 5550 },
    ],
  });
  const seller = ({ user }) => ({ userId: user.id, displayName: user.displayName });
  expect(sellers).toEqual([
    { ...seller(owner), tickets: 1, soldMinor: 2000, refundedMinor: 0 },
    { ...seller(door), tickets: 2, soldMinor: 5550, refundedMinor: 0 },
    { ...seller(editor), tickets: 0, soldMinor: 0, refundedMinor: 2000 },
  ]);

  const rows = await exportOf(night);
  expect(rows).toHaveLength(11);
  expect(rows.reduce((sum, row) => sum + parsePrice(row.Revenue, "EUR").minor, 0)).toBe(12_055);
  const rowOf = (name) => rows.find(({ Guest }) => Guest === name);
  expect(["Guest 1", "Guest 2", "Guest 3", "Özge Müller"].map(rowOf)).toMatchObject([
    { Status: "Checked in", "First check-in": "2027-06-11 22:30:05", Door: "North gate" },
    { Status: "Refunded", Amount: "20.00", Revenue: "0.00", Email: "guest2@example.com" },
    { Status: "Replaced", Source: "Online", Seller: "" },
    { "Ticket type": "Café VIP", Source: "Cash", Amount: "35.50", Seller: door.user.displayName },
  ]);
});

test("a guest list's invitations count as invitations, also after two exchanges", async () => {
  const { server, owner, event, path, exchange } = await openBoxOffice({ bare: true });
  const [listed] = await writeEvent(server.context, event.id, async (write) => {
    const [guest] = await insertGuests(write, [{ name: "Listed", email: null, phone: null }]);
    const ticket = { ticketTypeId: event.ticketTypes[0].id, guestId: guest.id, amountPaidMinor: 0 };
    const sources = ["invitation", "invitation", "import"];
    return insertTickets(
      write,
      sources.map((source) => ({ ...ticket, source }))
    );
  });
  await bodyOf(exchange((await bodyOf(exchange(listed))).ticket));
  const { channels } = (await bodyOf(owner.get(`${path}/takings`))).totals;
  expect(channels.slice(2)).toMatchObject([
    { channel: "import", tickets: 1 },
    { channel: "invitation", tickets: 2 },
  ]);
});

test("the export calls a door what the app calls it", async () => {
  const office = await openBoxOffice({ bare: true });
  const { server, owner, event, path } = office;
  const tickets = await buyTickets(server, event, 2);
  for (const [index, deviceId] of ["3e76ccd7-ea72", "named-later"].entries()) {
    const scans = [scanOf(tickets[index], "2027-06-11T20:30:05Z")];
    await bodyOf(owner.post(`${path}/scans`, { deviceId, scans }));
  }
  const naming = { deviceId: "named-later", deviceName: "North gate", scans: [] };
  await bodyOf(owner.post(`${path}/scans`, naming));
  expect((await exportOf(office)).map(({ Door }) => Door)).toEqual(["Phone EA72", "North gate"]);
});

test("door staff get their own cash alone, and no export", async () => {
  const { owner, door, path } = await closeTheNight();
  expect(await bodyOf(door.get(`${path}/takings`))).toEqual({
    currency: "EUR",
    sellers: [expect.objectContaining({ userId: door.user.id, soldMinor: 5550 })],
    totals: null,
  });
  const own = await bodyOf(owner.get(`${path}/takings?own=true`));
  expect(own).toMatchObject({ sellers: [{ userId: owner.user.id }], totals: null });
  expect(await outcomeOf(door.get(`${path}/export`))).toBe("forbidden");
});

test("a spreadsheet reads the export as UTF-8, and what guests typed as text", async () => {
  const office = await openBoxOffice({ bare: true });
  const { server, owner, event, path } = office;
  await buyTickets(server, event, [
    { name: "=1+1", phone: "+49 170 1234567" },
    { name: 'A "B", c;=1+1', phone: "01701234567" },
    { name: "＠SUM(1)" },
  ]);
  const typed = (await exportOf(office)).map(({ Guest, Phone }) => [Guest, Phone]);
  expect(typed.sort()).toEqual([
    ["'=1+1", "'+49 170 1234567"],
    ["'＠SUM(1)", ""],
    ['A "B", c;\'=1+1', "'01701234567"],
  ]);
  const headers = { authorization: `Bearer ${owner.accessToken}` };
  const reply = await fetch(`${server.url}/api${path}/export`, { headers });
  expect(reply.headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(Buffer.from(await reply.arrayBuffer()).toString("hex", 0, 3)).toBe("efbbbf");
});

test("the export has each ticket once, across pages that split one name and one order", async () => {
  const office = await openBoxOffice({ bare: true, file: true });
  const { server, event, place, order, tickets } = office;
  await buyTickets(server, event, Array(600).fill({ name: "Same name" }));
  await place([order({ tickets: Array(700).fill(order().tickets[0]) })]);
  const exported = (await exportOf(office)).map((row) => row["Ticket id"]);
  expect(new Set(exported).size).toBe(1300);
  expect(exported.sort()).toEqual((await tickets()).map(({ id }) => id).sort());
});
