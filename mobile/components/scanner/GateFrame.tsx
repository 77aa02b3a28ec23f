import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, Row, Text } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { signalColors, useColors } from "@/theme";
import type { DoorGate } from "@/utils/order";
import { entranceWords } from "@/utils/visit-words";
import { useStyles } from "./GateFrame.styles";

/** Around the camera. It says when this door does anything but let every ticket type in. */
export function GateFrame({
  gate,
  children,
}: {
  gate: DoorGate;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const event = useEvent();
  const { accent } = useColors();
  const isOut = gate.direction === "out";
  const color = isOut ? signalColors.out.ink : accent;
  const words = isOut
    ? "Scanning guests OUT"
    : gate.entrance && entranceWords(event, gate.entrance);
  return (
    <View style={[styles.frame, isOut && styles.out]}>
      {words ? (
        <Row role="status" testID="gate" style={styles.label}>
          <Icon name={isOut ? "exit-outline" : "funnel-outline"} size={18} color={color} />
          <Text variant="label" numberOfLines={1} style={[styles.words, { color }]}>
            {words}
          </Text>
        </Row>
      ) : null}
      {children}
    </View>
  );
}
