import { CLOCK_TOLERANCE_MS, MINUTE } from "@event-organizer/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { useDoorState } from "@/stores/door";
import { formatDuration } from "@/utils/dates";
import { useStyles } from "./DoorNotices.styles";

function clockWarning(offsetMs: number): string | null {
  if (Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS) return null;
  const error = formatDuration(Math.round(Math.abs(offsetMs) / MINUTE) * MINUTE);
  return `This phone's clock is ${error} ${offsetMs > 0 ? "slow" : "fast"}`;
}

export function DoorNotices(): ReactElement | null {
  const styles = useStyles();
  const { status } = useEvent();
  const clock = useDoorState((state) => clockWarning(state.clockOffsetMs));
  const problem = useDoorState((state) => (state.link === "failing" ? state.linkProblem : null));
  const notices = [
    status === "draft" && {
      title: "This event is a draft",
      message: "It sells no tickets until it is published.",
    },
    status === "cancelled" && {
      title: "This event is cancelled",
      message: "It sells no tickets. Those not refunded still scan.",
    },
    status === "ended" && {
      title: "This event is over",
      message: "Check that you opened the right one.",
    },
    clock && {
      title: clock,
      message: "Scans use the server's time. Change the clock only while you are online.",
    },
    problem && { title: "Scans are kept on this phone", message: problem },
  ].filter((notice) => !!notice);

  if (notices.length === 0) return null;
  return (
    <View style={styles.notices}>
      {notices.map((notice) => (
        <Notice key={notice.title} tone="warning" {...notice} />
      ))}
    </View>
  );
}
