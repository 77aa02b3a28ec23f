import type { ReactElement } from "react";
import { onServer } from "@/api/server-url";
import { Notice, Poster, Text } from "@/components/common";
import { DetailsSummary } from "@/components/event-summary/DetailsSummary";
import { TicketsSummary } from "@/components/event-summary/TicketsSummary";
import type { Overtaken } from "./event-saver";
import { Options } from "./Footers";
import type { Side } from "./merge";

function explain({ collisions, latest, sides }: Overtaken): string {
  const isNewStatus = sides.theirs.status !== sides.base.status;
  return [
    "Your changes are not saved yet.",
    isNewStatus && `The event's status is now ${latest.status}.`,
    collisions.length > 0
      ? `You both changed ${collisions.join(", and ")}. Choose whose change stays. Everything else is kept from both.`
      : "Both sets can be kept, once you have checked that they fit.",
  ]
    .filter(Boolean)
    .join(" ");
}

export function OvertakenQuestion({ overtaken }: { overtaken: Overtaken }): ReactElement {
  const { latest } = overtaken;
  return (
    <>
      <Notice tone="warning" title="Someone else changed this event" message={explain(overtaken)} />
      <Text variant="label" tone="muted" role="heading">
        Their version
      </Text>
      <DetailsSummary event={latest} />
      <TicketsSummary event={latest} />
      {latest.posterUrl ? (
        <Poster uri={onServer(latest.posterUrl)} aspect={latest.posterAspect} />
      ) : null}
    </>
  );
}

interface OvertakenFooterProps {
  overtaken: Overtaken;
  onChoose: (winner: Side) => void;
}

export function OvertakenFooter({ overtaken, onChoose }: OvertakenFooterProps): ReactElement {
  const option = (label: string, winner: Side) => ({ label, onPress: () => onChoose(winner) });
  const options =
    overtaken.collisions.length > 0
      ? [option("Use theirs", "theirs"), option("Keep mine", "mine")]
      : [option("Keep both", "mine")];
  return <Options options={options} />;
}
