import type { ReactElement } from "react";
import { Column, IconButton, Row, Text } from "@/components/common";

interface PartHeadingProps {
  title: string;
  variant: "heading" | "strong";
  onRemove?: () => void;
}

export function PartHeading({ title, variant, onRemove }: PartHeadingProps): ReactElement {
  return (
    <Row>
      <Column grow>
        <Text variant={variant} role="heading">
          {title}
        </Text>
      </Column>
      {onRemove ? (
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
        />
      ) : null}
    </Row>
  );
}
