import { type GuestFilter, LIMITS, may } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { type ListRenderItem, useWindowDimensions, View } from "react-native";
import {
  Button,
  Choice,
  EmptyState,
  Field,
  IconButton,
  LoadingState,
  Page,
  PagedList,
  Pinned,
  Row,
} from "@/components/common";
import { GuestRow } from "@/components/guests/GuestRow";
import { HowTicketsGetIn } from "@/components/guests/HowTicketsGetIn";
import { ListNotice } from "@/components/guests/ListNotice";
import { NearHeading } from "@/components/guests/NearHeading";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { useGuestSearch } from "@/hooks/use-guest-search";
import { getDoor, useDoorState } from "@/stores/door";
import { namesakes } from "@/utils/guest-words";
import { useStyles } from "./GuestsScreen.styles";

/** Below this width, the four filters share a row only if the longest takes two lines. */
const NARROW_SCREEN = 360;

const filterOptions = (isNarrow: boolean): { value: GuestFilter; label: string }[] => [
  { value: "all", label: "All" },
  { value: "checkedIn", label: "Checked in" },
  { value: "notCheckedIn", label: isNarrow ? "Not\nchecked in" : "Not checked in" },
  { value: "refunded", label: "Refunded" },
];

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

export function GuestsScreen(): ReactElement {
  const styles = useStyles();
  const { id: eventId, role } = useEvent();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<GuestFilter>("all");
  const pages = useGuestSearch(eventId, query, filter);
  const { items } = pages;
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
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
  // A keystroke's search starts only once this screen has rendered.
  const filters = useMemo(
    () => (
      <Choice
        label="Filter"
        options={filterOptions(isNarrow)}
        value={filter}
        onChange={setFilter}
      />
    ),
    [filter, isNarrow]
  );

  return (
    <Page scroll={false}>
      <Pinned>
        <View style={styles.controls}>
          <Row>
            <Field
              label="Search guests"
              labelHidden
              icon="search-outline"
              placeholder="Name, email, phone"
              value={query}
              onChangeText={setQuery}
              maxLength={LIMITS.searchLength}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="search"
              trailing={
                query ? (
                  <IconButton
                    icon="close"
                    label="Clear search"
                    tone="muted"
                    onPress={() => setQuery("")}
                  />
                ) : null
              }
              style={styles.search}
            />
            {may(role, "importGuests") ? (
              <IconButton
                icon="cloud-upload-outline"
                label="Import guests"
                onPress={() => navigation.navigate("Import", { eventId })}
              />
            ) : null}
            <IconButton
              icon="add"
              label="Issue ticket"
              filled
              onPress={() => navigation.navigate("IssueTicket", { eventId })}
            />
          </Row>
          {filters}
          <ListNotice />
        </View>
      </Pinned>
      <PagedList
        pages={pages}
        renderItem={renderGuest}
        ListHeaderComponent={pages.isNear ? NearHeading : null}
        errorTitle="Could not read the guest list"
        empty={<NoGuests isNarrowed={query !== "" || filter !== "all"} />}
      />
    </Page>
  );
}
