import type { Event, MessageInput } from "@event-organizer/core";
import { formatSchedule } from "@/components/event-summary/schedule";

export function draftAbout(
  topic: "dates" | "cancelled",
  event: Event
): Pick<MessageInput, "subject" | "body"> {
  return topic === "dates"
    ? {
        subject: `New time for ${event.title}`,
        body: `${event.title} now takes place ${formatSchedule(event)}. Your ticket stays valid.`,
      }
    : {
        subject: `${event.title} is cancelled`,
        body: `We are sorry: ${event.title}, planned for ${formatSchedule(event)}, is cancelled.`,
      };
}
