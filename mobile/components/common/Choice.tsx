import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useStyles } from "./Choice.styles";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` where several can be on at once. */
  role?: "radio" | "checkbox";
  disabled?: boolean;
  segment?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  role = "checkbox",
  disabled,
  segment,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        segment && styles.segment,
        selected && styles.selected,
        (pressed || disabled) && styles.faded,
      ]}
    >
      {role === "checkbox" ? (
        <Icon
          name={selected ? "checkbox-outline" : "square-outline"}
          size={18}
          color={selected ? styles.selectedLabel.color : undefined}
        />
      ) : null}
      <Text variant="label" centered style={[styles.label, selected && styles.selectedLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface ChoiceProps<T> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: T; label: string; disabled?: boolean }[];
  value: T | null;
  onChange: (value: T) => void;
  /** Segments fill one bar; chips stand apart. */
  layout?: "segments" | "chips";
}

export function Choice<T extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = "segments",
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles[layout]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          disabled={option.disabled}
          segment={layout === "segments"}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
