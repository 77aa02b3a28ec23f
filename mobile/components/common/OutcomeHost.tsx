import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnloadWarning } from "@/hooks/use-unload-warning";
import { useOutcomeStore } from "@/stores/outcomes";
import { Notice } from "./Notice";
import { useStyles } from "./OutcomeHost.styles";
import { Pinned } from "./Pinned";

/** Under every screen, since the one that made the call may have been left. */
export function OutcomeHost(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const open = useOutcomeStore((state) => state.open);
  useUnloadWarning(open.length > 0);

  const [oldest, ...others] = open.filter(({ isOverdue }) => isOverdue);
  if (!oldest) return null;
  const more = others.length > 0 ? `, and ${others.length} more` : "";
  return (
    <View testID="outcome" style={[styles.host, { paddingBottom: bottom }]}>
      <Pinned>
        <Notice
          tone="warning"
          icon="time-outline"
          title={`No answer yet about ${oldest.what}${more}`}
          message="It may have gone through. It is never done twice."
          action={{ label: "Stop asking", onPress: oldest.stop }}
        />
      </Pinned>
    </View>
  );
}
