import { type DoorStatus, MINUTE, SECOND } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, ListRow, Screen, Text } from "@/components/common";
import { DeviceNameForm } from "@/components/door/DeviceNameForm";
import { DoorRow } from "@/components/door/DoorRow";
import { EntranceForm } from "@/components/door/EntranceForm";
import { OwnCash } from "@/components/sales/OwnCash";
import { useScene } from "@/hooks/use-scene";
import { usePending } from "@/stores/door";
import { useSessionStore } from "@/stores/session";
import { formatAge, formatMoment } from "@/utils/dates";
import { doorName, type Scene } from "@/utils/door-words";
import { isUpToDate, syncWords } from "@/utils/sync-words";

/** A phone with the event open calls every few seconds. */
const SILENT_AFTER_MS = MINUTE;

function OtherDoor({ scene, door }: { scene: Scene; door: DoorStatus }): ReactElement {
  const { event, state, now } = scene;
  const { lastSeenAt } = door;
  const isSilent = Date.parse(now) - Date.parse(lastSeenAt) > SILENT_AFTER_MS;
  // While this phone hears nothing itself, it cannot tell who else does.
  const lead = isUpToDate(state) ? "Silent since" : "Last contact";
  const since = `${lead} ${formatMoment(event, lastSeenAt, now)}, ${formatAge(lastSeenAt, now)}`;
  return (
    <DoorRow
      {...door}
      {...{ scene, isSilent }}
      name={doorName(scene, door)}
      contact={isSilent || !isUpToDate(state) ? since : "Connected"}
    />
  );
}

export function DoorsScreen(): ReactElement {
  const scene = useScene(5 * SECOND);
  const { event, state } = scene;
  const navigation = useNavigation();
  const pending = usePending(event.id);
  const userId = useSessionStore((session) => session.user?.id);
  const others = state.open?.doors.filter(({ deviceId }) => deviceId !== state.deviceId) ?? [];
  others.sort((a, b) => doorName(scene, a).localeCompare(doorName(scene, b)));
  return (
    <Screen title="Doors" subtitle={event.title}>
      <Card rows>
        <ListRow
          icon="qr-code-outline"
          title="Hand over"
          detail="Pass scans to another phone, with no signal"
          onPress={() => navigation.navigate("HandOver", { eventId: event.id })}
        />
      </Card>
      <DeviceNameForm />
      <EntranceForm />
      <OwnCash event={event} />
      <Card rows>
        <DoorRow
          {...{ scene, userId, pending }}
          name={doorName(scene, state)}
          deviceId={state.deviceId}
          contact={syncWords(scene, pending)}
          isSilent={state.link === "offline"}
        />
        {others.map((door) => (
          <OtherDoor key={door.deviceId} scene={scene} door={door} />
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
