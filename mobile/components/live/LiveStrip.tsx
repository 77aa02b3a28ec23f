import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Icon, Pinned, Row, Text } from "@/components/common";
import { countOfArrivals } from "@/services/live/display";
import { useLiveStore } from "@/stores/live";
import { joinParts } from "@/utils/words";
import { useStyles } from "./LiveStrip.styles";

export function LiveStrip({ event }: { event: Event }): ReactElement | null {
  const styles = useStyles();
  const shown = useLiveStore((state) => state.shown);
  if (shown?.eventId !== event.id) return null;
  return (
    <Pinned>
      <Row testID="live-strip" style={styles.strip}>
        <Icon name="radio-outline" size={16} tone="accent" />
        <Text variant="label" tone="accent">
          Live
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.title}>
          {joinParts(shown.detail, shown.title)}
        </Text>
        <Text variant="label" tabular>
          {`${countOfArrivals(shown)} in`}
        </Text>
      </Row>
    </Pinned>
  );
}
