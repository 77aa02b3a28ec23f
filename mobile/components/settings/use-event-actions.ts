import type { Event, EventInput } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import { deleteEvent, updateEvent } from "@/api/events";
import { findOut } from "@/api/outcome";
import { type Action, useAction } from "@/hooks/use-action";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { askAfterPublishing } from "@/stores/push";
import { showToast } from "@/stores/toast";

export function useEventActions(
  event: Event
): Record<"publish" | "cancel" | "remove", Action<void>> {
  const navigation = useNavigation();
  const eventId = event.id;

  async function setStatus(status: EventInput["status"], doing: string): Promise<void> {
    const saved = await findOut(`${doing} “${event.title}”`, () =>
      updateEvent(eventId, { status })
    );
    await getDoor().rememberEvent(saved);
  }

  const publish = useAction(async () => {
    await setStatus("published", "publishing");
    showToast("Event published");
    void askAfterPublishing();
  });

  const cancel = useAction(async () => {
    const isSure = await confirm({
      title: "Cancel this event?",
      message:
        "Sales stop at once, and its tickets no longer admit. No one is refunded or told until you do so.",
      confirmLabel: "Cancel event",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (!isSure) return;
    await setStatus("cancelled", "cancelling");
    showToast("Event cancelled");
    if (event.sold === 0 || !navigation.isFocused()) return;
    navigation.navigate("EventHome", {
      eventId,
      screen: "Messages",
      params: { about: "cancelled" },
    });
  });

  const remove = useAction(async () => {
    const isSure = await confirm({
      title: "Delete this event?",
      message:
        "Its guests, tickets and messages go too, for the whole team. This cannot be undone.",
      confirmLabel: "Delete event",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (!isSure) return;
    await findOut(`deleting “${event.title}”`, () => deleteEvent(eventId)).catch(
      (error: unknown) => {
        // An earlier try went through, and its reply was lost.
        if (!failedWith(error, "not_found")) throw error;
      }
    );
    if (navigation.isFocused()) navigation.reset({ routes: [{ name: "Events" }] });
    await getDoor().dropEvent(eventId);
    showToast("Event deleted");
  });

  return { publish, cancel, remove };
}
