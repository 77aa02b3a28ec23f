import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { space } from "@/theme";
import { styles } from "./Stack.styles";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = "md", grow, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({
  wrap,
  gap = "sm",
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}
