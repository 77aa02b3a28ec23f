import type { Event, MessageInput } from "@event-organizer/core";
import { formatSchedule } from "@/components/event-summary/schedule";

export type Wording = Pick<MessageInput, "subject" | "body">;

/** A message that has not been sent, as the phone keeps it. */
export interface Draft extends MessageInput {
  /** Kept until the server has answered, so that a second try cannot mail everyone twice. */
  id: string;
  /** The event's dates and fate that the text was written for. */
  basis: string;
  /** The app's own text, if it was put in. */
  offered: Wording | null;
}

export function basisOf({ status, startsAt, endsAt, timezone }: Event): string {
  return JSON.stringify([status === "cancelled", startsAt, endsAt, timezone]);
}

export function isBlank({ subject, body }: Wording): boolean {
  return subject === "" && body === "";
}

export function offerFor(event: Event): Wording {
  return event.status === "cancelled"
    ? {
        subject: `${event.title} is cancelled`,
        body: `We are sorry: ${event.title}, planned for ${formatSchedule(event)}, is cancelled.`,
      }
    : {
        subject: `New time for ${event.title}`,
        body: `${event.title} now takes place ${formatSchedule(event)}. Your ticket stays valid.`,
      };
}

function isSame(one: Wording, other: Wording | null): boolean {
  return one.subject === other?.subject && one.body === other.body;
}

/**
 * What becomes of a draft now that the event is as it is. The app's own text follows the event, and
 * a person's is replaced only after asking. `isWanted`: the user came to tell guests of a change.
 */
export function nextStep(draft: Draft, event: Event, isWanted: boolean): "keep" | "offer" | "ask" {
  if (isBlank(draft)) return isWanted ? "offer" : "keep";
  if (isSame(draft, offerFor(event))) return "keep";
  if (isSame(draft, draft.offered)) return "offer";
  return isWanted || draft.basis !== basisOf(event) ? "ask" : "keep";
}
