import { formatMoney } from "@event-organizer/core";
import {
  amountWords,
  arrivalMark,
  distinction,
  leadingTickets,
  namesakes,
  ticketLabel,
} from "@/utils/guest-words";
import { sceneAt, ticketWith } from "../support/scene";

function row(statuses, changes = {}) {
  const tickets = leadingTickets(statuses.map((status) => ticketWith({ status, ...changes })));
  return [amountWords(tickets), arrivalMark(tickets, sceneAt("09T22:00:00"))?.label];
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

test("namesakes, and the tickets of one order, are told apart", () => {
  const tickets = ["1111aaaaaa", "1111bbbbbb"].map((code) => ticketWith({ id: code, code }));
  const guests = [
    { id: "a", name: "José Ruiz", email: "jr@example.com", phone: "1", tickets: [tickets[0]] },
    { id: "b", name: "Jose Ruiz", email: null, phone: null, tickets: [tickets[1]] },
    { id: "c", name: "Jose Ruiz Vega" },
  ];
  expect([...namesakes(guests)]).toEqual(["a", "b"]);
  expect(guests.slice(0, 2).map(distinction)).toEqual([
    "Code …aaaaaa · jr@example.com",
    "Code …bbbbbb",
  ]);
  expect(ticketLabel(tickets[1], tickets)).toBe("2 of 2 · Code …bbbbbb");
});
