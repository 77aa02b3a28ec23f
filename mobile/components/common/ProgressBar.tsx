import type { ReactElement } from "react";
import { View } from "react-native";
import { useStyles } from "./ProgressBar.styles";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (100 * value) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}
