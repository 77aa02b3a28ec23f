import { type Delivery, type GuestDetail, MINUTE, type Ticket } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Column, Icon, type IconName, Row, Text } from "@/components/common";
import { CHANNEL_NAMES } from "@/components/messages/labels";
import { useScene } from "@/hooks/use-scene";
import type { Tone } from "@/theme";
import { doorName, exactMoment, memberName, resultWord } from "@/utils/door-words";
import { joinParts } from "@/utils/words";

const MOST_REFUSALS = 10;

const DELIVERIES = {
  queued: { word: "on its way", icon: "time-outline", tone: "muted" },
  delayed: { word: "delayed, and being tried again", icon: "time-outline", tone: "warning" },
  sent: { word: "sent", icon: "checkmark-done-outline", tone: "muted" },
  failed: { word: "could not be delivered", icon: "alert-circle-outline", tone: "danger" },
} as const;

interface LineProps {
  icon: IconName;
  tone: Tone;
  text: string;
  detail?: string;
}

function Line({ icon, tone, text, detail }: LineProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} tone={tone} />
      <Column grow gap="xs">
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

function DeliveryLine({ channel, status, error }: Delivery): ReactElement {
  const { word, ...look } = DELIVERIES[status === "queued" && error ? "delayed" : status];
  const detail = status !== "sent" && error ? `Reason: ${error}` : undefined;
  return <Line {...look} text={`${CHANNEL_NAMES[channel]} ${word}`} detail={detail} />;
}

interface TicketRecordProps {
  ticket: Ticket;
  guest: GuestDetail | undefined;
}

/** What only the server knows of a ticket: its deliveries, and the scans that were turned away. */
export function TicketRecord({ ticket, guest }: TicketRecordProps): ReactElement | null {
  const scene = useScene(MINUTE);
  const deliveries = guest?.tickets.find(({ id }) => id === ticket.id)?.deliveries ?? [];
  const refusals = (guest?.scans ?? []).flatMap((scan) => {
    const { id, shown, scannedAt, userId, ticketCode } = scan;
    if (shown === "ok" || ticketCode !== ticket.code) return [];
    const text = joinParts(
      `Turned away: ${resultWord(shown, ticket).toLowerCase()}`,
      exactMoment(scene, scannedAt),
      doorName(scene, scan),
      memberName(scene, userId)
    );
    return <Line key={id} icon="close-circle-outline" tone="muted" text={text} />;
  });
  if (refusals.length + deliveries.length === 0) return null;

  return (
    <Column gap="sm">
      {refusals.slice(-MOST_REFUSALS)}
      {deliveries.map((delivery) => (
        <DeliveryLine key={delivery.channel} {...delivery} />
      ))}
    </Column>
  );
}
