import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, ListRow } from "@/components/common";
import { startLive, stopLive, useLiveStore } from "@/stores/live";

export function LiveRow({ event }: { event: Event }): ReactElement {
  const isRunning = useLiveStore((state) => state.shown?.eventId === event.id);
  const label = isRunning ? "Stop" : "Start";
  return (
    <ListRow
      icon="radio-outline"
      title="Live display"
      detail={isRunning ? "On until two hours after the end" : "Keeps the arrivals count in view"}
      trailing={
        <Button
          label={label}
          spokenLabel={`${label} live display`}
          weight="outlined"
          size="small"
          onPress={() => (isRunning ? stopLive : startLive)(event.id)}
        />
      }
    />
  );
}
