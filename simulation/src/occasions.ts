import { type EventInput, MINUTE, toInstant } from "@event-organizer/core";
import { CLUB, FEST } from "../../server/tests/support/builders";
import type { ModelDay } from "./model";

export interface Occasion {
  input: EventInput;
  /** For the model, which does not take them from the server. */
  days: ModelDay[];
}

const waves = [{ priceMinor: 2000, currency: "EUR" }];
const type = (id: string, rules = {}): EventInput["ticketTypes"][number] => ({
  id,
  name: id,
  capacity: 1000,
  waves,
  ...rules,
});

export const WALK_UP_TYPE = "Walk-up";

/** Few places, and a price that rises after some sales and again after some minutes. */
function walkUps({ startsAt }: EventInput): EventInput["ticketTypes"][number] {
  const endsAt = toInstant(Date.parse(startsAt) + 4 * MINUTE);
  const limits = [{ quantityLimit: 2 }, { endsAt }, {}];
  return type(WALK_UP_TYPE, {
    capacity: 6,
    waves: limits.map((limit, index) => ({
      ...limit,
      priceMinor: 1000 + 250 * index,
      currency: "EUR",
    })),
  });
}

export const CLUB_NIGHT: Occasion = {
  input: { ...CLUB, ticketTypes: [type("Entry"), walkUps(CLUB)] },
  days: [{ date: "2027-06-11", closes: "2027-06-12T07:00" }],
};

export const FESTIVAL: Occasion = {
  input: {
    ...FEST,
    ticketTypes: [
      type("Any day"),
      type("Saturday", { validDates: ["2027-07-10"], reentry: true }),
      type("Pass", { admits: "daily" }),
      type("Weekend", { admits: "daily", reentry: true }),
      walkUps(FEST),
    ],
  },
  days: [
    { date: "2027-07-09", closes: "2027-07-10T06:00" },
    { date: "2027-07-10", closes: "2027-07-11T06:00" },
    { date: "2027-07-11", closes: "2027-07-12T04:00" },
  ],
};
