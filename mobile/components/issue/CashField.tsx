import { formatMoney, priceText } from "@event-organizer/core";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Card, Column, FormField, IconButton, Row, Text } from "@/components/common";
import { type IssueTerms, type IssueValues, readCash } from "./form";

function Line(props: { label: string; children: ReactNode }): ReactElement {
  return (
    <>
      <Column grow>
        <Text variant="label">{props.label}</Text>
      </Column>
      {props.children}
    </>
  );
}

function Amount(props: { label: string; amount: string; testID: string }): ReactElement {
  return (
    <Row accessible aria-live="polite" testID={props.testID}>
      <Line label={props.label}>
        <Text variant="heading" tabular>
          {props.amount}
        </Text>
      </Line>
    </Row>
  );
}

interface CashFieldProps {
  terms: IssueTerms;
  quantity: number;
  most: number;
  onQuantity: (quantity: number) => void;
}

export function CashField({ terms, quantity, most, onQuantity }: CashFieldProps): ReactElement {
  const { priceMinor, currency } = terms;
  const { minor } = readCash(useWatch<IssueValues, "cash">({ name: "cash" }), terms);
  const change = minor === undefined ? "—" : formatMoney(minor - priceMinor, currency);
  return (
    <Card>
      <Row>
        <Line label="Tickets">
          <IconButton
            icon="remove"
            label="One fewer"
            disabled={quantity <= 1}
            onPress={() => onQuantity(quantity - 1)}
          />
          <Text variant="heading" tabular aria-live="polite">
            {quantity}
          </Text>
          <IconButton
            icon="add"
            label="One more"
            disabled={quantity >= most}
            onPress={() => onQuantity(quantity + 1)}
          />
        </Line>
      </Row>
      <Amount label="Total" amount={formatMoney(priceMinor, currency)} testID="total" />
      <FormField<IssueValues>
        name="cash"
        label={`Cash received (${currency})`}
        placeholder={priceText(priceMinor, currency)}
        inputMode="decimal"
      />
      <Amount label="Change" amount={change} testID="change" />
    </Card>
  );
}
