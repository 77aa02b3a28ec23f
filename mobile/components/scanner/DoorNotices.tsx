import { CLOCK_TOLERANCE_MS, MINUTE } from "@event-organizer/core";
import { Fragment, type ReactElement, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Icon, Text } from "@/components/common";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { useAppParts } from "@/stores/app-parts";
import { useDoorState } from "@/stores/door";
import { formatDuration } from "@/utils/dates";
import { countOf } from "@/utils/words";
import { useStyles } from "./DoorNotices.styles";

function clockWarning(offsetMs: number): string | null {
  if (Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS) return null;
  const error = formatDuration(Math.round(Math.abs(offsetMs) / MINUTE) * MINUTE);
  return `This phone's clock is ${error} ${offsetMs > 0 ? "slow" : "fast"}`;
}

const NOT_READY = {
  missing: "The app is still being saved on this phone. Stay connected until this goes.",
  impossible: "This window cannot keep the app. Open it in a tab that is not private.",
  saved: null,
};

/** Titles alone until tapped, so that the camera keeps its room. */
export function DoorNotices(): ReactElement | null {
  const styles = useStyles();
  const { id, status } = useEvent();
  const isOutdated = useDoorState((state) => state.link === "outdated");
  const refusedUndos = useOpenEvent((open) => open.newRejectedUndos) ?? 0;
  const awaitingAuthor = useDoorState(
    ({ queues }) => queues.find(({ eventId }) => eventId === id)?.awaitingAuthor ?? 0
  );
  const clock = useDoorState((state) => clockWarning(state.clockOffsetMs));
  const problem = useDoorState((state) => (state.link === "failing" ? state.linkProblem : null));
  const notReady = useAppParts((parts) => NOT_READY[parts.offlineCopy]);
  const [isOpen, setIsOpen] = useState(false);
  const notices = [
    status === "draft" && {
      title: "This event is a draft",
      message: "It sells no tickets until it is published.",
    },
    status === "cancelled" && {
      title: "This event is cancelled",
      message: "It sells no tickets and admits no one.",
    },
    status === "ended" && {
      title: "This event is over",
      message: "Check that you opened the right one.",
    },
    clock && {
      title: clock,
      message: "Scans use the server's time. Change the clock only while you are online.",
    },
    isOutdated && {
      title: "Update the app",
      message: "Scans are still sent, but this phone hears of no sales, refunds or other doors.",
    },
    refusedUndos > 0 && {
      title: `${countOf(refusedUndos, "undo")} refused`,
      message: "The check-in stands. History says why.",
    },
    awaitingAuthor > 0 && {
      title: `${countOf(awaitingAuthor, "undo")} waiting`,
      message: "It is sent when the person who made it next signs in on this phone.",
    },
    problem && { title: "Scans are kept on this phone", message: problem },
    notReady && { title: "Not ready for offline", message: notReady },
  ].filter((notice) => !!notice);

  if (notices.length === 0) return null;
  return (
    <ScrollView role="status" style={[styles.box, isOpen && styles.open]}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={({ pressed }) => [styles.notices, pressed && styles.pressed]}
      >
        <Icon name="warning-outline" tone="warning" />
        <View style={styles.words}>
          {notices.map(({ title, message }) => (
            <Fragment key={title}>
              <Text variant="label">{title}</Text>
              {isOpen ? (
                <Text variant="caption" style={styles.message}>
                  {message}
                </Text>
              ) : null}
            </Fragment>
          ))}
        </View>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} tone="warning" />
      </Pressable>
    </ScrollView>
  );
}
