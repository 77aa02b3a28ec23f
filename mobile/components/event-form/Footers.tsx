import type { EventInput } from "@event-organizer/core";
import type { ReactElement } from "react";
import { OutcomeUnknown } from "@/api/outcome";
import { Button, Column, Notice, Row, Text } from "@/components/common";
import type { Saving } from "./use-save-event";

type Status = EventInput["status"];
type Option = { label: string; onPress: () => void; busy?: boolean; disabled?: boolean };

/** The last one is the main action. */
export function Options({ options }: { options: Option[] }): ReactElement {
  return (
    <Row>
      {options.map((option) => (
        <Column key={option.label} grow>
          <Button {...option} weight={option === options.at(-1) ? "filled" : "outlined"} />
        </Column>
      ))}
    </Row>
  );
}

export function NextFooter({
  isBlocked,
  onNext,
}: {
  isBlocked: boolean;
  onNext: () => void;
}): ReactElement {
  return (
    <>
      {isBlocked ? (
        <Text variant="caption" tone="danger" centered>
          Check the marked fields to go on.
        </Text>
      ) : null}
      <Button label="Next" onPress={onNext} />
    </>
  );
}

interface SaveFooterProps {
  /** The event's status as it is. */
  status: Status;
  saving: Saving;
  onSave: (status: Status) => void;
}

export function SaveFooter({ status, saving, onSave }: SaveFooterProps): ReactElement {
  const { error, isBusy, input } = saving;
  function option(label: string, savedAs: Status): Option {
    const busy = isBusy && input?.version.status === savedAs;
    return { label, busy, disabled: isBusy && !busy, onPress: () => onSave(savedAs) };
  }
  return (
    <>
      {error instanceof OutcomeUnknown ? (
        <Notice
          tone="warning"
          title="No answer from the server"
          message="It may have been saved. Save again to be sure: nothing is made twice."
        />
      ) : error ? (
        <Notice tone="danger" title="Not saved" message={error.message} />
      ) : null}
      <Options
        options={
          status === "draft"
            ? [option("Save draft", "draft"), option("Publish", "published")]
            : [option("Save changes", status)]
        }
      />
    </>
  );
}
