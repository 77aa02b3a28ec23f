import { formatMoney } from "@event-organizer/core";
import type { ReactElement } from "react";
import {
  Button,
  type ButtonProps,
  Column,
  DoubleTapGuard,
  Notice,
  OfflineNotice,
  Row,
} from "@/components/common";
import type { Action } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import type { IssueTerms } from "./form";
import type { Order } from "./completed";
import type { PriceChange } from "./use-price-change";

interface IssueFooterProps {
  terms: IssueTerms;
  obstacle: string | null;
  priceChange: PriceChange | null;
  /** The ticket would scan green now. */
  admitsNow: boolean;
  action: Action<Order>;
  onSubmit: (checkIn: boolean) => void;
}

export function IssueFooter(props: IssueFooterProps): ReactElement {
  const { terms, obstacle, priceChange, admitsNow, action, onSubmit } = props;
  const isOnline = useIsOnline();
  const isCash = terms.mode === "cash";
  const needsServer = !isOnline && !isCash;

  function notice(): ReactElement | null {
    // The call under way may be what took the last place, or moved the price on.
    if (action.isBusy) return null;
    if (needsServer) return <OfflineNotice message="Invitations and exchanges need the server." />;
    if (obstacle) return <Notice tone="warning" message={obstacle} />;
    if (priceChange) {
      const accept = (): void => {
        priceChange.accept();
        action.clearError();
      };
      return (
        <Notice
          tone="warning"
          title="The price wave has changed"
          message={priceChange.message}
          action={{ label: "Got it", onPress: accept }}
        />
      );
    }
    return action.error ? <Notice tone="danger" message={action.error.message} /> : null;
  }

  const button = (checkIn: boolean): Omit<ButtonProps, "label"> => ({
    disabled: action.isBusy
      ? action.input?.checkIn !== checkIn
      : needsServer || obstacle !== null || priceChange !== null,
    busy: action.isBusy && action.input?.checkIn === checkIn,
    onPress: () => onSubmit(checkIn),
  });
  const label = {
    invitation: "Issue invitation",
    exchange: "Exchange ticket",
    cash: obstacle ? "Sell" : `Sell for ${formatMoney(terms.priceMinor, terms.currency)}`,
  }[terms.mode];

  return (
    <DoubleTapGuard>
      {notice()}
      {isCash && admitsNow ? (
        <Row>
          <Button label="Sell only" weight="outlined" {...button(false)} />
          <Column grow>
            <Button label="Sell and check in" {...button(true)} />
          </Column>
        </Row>
      ) : (
        <Button label={label} {...button(false)} />
      )}
    </DoubleTapGuard>
  );
}
