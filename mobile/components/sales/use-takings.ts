import type { Event, Takings } from "@event-organizer/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { readTakings } from "@/api/sales";
import { useServerQuery } from "@/hooks/use-server-query";
import { getDoor } from "@/stores/door";
import { useRefreshOnSale } from "./use-sales";

export function useTakings(
  { id, sold }: Event,
  { own = false } = {}
): UseQueryResult<Takings & { readAt: string }> {
  const query = useServerQuery(["takings", id, own], async () => ({
    ...(await readTakings(id, own)),
    readAt: getDoor().now(),
  }));
  useRefreshOnSale("takings", { id, sold });
  return query;
}
