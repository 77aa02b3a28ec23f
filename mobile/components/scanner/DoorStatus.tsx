import { MINUTE } from "@event-organizer/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, HeaderBar, IconButton, Text } from "@/components/common";
import { useOpenEvent } from "@/hooks/use-event";
import { useScene } from "@/hooks/use-scene";
import { getDoor, usePending } from "@/stores/door";
import { syncWords } from "@/utils/sync-words";
import { formatCount } from "@/utils/words";
import { styles } from "./DoorStatus.styles";

/** The Scanner's header: the title and the count, and under them how current the list is. */
export function DoorStatus(): ReactElement {
  const scene = useScene(MINUTE);
  const pending = usePending(scene.event.id);
  // Until the list is whole, the server's figures are nearer the truth than a count of the copy.
  const open = useOpenEvent((each) => (each.ready ? each : null));
  const { arrived, sold } = open ?? scene.event;
  const { admitted, valid } = open?.today ?? { admitted: arrived, valid: sold };
  const inside = open?.inside ?? null;
  const { link } = scene.state;
  const isDown = link === "offline" || link === "failing" || link === "outdated";
  const syncNow = (
    <IconButton icon="sync-outline" label="Sync now" onPress={() => getDoor().syncNow()} />
  );
  return (
    <HeaderBar actions={isDown ? syncNow : null}>
      <View style={[styles.line, styles.title]}>
        <Text role="heading" variant="strong" numberOfLines={1} style={styles.words}>
          {scene.event.title}
        </Text>
        {inside === null ? null : (
          <Text
            variant="caption"
            tone="muted"
            tabular
            numberOfLines={1}
            testID="inside"
            style={styles.inside}
          >
            {formatCount(inside)} inside
          </Text>
        )}
        <Text variant="heading" tabular testID="arrived">
          {formatCount(admitted)}/{formatCount(valid)}
        </Text>
      </View>
      <View style={[styles.line, styles.state]}>
        <Text
          variant="caption"
          tone={isDown ? "warning" : "muted"}
          testID="sync-state"
          style={styles.words}
        >
          {syncWords(scene, pending)}
        </Text>
        {pending > 0 ? (
          <Badge testID="pending" label={`${formatCount(pending)} pending`} tone="warning" />
        ) : (
          <Text variant="caption" tone="muted">
            {open?.today ? "today" : "arrived"}
          </Text>
        )}
      </View>
    </HeaderBar>
  );
}
