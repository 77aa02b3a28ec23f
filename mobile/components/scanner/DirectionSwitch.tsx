import type { Direction } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/common";
import { useStyles } from "./DirectionSwitch.styles";

const SIDES = [
  { side: "in", label: "In" },
  { side: "out", label: "Out" },
] as const;

interface DirectionSwitchProps {
  direction: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionSwitch({ direction, onChange }: DirectionSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Scanning guests" style={styles.switch}>
      {SIDES.map(({ side, label }) => (
        <Pressable
          key={side}
          role="radio"
          aria-checked={side === direction}
          onPress={() => onChange(side)}
          style={({ pressed }) => [
            styles.side,
            side === direction && styles[side],
            pressed && styles.pressed,
          ]}
        >
          <Text variant="label" centered style={side === direction && styles[`${side}Label`]}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
