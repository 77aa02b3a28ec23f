import type { Event, Ticket } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Card, Choice, Labelled, ListRow } from "@/components/common";
import { typeName } from "@/utils/door-words";

const HOLDERS = [
  { value: "same", label: "Same guest" },
  { value: "other", label: "Someone else" },
] as const;

interface ExchangeFieldsProps {
  event: Event;
  replaced: Ticket;
  keepsGuest: boolean;
  onKeepsGuest: (keepsGuest: boolean) => void;
  onClear: () => void;
}

export function ExchangeFields(props: ExchangeFieldsProps): ReactElement {
  const { event, replaced, keepsGuest, onKeepsGuest, onClear } = props;
  return (
    <>
      <Labelled label="Replaces" hint="Its code stops working. No money changes hands.">
        <Card rows>
          <ListRow
            title={replaced.guestName}
            detail={typeName(event, replaced)}
            trailing={<Button label="Change" weight="plain" size="small" onPress={onClear} />}
          />
        </Card>
      </Labelled>
      <Labelled label="New ticket for">
        <Choice
          label="New ticket for"
          options={HOLDERS}
          value={keepsGuest ? "same" : "other"}
          onChange={(holder) => onKeepsGuest(holder === "same")}
        />
      </Labelled>
    </>
  );
}
