import type { Queue } from "@event-organizer/door";
import type { ReactElement } from "react";
import { Column, Notice } from "@/components/common";
import { getDoor, useDoorState } from "@/stores/door";
import { confirm } from "@/stores/confirm";
import { showError } from "@/stores/toast";
import { unsentWords } from "@/utils/sync-words";

const PARKED: Record<NonNullable<Queue["parked"]>, string> = {
  not_member:
    "This account is not on that event's team. Kept until a member signs in on this phone.",
  not_found: "The server no longer has that event.",
};

async function askThenDiscard(queue: Queue): Promise<void> {
  const confirmed = await confirm({
    title: `Discard ${unsentWords([queue])}?`,
    message: "Keep them if the server is being restored from a backup. This cannot be undone.",
    confirmLabel: "Discard for good",
    destructive: true,
  });
  if (confirmed) await getDoor().discardQueue(queue.eventId);
}

function heldUpBy({ parked, awaitingAuthor }: Queue): string {
  if (parked) return PARKED[parked];
  return awaitingAuthor > 0
    ? "An undo waits until the person who made it signs in on this phone."
    : "Kept on this phone, and sent once the server answers.";
}

/** The state of the link, and every queue that is held up. */
export function SyncNotices({ onRetry }: { onRetry: () => void }): ReactElement {
  const queues = useDoorState((state) => state.queues);
  const link = useDoorState((state) => state.link);
  const problem = useDoorState((state) => state.linkProblem);
  const events = useDoorState((state) => state.events);
  const isOrphan = (queue: Queue): boolean => !events?.some(({ id }) => id === queue.eventId);
  const isDown = link === "offline" || link === "failing";
  const retry = (): void => {
    getDoor().syncNow();
    onRetry();
  };

  return (
    <Column gap="sm">
      {isDown ? (
        <Notice
          icon="cloud-offline-outline"
          title={link === "offline" ? "Offline" : "Not syncing"}
          message={
            link === "offline" ? "These are the events saved on this phone." : (problem ?? "")
          }
          action={{ label: "Try again", onPress: retry }}
        />
      ) : null}
      {queues
        .filter((queue) => isDown || queue.parked || queue.awaitingAuthor > 0 || isOrphan(queue))
        .map((queue) => (
          <Notice
            key={queue.eventId}
            tone="warning"
            icon="cloud-upload-outline"
            title={`${queue.title ?? "Another event"}: ${unsentWords([queue])} not sent`}
            message={heldUpBy(queue)}
            action={
              queue.parked === "not_found"
                ? { label: "Discard", onPress: () => askThenDiscard(queue).catch(showError) }
                : undefined
            }
          />
        ))}
    </Column>
  );
}
