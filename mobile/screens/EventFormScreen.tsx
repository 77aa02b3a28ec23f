import { type Event, may } from "@event-organizer/core";
import { type ComponentProps, type ReactElement, useState } from "react";
import { EmptyState, Screen } from "@/components/common";
import { EventForm } from "@/components/event-form/EventForm";
import { blankValues, copyOf, valuesOf } from "@/components/event-form/values";
import { NotForRole } from "@/components/team/NotForRole";
import type { ScreenProps, StackRoutes } from "@/navigation/routes";
import { getDoor, useDoorState } from "@/stores/door";
import { phoneZone } from "@/utils/zones";

function latestCurrency(events: readonly Event[]): string {
  const [latest] = [...events].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return latest?.currency ?? "EUR";
}

function startOf(params: StackRoutes["EventForm"]): ComponentProps<typeof EventForm> | null {
  const door = getDoor();
  const events = door.getState().events ?? [];
  if (params?.editId) {
    const original = events.find(({ id }) => id === params.editId);
    return original ? { original, defaultValues: valuesOf(original) } : null;
  }
  const source = events.find(({ id }) => id === params?.copyFromId);
  return {
    original: null,
    defaultValues: source
      ? copyOf(source)
      : blankValues(door.now(), phoneZone(), latestCurrency(events)),
  };
}

export function EventFormScreen({ route }: ScreenProps<"EventForm">): ReactElement {
  const [start] = useState(() => startOf(route.params));
  const role = useDoorState(
    ({ events }) => events?.find(({ id }) => id === route.params?.editId)?.role
  );
  if (role && !may(role, "editEvent")) return <NotForRole title="Edit event" role={role} />;
  return start ? (
    <EventForm {...start} />
  ) : (
    <Screen title="Edit event">
      <EmptyState
        icon="calendar-outline"
        title="That event is not on this phone"
        message="Go back, and open it from your events."
      />
    </Screen>
  );
}
