import type { ReactElement, Ref } from "react";
import { Pressable, type View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./PickerBox.styles";
import { Text } from "./Text";

interface PickerBoxProps {
  /** Read by screen readers, before the value. */
  label: string;
  icon: IconName;
  value: string;
  placeholder?: string;
  open: boolean;
  invalid?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

/** Looks like a field, and opens a picker below itself. */
export function PickerBox({
  label,
  icon,
  value,
  placeholder,
  open,
  invalid,
  onPress,
  ref,
}: PickerBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={`${label}: ${value || placeholder}`}
      aria-expanded={open}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.box,
        open && styles.open,
        invalid && styles.invalid,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} tone="muted" />
      <Text tone={value ? "text" : "muted"} style={styles.value}>
        {value || placeholder}
      </Text>
      <Icon name={open ? "chevron-up" : "chevron-down"} size={18} tone="muted" />
    </Pressable>
  );
}
