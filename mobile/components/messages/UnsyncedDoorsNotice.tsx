import { type DoorStatus, MINUTE } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/common";
import { useScene } from "@/hooks/use-scene";
import { formatMoment } from "@/utils/dates";
import { doorName, memberName } from "@/utils/door-words";
import { formatCount, joinParts } from "@/utils/words";
import { unsyncedDoors } from "./unsynced-doors";

export function UnsyncedDoorsNotice({
  title = "Some check-ins may be missing",
  advice = "Let these doors sync before you send.",
}: {
  title?: string;
  advice?: string;
}): ReactElement | null {
  const scene = useScene(MINUTE);
  const { event, now } = scene;
  const doors = unsyncedDoors(event, scene.state.open?.doors ?? [], now);
  if (doors.length === 0) return null;

  function describe({ deviceId, name, userId, pending, lastSeenAt }: DoorStatus): string {
    const state =
      pending > 0
        ? `${formatCount(pending)} pending`
        : `last contact ${formatMoment(event, lastSeenAt, now)}`;
    // No one knows where "Phone EA72" stands, but they know whom to ask.
    const holder = !name && userId ? memberName(scene, userId) : null;
    return `${joinParts(doorName(scene, { deviceId }), holder)}: ${state}`;
  }

  return (
    <Notice tone="warning" title={title} message={[...doors.map(describe), advice].join("\n")} />
  );
}
