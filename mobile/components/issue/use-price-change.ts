import { formatMoney, type TicketType } from "@event-organizer/core";
import { useState } from "react";

export interface PriceChange {
  message: string;
  accept: () => void;
}

const pricesOf = (types: TicketType[]): Map<string, number | undefined> =>
  new Map(types.map(({ id, currentWave }) => [id, currentWave?.priceMinor]));

/** A wave can end after the seller has named a price. They must notice before selling. */
export function usePriceChange(types: TicketType[], type: TicketType): PriceChange | null {
  const [quoted, setQuoted] = useState(() => pricesOf(types));
  const wave = type.currentWave;
  if (!wave || quoted.get(type.id) === wave.priceMinor) return null;
  return {
    message: `The price is now ${formatMoney(wave.priceMinor, wave.currency)}.`,
    accept: () => setQuoted(pricesOf(types)),
  };
}
