import type { ReactElement } from "react";
import { Card, Chip, Labelled, Row } from "@/components/common";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { getDoor } from "@/stores/door";
import { showError } from "@/stores/toast";

/** Limits this phone to some ticket types. An event with one type has nothing to choose. */
export function EntranceForm(): ReactElement | null {
  const { id: eventId, ticketTypes } = useEvent();
  const entrance = useOpenEvent((open) => open.entrance) ?? null;
  if (ticketTypes.length < 2 && !entrance) return null;

  function limit(typeIds: string[]): void {
    getDoor()
      .limitEntrance(eventId, typeIds.length > 0 ? typeIds : null)
      .catch(showError);
  }
  const isTaken = (id: string): boolean => entrance?.includes(id) ?? false;
  const toggle = (toggled: string): void =>
    limit(ticketTypes.map(({ id }) => id).filter((id) => isTaken(id) !== (id === toggled)));

  return (
    <Card>
      <Labelled
        label="Tickets that this phone lets in"
        hint="Any other type shows “Wrong entrance” here, and stays valid at its own door."
      >
        <Row wrap>
          <Chip label="All types" selected={!entrance} onPress={() => limit([])} />
          {ticketTypes.map(({ id, name }) => (
            <Chip key={id} label={name} selected={isTaken(id)} onPress={() => toggle(id)} />
          ))}
        </Row>
      </Labelled>
    </Card>
  );
}
