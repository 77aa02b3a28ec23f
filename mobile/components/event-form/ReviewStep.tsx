import { type Event, eventDays } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Column, Row, Text } from "@/components/common";
import { DetailsSummary } from "@/components/event-summary/DetailsSummary";
import { TicketsSummary } from "@/components/event-summary/TicketsSummary";
import { WarningsNotice } from "@/components/event-summary/WarningsNotice";
import { FormPoster } from "./FormPoster";
import type { Step } from "./use-steps";
import type { EventValues } from "./values";
import type { Version } from "./version";

interface ReviewStepProps {
  original: Event | null;
  version: Version;
  poster: EventValues["poster"];
  onChange: (step: Step) => void;
}

export function ReviewStep({ original, version, poster, onChange }: ReviewStepProps): ReactElement {
  const event = { ...version, days: eventDays(version) };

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
      <WarningsNotice plan={event} original={original} />
      {section("Details", <DetailsSummary event={event} />)}
      {section("Tickets", <TicketsSummary event={event} />)}
      {section(
        "Poster",
        poster ? <FormPoster poster={poster} /> : <Text tone="muted">No poster</Text>
      )}
    </Column>
  );
}
