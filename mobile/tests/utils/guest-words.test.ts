import { formatMoney } from "@event-organizer/core";
import { amountWords, arrivalMark, leadingTickets } from "@/utils/guest-words";
import { ticketWith } from "../support/scene";

function row(statuses, changes = {}) {
  const tickets = leadingTickets(statuses.map((status) => ticketWith({ status, ...changes })));
  return [amountWords(tickets), arrivalMark(tickets)?.label];
}

const euros = (whole) => formatMoney(whole * 100, "EUR");

test("a row counts only the tickets that still admit", () => {
  expect(row(["used", "valid", "valid", "valid"])).toEqual([euros(80), "1 of 4 in"]);
  expect(row(["void", "used"])).toEqual([euros(20), "In"]);
  expect(row(["refunded", "valid"])).toEqual([euros(20), undefined]);
  expect(row(["void", "refunded"])).toEqual([euros(20), "Refunded"]);
});

test("door staff read a word in place of the amount", () => {
  const hidden = { amountPaidMinor: null };
  expect(row(["valid"], hidden)).toEqual(["Paid", undefined]);
  expect(row(["used"], { ...hidden, paid: false })).toEqual(["Free", "In"]);
  expect(row(["refunded"], hidden)).toEqual(["Refunded", undefined]);
});
