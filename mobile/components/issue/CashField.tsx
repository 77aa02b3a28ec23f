import { formatMoney, priceText } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Card, Column, FormField, Row, Text } from "@/components/common";
import { type IssueTerms, type IssueValues, readCash } from "./form";

export function CashField({ terms }: { terms: IssueTerms }): ReactElement {
  const { priceMinor, currency } = terms;
  const { minor } = readCash(useWatch<IssueValues, "cash">({ name: "cash" }), terms);
  return (
    <Card>
      <FormField<IssueValues>
        name="cash"
        label={`Cash received (${currency})`}
        placeholder={priceText(priceMinor, currency)}
        inputMode="decimal"
      />
      <Row accessible aria-live="polite" testID="change">
        <Column grow>
          <Text variant="label">Change</Text>
        </Column>
        <Text variant="heading" tabular>
          {minor === undefined ? "—" : formatMoney(minor - priceMinor, currency)}
        </Text>
      </Row>
    </Card>
  );
}
