import type { ReactElement } from "react";
import { View } from "react-native";
import { type Tone, useColors } from "@/theme";
import { styles } from "./Badge.styles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** For what must not be missed. */
  solid?: boolean;
  testID?: string;
}

export function Badge({ label, tone = "muted", icon, solid, testID }: BadgeProps): ReactElement {
  const colors = useColors();
  const color = solid ? colors.card : colors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: solid ? colors[tone] : colors.soft[tone] }]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="caption" tabular testID={testID} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}
