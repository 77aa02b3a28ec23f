import { type GuestFilter, LIMITS, may } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Choice, Field, IconButton, Page, Pinned, Row } from "@/components/common";
import { GuestList } from "@/components/guests/GuestList";
import { ListNotice } from "@/components/guests/ListNotice";
import { useEvent } from "@/hooks/use-event";
import { useStyles } from "./GuestsScreen.styles";

/** Below this width, the four filters share a row only if the longest takes two lines. */
const NARROW_SCREEN = 360;

const filterOptions = (isNarrow: boolean): { value: GuestFilter; label: string }[] => [
  { value: "all", label: "All" },
  { value: "checkedIn", label: "Checked in" },
  { value: "notCheckedIn", label: isNarrow ? "Not\nchecked in" : "Not checked in" },
  { value: "refunded", label: "Refunded" },
];

const Actions = memo(function Actions(): ReactElement {
  const { id: eventId, role } = useEvent();
  const navigation = useNavigation();
  return (
    <>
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
    </>
  );
});

export function GuestsScreen(): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<GuestFilter>("all");
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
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
            <Actions />
          </Row>
          {filters}
          <ListNotice />
        </View>
      </Pinned>
      <GuestList query={query} filter={filter} />
    </Page>
  );
}
