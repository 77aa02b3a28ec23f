import { obstacleTo, readCash } from "@/components/issue/form";
import { ticketType } from "../../support/festival";

test("no cash typed is the exact price, and too little says how much is missing", () => {
  const terms = { priceMinor: 2000, currency: "EUR" };
  expect(readCash(" ", terms)).toEqual({ minor: 2000 });
  expect(readCash("50,5", terms)).toEqual({ minor: 5050 });
  expect(readCash("19.99", terms).error).toMatch(/0[.,]01.* short/);
});

test("a full type allows only the owner's invitation and an exchange within it", () => {
  const full = ticketType("Entry", { sold: 100 });
  const ticketOf = (ticketTypeId: string) => ({ ticketTypeId }) as never;
  expect(obstacleTo("invitation", full, "owner", null)).toBeNull();
  expect(obstacleTo("exchange", full, "editor", ticketOf("Entry"))).toBeNull();
  expect(obstacleTo("invitation", full, "editor", null)).toContain("Only the owner");
  expect(obstacleTo("exchange", full, "owner", ticketOf("Pass"))).toContain("sold out");
  expect(obstacleTo("cash", full, "owner", null)).toContain("sold out");
});

test("with no wave on sale nothing is sold for zero", () => {
  const closed = ticketType("Entry", { currentWave: null });
  expect(obstacleTo("cash", closed, "door", null)).toContain("no price wave");
  expect(obstacleTo("invitation", closed, "editor", null)).toBeNull();
});
