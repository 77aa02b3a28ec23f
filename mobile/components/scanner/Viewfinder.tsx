import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { memo, type ReactElement, useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/common";
import { installQrDecoder } from "@/services/qr-decoder";
import { cameraColors } from "@/theme";
import { NoCamera } from "./NoCamera";
import { styles } from "./Viewfinder.styles";

installQrDecoder();

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };
const CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"] as const;

interface ViewfinderProps {
  onSight: (text: string) => void;
  torch: boolean;
  onTorch: (on: boolean) => void;
}

/** Mounted only while in view. Coming back from the settings therefore checks the permission anew. */
export const Viewfinder = memo(function Viewfinder({
  onSight,
  torch,
  onTorch,
}: ViewfinderProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [permission, requestPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const [hasAsked, setHasAsked] = useState(false);
  const isUndecided = permission?.status === "undetermined";

  useEffect(() => {
    if (isUndecided) void requestPermission().finally(() => setHasAsked(true));
  }, [isUndecided, requestPermission]);

  if (hasFailed) return <NoCamera reason="failed" onRetry={() => setHasFailed(false)} />;
  if (!permission || (isUndecided && !hasAsked)) return <View style={styles.view} />;
  if (!permission.granted) {
    return (
      <NoCamera
        reason={permission.canAskAgain ? "denied" : "blocked"}
        onRetry={() => void requestPermission()}
      />
    );
  }
  return (
    <View style={styles.view}>
      <CameraView
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onSight(data)}
        onMountError={() => setHasFailed(true)}
        style={styles.camera}
      />
      <View style={styles.target}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
      <Pressable
        role="switch"
        aria-label="Torch"
        aria-checked={torch}
        onPress={() => onTorch(!torch)}
        style={({ pressed }) => [styles.torch, torch && styles.torchOn, pressed && styles.pressed]}
      >
        <Icon
          name="flashlight-outline"
          size={24}
          color={torch ? cameraColors.ground : cameraColors.ink}
        />
      </Pressable>
    </View>
  );
});
