import { formatMoney } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Column, Notice, Row } from "@/components/common";
import type { Action } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import type { IssueTerms } from "./form";
import type { Order } from "./use-issue";

interface IssueFooterProps {
  terms: IssueTerms;
  obstacle: string | null;
  /** The ticket would scan green now. */
  admitsNow: boolean;
  action: Action<Order>;
  onSubmit: (checkIn: boolean) => void;
}

export function IssueFooter(props: IssueFooterProps): ReactElement {
  const { terms, obstacle, admitsNow, action, onSubmit } = props;
  const disabled = !useIsOnline() || obstacle !== null;
  const problem = obstacle ?? action.error?.message;
  const offersCheckIn = terms.mode === "cash" && admitsNow;
  const label = {
    invitation: "Issue invitation",
    exchange: "Exchange ticket",
    cash: obstacle ? "Sell" : `Sell for ${formatMoney(terms.priceMinor, terms.currency)}`,
  }[terms.mode];
  const button = (checkIn: boolean) => ({
    disabled,
    busy: action.isBusy && action.input?.checkIn === checkIn,
    onPress: () => onSubmit(checkIn),
  });

  return (
    <>
      {problem ? <Notice tone={obstacle ? "warning" : "danger"} message={problem} /> : null}
      {offersCheckIn ? (
        <Row>
          <Button label="Sell only" weight="outlined" {...button(false)} />
          <Column grow>
            <Button label="Sell and check in" {...button(true)} />
          </Column>
        </Row>
      ) : (
        <Button label={label} {...button(false)} />
      )}
    </>
  );
}
