import { unnamedDoor } from "@event-organizer/core";
import type { Progress } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Button, Icon, IconButton, ProgressBar, Row, Text } from "@/components/common";
import { useBannerHeight } from "@/hooks/use-banner-height";
import { useEvent } from "@/hooks/use-event";
import type { FrameReport } from "@/services/frame-reader";
import { PROBLEM_WORDS, progressWords } from "@/utils/hand-over-words";
import { countOf } from "@/utils/words";
import { useStyles } from "./HandOverBanner.styles";

const HINTS = {
  unsent: "Keep the camera on the code.",
  rest: "Go on for scans that the server has, or stop.",
};

function Outlook({ progress }: { progress: Progress }): ReactElement | null {
  const { id: eventId } = useEvent();
  const navigation = useNavigation();
  const { stage, share, newConflicts } = progress;
  if (stage !== "complete") {
    const conflicts = newConflicts > 0 && `${countOf(newConflicts, "new conflict")} so far.`;
    return (
      <>
        <ProgressBar label="Hand-over" value={share} total={1} />
        <Text variant="caption" tone={conflicts ? "warning" : "muted"}>
          {conflicts || HINTS[stage]}
        </Text>
      </>
    );
  }
  return newConflicts > 0 ? (
    <Button
      label={countOf(newConflicts, "new conflict")}
      icon="git-compare-outline"
      weight="outlined"
      size="small"
      tone="warning"
      onPress={() => navigation.navigate("Conflicts", { eventId })}
    />
  ) : null;
}

interface HandOverBannerProps {
  report: FrameReport;
  onClose: () => void;
}

/** In the verdict's place, and in none of its colours, so that it lets no guest in or away. */
export function HandOverBanner({ report, onClose }: HandOverBannerProps): ReactElement {
  const styles = useStyles();
  const progress = "progress" in report ? report.progress : null;
  const { title, detail } =
    "problem" in report
      ? PROBLEM_WORDS[report.problem]
      : progressWords(
          report.progress,
          report.progress.doorName ?? unnamedDoor(report.progress.deviceId)
        );
  const icon = progress?.stage === "complete" ? "checkmark-done-outline" : "download-outline";
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View testID="hand-over" style={[styles.banner, { minHeight: useBannerHeight() }]}>
      <Row>
        <Icon
          name={progress ? icon : "warning-outline"}
          size={26}
          tone={progress ? "accent" : "warning"}
        />
        <Text variant="heading" role="status" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close-outline" label="Close" tone="muted" onPress={onClose} />
      </Row>
      <Text numberOfLines={3}>{detail}</Text>
      {progress ? <Outlook progress={progress} /> : null}
    </View>
  );
}
