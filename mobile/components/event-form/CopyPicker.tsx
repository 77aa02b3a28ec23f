import { type Event, isOver, may } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { readEvent } from "@/api/events";
import { Button, Card, ListRow, Notice, Sheet } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { getDoor, useDoorState } from "@/stores/door";
import { formatDateTime } from "@/utils/dates";
import { copyOf, type EventValues } from "./values";

/** Older ones can be copied from their own Settings. */
const MOST_OFFERED = 50;

export function CopyPicker({ replacesInput }: { replacesInput: boolean }): ReactElement | null {
  const { reset, control } = useFormContext<EventValues>();
  const copiedFromId = useWatch({ control, name: "copiedFromId" });
  const events = useDoorState((state) => state.events) ?? [];
  const [open, setOpen] = useState(false);

  const source = events.find(({ id }) => id === copiedFromId);
  const now = Date.parse(getDoor().now());
  const past = events
    .filter((event) => may(event.role, "editEvent") && isOver(event, now))
    .sort((a, b) => Date.parse(b.startsAt) - Date.parse(a.startsAt))
    .slice(0, MOST_OFFERED);

  const copy = useAction(async (event: Event) => {
    setOpen(false);
    const whole = event.abridged ? await readEvent(event.id) : event;
    reset(copyOf(whole), { keepDefaultValues: true });
  });

  if (source) {
    return (
      <Notice
        icon="copy-outline"
        title={`Copied from ${source.title}`}
        message="Choose the new dates. Ticket days and wave ends are cleared too."
      />
    );
  }
  if (past.length === 0) return null;
  return (
    <>
      <Button
        label="Copy from past event"
        icon="copy-outline"
        weight="outlined"
        size="small"
        busy={copy.isBusy}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title="Copy from past event" onClose={() => setOpen(false)}>
        {replacesInput ? (
          <Notice tone="warning" message="The copy replaces what you have entered so far." />
        ) : null}
        <Card rows>
          {past.map((event) => (
            <ListRow
              key={event.id}
              title={event.title}
              detail={formatDateTime(event, event.startsAt)}
              truncate
              onPress={() => copy.run(event)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
