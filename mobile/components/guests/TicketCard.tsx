import { isClosed, judgePassages, type Ticket, verdictFor } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Badge, Button, Card, Column, Notice, Row, TapShield, Text } from "@/components/common";
import { Passages } from "@/components/door/Passages";
import { TicketActions } from "@/components/tickets/TicketActions";
import { useAction } from "@/hooks/use-action";
import { signalBanner } from "@/services/feedback";
import { getDoor } from "@/stores/door";
import { type Banner, bannerFor } from "@/utils/banner";
import { type Scene, typeName } from "@/utils/door-words";
import { amountWords, cardMark, SOURCE_NAMES } from "@/utils/guest-words";
import { joinParts } from "@/utils/words";

interface TicketCardProps {
  scene: Scene;
  ticket: Ticket;
  /** Which of the guest's tickets it is. */
  label: string;
}

export function TicketCard({ scene, ticket, label }: TicketCardProps): ReactElement {
  const { event } = scene;
  const [refusal, setRefusal] = useState<Banner | null>(null);
  const checkIn = useAction(async () => {
    const door = getDoor();
    const outcome = await door.scan(event.id, ticket.code, { manual: true });
    const banner = bannerFor(outcome, { ...scene, now: door.now() });
    signalBanner(banner);
    setRefusal(banner.signal === "green" ? null : banner);
    await door.settled();
  });

  // An unused ticket always has the button, whose refusal says what is wrong with it.
  const mayEnter = ticket.status === "valid" || verdictFor(ticket, event, scene.now) === "ok";

  return (
    <Card testID="ticket">
      <Column gap="xs">
        <Text variant="strong" tabular>
          {joinParts(amountWords([ticket]), typeName(event, ticket))}
        </Text>
        <Row wrap>
          <Badge {...cardMark(ticket, scene)} testID="ticket-status" />
          <Text variant="caption" tone="muted">
            {joinParts(SOURCE_NAMES[ticket.source], label)}
          </Text>
        </Row>
      </Column>
      {mayEnter ? (
        <View>
          <Button label="Check in" icon="checkmark" busy={checkIn.isBusy} onPress={checkIn.run} />
          <TapShield patient />
        </View>
      ) : null}
      {refusal ? <Notice tone="danger" title={refusal.word} message={refusal.detail} /> : null}
      <Passages
        {...{ scene, ticket }}
        passages={judgePassages(ticket, event).passages}
        offersUndo={!isClosed(ticket.status)}
      />
      <TicketActions event={event} ticket={ticket} />
    </Card>
  );
}
