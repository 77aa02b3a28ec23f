import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, ListRow } from "@/components/common";
import { lockScreen } from "@/services/live/lock-screen";
import { getDoor } from "@/stores/door";
import { startLive, stopLive, useLiveStore } from "@/stores/live";

function startByHand(event: Event): void {
  startLive(event, getDoor().now());
  lockScreen?.ask?.().catch(console.warn);
}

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
          onPress={() => (isRunning ? stopLive : startByHand)(event)}
        />
      }
    />
  );
}
