import type { OwnTelegram } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { Notice, Text } from "@/components/common";
import { useOwnTelegram } from "@/hooks/use-own-telegram";
import { askPermission, usePushStore } from "@/stores/push";

function whileClosed(telegram: OwnTelegram | undefined): string {
  const closed = "A closed app gets no notifications, and sums up its sales when you return.";
  if (!telegram?.available) return closed;
  return telegram.linked
    ? `${closed} Your Telegram hears of them either way.`
    : `${closed} To hear of them meanwhile, link Telegram under Account.`;
}

export function NotificationBanner({ isOnSale }: { isOnSale: boolean }): ReactElement | null {
  const permission = usePushStore((state) => state.permission);
  const closed = whileClosed(useOwnTelegram().data);
  const off = { icon: "notifications-off-outline", title: "Sale notifications are off" } as const;

  if (permission === "denied") {
    const isWeb = Platform.OS === "web";
    return (
      <Notice
        {...off}
        tone="warning"
        message={`Allow them in your ${isWeb ? "browser" : "phone"}'s settings. ${closed}`}
        action={
          isWeb ? undefined : { label: "Open settings", onPress: () => Linking.openSettings() }
        }
      />
    );
  }
  if (!isOnSale) return null;
  if (permission === "undetermined") {
    const action = { label: "Turn on", onPress: askPermission };
    return <Notice {...off} message={`Hear of each ticket sold. ${closed}`} action={action} />;
  }
  return (
    <Text variant="caption" tone="muted">
      {closed}
    </Text>
  );
}
