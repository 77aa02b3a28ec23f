import type { ImportReport } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { Button, Card, Column, Notice, Row, Text } from "@/components/common";
import { countOf, formatCount } from "@/utils/words";

const PROBLEMS_AT_FIRST = 10;
const MORE_PROBLEMS = 100;

function Count({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row>
      <Column grow>
        <Text tone="muted">{label}</Text>
      </Column>
      <Text tabular>{value}</Text>
    </Row>
  );
}

export function ImportSummary({ report }: { report: ImportReport }): ReactElement {
  const { stored, added, changed, closed, unchanged, leftOut, newCodes, columns } = report;
  const tickets = (count: number): string => countOf(count, "ticket");
  return (
    <>
      <Card role="group" aria-label="Summary">
        <Text variant="heading" role="heading">
          {stored ? "Imported" : "Preview"}
        </Text>
        <Count label={stored ? "Added" : "To add"} value={tickets(added)} />
        <Count label={stored ? "Changed" : "To change"} value={tickets(changed - closed)} />
        {closed > 0 ? <Count label="Refunded or cancelled" value={tickets(closed)} /> : null}
        <Count label="Unchanged" value={tickets(unchanged)} />
        <Count label="Left out" value={countOf(leftOut, "row")} />
        {columns.length > 0 ? (
          <Text variant="caption" tone="muted">
            Columns read: {columns.join(", ")}
          </Text>
        ) : null}
      </Card>
      {report.capacities.map(({ ticketTypeId, name, from, to }) => (
        <Notice
          key={ticketTypeId}
          message={`The capacity of ${name} ${stored ? "rose" : "rises"} from ${formatCount(from)} to ${formatCount(to)}.`}
        />
      ))}
      {newCodes > 0 && columns.length > 0 ? (
        <Notice
          tone="warning"
          title={`${tickets(newCodes)} without a code`}
          message="Find these guests by name at the door. A QR code from their seller will not scan."
        />
      ) : null}
    </>
  );
}

export function ImportProblems({ report }: { report: ImportReport }): ReactElement | null {
  const [shown, setShown] = useState(PROBLEMS_AT_FIRST);
  const { problems, moreProblems } = report;
  if (problems.length === 0) return null;
  return (
    <Card role="group" aria-label="Rows to check">
      <Text variant="heading" role="heading">
        Rows to check
      </Text>
      {problems.slice(0, shown).map(({ row, message }) => (
        <Text key={`${row} ${message}`} variant="caption" selectable>
          Row {row}: {message}.
        </Text>
      ))}
      {shown < problems.length ? (
        <Button label="Show more" weight="plain" onPress={() => setShown(shown + MORE_PROBLEMS)} />
      ) : moreProblems > 0 ? (
        <Text tone="muted">And {formatCount(moreProblems)} more.</Text>
      ) : null}
    </Card>
  );
}
