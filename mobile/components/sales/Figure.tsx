import type { ReactElement } from "react";
import { Card, Column, Text } from "@/components/common";
import { useHasLargeText } from "@/theme";
import { styles } from "./Figure.styles";

/** In characters. On a small phone a longer amount would break in the middle of its digits. */
const LONGEST_AT_FULL_SIZE = 15;

interface FigureProps {
  label: string;
  value: string;
  detail: string;
  /** Takes a row to itself. */
  wide?: boolean;
}

export function Figure({ label, value, detail, wide }: FigureProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${detail}`}
      style={wide || hasLargeText ? styles.wide : styles.half}
    >
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant={value.length > LONGEST_AT_FULL_SIZE ? "heading" : "title"} tabular>
          {value}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {detail}
        </Text>
      </Column>
    </Card>
  );
}
