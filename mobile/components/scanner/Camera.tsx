import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { groupByFrame } from "@/services/camera/native-codes";
import type { CameraProps } from "./camera-props";
import { NoCamera } from "./NoCamera";
import { Target } from "./Target";
import { TorchButton } from "./TorchButton";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };
const ALL_FORMATS: BarcodeSettings = {
  barcodeTypes: ["qr", "code128", "aztec", "pdf417", "datamatrix"],
};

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
