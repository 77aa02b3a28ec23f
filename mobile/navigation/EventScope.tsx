import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { LoadingState, OfflineNotice, Screen } from "@/components/common";
import { EventContext } from "@/hooks/use-event";
import { getDoor, useDoorState } from "@/stores/door";
import { showToast } from "@/stores/toast";

interface EventScopeProps {
  eventId: string;
  children: ReactNode;
}

/** Gives a screen its event, follows that event's feed, and leaves when the event is dropped. */
export function EventScope({ eventId, children }: EventScopeProps): ReactElement {
  const navigation = useNavigation();
  const event = useDoorState((state) => state.events?.find(({ id }) => id === eventId));
  const isHeld = event !== undefined;
  const wasHeld = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const door = getDoor();
      if (isHeld) {
        wasHeld.current = true;
        return door.follow(eventId);
      }
      const leave = (message: string): void => {
        showToast(message, "accent");
        navigation.reset({ routes: [{ name: "Events" }] });
      };
      if (wasHeld.current) return leave("That event was deleted, or is no longer shared with you");

      // A link can name an event that this phone has not heard of yet.
      let isWaiting = true;
      const leaveIfStillMissing = (): void => {
        const isKnown = door.getState().events?.some(({ id }) => id === eventId);
        if (isWaiting && !isKnown) leave("That event is not on this phone");
      };
      door.refreshEvents().then(door.settled).then(leaveIfStillMissing, leaveIfStillMissing);
      return () => {
        isWaiting = false;
      };
    }, [eventId, isHeld, navigation])
  );

  // The list has only an outline of a huge event. The feed brings the rest.
  return event && !event.abridged ? (
    <EventContext key={eventId} value={event}>
      {children}
    </EventContext>
  ) : (
    <Screen title={event?.title ?? "Event"}>
      <OfflineNotice message="Opening this event for the first time needs a connection." />
      <LoadingState />
    </Screen>
  );
}
