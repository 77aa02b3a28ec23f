import type { ReactElement } from "react";
import { View } from "react-native";
import { useColors } from "@/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { styles } from "./Notice.styles";
import { Text } from "./Text";

const ICONS = {
  accent: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = "accent",
  icon,
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = useColors().soft[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
      </View>
      {action ? (
        <Button {...action} weight="plain" size="small" tone={tone} style={styles.action} />
      ) : null}
    </View>
  );
}
