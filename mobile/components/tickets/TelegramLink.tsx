import type { ReactElement } from "react";
import { Platform, Share } from "react-native";
import { Button, Column, QrCode, Text } from "@/components/common";
import { showError } from "@/stores/toast";

export function TelegramLink({ link }: { link: string }): ReactElement {
  return (
    <Column gap="sm">
      <QrCode text={link} label="Telegram link as a QR code" />
      <Text variant="caption" centered>
        The guest opens this link and presses Start. The bot then sends their ticket.
      </Text>
      <Text variant="caption" tone="muted" centered selectable>
        {link}
      </Text>
      {Platform.OS === "web" ? null : (
        <Button
          label="Share link"
          icon="share-outline"
          weight="plain"
          size="small"
          onPress={() => Share.share({ message: link }).catch(showError)}
        />
      )}
    </Column>
  );
}
