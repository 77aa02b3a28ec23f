import { type Event, formatMoney } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Card, Column, DoubleTapGuard, Notice, Page, Row, Text } from "@/components/common";
import { type Completed, doneWords } from "./completed";
import { TicketCode } from "./TicketCode";

interface IssuedTicketProps {
  event: Event;
  completed: Completed;
  onAnother: () => void;
  onDone: () => void;
}

export function IssuedTicket(props: IssuedTicketProps): ReactElement {
  const { event, completed, onAnother, onDone } = props;
  const { tickets, outcomes, changeMinor, shortfall } = completed;
  const isCheckedIn =
    outcomes.length > 0 && outcomes.every((one) => one.kind === "verdict" && one.result === "ok");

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
        title={isCheckedIn ? "Sold and checked in" : doneWords(completed)}
        message={
          isCheckedIn
            ? "The guest can go in, and take a photo of the code below."
            : "The guest can take a photo of the code below."
        }
      />
      {shortfall ? <Notice tone="warning" message={shortfall} /> : null}
      {tickets.some(({ isQueued }) => isQueued) ? (
        <Notice
          icon="cloud-upload-outline"
          message="Saved on this phone. Other doors know the ticket once this phone has synced. Any email goes out then."
        />
      ) : null}
      {outcomes.length > 0 && !isCheckedIn ? (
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
              {formatMoney(changeMinor, event.currency)}
            </Text>
          </Column>
        </Card>
      ) : null}
      {tickets.map((issued) => (
        <TicketCode key={issued.ticket.id} event={event} {...issued} />
      ))}
    </Page>
  );
}
