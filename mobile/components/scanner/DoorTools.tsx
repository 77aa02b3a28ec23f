import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Badge, Icon, type IconName, Text } from "@/components/common";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { formatCount } from "@/utils/words";
import { useStyles } from "./DoorTools.styles";

interface ToolProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  newCount?: number;
}

function Tool({ icon, label, onPress, count = 0, newCount = 0 }: ToolProps): ReactElement {
  const styles = useStyles();
  const tone = newCount > 0 ? "danger" : "accent";
  const mark = newCount > 0 ? `${formatCount(newCount)} new` : count > 0 && formatCount(count);
  return (
    <Pressable
      role="button"
      aria-label={mark ? `${label}, ${mark}` : label}
      onPress={onPress}
      style={({ pressed }) => [styles.tool, pressed && styles.pressed]}
    >
      <View style={styles.glyph}>
        {newCount > 0 ? null : <Icon name={icon} size={22} tone={tone} />}
        {mark ? (
          <Badge label={mark} tone={newCount > 0 ? "danger" : "muted"} solid={newCount > 0} />
        ) : null}
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

export function DoorTools(): ReactElement {
  const { id: eventId } = useEvent();
  const navigation = useNavigation();
  const conflicts = useOpenEvent((open) => open.conflicts);
  const newConflicts = useOpenEvent((open) => open.newConflicts);
  const open = (screen: "History" | "Conflicts" | "Doors") => () =>
    navigation.navigate(screen, { eventId });
  return (
    <View style={useStyles().tools}>
      <Tool icon="list-outline" label="History" onPress={open("History")} />
      <Tool
        icon="git-compare-outline"
        label="Conflicts"
        count={conflicts}
        newCount={newConflicts}
        onPress={open("Conflicts")}
      />
      <Tool icon="phone-portrait-outline" label="Doors" onPress={open("Doors")} />
      <Tool
        icon="cash-outline"
        label="Sell ticket"
        onPress={() => navigation.navigate("IssueTicket", { eventId, walkUp: true })}
      />
    </View>
  );
}
