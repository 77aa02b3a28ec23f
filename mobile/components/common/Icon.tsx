import Ionicons from "@expo/vector-icons/Ionicons";
import { type ComponentProps, memo, type ReactElement } from "react";
import { type Tone, useColors } from "@/theme";

/** Write a name out in full: the web build keeps only the icons that it finds in the source. */
export type IconName = ComponentProps<typeof Ionicons>["name"];

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a ground that is not the theme's. */
  color?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = "text",
  color,
}: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
});
