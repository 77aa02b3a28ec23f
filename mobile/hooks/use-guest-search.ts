import type { GuestFilter } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { useEffect, useState } from "react";
import { type LocalPages, useLocalPages } from "./use-local";

export const GUEST_PAGE = 40;
/** Near matches take longer to find, so the next keystroke goes first. */
const NEAR_AFTER_MS = 200;

export interface FoundGuests extends LocalPages<LocalGuest> {
  /** The query that found them, which lags the one that was asked. */
  answered: string;
  /** No one matches, and these are the names that come close. */
  isNear: boolean;
}

export function useGuestSearch(eventId: string, query: string, filter: GuestFilter): FoundGuests {
  const [fruitless, setFruitless] = useState<{ query: string; filter: GuestFilter }>();
  const near = fruitless?.query === query && fruitless.filter === filter;
  if (fruitless && !near) setFruitless(undefined);

  const key = [{ query, near }, filter, eventId, "guests"];
  const pages = useLocalPages<LocalGuest, string>(key, async (door, after) => {
    const search = { query, filter, near, after, limit: GUEST_PAGE };
    const { guests, next } = await door.searchGuests(eventId, search);
    return { items: guests, next };
  });

  const isEmpty = pages.items?.length === 0;
  const foundNoOne = isEmpty && query !== "" && !near && pages.source === JSON.stringify(key);
  useEffect(() => {
    if (!foundNoOne) return;
    const timer = setTimeout(() => setFruitless({ query, filter }), NEAR_AFTER_MS);
    return () => clearTimeout(timer);
  }, [foundNoOne, query, filter]);

  const [shown]: { query: string; near: boolean }[] = JSON.parse(pages.source ?? "[]");
  return { ...pages, answered: shown?.query ?? query, isNear: !isEmpty && shown?.near === true };
}
