import { MINUTE, SECOND } from "@event-organizer/core";
import { useFocusEffect, useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useCallback } from "react";
import { SectionList } from "react-native";
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  Text,
} from "@/components/common";
import { EventRow } from "@/components/events/EventRow";
import { HomeScreenNotice } from "@/components/events/HomeScreenNotice";
import { SyncNotices } from "@/components/events/SyncNotices";
import { useCreationRefusal } from "@/hooks/use-creation-refusal";
import { useNow } from "@/hooks/use-now";
import { getDoor, useDoorState } from "@/stores/door";
import { eventSections } from "@/utils/event-sections";
import { styles } from "./EventsScreen.styles";

const REFRESH_MS = 3 * SECOND;

interface EventListProps {
  onCreate: () => void;
  /** Why the user may not create events. */
  refusal: string | null;
}

function EventList({ onCreate, refusal }: EventListProps): ReactElement {
  const isFocused = useIsFocused();
  const events = useDoorState((state) => state.events);
  const problem = useDoorState((state) => state.linkProblem);
  const now = useNow(MINUTE);
  const { error, refetch } = useQuery({
    queryKey: ["refresh-events"],
    queryFn: () =>
      getDoor()
        .refreshEvents()
        .then(() => null),
    enabled: isFocused,
    refetchInterval: REFRESH_MS,
  });
  const retry = (): void => void refetch();

  if (!events) {
    const failure = error ?? problem;
    if (!failure) return <LoadingState label="Loading your events" />;
    return <ErrorState title="Could not load your events" error={failure} onRetry={retry} />;
  }
  return (
    <SectionList
      sections={eventSections(events, Date.parse(now))}
      renderItem={({ item }) => <EventRow event={item} />}
      renderSectionHeader={({ section }) => (
        <Text variant="label" tone="muted" role="heading" style={styles.section}>
          {section.key}
        </Text>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      ListHeaderComponent={<SyncNotices onRetry={retry} />}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-outline"
          title="No events yet"
          message={
            refusal
              ? `Events that others share with you appear here. ${refusal}`
              : "Create your first event. Those that others share with you appear here too."
          }
        >
          {refusal ? null : <Button label="Create" icon="add" onPress={onCreate} />}
        </EmptyState>
      }
      ListFooterComponent={
        <>
          <HomeScreenNotice />
          {refusal && events.length > 0 ? (
            <Text variant="caption" tone="muted" centered style={styles.section}>
              {refusal}
            </Text>
          ) : null}
        </>
      }
      contentContainerStyle={styles.list}
    />
  );
}

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const refusal = useCreationRefusal();
  const create = (): void => navigation.navigate("EventForm");
  useFocusEffect(useCallback(() => getDoor().follow(null), []));
  return (
    <Screen
      root
      title="Events"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="person-circle-outline"
            label="Account"
            onPress={() => navigation.navigate("Account")}
          />
          {refusal ? null : <IconButton icon="add" label="New event" filled onPress={create} />}
        </>
      }
    >
      <EventList onCreate={create} refusal={refusal} />
    </Screen>
  );
}
