import type { ReactElement } from "react";
import { Badge, ListRow } from "@/components/common";
import { memberName, type Scene } from "@/utils/door-words";
import { formatCount, joinParts } from "@/utils/words";

interface DoorRowProps {
  scene: Scene;
  name: string;
  deviceId: string;
  userId: string | null | undefined;
  contact: string;
  /** It has not been heard from lately, so it may hold more than its count. */
  isSilent: boolean;
  pending: number;
}

export function DoorRow(props: DoorRowProps): ReactElement {
  const { scene, name, deviceId, userId, contact, isSilent, pending } = props;
  const { open } = scene.state;
  const admitted = formatCount(open?.admittedByDevice[deviceId] ?? 0);
  const work = joinParts(
    userId && memberName(scene, userId),
    `${admitted} admitted${open?.today ? " today" : ""}`
  );
  return (
    <ListRow
      testID="door-row"
      icon={isSilent ? "cloud-offline-outline" : "phone-portrait-outline"}
      tone={isSilent ? "warning" : undefined}
      title={name}
      detail={`${work}\n${contact}`}
      trailing={
        pending > 0 ? <Badge label={`${formatCount(pending)} pending`} tone="warning" /> : null
      }
    />
  );
}
