import { SECOND } from "@event-organizer/core";
import { useIsFocused } from "@react-navigation/native";
import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsOnline } from "./use-is-online";

interface Options<T> {
  enabled?: boolean;
  /** True of a reply that is about to change, such as a message on its way. */
  isChanging?: (reply: T) => boolean;
}

/** Server data that stays fresh while its screen is in front and the server can be reached. */
export function useServerQuery<T>(
  queryKey: QueryKey,
  queryFn: () => Promise<T>,
  { enabled = true, isChanging }: Options<T> = {}
): UseQueryResult<T> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey,
    queryFn,
    enabled: enabled && isFocused && isOnline,
    refetchInterval: ({ state: { data } }) =>
      data !== undefined && isChanging?.(data) ? SECOND : 15 * SECOND,
  });
}
