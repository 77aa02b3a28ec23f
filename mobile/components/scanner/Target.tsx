import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Text } from "@/components/common";
import { cameraColors } from "@/theme";
import { styles } from "./Target.styles";

const CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"] as const;

/** Where to hold a code. A camera that cannot read yet says why, in its place. */
export function Target({ waitingFor }: { waitingFor?: string }): ReactElement {
  return (
    <View style={styles.overlay}>
      {waitingFor ? (
        <View role="status" style={styles.waiting}>
          <ActivityIndicator color={cameraColors.ink} aria-hidden />
          <Text variant="label" style={styles.words}>
            {waitingFor}
          </Text>
        </View>
      ) : (
        <View testID="target" style={styles.target}>
          {CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
      )}
    </View>
  );
}
