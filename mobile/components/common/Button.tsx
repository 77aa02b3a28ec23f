import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from "react-native";
import { type Tone, useColors } from "@/theme";
import { styles } from "./Button.styles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  weight?: "filled" | "outlined" | "plain";
  tone?: Tone;
  size?: "regular" | "small";
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** The name for screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  weight = "filled",
  tone = "accent",
  size = "regular",
  icon,
  disabled = false,
  busy = false,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const onFill = tone === "accent" ? colors.onAccent : colors.card;
  const ink = disabled ? colors.muted : weight === "filled" ? onFill : colors[tone];
  const surface: ViewStyle = {
    filled: { backgroundColor: disabled ? colors.well : colors[tone] },
    outlined: { backgroundColor: disabled ? colors.well : colors.card, borderColor: colors.line },
    plain: {},
  }[weight];

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        styles[size],
        surface,
        pressed && styles.pressed,
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : null}
      {icon && !busy ? <Icon name={icon} color={ink} size={size === "small" ? 18 : 20} /> : null}
      <Text
        variant={size === "small" ? "label" : "strong"}
        centered
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}
