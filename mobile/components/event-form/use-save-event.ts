import type { Event } from "@event-organizer/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { findOut, mayHaveSucceeded } from "@/api/outcome";
import { type Action, useAction } from "@/hooks/use-action";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { askAfterPublishing } from "@/stores/push";
import { showToast } from "@/stores/toast";
import type { Draft } from "./draft";
import { type Save, saveEvent } from "./event-saver";
import { keptStatus, type Version } from "./version";

type Submission = Pick<Save, "version" | "picked" | "copiedFromId">;
export type Saving = Action<Submission> & Pick<Draft, "unanswered">;

function wantsToTellGuests(before: Event, after: Version, sold: number): Promise<boolean> | false {
  const hasMoved = before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
  return (
    hasMoved &&
    sold > 0 &&
    keptStatus(before) === "published" &&
    confirm({
      title: "Tell your guests?",
      message: "The new dates are saved. Guests hear of them only if you send a message.",
      confirmLabel: "Write a message",
      cancelLabel: "Not now",
    })
  );
}

export function useSaveEvent(draft: Draft, onSaved: () => void): Saving {
  const { eventId, original } = draft;
  const navigation = useNavigation();
  const [unanswered, setUnanswered] = useState(draft.unanswered);

  async function leave(event: Event, version: Version): Promise<void> {
    if (original && (await wantsToTellGuests(original, version, event.sold))) {
      const messages = { eventId, screen: "Messages", params: { about: "dates" } };
      navigation.dispatch(StackActions.popTo("EventHome", messages));
    } else {
      navigation.dispatch(original ? StackActions.pop() : StackActions.popToTop());
    }
  }

  async function send(submission: Submission, what: string): Promise<Event> {
    const withThisTry = [...unanswered, submission.version];
    setUnanswered(withThisTry);
    try {
      return await findOut(what, (isRepeat) =>
        saveEvent({
          ...submission,
          eventId,
          original,
          unanswered: isRepeat ? withThisTry : unanswered,
        })
      );
    } catch (error) {
      if (!mayHaveSucceeded(error)) setUnanswered(unanswered);
      throw error;
    }
  }

  async function submit(submission: Submission): Promise<void> {
    const { version } = submission;
    const isPublishing = version.status !== keptStatus(original);
    const event = await send(
      submission,
      `${isPublishing ? "publishing" : "saving"} “${version.title}”`
    );
    onSaved();
    await getDoor().rememberEvent(event);
    await getDoor().settled();

    // The user may have left while the call was under way.
    if (navigation.isFocused()) await leave(event, version);
    const saved = original ? "Changes saved" : "Draft saved";
    const done = isPublishing ? "Event published" : saved;
    const hasLostPoster = !original && version.posterId !== null && event.posterUrl === null;
    showToast(hasLostPoster ? `${done}, with no poster: the copied event is gone` : done);
    if (isPublishing) void askAfterPublishing();
  }

  return { ...useAction(submit, { errorInline: true, notDone: "Not saved" }), unanswered };
}
