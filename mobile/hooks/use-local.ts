import type { Door } from "@event-organizer/door";
import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";
import { getDoor, useDoorState } from "@/stores/door";

// Reads of the phone's own copy. They share one connection with the scanner, so a screen reads
// only while it is in view, and one read at a time however fast the copy changes.

const LOCAL = { gcTime: 0, refetchOnWindowFocus: false };

function useReadAgainOnChange(query: { isFetching: boolean; refetch: () => unknown }): void {
  const { isFetching, refetch } = query;
  const isFocused = useIsFocused();
  const revision = useDoorState((state) => (isFocused ? state.revision : null));
  const lastRead = useRef(revision);
  useEffect(() => {
    if (revision === null || revision === lastRead.current || isFetching) return;
    lastRead.current = revision;
    refetch();
  }, [revision, isFetching, refetch]);
}

export function useLocal<T>(key: unknown[], read: (door: Door) => Promise<T>): UseQueryResult<T> {
  const query = useQuery({ ...LOCAL, queryKey: ["local", ...key], queryFn: () => read(getDoor()) });
  useReadAgainOnChange(query);
  return query;
}

export interface LocalPages<Item> {
  /** Undefined until the first page is read. */
  items: Item[] | undefined;
  /** The query that `items` answer, which lags the one that was asked. */
  source: string | undefined;
  error: Error | null;
  retry: () => void;
  loadMore: () => void;
}

export function useLocalPages<Item, Cursor>(
  key: unknown[],
  read: (door: Door, cursor: Cursor | null) => Promise<{ items: Item[]; next: Cursor | null }>
): LocalPages<Item> {
  const query = useInfiniteQuery({
    ...LOCAL,
    queryKey: ["local", ...key],
    queryFn: async ({ pageParam }) => ({
      ...(await read(getDoor(), pageParam as Cursor | null)),
      source: JSON.stringify(key),
    }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  useReadAgainOnChange(query);
  const pages = query.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    source: pages?.[0]?.source,
    error: query.error,
    retry: () => void query.refetch(),
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
