import { MINUTE } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Text } from "@/components/common";
import { useScene } from "@/hooks/use-scene";
import { isUpToDate, syncWords } from "@/utils/sync-words";

/** Says so whenever the phone's copy may be behind the server. */
export function ListNotice(): ReactElement | null {
  const scene = useScene(MINUTE);
  const { link, open } = scene.state;
  // The moment that a reconnection takes would only make the list jump.
  const isConnecting = open?.freshness === "unknown" && (link === "online" || link === "unknown");
  if (!open || isUpToDate(scene.state) || (open.ready && isConnecting)) return null;
  return (
    <Text variant="caption" tone="warning" role="status">
      {syncWords(scene, 0)}
    </Text>
  );
}
