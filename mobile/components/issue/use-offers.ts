import { type Event, SECOND, type TicketType } from "@event-organizer/core";
import type { Offer } from "@event-organizer/door";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useLocal } from "@/hooks/use-local";

/** What the user may sell for cash. Waves also close by the clock, with no word from the server. */
export function useOffers(event: Event): UseQueryResult<Offer[]> {
  const query = useLocal(["offers", event.id], (door) => door.offers(event.id));
  const { refetch } = query;
  useEffect(() => {
    const readAgain = (): void => void refetch({ cancelRefetch: false });
    readAgain();
    const timer = setInterval(readAgain, 5 * SECOND);
    return () => clearInterval(timer);
  }, [refetch, event]);
  return query;
}

/** The type with the places and the price that this phone knows, its own queued sales counted. */
export function asOffered({ type, left, prices: [priceMinor] }: Offer): TicketType {
  const { capacity, currentWave } = type;
  return {
    ...type,
    sold: capacity - left,
    currentWave: currentWave && priceMinor !== undefined ? { ...currentWave, priceMinor } : null,
  };
}
