import { SECOND } from "@event-organizer/core";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast, useToastStore } from "@/stores/toast";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useStyles } from "./ToastHost.styles";

const SHOWN_MS = { success: 4 * SECOND, accent: 5 * SECOND, danger: 7 * SECOND };
const ICONS = {
  success: "checkmark-circle-outline",
  accent: "information-circle-outline",
  danger: "alert-circle-outline",
} as const;

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top }]}>
      {toast ? (
        <View testID="toast" style={styles.toast}>
          <Icon name={ICONS[toast.tone]} tone={toast.tone} size={22} />
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
