import { may } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { readEvent } from "@/api/events";
import { EmptyState, QueryState, Screen } from "@/components/common";
import type { Draft } from "@/components/event-form/draft";
import { ResumableForm } from "@/components/event-form/ResumableForm";
import { NotForRole } from "@/components/team/NotForRole";
import { useCreationRefusal } from "@/hooks/use-creation-refusal";
import { useKeptInput } from "@/hooks/use-kept-input";
import { useServerQuery } from "@/hooks/use-server-query";
import type { ScreenProps } from "@/navigation/routes";
import { inputKey } from "@/services/kept-input";
import { useDoorState } from "@/stores/door";

export function EventFormScreen({ route }: ScreenProps<"EventForm">): ReactElement | null {
  const { editId, copyFromId = "" } = route.params ?? {};
  const sourceId = editId ?? copyFromId;
  const listed = useDoorState(({ events }) => events?.find(({ id }) => id === sourceId));
  // The form does not follow the event, and a huge one is listed without its ticket types.
  const [atOpening] = useState(listed);
  const isAbridged = atOpening?.abridged === true;
  const whole = useServerQuery(["event", sourceId], () => readEvent(sourceId), {
    enabled: isAbridged,
  });
  const source = isAbridged ? whole.data : atOpening;

  // One draft for each event that is edited, and one for a new event.
  const storageKey = inputKey("event", editId);
  const kept = useKeptInput<Draft>(storageKey);
  const refusal = useCreationRefusal();

  const title = editId ? "Edit event" : "Create event";
  const instead = (content: ReactElement): ReactElement => <Screen title={title}>{content}</Screen>;
  if (editId && listed && !may(listed.role, "editEvent"))
    return <NotForRole title={title} role={listed.role} />;
  if (!editId && refusal) {
    return instead(
      <EmptyState icon="calendar-outline" title="You cannot create events" message={refusal} />
    );
  }
  if (isAbridged && !source) return instead(<QueryState query={whole} what="the event" />);
  if (editId && !source) {
    return instead(
      <EmptyState
        icon="calendar-outline"
        title="That event is not on this phone"
        message="Go back, and open it from your events."
      />
    );
  }
  if (kept === undefined) return null;
  return <ResumableForm source={source} isEdit={!!editId} kept={kept} storageKey={storageKey} />;
}
