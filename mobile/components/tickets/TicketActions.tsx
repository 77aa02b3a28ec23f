import { type Event, isCancellable, isClosed, may, type Ticket } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button, Notice, Row, Text } from "@/components/common";
import { useIsOnline } from "@/hooks/use-is-online";
import { QrButton } from "./QrButton";
import { ResendButton } from "./ResendButton";
import { styles } from "./TicketActions.styles";
import { TicketRecord } from "./TicketRecord";
import { useCancel } from "./use-cancel";
import { recordOf, useGuestRecord } from "./use-guest-record";
import { useRefund } from "./use-refund";

/** The part of a ticket's card that needs the server. */
export function TicketActions({ event, ticket }: { event: Event; ticket: Ticket }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { eventId, guestId } = ticket;
  const guest = useGuestRecord(ticket);
  const reload = (): void => void guest.refetch();
  const refund = useRefund(ticket, guest);
  const cancel = useCancel(ticket);

  const record = recordOf(guest.data, ticket);
  const isOpen = !isClosed(ticket.status);
  const isRefundPending = isOpen && record?.refundPending === true;
  const canResend = isOpen && may(event.role, "resend");
  const canExchange = ticket.status === "valid" && may(event.role, "exchange");
  const canRefund = isOpen && ticket.refundable && may(event.role, "refund");
  const canCancel = isCancellable(ticket) && may(event.role, "cancelTicket");
  const look = { weight: "outlined", size: "small", style: styles.button } as const;

  return (
    <>
      {isRefundPending && !refund.isBusy ? (
        <Notice
          tone="warning"
          title="Refund pending"
          message="The payment service has not confirmed it. The server keeps asking, and never pays twice. Until then the ticket still admits."
        />
      ) : null}
      {canRefund && record?.refundDeclined && !refund.isBusy ? (
        <Notice
          tone="danger"
          title="Refund declined"
          message="The payment service paid nothing back. The ticket is unchanged."
        />
      ) : null}
      {canResend || canExchange || canRefund ? (
        <>
          <Row wrap>
            {canResend ? (
              <ResendButton
                ticket={ticket}
                telegramLink={guest.data?.telegramLink}
                onQueued={reload}
                style={styles.button}
              />
            ) : null}
            {canResend ? <QrButton {...look} ticket={ticket} /> : null}
            {canExchange ? (
              <Button
                {...look}
                label="Exchange"
                disabled={!isOnline || isRefundPending}
                onPress={() =>
                  navigation.navigate("IssueTicket", {
                    eventId,
                    guestId,
                    replacesTicketId: ticket.id,
                  })
                }
              />
            ) : null}
            {canRefund ? (
              <Button
                {...look}
                label={isRefundPending ? "Retry refund" : "Refund"}
                tone="danger"
                disabled={!isOnline}
                busy={refund.isBusy}
                onPress={refund.run}
              />
            ) : null}
            {canCancel ? (
              <Button
                {...look}
                label="Cancel ticket"
                tone="danger"
                disabled={!isOnline}
                busy={cancel.isBusy}
                onPress={cancel.run}
              />
            ) : null}
          </Row>
          {isOnline ? null : (
            <Text variant="caption" tone="muted">
              Sending or changing a ticket needs a connection.
            </Text>
          )}
        </>
      ) : null}
      <TicketRecord ticket={ticket} guest={guest.data} />
    </>
  );
}
