import type { Event, EventInput } from "@event-organizer/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { type Action, useAction } from "@/hooks/use-action";
import type { PickedPoster } from "@/services/poster";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { askAfterPublishing } from "@/stores/push";
import { showToast } from "@/stores/toast";
import { changesSaver, type EventSaver, newEventSaver } from "./event-saver";
import { eventFormSchema } from "./schema";
import { valuesOf } from "./values";

export interface Submission {
  input: EventInput;
  poster: PickedPoster | null;
}

/** The status that a form saves unless "Publish" is pressed. */
export function keptStatus(original: Event | null): EventInput["status"] {
  return original?.status === "ended" ? "published" : (original?.status ?? "draft");
}

function saverFor(original: Event | null): EventSaver {
  if (!original) return newEventSaver();
  const { data } = eventFormSchema(original).safeParse(valuesOf(original));
  return changesSaver(original.id, data ? { ...data, status: keptStatus(original) } : null);
}

function wantsToTellGuests(before: Event, after: Event): Promise<boolean> | false {
  const hasMoved = before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
  return (
    hasMoved &&
    keptStatus(before) === "published" &&
    confirm({
      title: "Tell your guests?",
      message: "The new dates are saved. Guests hear of them only if you send a message.",
      confirmLabel: "Write a message",
      cancelLabel: "Not now",
    })
  );
}

export function useSaveEvent(original: Event | null, onSaved: () => void): Action<Submission> {
  const navigation = useNavigation();
  const [save] = useState(() => saverFor(original));

  async function leave(event: Event): Promise<void> {
    if (original && (await wantsToTellGuests(original, event))) {
      const messages = { eventId: event.id, screen: "Messages", params: { about: "dates" } };
      navigation.dispatch(StackActions.popTo("EventHome", messages));
    } else {
      navigation.dispatch(original ? StackActions.pop() : StackActions.popToTop());
    }
  }

  async function submit({ input, poster }: Submission): Promise<void> {
    const event = await save(input, poster);
    await getDoor().rememberEvent(event);
    await getDoor().settled();
    onSaved();

    // The user may have left while the call was under way.
    if (navigation.isFocused()) await leave(event);
    if (input.status === keptStatus(original)) {
      showToast(original ? "Changes saved" : "Draft saved");
    } else {
      showToast("Event published");
      void askAfterPublishing();
    }
  }

  return useAction(submit, { errorInline: true });
}
