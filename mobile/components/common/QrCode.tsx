import { type BitMatrix, create } from "qrcode";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { palettes } from "@/theme";
import { styles } from "./QrCode.styles";

const QUIET_ZONE = 4;

interface QrCodeProps {
  text: string;
  label: string;
  side?: number;
  /** For cipher text in QR's alphanumeric set, which is shown many times a second. */
  dense?: boolean;
}

/** Cipher text is noise, which one mask suits as well as another; trying all eight is the slow part. */
function denseModules(data: string): BitMatrix {
  return create([{ data, mode: "alphanumeric" }], { errorCorrectionLevel: "L", maskPattern: 0 })
    .modules;
}

/** A rectangle for each run of dark squares in a row. */
function outline({ size, data }: BitMatrix): string {
  const runs: string[] = [];
  for (let y = 0; y < size; y++) {
    const row = data.subarray(y * size, (y + 1) * size).join("");
    for (const { index, 0: run } of row.matchAll(/1+/g)) {
      runs.push(`M${index} ${y}h${run.length}v1H${index}z`);
    }
  }
  return runs.join("");
}

/** Dark on white in both schemes, since not every scanner reads an inverted code. */
export function QrCode({ text, label, side = 208, dense }: QrCodeProps): ReactElement {
  const { across, path } = useMemo(() => {
    const modules = dense ? denseModules(text) : create(text).modules;
    return { across: modules.size + 2 * QUIET_ZONE, path: outline(modules) };
  }, [text, dense]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.code, { width: side, height: side }]}
    >
      <Svg width="100%" height="100%" viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${across} ${across}`}>
        <Path d={path} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}
