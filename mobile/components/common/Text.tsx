import { memo, type ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textGrowth, type Tone, type typography } from "@/theme";
import { useTextLimit } from "./Pinned";
import { styles, useTones } from "./Text.styles";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Digits of equal width, for counts and money. */
  tabular?: boolean;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = "body",
  tone = "text",
  tabular,
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const tones = useTones();
  const limit = useTextLimit();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? Math.min(limit, textGrowth.title) : limit}
      {...props}
      style={[
        styles[variant],
        tones[tone],
        tabular && styles.tabular,
        centered ? styles.centered : styles.leading,
        style,
      ]}
    />
  );
});
