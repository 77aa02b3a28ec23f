import { type Event, formatMoney } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import {
  Button,
  Card,
  Choice,
  Column,
  DoubleTapGuard,
  Notice,
  Page,
  QrCode,
  Row,
  Text,
} from "@/components/common";
import { TelegramLink } from "@/components/tickets/TelegramLink";
import { TicketRecord } from "@/components/tickets/TicketRecord";
import { useGuestRecord } from "@/components/tickets/use-guest-record";
import { typeName } from "@/utils/door-words";
import { type Completed, DONE } from "./use-issue";

const CODES = [
  { value: "ticket", label: "Ticket" },
  { value: "telegram", label: "Telegram link" },
] as const;

interface IssuedTicketProps {
  event: Event;
  completed: Completed;
  onAnother: () => void;
  onDone: () => void;
}

export function IssuedTicket(props: IssuedTicketProps): ReactElement {
  const { event, completed, onAnother, onDone } = props;
  const { ticket, guest, issue, outcome, changeMinor, telegramLink } = completed;
  const [code, setCode] = useState<"ticket" | "telegram">("ticket");
  const record = useGuestRecord(ticket).data;
  const isCheckedIn = outcome?.kind === "verdict" && outcome.result === "ok";

  const footer = (
    <Row>
      <Column grow>
        <Button label="Issue another" weight="outlined" onPress={onAnother} />
      </Column>
      <Column grow>
        <Button label="Done" onPress={onDone} />
      </Column>
    </Row>
  );
  return (
    <Page footer={<DoubleTapGuard>{footer}</DoubleTapGuard>}>
      <Notice
        tone="success"
        title={isCheckedIn ? "Sold and checked in" : DONE[issue.mode]}
        message={
          isCheckedIn ? "The guest can go in." : "The guest can take a photo of the code below."
        }
      />
      {outcome && !isCheckedIn ? (
        <Notice
          tone="warning"
          message="The check-in did not go through. Check them in from Guests."
        />
      ) : null}
      {changeMinor ? (
        <Card>
          <Column accessible gap="xs" testID="change-due">
            <Text variant="strong" centered>
              Change to give
            </Text>
            <Text variant="title" tabular centered>
              {formatMoney(changeMinor, ticket.currency)}
            </Text>
          </Column>
        </Card>
      ) : null}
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
            {guest.name}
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
    </Page>
  );
}
