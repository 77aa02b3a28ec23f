import { MINUTE } from "@event-organizer/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Button, Row, Text } from "@/components/common";
import { useOpenEvent } from "@/hooks/use-event";
import { useScene } from "@/hooks/use-scene";
import { getDoor, usePending } from "@/stores/door";
import { syncWords } from "@/utils/sync-words";
import { formatCount } from "@/utils/words";
import { useStyles } from "./DoorStatus.styles";

export function DoorStatus(): ReactElement {
  const styles = useStyles();
  const scene = useScene(MINUTE);
  const pending = usePending(scene.event.id);
  // Until the list is whole, the server's figures are nearer the truth than a count of the copy.
  const { arrived, sold } = useOpenEvent((open) => (open.ready ? open : null)) ?? scene.event;
  const { link } = scene.state;
  const isDown = link === "offline" || link === "failing";
  return (
    <View style={styles.bar}>
      <View style={styles.figures}>
        <Row wrap style={styles.counts}>
          <Text tone="muted" variant="label">
            <Text variant="heading" tabular testID="arrived">
              {formatCount(arrived)}/{formatCount(sold)}
            </Text>{" "}
            arrived
          </Text>
          {pending > 0 ? (
            <Badge
              testID="pending"
              label={`${formatCount(pending)} pending`}
              icon="cloud-upload-outline"
              tone="warning"
            />
          ) : null}
        </Row>
        <Text variant="caption" tone={isDown ? "warning" : "muted"} testID="sync-state">
          {syncWords(scene, pending)}
        </Text>
      </View>
      <Button label="Sync now" weight="plain" size="small" onPress={() => getDoor().syncNow()} />
    </View>
  );
}
