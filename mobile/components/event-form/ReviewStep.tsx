import type { Event, EventInput } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Column, Poster, Row, Text } from "@/components/common";
import { DetailsSummary } from "@/components/event-summary/DetailsSummary";
import { TicketsSummary } from "@/components/event-summary/TicketsSummary";
import { useShownPoster } from "./use-shown-poster";
import type { Step } from "./use-steps";

interface ReviewStepProps {
  original: Event | null;
  input: EventInput;
  onChange: (step: Step) => void;
}

export function ReviewStep({ original, input, onChange }: ReviewStepProps): ReactElement {
  const poster = useShownPoster(original);
  const event = { ...input, days: [] };

  const section = (step: Step, content: ReactElement): ReactElement => (
    <Column gap="xs">
      <Row>
        <Column grow>
          <Text variant="label" tone="muted" role="heading">
            {step}
          </Text>
        </Column>
        <Button
          label="Change"
          spokenLabel={`Change ${step.toLowerCase()}`}
          weight="plain"
          size="small"
          onPress={() => onChange(step)}
        />
      </Row>
      {content}
    </Column>
  );

  return (
    <Column gap="sm">
      {section("Details", <DetailsSummary event={event} />)}
      {section("Tickets", <TicketsSummary event={event} />)}
      {section(
        "Poster",
        poster ? (
          <Poster uri={poster.uri} aspect={poster.aspect} />
        ) : (
          <Text tone="muted">No poster</Text>
        )
      )}
    </Column>
  );
}
