import type { Channel, Ticket } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { mayHaveSucceeded, OutcomeUnknown } from "@/api/outcome";
import { resendTicket } from "@/api/tickets";
import { Button, Card, ListRow, Sheet, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { showToast } from "@/stores/toast";
import { TelegramLink } from "./TelegramLink";

interface ResendButtonProps {
  ticket: Ticket;
  telegramLink: string | null | undefined;
  onQueued: () => void;
  style: StyleProp<ViewStyle>;
}

export function ResendButton({
  ticket,
  telegramLink,
  onQueued,
  style,
}: ResendButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [open, setOpen] = useState(false);
  const resend = useAction(async (channel: Channel) => {
    setOpen(false);
    await resendTicket(ticket.id, channel).catch((error: unknown) => {
      // A repeat would send it twice, so the guest's record is left to tell.
      onQueued();
      throw mayHaveSucceeded(error) ? new OutcomeUnknown("sending the ticket") : error;
    });
    showToast("The ticket is on its way");
    onQueued();
  });

  return (
    <>
      <Button
        label="Resend"
        weight="outlined"
        size="small"
        disabled={!isOnline}
        busy={resend.isBusy}
        onPress={() => setOpen(true)}
        style={style}
      />
      <Sheet open={open} title="Resend ticket" onClose={() => setOpen(false)}>
        <Card rows>
          <ListRow
            icon="mail-outline"
            title="By email"
            detail={ticket.guestEmail ?? "No email address"}
            disabled={!ticket.guestEmail}
            onPress={() => resend.run("email")}
          />
          <ListRow
            icon="paper-plane-outline"
            title="By Telegram"
            detail={ticket.telegramLinked ? "To their linked chat" : "Telegram not linked"}
            disabled={!ticket.telegramLinked}
            onPress={() => resend.run("telegram")}
          />
        </Card>
        {telegramLink && !ticket.telegramLinked ? (
          <>
            <Text variant="label" role="heading" centered>
              Link their Telegram
            </Text>
            <TelegramLink link={telegramLink} />
          </>
        ) : null}
      </Sheet>
    </>
  );
}
