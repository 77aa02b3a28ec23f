import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { groupByFrame } from "@/services/camera/native-codes";
import type { CameraProps } from "./camera-props";
import { NoCamera } from "./NoCamera";
import { Target } from "./Target";
import { TorchButton } from "./TorchButton";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };
const ALL_FORMATS: BarcodeSettings = {
  barcodeTypes: ["qr", "code128", "aztec", "pdf417", "datamatrix"],
};
/**
 * Pro iPhones cannot focus nearer than about 20 cm, and a closer picture makes people hold the code
 * farther off. The factor is the lens's largest to this power: 1.3 for 16 times, 1.6 for 120.
 */
const ZOOM = Platform.OS === "ios" ? 0.1 : 0;

/** Mounted only while in view. Coming back from the settings therefore checks the permission anew. */
export function Camera({ allFormats, torch, onTorch, onFrame }: CameraProps): ReactElement | null {
  const [permission, requestPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const [hasAsked, setHasAsked] = useState(false);
  const [preview] = useState({ width: 0, height: 0 });
  const [onScanned] = useState(() => groupByFrame((codes) => onFrame(codes, preview)));
  const isUndecided = permission?.status === "undetermined";

  useEffect(() => {
    if (isUndecided) void requestPermission().finally(() => setHasAsked(true));
  }, [isUndecided, requestPermission]);

  if (hasFailed) return <NoCamera reason="failed" onRetry={() => setHasFailed(false)} />;
  if (!permission || (isUndecided && !hasAsked)) return null;
  if (!permission.granted) {
    return (
      <NoCamera
        reason={permission.canAskAgain ? "denied" : "blocked"}
        onRetry={() => void requestPermission()}
      />
    );
  }
  return (
    <>
      <CameraView
        // Android reads the formats only when the camera starts.
        key={String(allFormats)}
        facing="back"
        zoom={ZOOM}
        enableTorch={torch}
        barcodeScannerSettings={allFormats ? ALL_FORMATS : QR_ONLY}
        onBarcodeScanned={onScanned}
        onMountError={() => setHasFailed(true)}
        onLayout={({ nativeEvent }) => Object.assign(preview, nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      />
      <Target />
      <TorchButton on={torch} onChange={onTorch} />
    </>
  );
}
