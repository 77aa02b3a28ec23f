import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { bodyOf } from "../support/caller";
import { loadDump } from "../support/stored-data";

test("a refund that 0.1.0 left pending is settled, and its cash refunds are no one's", async () => {
  const { server, payments } = await openBoxOffice({ storage: "file" });
  const file = `${server.env.DATA_DIR}/event-organizer.sqlite`;
  await server.restart(() => {
    loadDump(new URL("../fixtures/format-1.sql", import.meta.url), file);
    new Sqlite(file)
      .exec("UPDATE tickets SET refundPending = 1 WHERE code LIKE '2222%'")
      .exec("UPDATE tickets SET closedAs = 'refunded', closedAt = issuedAt WHERE source = 'cash'")
      .close();
  });
  const owner = await server.signIn("owner@example.com");
  const takings = () => bodyOf(owner.get("/events/club/takings"));
  await expect.poll(takings).toMatchObject({ totals: { revenueMinor: 14_000 } });
  expect(payments.calls).toMatchObject([{ idempotencyKey: "0tr7znfhozkfa000j" }]);
  expect((await takings()).sellers).toContainEqual(
    expect.objectContaining({ userId: null, displayName: "Not recorded", refundedMinor: 2000 })
  );
});
