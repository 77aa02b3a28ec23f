import { type Event, ROLE_NAMES } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { onServer } from "@/api/server-url";
import { Badge, Column, Icon, Row, Text } from "@/components/common";
import { formatDateTime } from "@/utils/dates";
import { formatCount } from "@/utils/words";
import { useStyles } from "./EventRow.styles";

export const EventRow = memo(function EventRow({ event }: { event: Event }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const aspectRatio = event.posterAspect ?? 1;
  return (
    <Pressable
      role="button"
      testID="event-row"
      onPress={() => navigation.navigate("EventHome", { eventId: event.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.thumbnail}>
        {event.posterThumbnailUrl ? (
          <Image
            source={{ uri: onServer(event.posterThumbnailUrl) }}
            accessibilityLabel=""
            contentFit="contain"
            style={[aspectRatio > 1 ? styles.landscape : styles.portrait, { aspectRatio }]}
          />
        ) : (
          <Icon name="ticket-outline" size={28} tone="muted" />
        )}
      </View>
      <Column gap="xs" grow>
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(event, event.startsAt)}
        </Text>
        <Row wrap>
          <Text variant="label" tabular>
            {formatCount(event.sold)}/{formatCount(event.capacity)} sold
          </Text>
          <Badge label={ROLE_NAMES[event.role]} tone="accent" />
          {event.status === "draft" ? <Badge label="Draft" tone="warning" /> : null}
          {event.status === "cancelled" ? <Badge label="Cancelled" tone="danger" /> : null}
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Pressable>
  );
});
