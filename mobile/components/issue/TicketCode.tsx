import type { Event } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { Card, Choice, Column, QrCode, Text } from "@/components/common";
import { TelegramLink } from "@/components/tickets/TelegramLink";
import { TicketRecord } from "@/components/tickets/TicketRecord";
import { useGuestRecord } from "@/components/tickets/use-guest-record";
import { typeName } from "@/utils/door-words";
import type { Completed } from "./completed";

const CODES = [
  { value: "ticket", label: "Ticket" },
  { value: "telegram", label: "Telegram link" },
] as const;

type TicketCodeProps = Completed["tickets"][number] & { event: Event };

export function TicketCode({ event, ticket, telegramLink }: TicketCodeProps): ReactElement {
  const [code, setCode] = useState<"ticket" | "telegram">("ticket");
  const record = useGuestRecord(ticket).data;
  return (
    <Card>
      {code === "telegram" && telegramLink ? (
        <TelegramLink link={telegramLink} />
      ) : (
        <>
          <QrCode text={ticket.code} label="Ticket QR code" />
          <Text variant="caption" tone="muted" centered selectable tabular testID="ticket-code">
            {ticket.code}
          </Text>
        </>
      )}
      <Column gap="xs">
        <Text variant="heading" centered>
          {ticket.guestName}
        </Text>
        <Text tone="muted" centered>
          {typeName(event, ticket)}
        </Text>
      </Column>
      <TicketRecord ticket={ticket} guest={record} />
      {telegramLink ? (
        <Choice label="Code to show" options={CODES} value={code} onChange={setCode} />
      ) : null}
    </Card>
  );
}
