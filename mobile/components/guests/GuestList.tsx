import type { GuestFilter } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { type ReactElement, useMemo } from "react";
import type { ListRenderItem } from "react-native";
import { Button, EmptyState, LoadingState, PagedList } from "@/components/common";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { useGuestSearch } from "@/hooks/use-guest-search";
import { getDoor, useDoorState } from "@/stores/door";
import { namesakes } from "@/utils/guest-words";
import { GuestRow } from "./GuestRow";
import { HowTicketsGetIn } from "./HowTicketsGetIn";
import { NearHeading } from "./NearHeading";

interface GuestListProps {
  query: string;
  filter: GuestFilter;
}

function NoGuests({ isNarrowed }: { isNarrowed: boolean }): ReactElement {
  const isReady = useOpenEvent((open) => open.ready);
  const isDown = useDoorState(({ link }) => link === "offline" || link === "failing");
  if (!isReady && !isDown) return <LoadingState label="Getting the guest list" />;
  if (!isReady) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The guest list has not arrived"
        message="Connect once to download it."
      >
        <Button label="Try again" weight="outlined" onPress={() => getDoor().syncNow()} />
      </EmptyState>
    );
  }
  return isNarrowed ? (
    <EmptyState
      icon="search-outline"
      title="No guests found"
      message="Try fewer letters, or another filter."
    />
  ) : (
    <HowTicketsGetIn />
  );
}

export function GuestList({ query, filter }: GuestListProps): ReactElement {
  const pages = useGuestSearch(useEvent().id, query, filter);
  const { items } = pages;
  const renderGuest = useMemo((): ListRenderItem<LocalGuest> => {
    const alike = namesakes(items ?? []);
    return ({ item }) => (
      <GuestRow
        guest={item}
        hasNamesake={alike.has(item.id)}
        showsRefunds={filter === "refunded"}
      />
    );
  }, [items, filter]);
  return (
    <PagedList
      pages={pages}
      renderItem={renderGuest}
      ListHeaderComponent={pages.isNear ? NearHeading : null}
      errorTitle="Could not read the guest list"
      empty={<NoGuests isNarrowed={query !== "" || filter !== "all"} />}
    />
  );
}
