import { may } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { Linking } from "react-native";
import { createTelegramLink, unlinkTelegram } from "@/api/telegram";
import { Button, Card, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { useOwnTelegram } from "@/hooks/use-own-telegram";
import { useDoorState } from "@/stores/door";
import { showError } from "@/stores/toast";

const WORDS = {
  unlinked:
    "A closed app hears of no sales. Link your Telegram, and the server's bot tells you of them for the events that you own or edit.",
  linking:
    "Open Telegram and press Start. The link works once, and is for you alone: whoever uses it hears of your sales.",
  linked:
    "Linked. The bot tells you of each sale for the events that you own or edit, and of several together when they come fast.",
};

/** Shown where the server has a bot, to those who see sales or have linked a chat. */
export function SaleAlerts(): ReactElement | null {
  const isOnline = useIsOnline();
  const seesSales = useDoorState(({ events }) =>
    events?.some(({ role }) => may(role, "seeFigures"))
  );
  const [link, setLink] = useState<string | null>(null);
  const { data, refetch } = useOwnTelegram(link !== null);
  const begin = useAction(async () => setLink(await createTelegramLink()));
  const unlink = useAction(async () => {
    await unlinkTelegram();
    setLink(null);
    await refetch();
  });
  if (!data?.available || !(seesSales || data.linked)) return null;

  const change = data.linked ? unlink : begin;
  const openLink = data.linked ? null : link;
  return (
    <Card role="group" aria-label="Sales on Telegram">
      <Text variant="heading" role="heading">
        Sales on Telegram
      </Text>
      <Text variant="caption" role="status">
        {WORDS[data.linked ? "linked" : link ? "linking" : "unlinked"]}
      </Text>
      {openLink ? (
        // A tap of its own, since a browser opens no window once it has waited for the server.
        <Button
          label="Open Telegram"
          icon="paper-plane-outline"
          onPress={() => Linking.openURL(openLink).catch(showError)}
        />
      ) : (
        <Button
          label={data.linked ? "Unlink Telegram" : "Link Telegram"}
          weight="outlined"
          disabled={!isOnline}
          busy={change.isBusy}
          onPress={change.run}
        />
      )}
    </Card>
  );
}
