import { type Event, statsSchema } from "@event-organizer/core";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { z } from "zod";
import { readStats } from "@/api/sales";
import { useServerQuery } from "@/hooks/use-server-query";
import { figuresKey } from "@/services/stored-figures";
import { readCached, writeCached } from "@/services/user-cache";
import { getDoor } from "@/stores/door";

// Both ranges are read together, so that the toggle works offline.
const figuresSchema = z.object({ 7: statsSchema, 30: statsSchema, readAt: z.string() });
export type Figures = z.infer<typeof figuresSchema>;

async function readFigures(eventId: string): Promise<Figures> {
  const [week, month] = await Promise.all([readStats(eventId, 7), readStats(eventId, 30)]);
  const figures = { 7: week, 30: month, readAt: getDoor().now() };
  writeCached(figuresKey(eventId), figures).catch(console.warn);
  return figures;
}

/** Reads the event's queries of that name again whenever the doors hear of a sale or a refund. */
export function useRefreshOnSale(name: string, { id, sold }: Pick<Event, "id" | "sold">): void {
  const client = useQueryClient();
  useEffect(() => {
    void client.invalidateQueries({ queryKey: [name, id] }, { cancelRefetch: false });
  }, [client, name, id, sold]);
}

/** The server's figures, or those last stored on the phone. */
export function useSales({ id, sold }: Event): { figures: Figures | null; query: UseQueryResult } {
  const query = useServerQuery(["sales", id], () => readFigures(id));
  const stored = useQuery({
    queryKey: ["stored-sales", id],
    queryFn: () => readCached(figuresKey(id), figuresSchema),
  });
  useRefreshOnSale("sales", { id, sold });
  return { figures: query.data ?? stored.data ?? null, query };
}
