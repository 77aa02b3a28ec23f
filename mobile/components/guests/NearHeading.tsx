import type { ReactElement } from "react";
import { Text } from "@/components/common";
import { useStyles } from "./NearHeading.styles";

export function NearHeading(): ReactElement {
  return (
    <Text variant="label" tone="warning" role="status" style={useStyles().heading}>
      No exact match. Similar names:
    </Text>
  );
}
