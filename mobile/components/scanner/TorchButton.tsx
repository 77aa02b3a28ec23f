import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/common";
import { cameraColors } from "@/theme";
import { styles } from "./TorchButton.styles";

interface TorchButtonProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function TorchButton({ on, onChange }: TorchButtonProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label="Torch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={({ pressed }) => [styles.torch, on && styles.on, pressed && styles.pressed]}
    >
      <Icon
        name="flashlight-outline"
        size={24}
        color={on ? cameraColors.ground : cameraColors.ink}
      />
    </Pressable>
  );
}
