import { SECOND } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Badge, Card, ListRow, Screen, Text } from "@/components/common";
import { DeviceNameForm } from "@/components/door/DeviceNameForm";
import { useScene } from "@/hooks/use-scene";
import { usePending } from "@/stores/door";
import { formatAge, formatMoment } from "@/utils/dates";
import { doorName } from "@/utils/door-words";
import { syncWords } from "@/utils/sync-words";
import { formatCount } from "@/utils/words";

function DoorRow({
  name,
  detail,
  pending,
}: {
  name: string;
  detail: string;
  pending: number;
}): ReactElement {
  return (
    <ListRow
      testID="door-row"
      icon="phone-portrait-outline"
      title={name}
      detail={detail}
      trailing={
        pending > 0 ? <Badge label={`${formatCount(pending)} pending`} tone="warning" /> : null
      }
    />
  );
}

export function DoorsScreen(): ReactElement {
  const scene = useScene(5 * SECOND);
  const { event, state, now } = scene;
  const pending = usePending(event.id);
  const others = state.open?.doors.filter(({ deviceId }) => deviceId !== state.deviceId) ?? [];
  return (
    <Screen title="Doors" subtitle={event.title}>
      <DeviceNameForm />
      <Card rows>
        <DoorRow
          name={doorName(scene, state.deviceId)}
          detail={syncWords(scene, pending)}
          pending={pending}
        />
        {others.map((door) => (
          <DoorRow
            key={door.deviceId}
            name={doorName(scene, door.deviceId)}
            detail={`Last contact ${formatMoment(event, door.lastSeenAt, now)}, ${formatAge(door.lastSeenAt, now)}`}
            pending={door.pending}
          />
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {others.length > 0
          ? "Each count is from that phone's last contact. One without signal may hold more."
          : "Other phones appear here once they open this event."}
      </Text>
    </Screen>
  );
}
