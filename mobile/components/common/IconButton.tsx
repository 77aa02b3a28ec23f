import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { type Tone, useColors } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./IconButton.styles";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "accent",
  filled,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        filled && styles.filled,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={filled ? colors.onAccent : colors[tone]} />
    </Pressable>
  );
}
