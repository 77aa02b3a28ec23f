import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { Notice } from "@/components/common";
import { askPermission, usePushStore } from "@/stores/push";

export function NotificationBanner({ isOnSale }: { isOnSale: boolean }): ReactElement | null {
  const permission = usePushStore((state) => state.permission);
  const off = { icon: "notifications-off-outline", title: "Sale notifications are off" } as const;

  if (permission === "undetermined" && isOnSale) {
    const action = { label: "Turn on", onPress: askPermission };
    return <Notice {...off} message="Hear of each ticket sold." action={action} />;
  }
  if (permission !== "denied") return null;
  return Platform.OS === "web" ? (
    <Notice {...off} tone="warning" message="Allow them in your browser's settings." />
  ) : (
    <Notice
      {...off}
      tone="warning"
      message="Allow them in your phone's settings."
      action={{ label: "Open settings", onPress: () => Linking.openSettings() }}
    />
  );
}
