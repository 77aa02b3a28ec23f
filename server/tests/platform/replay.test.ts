import { copyFileSync } from "node:fs";
import { expect, test } from "vitest";
import { openBoxOffice, withCapacity } from "../support/box-office";
import { bodyOf, outcomeOf } from "../support/caller";

test("an order sent again after a restore has the same tickets, so a refund is paid once", async () => {
  const office = await openBoxOffice({ storage: "file", event: withCapacity(2) });
  const { server, place, order, refund, sell, payments, read } = office;
  const live = `${server.env.DATA_DIR}/event-organizer.sqlite`;
  await server.restart(() => copyFileSync(live, `${live}.backup`));
  const [one] = order().tickets;
  const paid = order({ tickets: [one, one] });
  const [{ tickets }] = await place([paid], { deliver: false });
  await bodyOf(refund(tickets[1]));

  await server.restart(() => copyFileSync(`${live}.backup`, live));
  expect(await outcomeOf(sell({ id: tickets[0].id }))).toBe("conflict");
  await bodyOf(sell());
  const again = { ...paid, tickets: tickets.map(({ code }) => ({ ...one, code })) };
  expect(await place([again])).toMatchObject([{ rejected: "sold_out" }]);
  expect(await place([again], { overCapacity: true })).toMatchObject([{ tickets }]);
  expect((await read()).sold).toBe(3);
  await bodyOf(refund(tickets[1]));
  expect([payments.calls.length, payments.payments.size]).toEqual([2, 1]);
});

test("an order's ticket ids are the same in every release", async () => {
  const { place, order } = await openBoxOffice({ bare: true, event: { id: "club" } });
  const [{ tickets }] = await place([order({ id: "order-1042" })]);
  expect(tickets[0].id).toBe("order-cc2585dffa53a3037d7339-000");
});
