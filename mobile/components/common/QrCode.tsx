import { create } from "qrcode";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { palettes } from "@/theme";
import { styles } from "./QrCode.styles";

const QUIET_ZONE = 4;

/** Dark on white in both schemes, since not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { side, path } = useMemo(() => {
    const { size, data } = create(text).modules;
    const squares = Array.from(data, (isDark, index) =>
      isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : ""
    );
    return { side: size + 2 * QUIET_ZONE, path: squares.join("") };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}>
        <Path d={path} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}
